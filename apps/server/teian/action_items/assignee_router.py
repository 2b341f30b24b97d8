"""The calls of a signed-in assignee, on items that other users own."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from teian.action_items import schemas
from teian.action_items.assignees import finish_assigned_work
from teian.action_items.responses import build_assigned_item_response, build_assigned_items_response
from teian.auth.dependencies import CurrentUser
from teian.auth.models import User
from teian.database import DatabaseSession
from teian.errors import ApiError, ErrorCode
from teian.sync.dependencies import BodyEditTime, IdempotencyKeyHeader

router = APIRouter(prefix="/action-items", tags=["action items"])


async def get_verified_user(user: CurrentUser) -> User:
    """Without this check, anyone could sign up with a colleague's address and read their items."""
    if user.email_verified_at is None:
        raise ApiError(
            HTTPStatus.FORBIDDEN, ErrorCode.EMAIL_NOT_VERIFIED, "emailVerifiedAt must not be null"
        )
    return user


VerifiedUser = Annotated[User, Depends(get_verified_user)]


@router.get("/assigned", response_model=list[schemas.AssignedItem])
def list_assigned_items(request: Request, session: DatabaseSession, user: VerifiedUser) -> Response:
    return build_assigned_items_response(request, session, user.email)


@router.post("/{action_item_id}/work-finished", response_model=schemas.AssignedItem)
def mark_work_finished(
    action_item_id: UUID,
    session: DatabaseSession,
    user: VerifiedUser,
    edit_time: BodyEditTime,
    idempotency_key: IdempotencyKeyHeader = None,
) -> Response:
    finish_assigned_work(session, user, action_item_id, edit_time, idempotency_key)
    return build_assigned_item_response(session, user.email, action_item_id)
