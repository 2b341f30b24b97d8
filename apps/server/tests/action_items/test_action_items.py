import pytest

from teian.action_items import schemas
from tests.factories import (
    build_action_item_body,
    create_action_item,
    create_report,
    format_time,
    generate_id,
    list_email_recipients,
    move_action_item,
    read_error,
    read_json,
)


def build_assignees(*local_parts):
    return [{"email": f"{local_part}@example.com"} for local_part in local_parts]


def patch_item(client, item, **fields):
    return client.patch(f"/action-items/{item['id']}", json=fields)


def post_comment(client, item, **fields):
    body = {"id": generate_id(), "text": "Any news?", **fields}
    return client.post(f"/action-items/{item['id']}/comments", json=body)


def test_created_item_is_in_todo_with_the_given_fields(client):
    fields = {
        "description": "Now",
        "dueDate": "2027-03-01",
        "reportId": create_report(client)["id"],
    }

    item = create_action_item(client, **fields)

    assert item.items() >= {**fields, "status": "todo", "acknowledged": False}.items()


def test_item_json_has_exactly_the_fields_of_its_schema(client):
    item = create_action_item(client, status="in_review")
    item = move_action_item(client, item, "in_progress", comment="Not yet")

    schemas.ActionItem.model_validate(item, extra="forbid", by_name=False)
    assert len(item["assignments"]) == len(item["comments"]) == 1


def test_create_queues_one_email_per_assignee(client, session):
    create_action_item(client, assignees=build_assignees("a", "b"))

    assert list_email_recipients(session, "assigned") == ["a@example.com", "b@example.com"]


def test_addresses_that_differ_in_case_or_whitespace_are_one_assignee(client, session):
    assignees = [
        {"email": "Line.Lead@Example.com"},
        {"email": " line.lead@example.com ", "name": "Li"},
    ]

    [assignment] = create_action_item(client, assignees=assignees)["assignments"]

    assert (assignment["email"], assignment["name"]) == ("line.lead@example.com", "Li")
    assert list_email_recipients(session, "assigned") == ["line.lead@example.com"]


@pytest.mark.parametrize("template", ["\u202a{}\u202c", "\u2068{}\u2069", "\u200e{}\u200e"])
def test_direction_marks_around_a_pasted_address_are_removed(client, template):
    item = create_action_item(client, assignees=[{"email": template.format("qa@example.com")}])

    assert item["assignments"][0]["email"] == "qa@example.com"


def test_assignee_limit_applies_after_duplicates_are_removed(client):
    item = create_action_item(client, assignees=build_assignees(*range(10), 0))

    assert len(item["assignments"]) == 10


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"description": "x" * 2001},
        {"assignees": []},
        {"assignees": build_assignees(*range(11))},
        {"assignees": [{"email": "lead@"}]},
        {"assignees": [{"email": "a@example.com\nBcc: b@example.com"}]},
    ],
)
def test_create_refuses_an_invalid_field(client, fields):
    response = client.post("/action-items", json=build_action_item_body(**fields))

    assert read_error(response) == (422, "validation_failed")


def test_item_for_an_unknown_report_is_saved_unlinked(client):
    assert create_action_item(client, reportId=generate_id())["reportId"] is None


def test_item_for_a_deleted_report_is_saved_unlinked(client):
    report = create_report(client)
    read_json(client.delete(f"/reports/{report['id']}"))

    assert create_action_item(client, reportId=report["id"])["reportId"] is None


def test_item_for_another_users_report_is_refused(client, create_client):
    body = build_action_item_body(reportId=create_report(create_client())["id"])

    assert read_error(client.post("/action-items", json=body)) == (404, "not_found")


def test_patch_keeps_omitted_fields(client):
    item = create_action_item(client, dueDate="2027-03-01", reportId=create_report(client)["id"])

    updated = read_json(patch_item(client, item, title="Renamed"))

    changed_fields = {name for name in item if updated[name] != item[name]}
    assert changed_fields == {"title", "revision", "updatedAt"}


def test_patch_clears_fields_that_are_null(client):
    item = create_action_item(client, dueDate="2027-03-01", reportId=create_report(client)["id"])

    updated = read_json(patch_item(client, item, dueDate=None, reportId=None))

    assert (updated["dueDate"], updated["reportId"]) == (None, None)


def test_patch_emails_only_new_assignees_and_cancels_removed_ones(client, session):
    item = create_action_item(client, assignees=build_assignees("kept", "removed"))

    read_json(patch_item(client, item, assignees=build_assignees("added", "kept")))

    assert list_email_recipients(session, "assigned") == ["added@example.com", "kept@example.com"]


def test_patch_keeps_the_assignment_of_a_remaining_assignee(client):
    item = create_action_item(client, assignees=build_assignees("kept"))

    updated = read_json(patch_item(client, item, assignees=build_assignees("added", "kept")))

    assert updated["assignments"][1] == item["assignments"][0]


def test_comment_is_added_whatever_its_age_and_leaves_updated_at(client):
    item = create_action_item(client)

    updated = read_json(post_comment(client, item, updatedAt=format_time(days=-1)))

    assert [comment["text"] for comment in updated["comments"]] == ["Any news?"]
    assert updated["updatedAt"] == item["updatedAt"]


@pytest.mark.parametrize("text", [" ", "x" * 1001])
def test_empty_or_long_comment_is_refused(client, text):
    response = post_comment(client, create_action_item(client), text=text)

    assert read_error(response) == (422, "validation_failed")


def test_edit_of_a_deleted_item_returns_404(client):
    item = create_action_item(client)
    read_json(client.delete(f"/action-items/{item['id']}"))

    assert read_error(patch_item(client, item, title="Renamed")) == (404, "not_found")


def test_repeated_delete_changes_nothing(client):
    path = f"/action-items/{create_action_item(client)['id']}"
    deleted = read_json(client.delete(path))

    assert read_json(client.delete(path)) == deleted


def test_delete_cancels_queued_emails(client, session):
    read_json(client.delete(f"/action-items/{create_action_item(client)['id']}"))

    assert list_email_recipients(session, "assigned") == []


def test_restore_requeues_unsent_emails_once(client, session):
    path = f"/action-items/{create_action_item(client)['id']}"
    read_json(client.delete(path))

    restored_items = [read_json(client.post(f"{path}/restore")) for _ in range(2)]

    assert [item["deletedAt"] for item in restored_items] == [None, None]
    assert list_email_recipients(session, "assigned") == ["assignee@example.com"]
