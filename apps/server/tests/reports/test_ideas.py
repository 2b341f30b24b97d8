import pytest
from sqlalchemy import update

from teian.reports.models import Idea
from teian.reports.schemas import MAX_IDEAS
from tests.bulk_factories import insert_ideas
from tests.factories import (
    BLUE,
    add_idea,
    add_participant,
    build_idea_body,
    create_complete_report,
    create_report,
    generate_id,
    get_report,
    read_error,
    read_json,
)


@pytest.fixture
def report(client):
    return create_report(client, sections=["People"])


@pytest.fixture
def participant(client, report):
    return add_participant(client, report)


def post_idea(client, report, participant, **fields):
    return client.post(
        f"/reports/{report['id']}/ideas", json=build_idea_body(participant, **fields)
    )


def get_path(idea):
    return f"/reports/{idea['reportId']}/ideas/{idea['id']}"


def list_texts(client, report):
    return [idea["text"] for idea in get_report(client, report)["ideas"]]


def test_add_changes_the_reports_revision_but_not_its_updated_at(client, report, participant):
    before = get_report(client, report)

    add_idea(client, participant)

    after = get_report(client, report)
    assert after["revision"] > before["revision"]
    assert after["updatedAt"] == before["updatedAt"]


@pytest.mark.parametrize("text", ["", "\u200b \r\n", "x" * 501])
def test_add_refuses_empty_or_long_text(client, report, participant, text):
    response = post_idea(client, report, participant, text=text)

    assert read_error(response) == (422, "validation_failed")


def test_add_refuses_the_501st_idea(client, session, report, participant):
    insert_ideas(session, participant, MAX_IDEAS - 1)
    add_idea(client, participant)

    assert read_error(post_idea(client, report, participant)) == (409, "idea_limit_reached")


def test_add_refuses_a_participant_of_another_report(client, report):
    other_participant = add_participant(client, create_report(client))

    assert read_error(post_idea(client, report, other_participant)) == (404, "not_found")


def test_unknown_section_label_becomes_null(client, participant):
    assert add_idea(client, participant, sectionLabel="Removed")["sectionLabel"] is None


def test_idea_for_a_deleted_report_is_saved_into_it(client, report, participant):
    read_json(client.delete(f"/reports/{report['id']}"))

    idea = add_idea(client, participant)

    assert read_json(client.post(f"/reports/{report['id']}/restore"))["ideas"] == [idea]


def test_patch_changes_text_participant_and_section(client, report, participant):
    idea = add_idea(client, participant, sectionLabel="People")
    other_participant = add_participant(client, report, color=BLUE)
    changes = {"text": "Edited", "participantId": other_participant["id"], "sectionLabel": None}

    assert read_json(client.patch(get_path(idea), json=changes)).items() >= changes.items()


def test_patch_of_the_text_keeps_section_and_position(client, participant):
    idea = add_idea(client, participant, sectionLabel="People")
    add_idea(client, participant)

    updated = read_json(client.patch(get_path(idea), json={"text": "Edited"}))

    assert (updated["sectionLabel"], updated["position"]) == ("People", idea["position"])


def test_patch_through_another_report_returns_404(client, participant):
    idea = {**add_idea(client, participant), "reportId": create_report(client)["id"]}

    assert read_error(client.patch(get_path(idea), json={"text": "Edited"})) == (404, "not_found")


@pytest.mark.parametrize(
    ("before_text", "expected_order"),
    [("a", "bacd"), ("d", "acbd"), (None, "acdb"), ("unknown", "acdb")],
)
def test_before_id_reorders_an_idea(client, report, participant, before_text, expected_order):
    ideas = {text: add_idea(client, participant, text=text) for text in "abcd"}
    ids = {text: idea["id"] for text, idea in ideas.items()} | {"unknown": generate_id()}

    read_json(client.patch(get_path(ideas["b"]), json={"beforeId": ids.get(before_text)}))

    assert list_texts(client, report) == list(expected_order)


def test_ideas_with_equal_positions_are_ordered_by_id(client, session, report, participant):
    idea_ids = [add_idea(client, participant)["id"] for _ in range(3)]
    session.execute(update(Idea).values(position=7))
    session.commit()

    assert [idea["id"] for idea in get_report(client, report)["ideas"]] == sorted(idea_ids)


def test_idea_can_be_inserted_between_equal_positions(client, session, report, participant):
    first_id, second_id, third_id = sorted(add_idea(client, participant)["id"] for _ in range(3))
    session.execute(update(Idea).values(position=7))
    session.commit()

    new_id = add_idea(client, participant, beforeId=second_id)["id"]

    idea_ids = [idea["id"] for idea in get_report(client, report)["ideas"]]
    assert idea_ids == [first_id, new_id, second_id, third_id]


def test_delete_removes_the_idea_and_can_be_repeated(client, report, participant):
    path = get_path(add_idea(client, participant))

    assert [client.delete(path).status_code for _ in range(2)] == [204, 204]
    assert list_texts(client, report) == []


def test_deleted_idea_can_be_added_again_under_its_id(client, report, participant):
    first, second = (add_idea(client, participant, text=text) for text in "ab")
    client.delete(get_path(first))

    add_idea(client, participant, id=first["id"], text="a", beforeId=second["id"])

    assert list_texts(client, report) == ["a", "b"]


def test_complete_report_keeps_its_last_idea(client):
    [idea] = create_complete_report(client)["ideas"]

    assert read_error(client.delete(get_path(idea))) == (409, "report_needs_idea")
