from datetime import datetime

import pytest

from teian.clock import get_current_time
from tests.factories import (
    BLUE,
    add_idea,
    add_participant,
    create_action_item,
    create_report,
    format_time,
    get_action_item,
    move_action_item,
    post_move,
    read_error,
    read_json,
)


def test_writes_queued_an_hour_ago_all_apply_in_order(client):
    item = create_action_item(client, updatedAt=format_time(minutes=-60))
    body = {"updatedAt": format_time(minutes=-59)}

    read_json(client.post(f"/action-items/{item['id']}/acknowledge", json=body))
    move_action_item(client, item, "in_progress", updatedAt=format_time(minutes=-58))
    item = move_action_item(client, item, "in_review", updatedAt=format_time(minutes=-57))

    assert [change["to"] for change in item["statusChanges"]] == ["in_progress", "in_review"]


def test_move_older_than_an_edit_returns_409(client):
    item = create_action_item(client, status="in_progress")

    response = post_move(client, item, "in_review", updatedAt=format_time(minutes=-5))

    assert read_error(response) == (409, "stale_write")
    assert get_action_item(client, item) == item


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize("entity_name", ["report", "participant", "idea", "action_item"])
def test_older_edit_or_delete_returns_409(client, method, entity_name):
    report = create_report(client)
    participant = add_participant(client, report, color=BLUE)
    idea = add_idea(client, add_participant(client, report))
    paths = {
        "report": f"/reports/{report['id']}",
        "participant": f"/reports/{report['id']}/participants/{participant['id']}",
        "idea": f"/reports/{report['id']}/ideas/{idea['id']}",
        "action_item": f"/action-items/{create_action_item(client)['id']}",
    }
    argument = {"json" if method == "PATCH" else "params": {"updatedAt": format_time(minutes=-5)}}

    response = client.request(method, paths[entity_name], **argument)

    assert read_error(response) == (409, "stale_write")


def test_offline_move_applies_after_a_later_work_finished(client, assignee_client):
    item = create_action_item(client, status="in_progress", updatedAt=format_time(hours=-1))
    read_json(assignee_client.post(f"/action-items/{item['id']}/work-finished"))

    item = move_action_item(client, item, "in_review", updatedAt=format_time(minutes=-5))

    assert (item["status"], item["workFinished"]) == ("in_review", True)


def test_edit_time_in_the_future_is_capped_at_server_time(client):
    item = create_action_item(client, updatedAt=format_time(days=1))

    assert datetime.fromisoformat(item["updatedAt"]) <= get_current_time()


def test_edit_from_a_fast_clock_does_not_block_a_later_edit(client):
    path = f"/action-items/{create_action_item(client)['id']}"
    read_json(client.patch(path, json={"title": "Fast", "updatedAt": format_time(days=1)}))

    item = read_json(client.patch(path, json={"title": "Later", "updatedAt": format_time()}))

    assert item["title"] == "Later"


@pytest.mark.parametrize("edit_time", ["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"])
def test_extreme_edit_time_is_accepted(client, edit_time):
    assert create_report(client, updatedAt=edit_time)["status"] == "draft"


def test_work_finished_from_before_a_send_back_returns_409(client, assignee_client):
    item = create_action_item(client, status="in_review", updatedAt=format_time(hours=-1))
    move_action_item(client, item, "in_progress", comment="Loose")

    response = assignee_client.post(
        f"/action-items/{item['id']}/work-finished", json={"updatedAt": format_time(minutes=-30)}
    )

    assert read_error(response) == (409, "stale_write")


def test_work_finished_after_a_send_back_applies(client, assignee_client):
    item = create_action_item(client, status="in_review")
    move_action_item(client, item, "in_progress", comment="Loose")

    response = assignee_client.post(
        f"/action-items/{item['id']}/work-finished", json={"updatedAt": format_time()}
    )

    assert read_json(response)["workFinishedAt"] is not None
