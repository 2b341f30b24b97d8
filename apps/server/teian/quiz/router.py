from http import HTTPStatus

from fastapi import APIRouter

from teian.auth.dependencies import CurrentUser
from teian.database import DatabaseSession
from teian.quiz import schemas, service
from teian.sync.dependencies import OwnerTransaction

router = APIRouter(prefix="/quiz-attempts", tags=["quiz"])


@router.get("")
def list_quiz_attempts(session: DatabaseSession, user: CurrentUser) -> list[schemas.QuizAttempt]:
    attempts = service.list_quiz_attempts(session, user.id)
    return [schemas.QuizAttempt.model_validate(attempt) for attempt in attempts]


@router.post("", status_code=HTTPStatus.CREATED)
def create_quiz_attempt(
    body: schemas.QuizAttemptCreate, transaction: OwnerTransaction
) -> schemas.QuizAttempt:
    with transaction as write:
        return schemas.QuizAttempt.model_validate(service.create_quiz_attempt(write, body))
