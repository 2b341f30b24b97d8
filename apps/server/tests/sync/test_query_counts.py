"""No request issues more statements when the account holds more rows."""

import pytest
from sqlalchemy import event

from tests.factories import (
    add_idea,
    add_participant,
    create_action_item,
    create_report,
    generate_id,
)
from tests.sync.request_sequence import build_requests


@pytest.fixture
def count_statements(app):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    def count_request_statements(client, method, path, body):
        statements.clear()
        headers = {"Idempotency-Key": generate_id()}
        response = client.request(method, path, json=body, headers=headers)
        assert response.is_success, response.text
        return len(statements)

    event.listen(app.state.engine, "before_cursor_execute", record_statement)
    yield count_request_statements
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
