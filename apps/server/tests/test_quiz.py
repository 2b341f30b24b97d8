import json
from datetime import datetime

import pytest

from teian.quiz.scoring import ANSWER_KEY
from tests.factories import format_time, generate_id, read_error, read_json
from tests.shared_cases import CASES_DIRECTORY

SCORING = json.loads((CASES_DIRECTORY / "quiz-scoring.json").read_text(encoding="utf-8"))


def post_attempt(client, **fields):
    return client.post("/quiz-attempts", json={"id": generate_id(), "answers": [0] * 10, **fields})


def test_answer_key_matches_the_shared_cases():
    assert list(ANSWER_KEY) == SCORING["answerKey"]


@pytest.mark.parametrize("case", SCORING["cases"], ids=lambda case: case["name"])
def test_server_calculates_the_score(client, case):
    attempt = read_json(post_attempt(client, answers=case["answers"], score=10))

    assert (attempt["score"], attempt["answers"]) == (case["expectedScore"], case["answers"])


@pytest.mark.parametrize("answers", [[0] * 9, [0] * 11, [4] * 10, [-1] * 10])
def test_invalid_answers_return_422(client, answers):
    assert read_error(post_attempt(client, answers=answers)) == (422, "validation_failed")


def test_offline_attempt_keeps_the_time_at_which_it_was_taken(client):
    taken_at = format_time(hours=-3)

    attempt = read_json(post_attempt(client, updatedAt=taken_at))

    assert datetime.fromisoformat(attempt["takenAt"]) == datetime.fromisoformat(taken_at)


def test_repeated_id_returns_the_stored_attempt(client):
    attempt = read_json(post_attempt(client))

    assert read_json(post_attempt(client, id=attempt["id"], answers=ANSWER_KEY)) == attempt
    assert read_json(client.get("/quiz-attempts")) == [attempt]


def test_list_returns_only_own_attempts_newest_first(client, create_client):
    newer_attempt = read_json(post_attempt(client))
    older_attempt = read_json(post_attempt(client, updatedAt=format_time(days=-1)))
    read_json(post_attempt(create_client()))

    assert read_json(client.get("/quiz-attempts")) == [newer_attempt, older_attempt]
