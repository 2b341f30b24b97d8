from http import HTTPStatus
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from teian.action_items.fields import ACTION_ITEM_FIELDS, ASSIGNED_ITEMS
from teian.action_items.json_cache import ACTION_ITEM_JSON
from teian.action_items.models import ActionItem, ActionItemStatus
from teian.auth.models import User
from teian.errors import NotFoundError
from teian.sync import pulls
from teian.sync.responses import build_json_response, build_list_response, generate_json_array
from teian.sync.schemas import PullQuery
from teian.sync.serialization import fetch_json_rows, select_json

PAGE_SIZE = 500
MAX_ASSIGNED_ITEMS = 500
ASSIGNED_ITEM_BATCH_SIZE = 25

IS_REQUESTED_ITEM = ActionItem.id == bindparam("action_item_id")
SELECT_ACTION_ITEM = select_json(
    ACTION_ITEM_FIELDS.where(IS_REQUESTED_ITEM, ActionItem.owner_id == bindparam("owner_id"))
)
SELECT_ACTION_ITEM_PAGE = pulls.select_page(ACTION_ITEM_JSON, ActionItem)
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
    return build_list_response(request, generate_json_array(items))
