import pytest
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient

from teian.main import create_app
from teian.reports.schemas import MAX_IDEAS
from tests.bulk_factories import insert_ideas
from tests.concurrency import run_concurrently
from tests.factories import (
    add_participant,
    build_action_item_body,
    build_idea_body,
    build_participant_body,
    create_action_item,
    create_report,
    get_action_item,
    get_report,
    list_email_recipients,
    read_json,
)

# More than the server's 40 worker threads, and more than its database connections.
OVERLOAD_REQUEST_COUNT = 60


@pytest.fixture
def post_concurrently(client, settings):
    """Send (path, body) pairs at once to one event loop, as a server process receives them."""
    app = create_app(settings)
    concurrent_client = TestClient(app, headers=client.headers)

    def post_requests(requests, headers=None):
        def send_request(request):
            path, body = request
            return concurrent_client.post(path, json=body, headers=headers).status_code

        return sorted(run_concurrently(send_request, requests))

    with start_blocking_portal() as concurrent_client.portal:
        yield post_requests
    app.state.engine.dispose()


def test_requests_beyond_the_pool_sizes_all_get_distinct_positions(client, post_concurrently):
    requests = [("/action-items", build_action_item_body()) for _ in range(OVERLOAD_REQUEST_COUNT)]

    assert post_concurrently(requests) == [201] * OVERLOAD_REQUEST_COUNT
    items = read_json(client.get("/action-items"))["items"]
    assert len({item["position"] for item in items}) == OVERLOAD_REQUEST_COUNT


def test_concurrent_repeats_of_one_key_apply_once(client, session, post_concurrently):
    item = create_action_item(client, status="in_review")
    request = (f"/action-items/{item['id']}/moves", {"toStatus": "in_progress", "comment": "Loose"})

    assert post_concurrently([request] * 8, headers={"Idempotency-Key": "1"}) == [200] * 8
    assert list_email_recipients(session, "sent_back") == ["assignee@example.com"]


def test_one_of_several_concurrent_moves_wins(client, post_concurrently):
    item = create_action_item(client, status="in_review")
    request = (f"/action-items/{item['id']}/moves", {"toStatus": "done"})

    assert post_concurrently([request] * 8) == [200] + [409] * 7
    assert len(get_action_item(client, item)["statusChanges"]) == 3


def test_concurrent_ideas_do_not_exceed_the_limit(client, session, post_concurrently):
    report = create_report(client)
    participant = add_participant(client, report)
    insert_ideas(session, participant, MAX_IDEAS - 2)
    requests = [(f"/reports/{report['id']}/ideas", build_idea_body(participant)) for _ in range(8)]

    assert post_concurrently(requests) == [201] * 2 + [409] * 6
    assert len(get_report(client, report)["ideas"]) == MAX_IDEAS


def test_one_of_several_concurrent_participants_gets_the_color(client, post_concurrently):
    path = f"/reports/{create_report(client)['id']}/participants"

    statuses = post_concurrently([(path, build_participant_body()) for _ in range(8)])

    assert statuses == [201] + [409] * 7
