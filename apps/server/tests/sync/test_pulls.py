import pytest

from teian.action_items import responses as action_item_responses
from teian.sync import pulls
from teian.sync.serialization import fetch_json_rows
from tests.bulk_factories import insert_action_items
from tests.factories import (
    add_idea,
    add_participant,
    create_action_item,
    create_report,
    read_error,
    read_json,
)
from tests.sync.request_sequence import build_requests


def pull_page(client, path, **parameters):
    return read_json(client.get(path, params=parameters))


def pull_all_pages(client, path, first_page, **parameters):
    pages = [first_page]
    while page_token := pages[-1]["nextPageToken"]:
        pages.append(pull_page(client, path, pageToken=page_token, **parameters))
    return [item for page in pages for item in page["items"]]


@pytest.fixture
def _small_pages(monkeypatch):
    monkeypatch.setattr(action_item_responses, "PAGE_SIZE", 2)


@pytest.mark.parametrize("path", ["/reports", "/action-items"])
def test_new_account_pulls_nothing_of_other_users(client, create_client, path):
    other_client = create_client()
    create_report(other_client)
    create_action_item(other_client)

    assert pull_page(client, path) == {"revision": 0, "nextPageToken": None, "items": []}


def test_pull_returns_only_what_changed_since_the_revision(client):
    changed_report, _ = create_report(client), create_report(client)
    participant = add_participant(client, changed_report)
    revision = pull_page(client, "/reports")["revision"]
    idea = add_idea(client, participant)

    [report] = pull_page(client, "/reports", sinceRevision=revision)["items"]

    assert (report["id"], report["ideas"]) == (changed_report["id"], [idea])


@pytest.mark.parametrize("list_path", ["/reports", "/action-items"])
def test_incremental_pulls_equal_a_full_pull_after_every_request(client, session, list_path):
    entities, revision = {}, 0

    for method, path, body in build_requests(client, session, row_count=1):
        assert client.request(method, path, json=body).is_success
        page = pull_page(client, list_path, sinceRevision=revision)
        entities |= {entity["id"]: entity for entity in page["items"]}
        revision = page["revision"]

        expected_entities = {item["id"]: item for item in pull_page(client, list_path)["items"]}
        assert entities == expected_entities, f"{method} {path}"


def test_pull_from_the_latest_revision_is_empty(client):
    create_action_item(client)
    revision = pull_page(client, "/action-items")["revision"]

    assert pull_page(client, "/action-items", sinceRevision=revision)["items"] == []


def test_pull_returns_a_deleted_entity_whole(client):
    item = create_action_item(client)
    deleted_item = read_json(client.delete(f"/action-items/{item['id']}"))

    assert pull_page(client, "/action-items", sinceRevision=item["revision"])["items"] == [
        deleted_item
    ]


@pytest.mark.usefixtures("_small_pages")
def test_pages_cover_entities_that_share_a_revision(client):
    report = create_report(client)
    item_ids = [create_action_item(client, reportId=report["id"])["id"] for _ in range(5)]
    read_json(client.delete(f"/reports/{report['id']}"))

    items = pull_all_pages(client, "/action-items", pull_page(client, "/action-items"))

    assert [item["id"] for item in items] == sorted(item_ids)


@pytest.mark.usefixtures("_small_pages")
def test_entity_that_changes_between_pages_appears_again(client):
    first_item, *_ = [create_action_item(client) for _ in range(3)]
    first_page = pull_page(client, "/action-items")
    read_json(client.patch(f"/action-items/{first_item['id']}", json={"title": "Renamed"}))

    items = pull_all_pages(client, "/action-items", first_page)

    assert [item["title"] for item in items] == [first_item["title"]] * 3 + ["Renamed"]


def test_page_ends_with_the_entity_that_reaches_the_byte_limit(client, monkeypatch):
    monkeypatch.setattr(pulls, "MAX_PAGE_BYTES", 3000)
    item_ids = [create_action_item(client, description="x" * 1500)["id"] for _ in range(3)]

    first_page = pull_page(client, "/action-items")

    assert len(first_page["items"]) == 2
    assert [item["id"] for item in pull_all_pages(client, "/action-items", first_page)] == item_ids


@pytest.mark.parametrize(("change_count", "expected_batch_size"), [(1, None), (3, 2)])
def test_refresh_reads_in_batches_only_after_many_changes(
    client, monkeypatch, change_count, expected_batch_size
):
    revision = create_report(client)["revision"]
    reports = [create_report(client) for _ in range(change_count)]
    batch_sizes = []

    def record_batch_size(session, statement, parameters, batch_size=None):
        batch_sizes.append(batch_size)
        return fetch_json_rows(session, statement, parameters, batch_size)

    monkeypatch.setattr(pulls, "fetch_json_rows", record_batch_size)

    assert pull_page(client, "/reports", sinceRevision=revision)["items"] == reports
    assert batch_sizes == [expected_batch_size]


def test_first_load_has_the_same_content_with_and_without_gzip(client, session):
    insert_action_items(session, client.user, 120)

    gzipped, plain = (
        client.get("/action-items", headers={"Accept-Encoding": encoding})
        for encoding in ("gzip", "identity")
    )

    assert gzipped.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in plain.headers
    assert gzipped.content == plain.content


@pytest.mark.parametrize("since_revision", [1, 2**70])
def test_cursor_ahead_of_the_server_returns_410(client, since_revision):
    response = client.get("/reports", params={"sinceRevision": since_revision})

    assert read_error(response) == (410, "cursor_expired")


@pytest.mark.parametrize("parameters", [{"sinceRevision": -1}, {"pageToken": "1-x"}])
def test_malformed_cursor_returns_422(client, parameters):
    assert read_error(client.get("/reports", params=parameters)) == (422, "validation_failed")
