from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam

from teian.action_items.assignees import replace_assignees
from teian.action_items.models import ActionItem, ActionItemStatus
from teian.action_items.schemas import ActionItemCreate, ActionItemUpdate
from teian.emails.queue import delete_queued_email_jobs, requeue_unsent_assignments
from teian.errors import NotFoundError
from teian.links.service import revoke_assignee_links
from teian.reports.models import Report
from teian.sync.entities import (
    copy_given_fields,
    edit_entity,
    find_by_id,
    get_owned_entity,
    is_already_created,
    restore_entity,
    soft_delete_entity,
)
from teian.sync.positions import OrderedList
from teian.sync.writes import Write

# Includes deleted items, so that a restored card returns to its position.
COLUMN_CARDS = OrderedList(
    ActionItem,
    (ActionItem.owner_id == bindparam("owner_id")) & (ActionItem.status == bindparam("status")),
)


def get_action_item(write: Write, item_id: UUID, *, include_deleted: bool = False) -> ActionItem:
    return get_owned_entity(write, ActionItem, item_id, include_deleted=include_deleted)


def allocate_card_position(
    write: Write, item_id: UUID, status: ActionItemStatus, before_id: UUID | None
) -> int:
    return COLUMN_CARDS.allocate_position(
        write, item_id, before_id, owner_id=write.owner_id, status=status
    )


def resolve_report_id(write: Write, report_id: UUID | None) -> UUID | None:
    """Another device may have deleted the report; the item is then saved unlinked."""
    report = find_by_id(write.session, Report, report_id) if report_id else None
    if report and report.owner_id != write.owner_id:
        raise NotFoundError("Report", report_id)
    return report.id if report and not report.deleted_at else None


def create_action_item(write: Write, body: ActionItemCreate) -> None:
    if is_already_created(write.session, ActionItem, body.id, owner_id=write.owner_id):
        return
    item = ActionItem(
        id=body.id,
        owner_id=write.owner_id,
        report_id=resolve_report_id(write, body.report_id),
        title=body.title,
        description=body.description,
        due_date=body.due_date,
        position=allocate_card_position(write, body.id, ActionItemStatus.TODO, before_id=None),
        revision=write.revision,
        created_at=body.updated_at,
        updated_at=body.updated_at,
    )
    write.session.add(item)
    replace_assignees(write, item, body.assignees)


def update_action_item(write: Write, item_id: UUID, body: ActionItemUpdate) -> None:
    item = get_action_item(write, item_id)
    if "before_id" in body.model_fields_set:
        item.position = allocate_card_position(write, item.id, item.status, body.before_id)
    edit_entity(write, item, body.updated_at)
    copy_given_fields(item, body, "title", "description")
    if "due_date" in body.model_fields_set:
        item.due_date = body.due_date
    if "report_id" in body.model_fields_set:
        item.report_id = resolve_report_id(write, body.report_id)
    if body.assignees is not None:
        replace_assignees(write, item, body.assignees)


def delete_action_item(write: Write, item_id: UUID, edit_time: datetime) -> None:
    item = get_action_item(write, item_id, include_deleted=True)
    if item.deleted_at:
        return
    soft_delete_entity(write, item, edit_time)
    revoke_assignee_links(item)
    delete_queued_email_jobs(write.session, item)


def restore_action_item(write: Write, item_id: UUID, edit_time: datetime) -> None:
    item = get_action_item(write, item_id, include_deleted=True)
    if item.deleted_at:
        restore_entity(write, item, edit_time)
        requeue_unsent_assignments(write.session, item)
