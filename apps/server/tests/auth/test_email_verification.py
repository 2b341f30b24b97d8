import pytest

from tests.auth.accounts import EMAIL, build_wrong_code, read_latest_code
from tests.factories import read_error, read_json


def post_confirm(client, code):
    return client.post("/auth/verify-confirm", json={"code": code})


@pytest.fixture
def code(account_client, smtp_server):
    account_client.post("/auth/verify-request")
    return read_latest_code(smtp_server)


def test_correct_code_unlocks_assigned_items(account_client, code):
    assert read_error(account_client.get("/action-items/assigned")) == (403, "email_not_verified")

    user = read_json(post_confirm(account_client, code))

    assert user["emailVerifiedAt"] is not None
    assert read_json(account_client.get("/action-items/assigned")) == []


def test_wrong_code_leaves_the_address_unverified(account_client, code):
    response = post_confirm(account_client, build_wrong_code(code))

    assert read_error(response) == (400, "invalid_code")
    assert read_json(account_client.get("/account"))["emailVerifiedAt"] is None


def test_failures_count_although_the_request_rolls_back(account_client, code):
    for _ in range(5):
        post_confirm(account_client, build_wrong_code(code))

    assert post_confirm(account_client, code).status_code == 400


def test_verification_code_cannot_reset_the_password(account_client, code):
    response = account_client.post("/auth/reset-check", json={"email": EMAIL, "code": code})

    assert read_error(response) == (400, "invalid_code")
