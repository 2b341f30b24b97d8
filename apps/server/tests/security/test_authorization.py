"""Enumerates the OpenAPI document, so that a new route is covered without a new test."""

import json

import pytest

from tests.factories import generate_id, read_error, read_json
from tests.security.operations import OPERATIONS, create_entities, send_operation

PUBLIC_OPERATION_NAMES = {
    "get_health",
    "sign_up",
    "sign_in",
    "request_password_reset",
    "check_reset_code",
    "confirm_password_reset",
}
PRIVATE_OPERATIONS = [item for item in OPERATIONS if item.name not in PUBLIC_OPERATION_NAMES]
LIST_PATHS = [
    item.path for item in PRIVATE_OPERATIONS if item.method == "get" and not item.path_names
]
PATH_CASES = [(item, name) for item in PRIVATE_OPERATIONS for name in item.path_names]
BODY_CASES = [
    (item, field_name)
    for item in PRIVATE_OPERATIONS
    for field_name, field_schema in item.body_properties.items()
    if "uuid" in json.dumps(field_schema)
]
# The kind of entity that each id in a request body refers to.
REFERENCED_IDS = {
    "ReportCreate": {"id": "report_id"},
    "ParticipantCreate": {"id": "participant_id"},
    "IdeaCreate": {"id": "idea_id", "participantId": "participant_id", "beforeId": "idea_id"},
    "IdeaUpdate": {"participantId": "participant_id", "beforeId": "idea_id"},
    "ActionItemCreate": {"id": "action_item_id", "reportId": "report_id"},
    "ActionItemUpdate": {"reportId": "report_id", "beforeId": "action_item_id"},
    "MoveCreate": {"beforeId": "action_item_id", "commentId": "comment_id"},
    "CommentCreate": {"id": "comment_id"},
    "QuizAttemptCreate": {"id": "quiz_attempt_id"},
}
PRIVATE_TEXT = "Confidential"


def read_all_data(client):
    return json.dumps([read_json(client.get(path)) for path in LIST_PATHS])


@pytest.fixture
def other_client(create_client):
    return create_client()


@pytest.fixture
def foreign_ids(other_client, session):
    return create_entities(other_client, session, PRIVATE_TEXT)


@pytest.fixture
def own_ids(client, session):
    return create_entities(client, session)


def test_openapi_marks_exactly_the_private_operations_as_secured():
    assert [item for item in OPERATIONS if item.is_secured] == PRIVATE_OPERATIONS


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_private_operation_returns_401_after_sign_out_despite_missing_fields(client, operation):
    path = operation.path.format(**{name: generate_id() for name in operation.path_names})
    client.post("/auth/logout")

    response = client.request(operation.method, path, json={})

    assert read_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_private_operation_returns_401_without_a_token(anonymous_client, operation):
    path = operation.path.format(**{name: generate_id() for name in operation.path_names})

    response = anonymous_client.request(operation.method, path)

    assert read_error(response) == (401, "invalid_token")


def test_lists_contain_nothing_of_another_user(client, foreign_ids):
    listed_data = read_all_data(client)

    assert [value for value in [PRIVATE_TEXT, *foreign_ids.values()] if value in listed_data] == []


@pytest.mark.parametrize(("operation", "path_name"), PATH_CASES, ids=str)
def test_foreign_id_in_the_path_is_treated_as_unknown(
    client, other_client, own_ids, foreign_ids, operation, path_name
):
    expected_data = read_all_data(other_client)

    foreign_response = send_operation(
        client, operation, own_ids | {path_name: foreign_ids[path_name]}
    )
    unknown_response = send_operation(client, operation, own_ids | {path_name: generate_id()})

    # Deleting a child that the user's own report does not contain succeeds, like a repeat.
    assert foreign_response.status_code in (204, 404)
    assert foreign_response.status_code == unknown_response.status_code
    assert read_error(send_operation(client, operation, foreign_ids)) == (404, "not_found")
    assert read_all_data(other_client) == expected_data
    # Proves that ownership caused the 404.
    assert send_operation(other_client, operation, foreign_ids).status_code not in (404, 422)


@pytest.mark.parametrize(("operation", "field_name"), BODY_CASES, ids=str)
def test_foreign_id_in_the_body_is_refused_or_ignored(
    client, other_client, own_ids, foreign_ids, operation, field_name
):
    foreign_id = foreign_ids[REFERENCED_IDS[operation.body_schema_name][field_name]]
    expected_data = read_all_data(other_client)

    response = send_operation(client, operation, own_ids, **{field_name: foreign_id})

    assert response.status_code in (200, 201, 404, 409)
    assert PRIVATE_TEXT not in response.text
    assert foreign_id not in read_all_data(client)
    assert read_all_data(other_client) == expected_data
