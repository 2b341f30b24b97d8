from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from teian.awards.service import record_quiz_score
from teian.quiz.models import QuizAttempt
from teian.quiz.schemas import QuizAttemptCreate
from teian.quiz.scoring import calculate_score
from teian.sync.entities import is_already_created
from teian.sync.writes import Write


def list_quiz_attempts(session: Session, user_id: UUID) -> Sequence[QuizAttempt]:
    return session.scalars(
        select(QuizAttempt)
        .where(QuizAttempt.user_id == user_id)
        .order_by(QuizAttempt.taken_at.desc(), QuizAttempt.id)
    ).all()


def create_quiz_attempt(write: Write, body: QuizAttemptCreate) -> QuizAttempt:
    """Attempts never change, so repeating one of the user's ids returns the stored attempt."""
    session = write.session
    if is_already_created(session, QuizAttempt, body.id, user_id=write.owner_id):
        return session.get_one(QuizAttempt, body.id)
    attempt = QuizAttempt(
        id=body.id,
        user_id=write.owner_id,
        score=calculate_score(body.answers),
        answers=body.answers,
        taken_at=body.updated_at,
    )
    session.add(attempt)
    record_quiz_score(session, write.owner_id, attempt.score)
    return attempt
