import pytest

from teian.action_items import schemas
from tests.factories import (
    create_action_item,
    get_action_item,
    list_email_recipients,
    move_action_item,
    read_error,
    read_json,
)


def list_assigned_items(client):
    return read_json(client.get("/action-items/assigned"))


def post_work_finished(client, item):
    return client.post(f"/action-items/{item['id']}/work-finished")


def test_list_contains_only_the_assignees_undeleted_items(client, assignee_client):
    item = create_action_item(client, assignees=[{"email": " Assignee@Example.com"}])
    create_action_item(client, assignees=[{"email": "other@example.com"}])
    read_json(client.delete(f"/action-items/{create_action_item(client)['id']}"))

    assert [assigned["id"] for assigned in list_assigned_items(assignee_client)] == [item["id"]]


def test_list_puts_done_items_last(client, assignee_client):
    for status in ["todo", "in_progress", "done"]:
        create_action_item(client, status=status)

    statuses = [item["status"] for item in list_assigned_items(assignee_client)]

    assert statuses == ["in_progress", "todo", "done"]


def test_assigned_item_shows_the_assignor_and_the_comments(client, assignee_client):
    item = create_action_item(client, status="in_review")
    move_action_item(client, item, "in_progress", comment="Loose")

    [item_json] = list_assigned_items(assignee_client)

    assigned = schemas.AssignedItem.model_validate(item_json, extra="forbid", by_name=False)
    assert assigned.assignor_name == client.user.display_name
    assert [comment.text for comment in assigned.comments] == ["Loose"]


def test_unverified_address_can_neither_list_nor_finish(client, create_client):
    item = create_action_item(client)
    unverified_client = create_client("assignee@example.com", is_verified=False)

    responses = [
        unverified_client.get("/action-items/assigned"),
        post_work_finished(unverified_client, item),
    ]

    assert [read_error(response) for response in responses] == [(403, "email_not_verified")] * 2


def test_work_finished_sets_the_flag_and_does_not_move_the_item(client, assignee_client):
    item = create_action_item(client, status="in_progress")

    read_json(post_work_finished(assignee_client, item))

    updated = get_action_item(client, item)
    changed_fields = {name for name in item if updated[name] != item[name]}
    assert changed_fields == {"workFinished", "assignments", "revision"}


def test_work_finished_is_recorded_per_assignee(client, assignee_client, create_client):
    other_client = create_client("other@example.com")
    assignees = [{"email": "other@example.com"}, {"email": "assignee@example.com"}]
    item = create_action_item(client, assignees=assignees)

    assert read_json(post_work_finished(assignee_client, item))["workFinishedAt"] is not None
    assert list_assigned_items(other_client)[0]["workFinishedAt"] is None


@pytest.mark.parametrize(
    ("status", "expected_recipients"), [("in_progress", ["owner@example.com"]), ("done", [])]
)
def test_work_finished_emails_the_owner_of_an_open_item_once(
    client, assignee_client, session, status, expected_recipients
):
    item = create_action_item(client, status=status)

    for _ in range(2):
        read_json(post_work_finished(assignee_client, item))

    assert list_email_recipients(session, "work_finished") == expected_recipients


def test_work_finished_returns_404_to_an_owner_who_is_not_assigned(client):
    assert read_error(post_work_finished(client, create_action_item(client))) == (404, "not_found")


def test_removing_the_assignee_who_finished_clears_the_flag(client, assignee_client):
    item = create_action_item(client)
    read_json(post_work_finished(assignee_client, item))

    body = {"assignees": [{"email": "other@example.com"}]}
    updated = read_json(client.patch(f"/action-items/{item['id']}", json=body))

    assert updated["workFinished"] is False


def test_work_finished_returns_404_for_a_deleted_item(client, assignee_client):
    item = create_action_item(client)
    read_json(client.delete(f"/action-items/{item['id']}"))

    assert read_error(post_work_finished(assignee_client, item)) == (404, "not_found")
