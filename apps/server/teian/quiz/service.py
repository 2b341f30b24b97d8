from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from teian.awards.service import record_quiz_score
from teian.errors import ConflictError, ErrorCode
from teian.quiz.models import QuizAttempt
from teian.quiz.schemas import QuizAttemptCreate
from teian.quiz.scoring import calculate_score
from teian.sync.writes import Write


def list_quiz_attempts(session: Session, user_id: UUID) -> Sequence[QuizAttempt]:
    return session.scalars(
        select(QuizAttempt)
        .where(QuizAttempt.user_id == user_id)
        .order_by(QuizAttempt.taken_at.desc(), QuizAttempt.id)
    ).all()


def create_quiz_attempt(write: Write, body: QuizAttemptCreate) -> QuizAttempt:
    """Attempts never change, so repeating one of the user's ids returns the stored attempt."""
    write.session.execute(
        insert(QuizAttempt)
        .values(
            id=body.id,
            user_id=write.owner_id,
            score=calculate_score(body.answers),
            answers=body.answers,
            taken_at=body.updated_at,
        )
        .on_conflict_do_nothing()
    )
    attempt = write.session.get_one(QuizAttempt, body.id)
    if attempt.user_id != write.owner_id:
        raise ConflictError(ErrorCode.DUPLICATE_ID, f"quiz attempt id={body.id} already exists")
    record_quiz_score(write.session, write.owner_id, attempt.score)
    return attempt
