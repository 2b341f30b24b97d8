import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from teian.auth.models import User
from teian.settings import Settings
from tests.auth.accounts import EMAIL, PASSWORD, post_sign_in, post_sign_up
from tests.concurrency import run_concurrently
from tests.factories import read_error, read_json


def test_sign_up_returns_a_token_for_an_unverified_account(account_client):
    user = read_json(account_client.get("/account"))

    assert user["email"] == EMAIL
    assert user["displayName"] == "Maya Ortiz"
    assert user["emailVerifiedAt"] is None
    assert user["remindersEnabled"] is False


def test_sign_up_normalizes_the_email_and_display_name(anonymous_client):
    response = post_sign_up(
        anonymous_client, email="\u200b Maya@Example.COM\u00a0", displayName=" Maya\r\nOrtiz "
    )

    user = read_json(response)["user"]
    assert (user["email"], user["displayName"]) == (EMAIL, "Maya Ortiz")


def test_password_is_stored_as_a_bcrypt_hash_with_the_configured_cost(account_client, session):
    assert session.scalar(select(User.password_hash)).startswith("$2b$04$")


def test_default_bcrypt_cost_is_12():
    assert Settings.model_fields["bcrypt_cost"].default == 12


def test_sign_up_returns_409_for_an_existing_email_in_another_case(account_client):
    response = post_sign_up(account_client, email=EMAIL.upper())

    assert read_error(response) == (409, "email_taken")


def test_concurrent_sign_ups_with_one_email_create_one_account(anonymous_client):
    responses = run_concurrently(post_sign_up, [anonymous_client] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_password_of_75_bytes_returns_422_with_the_limit(anonymous_client):
    response = post_sign_up(anonymous_client, password="检" * 25)

    assert read_error(response) == (422, "validation_failed")
    assert "at most 72 bytes" in response.json()["detail"]


def test_all_72_bytes_of_a_password_are_significant(anonymous_client):
    prefix = PASSWORD.ljust(71, "x")
    read_json(post_sign_up(anonymous_client, password=f"{prefix}a"))

    assert post_sign_in(anonymous_client, password=f"{prefix}a").status_code == 200
    assert post_sign_in(anonymous_client, password=f"{prefix}b").status_code == 401


@pytest.mark.parametrize(("password", "expected_status"), [("tk4-wop", 422), ("tk4-wopz", 201)])
def test_password_needs_8_characters(anonymous_client, password, expected_status):
    assert post_sign_up(anonymous_client, password=password).status_code == expected_status


@pytest.mark.parametrize(
    "password",
    ["password", "Password123!", "Summer2026", "12345678", "87654321", "qwertyuiop", "abababab"],
)
def test_common_password_returns_422(anonymous_client, password):
    response = post_sign_up(anonymous_client, password=password)

    assert read_error(response) == (422, "password_too_common")


def test_passphrase_that_starts_with_a_common_word_is_accepted(anonymous_client):
    assert post_sign_up(anonymous_client, password="summer rain on tin").status_code == 201


def test_sign_up_limit_applies_per_ip_address(app, anonymous_client, settings):
    settings.sign_up_limit = 1
    read_json(post_sign_up(anonymous_client))
    other_client = TestClient(app, client=("192.0.2.7", 1234))

    assert post_sign_up(anonymous_client, email="dev@example.com").status_code == 429
    assert post_sign_up(other_client, email="dev@example.com").status_code == 201


def test_common_password_does_not_count_toward_the_sign_up_limit(anonymous_client, settings):
    settings.sign_up_limit = 1
    post_sign_up(anonymous_client, password="password123")

    assert post_sign_up(anonymous_client).status_code == 201
