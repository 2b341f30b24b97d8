import pytest

from tests.factories import (
    add_participant,
    build_action_item_body,
    build_idea_body,
    build_report_body,
    create_action_item,
    create_report,
    format_time,
    get_action_item,
    get_report,
    list_email_recipients,
    move_action_item,
    read_error,
    read_json,
)

KEY_HEADER = {"Idempotency-Key": "mutation-1"}


def test_replayed_create_adds_no_item_and_no_email(client, session):
    addresses = ["a@example.com", "b@example.com"]
    body = build_action_item_body(assignees=[{"email": address} for address in addresses])
    item = read_json(client.post("/action-items", json=body, headers=KEY_HEADER))

    replayed_item = read_json(client.post("/action-items", json=body, headers=KEY_HEADER))

    assert replayed_item == item
    assert list_email_recipients(session, "assigned") == addresses


def test_replayed_move_returns_the_current_item_despite_later_moves(client):
    item = create_action_item(client, status="in_progress")
    path = f"/action-items/{item['id']}/moves"
    body = {"toStatus": "in_review", "updatedAt": format_time()}
    read_json(client.post(path, json=body, headers=KEY_HEADER))
    sent_back_item = move_action_item(client, item, "in_progress", comment="Loose")

    assert read_json(client.post(path, json=body, headers=KEY_HEADER)) == sent_back_item


def test_replayed_delete_does_not_undo_a_restore(client):
    path = f"/reports/{create_report(client)['id']}"
    read_json(client.delete(path, headers=KEY_HEADER))
    read_json(client.post(f"{path}/restore"))

    assert read_json(client.delete(path, headers=KEY_HEADER))["deletedAt"] is None


def test_replayed_create_does_not_bring_back_a_deleted_idea(client):
    report = create_report(client)
    path, body = f"/reports/{report['id']}/ideas", build_idea_body(add_participant(client, report))
    read_json(client.post(path, json=body, headers=KEY_HEADER))
    client.delete(f"{path}/{body['id']}")

    assert client.post(path, json=body, headers=KEY_HEADER).status_code == 204
    assert get_report(client, report)["ideas"] == []


def test_replayed_work_finished_does_not_undo_a_send_back(client, assignee_client):
    item = create_action_item(client, status="in_review")
    path = f"/action-items/{item['id']}/work-finished"
    read_json(assignee_client.post(path, headers=KEY_HEADER))
    move_action_item(client, item, "in_progress", comment="Loose")

    read_json(assignee_client.post(path, headers=KEY_HEADER))

    assert get_action_item(client, item)["workFinished"] is False


def test_refused_write_does_not_record_its_key(client):
    path = f"/action-items/{create_action_item(client)['id']}"
    body = {"toStatus": "in_progress"}
    client.post(f"{path}/moves", json=body, headers=KEY_HEADER)
    read_json(client.post(f"{path}/acknowledge"))

    item = read_json(client.post(f"{path}/moves", json=body, headers=KEY_HEADER))

    assert item["status"] == "in_progress"


def test_keys_of_different_users_are_independent(client, create_client):
    statuses = [
        user_client.post("/reports", json=build_report_body(), headers=KEY_HEADER).status_code
        for user_client in [client, create_client()]
    ]

    assert statuses == [201, 201]


def test_replay_does_not_reveal_another_users_entity(client, create_client):
    foreign_report = create_report(create_client())
    read_json(client.post("/reports", json=build_report_body(), headers=KEY_HEADER))

    response = client.patch(f"/reports/{foreign_report['id']}", json={}, headers=KEY_HEADER)

    assert read_error(response) == (404, "not_found")


def test_repeated_create_without_a_key_returns_the_stored_entity(client):
    report = create_report(client)

    assert create_report(client, id=report["id"], title="Another title") == report


def test_create_refuses_the_id_of_another_users_entity(client, create_client):
    body = build_report_body(id=create_report(create_client())["id"])

    assert read_error(client.post("/reports", json=body)) == (409, "duplicate_id")


@pytest.mark.parametrize(
    ("link_name", "field_name"),
    [("share-link", "shareUrl"), ("contribution-link", "contributionLink")],
)
@pytest.mark.parametrize(("method", "later_method"), [("PUT", "DELETE"), ("DELETE", "PUT")])
def test_replayed_link_call_does_not_undo_a_later_one(
    client, link_name, field_name, method, later_method
):
    path = f"/reports/{create_report(client)['id']}/{link_name}"
    read_json(client.request(method, path, headers=KEY_HEADER))
    expected_link = read_json(client.request(later_method, path))[field_name]

    assert read_json(client.request(method, path, headers=KEY_HEADER))[field_name] == expected_link
