"""No request issues more statements when the account holds more rows."""

import pytest
from sqlalchemy import event

from tests.bulk_factories import insert_action_items, insert_ideas
from tests.factories import (
    BLUE,
    add_idea,
    add_participant,
    build_action_item_body,
    build_idea_body,
    build_participant_body,
    create_action_item,
    create_report,
    generate_id,
)


def build_requests(client, session, row_count):
    """Seed `row_count` rows of each kind, and return a request for each endpoint."""
    report = create_report(client, sections=["People"])
    participant = add_participant(client, report)
    idea = add_idea(client, participant)
    insert_ideas(session, participant, row_count)
    card_ids = insert_action_items(session, client.user, row_count + 1, report_id=report["id"])
    assignees = [{"email": f"{index}@example.com"} for index in range(min(row_count, 9))]
    item = create_action_item(client, assignees=[{"email": client.user.email}, *assignees])
    report_path, item_path = f"/reports/{report['id']}", f"/action-items/{item['id']}"
    new_participant = build_participant_body(color=BLUE)
    participant_path = f"{report_path}/participants/{new_participant['id']}"
    return [
        ("GET", "/reports", None),
        ("GET", "/action-items", None),
        ("GET", "/action-items/assigned", None),
        ("GET", report_path, None),
        ("GET", item_path, None),
        ("PATCH", report_path, {"sections": ["Team"]}),
        ("POST", f"{report_path}/participants", new_participant),
        ("PATCH", participant_path, {"name": "Ben"}),
        ("DELETE", participant_path, None),
        ("POST", f"{report_path}/ideas", build_idea_body(participant)),
        ("PATCH", f"{report_path}/ideas/{idea['id']}", {"beforeId": None}),
        ("DELETE", f"{report_path}/ideas/{idea['id']}", None),
        ("POST", f"{report_path}/complete", None),
        ("DELETE", report_path, None),
        ("POST", f"{report_path}/restore", None),
        ("POST", "/action-items", build_action_item_body(assignees=assignees)),
        ("PATCH", item_path, {"beforeId": card_ids[1]}),
        ("POST", f"{item_path}/acknowledge", None),
        ("POST", f"{item_path}/comments", {"id": generate_id(), "text": "Any news?"}),
        ("POST", f"{item_path}/moves", {"toStatus": "in_progress"}),
        ("POST", f"{item_path}/work-finished", None),
        ("POST", f"{item_path}/moves", {"toStatus": "in_review"}),
        ("POST", f"{item_path}/moves", {"toStatus": "in_progress", "comment": "Loose"}),
        ("DELETE", item_path, None),
        ("POST", f"{item_path}/restore", None),
    ]


@pytest.fixture
def count_statements(app):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    def count(client, method, path, body):
        statements.clear()
        headers = {"Idempotency-Key": generate_id()}
        response = client.request(method, path, json=body, headers=headers)
        assert response.is_success, response.text
        return len(statements)

    event.listen(app.state.engine, "before_cursor_execute", record_statement)
    yield count
    event.remove(app.state.engine, "before_cursor_execute", record_statement)


def test_statement_counts_do_not_grow_with_the_rows(create_client, session, count_statements):
    def measure_counts(row_count):
        client = create_client()
        requests = build_requests(client, session, row_count)
        return [count_statements(client, *request) for request in requests]

    assert measure_counts(row_count=100) == measure_counts(row_count=1)


@pytest.mark.parametrize("path", ["/reports", "/action-items"])
def test_pull_issues_one_statement_after_authentication(client, count_statements, path):
    for _ in range(3):
        add_idea(client, add_participant(client, create_report(client)))
        create_action_item(client, status="done")

    assert count_statements(client, "GET", path, None) == 2
