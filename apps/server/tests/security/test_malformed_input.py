"""Generated requests, the same on every run, must never cause a server error."""

import json

import pytest
from hypothesis import HealthCheck, example, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from teian.auth.models import User
from teian.auth.passwords import hash_password
from tests.security.operations import (
    OPERATIONS,
    PASSWORD,
    SCHEMAS,
    build_valid_body,
    create_entities,
)

BODY_OPERATIONS = [operation for operation in OPERATIONS if operation.body_schema_name]
QUERY_OPERATIONS = [operation for operation in OPERATIONS if operation.query_names]
JSON_HEADERS = {"Content-Type": "application/json"}
BOUNDARY_VALUES = [
    None,
    "",
    "a\x00b",
    "lone \ud800 surrogate",
    "🔧" * 3000,
    "0001-01-01",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    2**63,
    float("nan"),
    [None],
]
FORMAT_STRATEGIES = {
    "uuid": st.uuids().map(str),
    "date": st.dates().map(str),
    "date-time": st.datetimes().map(lambda time: f"{time.isoformat()}Z"),
    "email": st.emails(domains=st.just("example.com")),
}
TEXT = st.text(st.characters(exclude_categories=()), max_size=40)
ANY_JSON = st.recursive(
    st.sampled_from(BOUNDARY_VALUES) | st.booleans() | st.integers() | st.floats() | TEXT,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(TEXT, children, max_size=3),
    max_leaves=4,
)
quick_and_seeded = hypothesis_settings(
    max_examples=15,
    derandomize=True,
    database=None,
    deadline=None,
    # The examples of one operation share its rows on purpose.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def build_strategy(schema, known_ids):
    """Return values of the type of `schema`, which pass validation and reach the database."""
    match schema:
        case {"$ref": reference}:
            return build_strategy(SCHEMAS[reference.rpartition("/")[2]], known_ids)
        case {"anyOf": options}:
            return st.one_of(build_strategy(option, known_ids) for option in options)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"properties": properties}:
            fields = {name: build_strategy(value, known_ids) for name, value in properties.items()}
            return st.fixed_dictionaries({}, optional=fields)
        case {"items": item_schema}:
            items = build_strategy(item_schema, known_ids)
            return st.lists(items, min_size=schema.get("minItems", 0), max_size=11)
        case {"format": "uuid"}:
            return st.sampled_from(known_ids) | FORMAT_STRATEGIES["uuid"]
        case {"format": format_name}:
            return FORMAT_STRATEGIES[format_name]
        case {"type": type_name}:
            types = {"integer": st.integers(0, 4), "boolean": st.booleans(), "null": st.none()}
            return types.get(type_name, TEXT)


@pytest.fixture
def entity_ids(client, session, settings, smtp_server):
    settings.sign_in_failure_limit = settings.code_request_limit = settings.sign_up_limit = 1000
    session.get(User, client.user.id).password_hash = hash_password(PASSWORD, settings.bcrypt_cost)
    session.commit()
    return create_entities(client, session)


def assert_no_server_error(client, operation, entity_ids, **request_options):
    path = operation.path.format(**entity_ids)
    response = client.request(operation.method, path, headers=JSON_HEADERS, **request_options)
    assert response.status_code < 500, request_options


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=str)
@quick_and_seeded
@given(data=st.data())
def test_generated_body_causes_no_server_error(client, entity_ids, operation, data):
    fields = build_strategy(SCHEMAS[operation.body_schema_name], list(entity_ids.values()))
    body = build_valid_body(operation, entity_ids) | data.draw(fields)
    if data.draw(st.booleans()):
        body[data.draw(st.sampled_from(sorted(operation.body_properties)))] = data.draw(ANY_JSON)

    assert_no_server_error(client, operation, entity_ids, content=json.dumps(body))


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=str)
def test_boundary_value_in_any_field_causes_no_server_error(client, entity_ids, operation):
    for field_name in operation.body_properties:
        for value in BOUNDARY_VALUES:
            body = build_valid_body(operation, entity_ids) | {field_name: value}
            assert_no_server_error(client, operation, entity_ids, content=json.dumps(body))


@pytest.mark.parametrize("operation", QUERY_OPERATIONS, ids=str)
@quick_and_seeded
@given(value=st.text(max_size=40) | st.integers().map(str))
@example(value=str(2**63))
@example(value="0001-01-01T00:00:00+23:59")
def test_generated_query_causes_no_server_error(client, entity_ids, operation, value):
    for name in operation.query_names:
        assert_no_server_error(client, operation, entity_ids, params={name: value})
