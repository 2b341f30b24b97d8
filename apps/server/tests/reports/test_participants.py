import pytest

from teian.reports.schemas import MAX_PARTICIPANTS
from tests.factories import (
    BLUE,
    RED,
    add_idea,
    add_participant,
    build_participant_body,
    create_report,
    format_time,
    get_report,
    read_error,
    read_json,
)


@pytest.fixture
def report(client):
    return create_report(client)


def post_participant(client, report, **fields):
    body = build_participant_body(**fields)
    return client.post(f"/reports/{report['id']}/participants", json=body)


def get_path(participant):
    return f"/reports/{participant['reportId']}/participants/{participant['id']}"


def test_participants_with_equal_timestamps_keep_their_entry_order(client, report):
    edit_time = format_time(minutes=-1)
    added = [
        add_participant(client, report, color=f"#00000{digit}", updatedAt=edit_time)
        for digit in "35142"
    ]

    assert get_report(client, report)["participants"] == added


def test_add_refuses_a_color_in_use_whatever_its_case(client, report):
    add_participant(client, report, color=RED)

    assert read_error(post_participant(client, report, color=RED.lower())) == (409, "color_taken")


@pytest.mark.parametrize("fields", [{"color": "red"}, {"name": " "}, {"name": "x" * 61}])
def test_add_refuses_an_invalid_field(client, report, fields):
    assert read_error(post_participant(client, report, **fields)) == (422, "validation_failed")


def test_add_refuses_the_31st_participant(client, report):
    for index in range(MAX_PARTICIPANTS):
        add_participant(client, report, color=f"#{index:06}")

    assert read_error(post_participant(client, report)) == (409, "participant_limit_reached")


def test_patch_accepts_the_participants_own_color(client, report):
    participant = add_participant(client, report, color=RED)

    updated = read_json(client.patch(get_path(participant), json={"name": "Ben", "color": RED}))

    assert (updated["name"], updated["color"]) == ("Ben", RED)


def test_patch_refuses_another_participants_color(client, report):
    add_participant(client, report, color=RED)
    participant = add_participant(client, report, color=BLUE)

    response = client.patch(get_path(participant), json={"color": RED})

    assert read_error(response) == (409, "color_taken")


def test_delete_refuses_a_participant_who_has_ideas(client, report):
    participant = add_participant(client, report)
    add_idea(client, participant)

    assert read_error(client.delete(get_path(participant))) == (409, "participant_has_ideas")


def test_delete_removes_the_participant_and_can_be_repeated(client, report):
    path = get_path(add_participant(client, report))

    assert [client.delete(path).status_code for _ in range(2)] == [204, 204]
    assert get_report(client, report)["participants"] == []
