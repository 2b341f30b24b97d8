from fastapi import APIRouter

from teian.auth.dependencies import CurrentUser
from teian.awards import schemas, service
from teian.database import DatabaseSession

router = APIRouter(prefix="/awards", tags=["awards"])


@router.get("")
def list_awards(session: DatabaseSession, user: CurrentUser) -> list[schemas.Award]:
    return service.list_awards(session, user.id)
