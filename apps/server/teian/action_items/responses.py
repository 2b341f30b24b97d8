from http import HTTPStatus
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from teian.action_items import schemas
from teian.action_items.models import (
    ActionItem,
    ActionItemStatus,
    Assignment,
    Comment,
    StatusChange,
)
from teian.auth.models import User
from teian.errors import NotFoundError
from teian.sync import pulls
from teian.sync.schemas import PullQuery
from teian.sync.serialization import (
    build_json_response,
    build_large_json_response,
    fetch_json_rows,
    generate_json_array,
    nest_rows,
    select_fields,
    select_json,
)

PAGE_SIZE = 500
MAX_ASSIGNED_ITEMS = 500
ASSIGNED_ITEM_BATCH_SIZE = 50

ASSIGNMENTS = (
    select_fields(schemas.Assignment, Assignment)
    .where(Assignment.action_item_id == ActionItem.id)
    .order_by(Assignment.position)
)
COMMENTS = (
    select_fields(schemas.Comment, Comment)
    .where(Comment.action_item_id == ActionItem.id)
    .order_by(Comment.created_revision)
)
STATUS_CHANGES = (
    select_fields(schemas.StatusChange, StatusChange)
    .where(StatusChange.action_item_id == ActionItem.id)
    .order_by(StatusChange.created_revision)
)
ACTION_ITEM_FIELDS = select_fields(
    schemas.ActionItem,
    ActionItem,
    acknowledged=ActionItem.acknowledged_at.is_not(None),
    assignments=nest_rows(ASSIGNMENTS, ActionItem),
    comments=nest_rows(COMMENTS, ActionItem),
    status_changes=nest_rows(STATUS_CHANGES, ActionItem),
)
ASSIGNED_ITEMS = (
    select_fields(
        schemas.AssignedItem,
        ActionItem,
        assignor_name=User.display_name,
        assignor_email=User.email,
        work_finished_at=Assignment.work_finished_at,
        comments=nest_rows(COMMENTS, ActionItem),
    )
    .join(ActionItem.owner)
    .join(ActionItem.assignments)
    .where(Assignment.email == bindparam("email"), ActionItem.deleted_at.is_(None))
)

IS_REQUESTED_ITEM = ActionItem.id == bindparam("action_item_id")
SELECT_ACTION_ITEM = select_json(
    ACTION_ITEM_FIELDS.where(IS_REQUESTED_ITEM, ActionItem.owner_id == bindparam("owner_id"))
)
SELECT_ACTION_ITEM_PAGE = pulls.select_page(ACTION_ITEM_FIELDS, ActionItem)
SELECT_ASSIGNED_ITEM = select_json(ASSIGNED_ITEMS.where(IS_REQUESTED_ITEM))
SELECT_ASSIGNED_ITEMS = select_json(
    ASSIGNED_ITEMS.order_by(
        ActionItem.status == ActionItemStatus.DONE, ActionItem.created_at.desc(), ActionItem.id
    ).limit(MAX_ASSIGNED_ITEMS)
)


def build_action_item_response(
    session: Session, owner_id: UUID, action_item_id: UUID, status_code: int = HTTPStatus.OK
) -> Response:
    parameters = {"owner_id": owner_id, "action_item_id": action_item_id}
    item_json = session.scalar(SELECT_ACTION_ITEM, parameters)
    if item_json is None:
        raise NotFoundError("ActionItem", action_item_id)
    return build_json_response(item_json, status_code)


def build_action_item_page_response(
    request: Request, session: Session, user: User, query: PullQuery
) -> Response:
    return pulls.build_page_response(
        request, session, user, query, SELECT_ACTION_ITEM_PAGE, PAGE_SIZE
    )


def build_assigned_item_response(session: Session, email: str, action_item_id: UUID) -> Response:
    parameters = {"email": email, "action_item_id": action_item_id}
    return build_json_response(session.scalars(SELECT_ASSIGNED_ITEM, parameters).one())


def build_assigned_items_response(request: Request, session: Session, email: str) -> Response:
    items = fetch_json_rows(
        session, SELECT_ASSIGNED_ITEMS, {"email": email}, ASSIGNED_ITEM_BATCH_SIZE
    )
    return build_large_json_response(request, generate_json_array(items))
