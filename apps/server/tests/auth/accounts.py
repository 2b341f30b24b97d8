"""Accounts with a real password, created through the API."""

import re

from fastapi.testclient import TestClient

from tests.factories import read_json

EMAIL = "maya@example.com"
PASSWORD = "copper kettle lantern"
NEW_PASSWORD = "quiet harbor bicycle"


def post_sign_up(client, **fields):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Maya Ortiz", **fields}
    return client.post("/auth/signup", json=body)


def post_sign_in(client, **fields):
    return client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD, **fields})


def create_token_client(app, response):
    return TestClient(app, headers={"Authorization": f"Bearer {read_json(response)['token']}"})


def read_latest_code(smtp_server):
    return re.search(r"\b\d{8}\b", smtp_server.emails[-1].text).group()


def build_wrong_code(code):
    return str((int(code) + 1) % 10**8).zfill(8)
