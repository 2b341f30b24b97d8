from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from teian.clock import get_current_time
from teian.reports import responses as report_responses
from teian.scheduler import create_scheduler
from teian.sync.models import IdempotencyKey
from teian.sync.purge import purge_deleted_entities, purge_idempotency_keys
from tests.factories import (
    build_report_body,
    create_action_item,
    create_complete_report,
    create_report,
    read_error,
    read_json,
)


def run_after_days(job, session_factory, day_count):
    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        job(session_factory)


def purge_one_report(client, session_factory):
    deleted_report = read_json(client.delete(f"/reports/{create_report(client)['id']}"))
    run_after_days(purge_deleted_entities, session_factory, 31)
    return deleted_report


@pytest.mark.parametrize(("day_count", "expected_count"), [(29.9, 2), (30.1, 1)])
@pytest.mark.parametrize(
    ("path", "create_entity"),
    [("/reports", create_complete_report), ("/action-items", create_action_item)],
)
def test_deleted_entity_is_purged_after_30_days(
    client, session_factory, path, create_entity, day_count, expected_count
):
    create_entity(client)
    read_json(client.delete(f"{path}/{create_entity(client)['id']}"))

    run_after_days(purge_deleted_entities, session_factory, day_count)

    assert len(read_json(client.get(path))["items"]) == expected_count


def pull_reports(client, since_revision):
    return client.get("/reports", params={"sinceRevision": since_revision})


@pytest.mark.parametrize("day_count", [29.5, 31])
@pytest.mark.parametrize(
    ("path", "create_entity"), [("/reports", create_report), ("/action-items", create_action_item)]
)
def test_cursor_that_missed_a_deletion_returns_410_from_a_day_before_the_purge(
    client, session_factory, path, create_entity, day_count
):
    entity = create_entity(client)
    read_json(client.delete(f"{path}/{entity['id']}"))

    run_after_days(purge_deleted_entities, session_factory, day_count)

    response = client.get(path, params={"sinceRevision": entity["revision"]})
    assert read_error(response) == (410, "cursor_expired")


def test_cursor_that_includes_the_deletion_stays_valid_after_the_purge(client, session_factory):
    deleted_report = purge_one_report(client, session_factory)

    assert read_json(pull_reports(client, deleted_report["revision"]))["items"] == []


def test_paged_reload_after_a_purge_yields_a_valid_cursor(client, session_factory, monkeypatch):
    monkeypatch.setattr(report_responses, "PAGE_SIZE", 1)
    create_report(client)
    create_report(client)
    purge_one_report(client, session_factory)

    page_token = read_json(client.get("/reports"))["nextPageToken"]
    revision = read_json(client.get("/reports", params={"pageToken": page_token}))["revision"]

    assert read_json(pull_reports(client, revision))["items"] == []


def test_purge_keeps_the_cursors_of_other_users_valid(client, create_client, session_factory):
    other_client = create_client()
    revision = create_report(other_client)["revision"]

    purge_one_report(client, session_factory)

    assert pull_reports(other_client, revision).status_code == 200


@pytest.mark.parametrize(("day_count", "expected_count"), [(89, 1), (91, 0)])
def test_idempotency_key_is_purged_after_90_days(
    client, session, session_factory, day_count, expected_count
):
    read_json(client.post("/reports", json=build_report_body(), headers={"Idempotency-Key": "1"}))

    run_after_days(purge_idempotency_keys, session_factory, day_count)

    assert session.scalar(select(func.count()).select_from(IdempotencyKey)) == expected_count


def test_scheduler_runs_both_purges(session_factory, settings):
    functions = {job.func for job in create_scheduler(session_factory, settings).get_jobs()}

    assert functions >= {purge_deleted_entities, purge_idempotency_keys}
