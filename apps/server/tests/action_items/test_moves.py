import pytest

from tests.factories import (
    create_action_item,
    generate_id,
    get_action_item,
    list_email_recipients,
    move_action_item,
    post_move,
    read_error,
    read_json,
)
from tests.shared_cases import load_cases


@pytest.mark.parametrize(
    "case", load_cases("status-transitions.json"), ids=lambda case: str(list(case.values()))
)
def test_move_follows_the_transition_table(client, case):
    item = create_action_item(client, status=case["from"])
    if case["acknowledged"]:
        read_json(client.post(f"/action-items/{item['id']}/acknowledge"))

    response = post_move(client, item, case["to"], comment="Why" if case["hasComment"] else None)

    expected_error = case["expectedError"]
    assert read_error(response) == (409 if expected_error else 200, expected_error)
    assert get_action_item(client, item)["status"] == case["from" if expected_error else "to"]


def test_each_move_writes_a_status_change(client):
    item = create_action_item(client, status="done")

    assert [(change["from"], change["to"], change["byId"]) for change in item["statusChanges"]] == [
        ("todo", "in_progress", item["ownerId"]),
        ("in_progress", "in_review", item["ownerId"]),
        ("in_review", "done", item["ownerId"]),
    ]


def test_only_the_move_to_done_sets_completed_at(client):
    item = create_action_item(client, status="in_review")

    done_item = move_action_item(client, item, "done")

    assert (item["completedAt"], done_item["completedAt"]) == (None, done_item["updatedAt"])


def test_refused_move_changes_nothing(client):
    item = create_action_item(client, status="in_progress")

    post_move(client, item, "done", comment="Looks good")

    assert get_action_item(client, item) == item


def test_repeated_acknowledge_changes_nothing(client):
    path = f"/action-items/{create_action_item(client)['id']}/acknowledge"
    acknowledged = read_json(client.post(path))

    assert read_json(client.post(path)) == acknowledged


def test_send_back_refuses_a_blank_comment(client):
    item = create_action_item(client, status="in_review")

    response = post_move(client, item, "in_progress", comment=" \n")

    assert read_error(response) == (409, "comment_required")


def test_send_back_stores_the_comment_under_the_given_id(client):
    item, comment_id = create_action_item(client, status="in_review"), generate_id()

    item = move_action_item(client, item, "in_progress", comment="Loose", commentId=comment_id)

    assert [(comment["id"], comment["text"]) for comment in item["comments"]] == [
        (comment_id, "Loose")
    ]


def test_send_back_refuses_a_comment_id_in_use(client):
    item, comment_id = create_action_item(client, status="in_progress"), generate_id()
    move_action_item(client, item, "in_review", comment="First", commentId=comment_id)

    response = post_move(client, item, "in_progress", comment="Second", commentId=comment_id)

    assert read_error(response) == (409, "duplicate_id")


def test_send_back_emails_every_assignee(client, session):
    addresses = ["a@example.com", "b@example.com"]
    assignees = [{"email": address} for address in addresses]
    item = create_action_item(client, status="in_review", assignees=assignees)

    move_action_item(client, item, "in_progress", comment="Loose")

    assert list_email_recipients(session, "sent_back") == addresses


def test_send_back_clears_work_finished(client, assignee_client):
    item = create_action_item(client, status="in_review")
    read_json(assignee_client.post(f"/action-items/{item['id']}/work-finished"))

    item = move_action_item(client, item, "in_progress", comment="Loose")

    assert (item["workFinished"], item["assignments"][0]["workFinishedAt"]) == (False, None)


def test_assignee_cannot_move_the_item(client, assignee_client):
    item = create_action_item(client, status="in_progress")

    assert read_error(post_move(assignee_client, item, "in_review")) == (404, "not_found")
