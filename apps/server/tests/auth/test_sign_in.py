from collections import Counter
from datetime import timedelta
from unittest.mock import patch

import bcrypt
import pytest
import time_machine
from fastapi.testclient import TestClient

from teian.clock import get_current_time
from tests.auth.accounts import EMAIL, create_token_client, post_sign_in, post_sign_up
from tests.concurrency import run_concurrently
from tests.factories import read_error, read_json

pytestmark = pytest.mark.usefixtures("account_client")


def fail_sign_ins(client, attempt_count):
    for _ in range(attempt_count):
        assert post_sign_in(client, password="incorrect").status_code == 401


def test_sign_in_ignores_case_and_padding_of_the_email(app, anonymous_client):
    client = create_token_client(app, post_sign_in(anonymous_client, email=" MAYA@example.com "))

    assert read_json(client.get("/account"))["email"] == EMAIL


def test_sign_in_accepts_either_unicode_form_of_an_accent(anonymous_client):
    email = "zoe@example.com"
    read_json(post_sign_up(anonymous_client, email=email, password="caf\u00e9 by the river"))

    assert post_sign_in(
        anonymous_client, email=email, password="cafe\u0301 by the river"
    ).is_success


def test_unknown_email_and_wrong_password_get_the_same_response(anonymous_client):
    unknown_response = post_sign_in(anonymous_client, email="unknown@example.com")
    wrong_response = post_sign_in(anonymous_client, password="incorrect")

    assert read_error(wrong_response) == (401, "invalid_credentials")
    assert (unknown_response.status_code, unknown_response.text) == (401, wrong_response.text)


def test_unknown_email_still_costs_one_bcrypt_hash(anonymous_client):
    with patch("bcrypt.hashpw", wraps=bcrypt.hashpw) as hash_spy:
        post_sign_in(anonymous_client, email="unknown@example.com")

    assert hash_spy.call_count == 1


def test_correct_password_returns_429_after_5_failures(anonymous_client):
    fail_sign_ins(anonymous_client, 5)

    response = post_sign_in(anonymous_client)

    assert read_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_failure_limit_ends_after_15_minutes(anonymous_client):
    fail_sign_ins(anonymous_client, 5)

    with time_machine.travel(get_current_time() + timedelta(minutes=15, seconds=1)):
        assert post_sign_in(anonymous_client).status_code == 200


def test_successful_sign_in_resets_the_failure_count(anonymous_client):
    fail_sign_ins(anonymous_client, 4)
    read_json(post_sign_in(anonymous_client))
    fail_sign_ins(anonymous_client, 4)

    assert post_sign_in(anonymous_client).status_code == 200


def test_failures_from_one_ip_address_do_not_block_another(app, anonymous_client):
    fail_sign_ins(anonymous_client, 5)

    assert post_sign_in(TestClient(app, client=("192.0.2.7", 1234))).status_code == 200


def test_concurrent_failures_cannot_exceed_the_limit(anonymous_client):
    responses = run_concurrently(
        lambda password: post_sign_in(anonymous_client, password=password), ["incorrect"] * 8
    )

    assert Counter(response.status_code for response in responses) == {401: 5, 429: 3}
