from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from teian.quiz.scoring import ANSWER_KEY, OPTION_COUNT
from teian.schemas import ApiSchema
from teian.sync.schemas import QueuedWrite

OptionIndex = Annotated[int, Field(ge=0, le=OPTION_COUNT - 1)]


class QuizAttempt(ApiSchema):
    id: UUID
    score: int
    answers: list[int]
    taken_at: datetime


class QuizAttemptCreate(QueuedWrite):
    id: UUID
    answers: list[OptionIndex] = Field(min_length=len(ANSWER_KEY), max_length=len(ANSWER_KEY))
