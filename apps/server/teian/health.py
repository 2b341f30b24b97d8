from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from teian.database import DatabaseSession
from teian.schemas import ApiSchema

router = APIRouter(tags=["health"])


class Health(ApiSchema):
    status: Literal["ok"]


@router.head("/health", include_in_schema=False)
@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    session.execute(text("SELECT 1"))
    return Health(status="ok")
