from datetime import datetime, timedelta

import pytest
import time_machine

from teian.clock import get_current_time
from teian.quiz.scoring import ANSWER_KEY, OPTION_COUNT
from teian.sync.purge import purge_deleted_entities
from tests.concurrency import run_concurrently
from tests.factories import (
    create_action_item,
    create_complete_report,
    create_report,
    generate_id,
    post_move,
    read_json,
)


def get_awards(client):
    return {award["code"]: award for award in read_json(client.get("/awards"))}


def get_earned_codes(client):
    return [code for code, award in get_awards(client).items() if award["earnedAt"]]


def submit_quiz(client, score):
    wrong_answers = [(index + 1) % OPTION_COUNT for index in ANSWER_KEY[score:]]
    body = {"id": generate_id(), "answers": [*ANSWER_KEY[:score], *wrong_answers]}
    read_json(client.post("/quiz-attempts", json=body))


def test_new_account_has_six_locked_awards(client, create_client):
    submit_quiz(create_client(), 10)

    awards = get_awards(client).values()

    assert [(award["code"], award["threshold"]) for award in awards] == [
        ("first_report", 1),
        ("five_reports", 5),
        ("first_done", 1),
        ("ten_done", 10),
        ("quiz_pass", 7),
        ("quiz_perfect", 10),
    ]
    assert {(award["earnedAt"], award["progress"]) for award in awards} == {(None, 0)}


@pytest.mark.parametrize(
    ("report_count", "expected_codes"),
    [(0, []), (1, ["first_report"]), (4, ["first_report"]), (5, ["first_report", "five_reports"])],
)
def test_report_award_thresholds(client, report_count, expected_codes):
    create_report(client)
    for _ in range(report_count):
        create_complete_report(client)

    assert get_earned_codes(client) == expected_codes
    assert get_awards(client)["five_reports"]["progress"] == report_count


@pytest.mark.parametrize(
    ("done_count", "expected_codes"),
    [(0, []), (1, ["first_done"]), (9, ["first_done"]), (10, ["first_done", "ten_done"])],
)
def test_action_item_award_thresholds(client, done_count, expected_codes):
    create_action_item(client, "in_review")
    for _ in range(done_count):
        create_action_item(client, "done")

    assert get_earned_codes(client) == expected_codes
    assert get_awards(client)["ten_done"]["progress"] == done_count


@pytest.mark.parametrize(
    ("score", "expected_codes"),
    [(6, []), (7, ["quiz_pass"]), (9, ["quiz_pass"]), (10, ["quiz_pass", "quiz_perfect"])],
)
def test_quiz_award_thresholds(client, score, expected_codes):
    submit_quiz(client, score)

    assert get_earned_codes(client) == expected_codes


def test_award_is_earned_at_the_time_of_its_event(client):
    item = create_action_item(client, "in_review")
    start_time = get_current_time()

    read_json(post_move(client, item, "done"))

    earned_at = datetime.fromisoformat(get_awards(client)["first_done"]["earnedAt"])
    assert start_time <= earned_at <= get_current_time()


def test_later_attempts_change_neither_the_best_score_nor_the_award(client):
    submit_quiz(client, 9)
    expected_awards = get_awards(client)

    submit_quiz(client, 8)
    submit_quiz(client, 2)

    assert get_awards(client) == expected_awards


def test_report_counts_once_when_restored_and_completed_again(client):
    path = f"/reports/{create_complete_report(client)['id']}"

    read_json(client.delete(path))
    read_json(client.post(f"{path}/restore"))
    read_json(client.post(f"{path}/complete"))

    assert get_awards(client)["five_reports"]["progress"] == 1


def test_purge_keeps_awards_and_progress(client, session_factory):
    read_json(client.delete(f"/reports/{create_complete_report(client)['id']}"))
    read_json(client.delete(f"/action-items/{create_action_item(client, 'done')['id']}"))
    expected_awards = get_awards(client)

    with time_machine.travel(get_current_time() + timedelta(days=31)):
        purge_deleted_entities(session_factory)

    assert read_json(client.get("/reports"))["items"] == []
    assert get_awards(client) == expected_awards


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": "move-1"}])
def test_concurrent_repeats_of_one_move_count_once(client, headers):
    path = f"/action-items/{create_action_item(client, 'in_review')['id']}/moves"

    run_concurrently(
        lambda body: client.post(path, json=body, headers=headers), [{"toStatus": "done"}] * 5
    )

    assert get_awards(client)["ten_done"]["progress"] == 1


def test_concurrent_moves_of_different_items_all_count(client):
    items = [create_action_item(client, "in_review") for _ in range(10)]

    run_concurrently(lambda item: read_json(post_move(client, item, "done")), items)

    assert get_earned_codes(client) == ["first_done", "ten_done"]
