from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import text

from teian.clock import get_current_time
from tests.auth.accounts import (
    EMAIL,
    NEW_PASSWORD,
    build_wrong_code,
    create_token_client,
    post_sign_in,
    post_sign_up,
    read_latest_code,
)
from tests.concurrency import run_concurrently
from tests.factories import read_error, read_json


def post_request(client, email=EMAIL):
    return client.post("/auth/reset-request", json={"email": email})


def post_check(client, code, email=EMAIL):
    return client.post("/auth/reset-check", json={"email": email, "code": code})


def post_confirm(client, code, password=NEW_PASSWORD):
    body = {"email": EMAIL, "code": code, "password": password}
    return client.post("/auth/reset-confirm", json=body)


@pytest.fixture
def code(account_client, anonymous_client, smtp_server):
    post_request(anonymous_client)
    return read_latest_code(smtp_server)


def test_code_is_sent_to_the_account_address(code, smtp_server):
    assert [email.recipients for email in smtp_server.emails] == [[EMAIL]]


def test_reset_replaces_the_password(anonymous_client, code):
    read_json(post_confirm(anonymous_client, code))

    assert post_sign_in(anonymous_client).status_code == 401
    assert post_sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_reset_replaces_every_token(app, account_client, anonymous_client, code):
    new_client = create_token_client(app, post_confirm(anonymous_client, code))

    assert account_client.get("/account").status_code == 401
    assert new_client.get("/account").status_code == 200


def test_reset_verifies_the_address(anonymous_client, code):
    assert read_json(post_confirm(anonymous_client, code))["user"]["emailVerifiedAt"] is not None


def test_reset_ends_the_sign_in_rate_limit(anonymous_client, code):
    for _ in range(6):
        post_sign_in(anonymous_client, password="incorrect")

    read_json(post_confirm(anonymous_client, code))

    assert post_sign_in(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_request_for_an_unknown_address_returns_204_and_sends_nothing(
    anonymous_client, smtp_server
):
    assert post_request(anonymous_client).status_code == 204
    assert smtp_server.emails == []


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_fourth_request_in_an_hour_returns_429(account_client, smtp_server, email):
    statuses = [post_request(account_client, email).status_code for _ in range(4)]

    assert statuses == [204, 204, 204, 429]


def test_check_does_not_consume_the_code(anonymous_client, code):
    assert post_check(anonymous_client, code).status_code == 204
    assert post_confirm(anonymous_client, code).status_code == 200


def test_refused_password_does_not_consume_the_code(anonymous_client, code):
    assert post_confirm(anonymous_client, code, "password123").status_code == 422
    assert post_confirm(anonymous_client, code).status_code == 200


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", "\u200b{}\u00a0{}\r\n"])
def test_code_is_accepted_with_separators(anonymous_client, code, template):
    assert post_check(anonymous_client, template.format(code[:4], code[4:])).status_code == 204


def test_code_works_once_under_concurrent_requests(anonymous_client, code):
    responses = run_concurrently(lambda client: post_confirm(client, code), [anonymous_client] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 204), (10, 400)])
def test_code_expires_after_10_minutes(anonymous_client, code, elapsed_minutes, expected_status):
    with time_machine.travel(get_current_time() + timedelta(minutes=elapsed_minutes)):
        assert post_check(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_locks_after_5_failures(anonymous_client, code, failure_count, expected_status):
    for _ in range(failure_count):
        response = post_check(anonymous_client, build_wrong_code(code))
        assert read_error(response) == (400, "invalid_code")

    assert post_confirm(anonymous_client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(anonymous_client, code, smtp_server):
    post_request(anonymous_client)

    assert post_check(anonymous_client, code).status_code == 400
    assert post_check(anonymous_client, read_latest_code(smtp_server)).status_code == 204


def test_code_does_not_apply_to_another_account(anonymous_client, code):
    post_sign_up(anonymous_client, email="dev@example.com")
    post_request(anonymous_client, "dev@example.com")

    assert post_check(anonymous_client, code, "dev@example.com").status_code == 400


def test_code_is_not_stored_in_clear_text(code, session):
    assert code not in session.scalars(text("SELECT email_codes::text FROM email_codes")).one()
