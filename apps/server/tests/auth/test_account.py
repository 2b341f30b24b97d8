import pytest
from sqlalchemy import func, select

from teian.database import Base
from tests.auth.accounts import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    create_token_client,
    post_sign_in,
)
from tests.factories import (
    create_action_item,
    create_complete_report,
    format_time,
    generate_id,
    get_action_item,
    move_action_item,
    read_error,
    read_json,
)


def post_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/account/password", json=body)


def delete_account(client, password=PASSWORD):
    return client.request("DELETE", "/account", json={"password": password})


def test_update_changes_only_the_submitted_fields(client):
    changes = {"defaultColor": "#DC2626", "remindersEnabled": True, "timeZone": "Asia/Calcutta"}

    read_json(client.patch("/account", json=changes))

    user = read_json(client.get("/account"))
    assert {name: user[name] for name in changes} == changes
    assert user["displayName"] == client.user.display_name


@pytest.mark.parametrize(
    "changes",
    [{"displayName": "  "}, {"defaultColor": "red"}, {"timeZone": "Mars/Base"}, {"timeZone": ""}],
)
def test_update_returns_422_for_an_invalid_value(client, changes):
    assert read_error(client.patch("/account", json=changes)) == (422, "validation_failed")


def test_update_ignores_fields_that_the_user_cannot_edit(account_client):
    changes = {"email": "dev@example.com", "emailVerifiedAt": format_time()}

    user = read_json(account_client.patch("/account", json=changes))

    assert (user["email"], user["emailVerifiedAt"]) == (EMAIL, None)


def test_older_update_returns_409(client):
    changes = {"displayName": "Older", "updatedAt": format_time(hours=-1)}

    assert read_error(client.patch("/account", json=changes)) == (409, "stale_write")


def test_replayed_update_does_not_undo_a_later_one(client):
    headers = {"Idempotency-Key": generate_id()}
    client.patch("/account", json={"displayName": "First"}, headers=headers)
    client.patch("/account", json={"displayName": "Second"})

    response = client.patch("/account", json={"displayName": "First"}, headers=headers)

    assert read_json(response)["displayName"] == "Second"


def test_password_change_replaces_the_password(account_client):
    assert post_password(account_client).status_code == 204

    assert post_sign_in(account_client).status_code == 401
    assert post_sign_in(account_client, password=NEW_PASSWORD).status_code == 200


def test_password_change_revokes_only_the_other_tokens(app, account_client):
    other_device = create_token_client(app, post_sign_in(account_client))

    post_password(account_client)

    assert other_device.get("/account").status_code == 401
    assert account_client.get("/account").status_code == 200


def test_password_change_refuses_a_common_password(account_client):
    response = post_password(account_client, new_password="iloveyou1")

    assert read_error(response) == (422, "password_too_common")


@pytest.mark.parametrize("send_request", [post_password, delete_account])
def test_wrong_confirmation_password_returns_403_and_changes_nothing(account_client, send_request):
    assert read_error(send_request(account_client, "incorrect")) == (403, "wrong_password")
    assert post_sign_in(account_client).status_code == 200


@pytest.mark.parametrize("send_request", [post_password, delete_account])
def test_confirmation_returns_429_after_5_wrong_passwords(account_client, send_request):
    for _ in range(5):
        send_request(account_client, "incorrect")

    assert read_error(send_request(account_client)) == (429, "rate_limited")


def test_deletion_erases_every_row_of_the_user(account_client, smtp_server, session):
    report = create_complete_report(account_client)
    item = create_action_item(account_client, "in_review", reportId=report["id"])
    move_action_item(account_client, item, "in_progress", comment="Check the hinge")
    account_client.post(
        "/quiz-attempts",
        json={"id": generate_id(), "answers": [0] * 10},
        headers={"Idempotency-Key": generate_id()},
    )
    account_client.post("/auth/verify-request")

    assert delete_account(account_client).status_code == 204

    nonempty_tables = [
        name
        for name, table in Base.metadata.tables.items()
        if session.scalar(select(func.count()).select_from(table))
    ]
    assert nonempty_tables == ["rate_limit_counters"]


def test_deletion_keeps_the_items_that_others_assigned_to_the_user(account_client, client):
    item = create_action_item(client, assignees=[{"email": EMAIL}])

    assert delete_account(account_client).status_code == 204

    assert get_action_item(client, item) == item
