from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request, Response

from teian.action_items import schemas, service, workflow
from teian.action_items.responses import (
    build_action_item_page_response,
    build_action_item_response,
)
from teian.auth.dependencies import CurrentUser
from teian.database import DatabaseSession
from teian.sync.dependencies import BodyEditTime, OwnerTransaction, PullParameters, QueryEditTime

router = APIRouter(prefix="/action-items", tags=["action items"])


@router.get("", response_model=schemas.ActionItemPage)
def list_action_items(
    request: Request, query: PullParameters, session: DatabaseSession, user: CurrentUser
) -> Response:
    return build_action_item_page_response(request, session, user, query)


@router.post("", response_model=schemas.ActionItem, status_code=HTTPStatus.CREATED)
def create_action_item(body: schemas.ActionItemCreate, transaction: OwnerTransaction) -> Response:
    with transaction as write:
        if not write.is_replay:
            service.create_action_item(write, body)
        return build_action_item_response(
            write.session, write.owner_id, body.id, HTTPStatus.CREATED
        )


@router.get("/{action_item_id}", response_model=schemas.ActionItem)
def get_action_item(action_item_id: UUID, session: DatabaseSession, user: CurrentUser) -> Response:
    return build_action_item_response(session, user.id, action_item_id)


@router.patch("/{action_item_id}", response_model=schemas.ActionItem)
def update_action_item(
    action_item_id: UUID, body: schemas.ActionItemUpdate, transaction: OwnerTransaction
) -> Response:
    with transaction as write:
        if not write.is_replay:
            service.update_action_item(write, action_item_id, body)
        return build_action_item_response(write.session, write.owner_id, action_item_id)


@router.delete("/{action_item_id}", response_model=schemas.ActionItem)
def delete_action_item(
    action_item_id: UUID, transaction: OwnerTransaction, edit_time: QueryEditTime
) -> Response:
    with transaction as write:
        if not write.is_replay:
            service.delete_action_item(write, action_item_id, edit_time)
        return build_action_item_response(write.session, write.owner_id, action_item_id)


@router.post("/{action_item_id}/restore", response_model=schemas.ActionItem)
def restore_action_item(
    action_item_id: UUID, transaction: OwnerTransaction, edit_time: BodyEditTime
) -> Response:
    with transaction as write:
        if not write.is_replay:
            service.restore_action_item(write, action_item_id, edit_time)
        return build_action_item_response(write.session, write.owner_id, action_item_id)


@router.post("/{action_item_id}/acknowledge", response_model=schemas.ActionItem)
def acknowledge_action_item(
    action_item_id: UUID, transaction: OwnerTransaction, edit_time: BodyEditTime
) -> Response:
    with transaction as write:
        if not write.is_replay:
            workflow.acknowledge_action_item(write, action_item_id, edit_time)
        return build_action_item_response(write.session, write.owner_id, action_item_id)


@router.post("/{action_item_id}/moves", response_model=schemas.ActionItem)
def move_action_item(
    action_item_id: UUID, body: schemas.MoveCreate, transaction: OwnerTransaction
) -> Response:
    with transaction as write:
        if not write.is_replay:
            workflow.move_action_item(write, action_item_id, body)
        return build_action_item_response(write.session, write.owner_id, action_item_id)


@router.post("/{action_item_id}/comments", response_model=schemas.ActionItem)
def add_comment(
    action_item_id: UUID, body: schemas.CommentCreate, transaction: OwnerTransaction
) -> Response:
    with transaction as write:
        if not write.is_replay:
            workflow.add_comment(write, action_item_id, body)
        return build_action_item_response(write.session, write.owner_id, action_item_id)
