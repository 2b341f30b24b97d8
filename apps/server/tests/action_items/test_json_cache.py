import json

import pytest
from sqlalchemy import event, select, update

from teian.action_items import json_cache
from teian.action_items.json_cache import refresh_json_cache
from teian.action_items.models import ActionItem
from teian.scheduler import create_scheduler
from tests.bulk_factories import insert_action_items
from tests.factories import create_action_item, get_action_item, read_json
from tests.sync.request_sequence import build_requests

MARKER = {"title": "From the cache"}


def pull_items(client):
    return read_json(client.get("/action-items"))["items"]


def update_items(session, **values):
    session.execute(update(ActionItem).values(**values))
    session.commit()


def list_cached_ids(session):
    return list(map(str, session.scalars(select(ActionItem.id).where(json_cache.IS_CACHE_CURRENT))))


@pytest.fixture
def marked_item(client, session, session_factory):
    """An item whose cached JSON is current, but replaced with MARKER."""
    item = create_action_item(client)
    refresh_json_cache(session_factory)
    update_items(session, cached_json=json.dumps(MARKER))
    return item


@pytest.mark.usefixtures("marked_item")
def test_pull_reads_the_cached_json(client):
    assert pull_items(client) == [MARKER]


def test_pull_ignores_the_json_of_an_earlier_revision(client, marked_item):
    path = f"/action-items/{marked_item['id']}"
    renamed_item = read_json(client.patch(path, json={"title": "Renamed"}))

    assert pull_items(client) == [renamed_item]


def test_pull_ignores_the_json_of_another_format(client, session, marked_item):
    update_items(session, cached_json_format=json_cache.JSON_FORMAT + 1)

    assert pull_items(client) == [marked_item]


def test_refresh_leaves_current_json_as_it_is(client, session_factory, marked_item):
    refresh_json_cache(session_factory)

    assert pull_items(client) == [MARKER]


def test_refresh_caches_an_item_again_after_its_change(
    client, session, session_factory, marked_item
):
    read_json(client.post(f"/action-items/{marked_item['id']}/acknowledge"))

    refresh_json_cache(session_factory)

    assert list_cached_ids(session) == [marked_item["id"]]


def test_pull_equals_the_rows_after_every_request_and_delivery(
    client, session, session_factory, deliver_due_emails
):
    def check_pull(step_name):
        items = pull_items(client)
        assert items == [get_action_item(client, item) for item in items], step_name
        refresh_json_cache(session_factory)
        assert pull_items(client) == items, step_name

    for method, path, body in build_requests(client, session, row_count=1):
        assert client.request(method, path, json=body).is_success
        check_pull(f"{method} {path}")
        if deliver_due_emails():
            check_pull(f"delivery after {method} {path}")


@pytest.mark.parametrize("answer", ["receipt", "work_finished"])
def test_pull_shows_an_answer_from_the_assignee_link(
    client, anonymous_client, session_factory, deliver_due_emails, answer
):
    item = create_action_item(client)
    [email] = deliver_due_emails()
    refresh_json_cache(session_factory)

    assert anonymous_client.post(email.link_url, data={"answer": answer}).is_success

    assert pull_items(client) == [get_action_item(client, item)]


def test_refresh_skips_an_item_that_a_write_has_locked(client, session, session_factory):
    locked_item, other_item = create_action_item(client), create_action_item(client)
    session.get(ActionItem, locked_item["id"], with_for_update=True)

    refresh_json_cache(session_factory)

    assert list_cached_ids(session) == [other_item["id"]]


def test_refresh_holds_the_lock_while_it_builds_the_json(app, client, session, session_factory):
    create_action_item(client)
    select_unlocked_ids = select(ActionItem.id).with_for_update(skip_locked=True)
    unlocked_ids_by_store = []

    def record_unlocked_ids(_connection, statement, *_arguments):
        if statement is json_cache.STORE_JSON:
            unlocked_ids_by_store.append(session.scalars(select_unlocked_ids).all())
            session.rollback()

    event.listen(app.state.engine, "before_execute", record_unlocked_ids)
    refresh_json_cache(session_factory)
    event.remove(app.state.engine, "before_execute", record_unlocked_ids)

    assert unlocked_ids_by_store == [[]]


@pytest.mark.parametrize(("max_seconds", "expected_batch_count"), [(0, 1), (600, 3)])
def test_refresh_stores_batches_until_its_deadline(
    client, session, session_factory, monkeypatch, max_seconds, expected_batch_count
):
    monkeypatch.setattr(json_cache, "MAX_REFRESH_SECONDS", max_seconds)
    insert_action_items(session, client.user, 3 * json_cache.BATCH_SIZE)

    refresh_json_cache(session_factory)

    assert len(list_cached_ids(session)) == expected_batch_count * json_cache.BATCH_SIZE


@pytest.mark.parametrize("format_offset", [-1, 1])
def test_refresh_replaces_the_json_of_another_format(
    session, session_factory, marked_item, format_offset
):
    update_items(session, cached_json_format=json_cache.JSON_FORMAT + format_offset)

    refresh_json_cache(session_factory)

    assert json.loads(session.scalar(select(ActionItem.cached_json))) == marked_item


def test_format_depends_on_the_values_in_the_query():
    formats = {
        json_cache.compute_json_format(ActionItem.title + suffix) for suffix in ("one", "two")
    }

    assert len(formats) == 2


def test_scheduler_refreshes_the_cache(session_factory, settings):
    jobs = create_scheduler(session_factory, settings).get_jobs()

    assert refresh_json_cache in [job.func for job in jobs]
