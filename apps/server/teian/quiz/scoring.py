from collections.abc import Sequence

# The app bundles the questions. test-cases/quiz-scoring.json keeps both answer keys equal.
ANSWER_KEY = (2, 0, 3, 1, 1, 3, 0, 2, 3, 0)
OPTION_COUNT = 4


def calculate_score(answers: Sequence[int]) -> int:
    return sum(
        answer == correct_index for answer, correct_index in zip(answers, ANSWER_KEY, strict=True)
    )
