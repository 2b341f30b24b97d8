from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager

from teian.action_items.models import ActionItem, ActionItemStatus, Assignment
from teian.action_items.schemas import AssigneeInput
from teian.action_items.send_back import find_send_back_comment
from teian.auth.models import User
from teian.clock import get_current_time
from teian.emails.queue import enqueue_assigned_emails, enqueue_work_finished_email
from teian.errors import ConflictError, ErrorCode, NotFoundError
from teian.sync.writes import Write, begin_write


def replace_assignees(write: Write, item: ActionItem, assignees: list[AssigneeInput]) -> None:
    """Assignees who stay keep their state and link; only new ones get an email."""
    previous = {assignment.email: assignment for assignment in item.assignments}
    assignments = []
    for position, assignee in enumerate(assignees):
        assignment = previous.get(assignee.email) or Assignment(email=assignee.email)
        assignment.name = assignee.name
        assignment.position = position
        assignments.append(assignment)
    item.assignments = assignments
    item.work_finished = any(assignment.work_finished_at for assignment in assignments)

    added = [assignment for assignment in assignments if assignment.email not in previous]
    enqueue_assigned_emails(write.session, item, added)


def mark_work_finished(write: Write, item: ActionItem, assignment: Assignment) -> None:
    """Notify the owner, once per assignee. The item's status and updatedAt stay as they are."""
    if assignment.work_finished_at or item.status is ActionItemStatus.DONE:
        return
    assignment.work_finished_at = get_current_time()
    item.work_finished = True
    item.revision = write.revision
    enqueue_work_finished_email(write.session, item, assignment)


def get_assignment(session: Session, assignee: User, action_item_id: UUID) -> Assignment:
    assignment = session.scalar(
        select(Assignment)
        .join(Assignment.action_item)
        .where(
            Assignment.email == assignee.email,
            ActionItem.id == action_item_id,
            ActionItem.deleted_at.is_(None),
        )
        .options(contains_eager(Assignment.action_item))
        .execution_options(populate_existing=True)
    )
    if assignment is None:
        raise NotFoundError("ActionItem", action_item_id)
    return assignment


def check_finish_follows_send_back(session: Session, item: ActionItem, edit_time: datetime) -> None:
    """A write that was queued offline before a send back refers to the work that was returned."""
    comment = find_send_back_comment(session, item)
    if comment and edit_time < comment.created_at:
        raise ConflictError(
            ErrorCode.STALE_WRITE,
            f"updatedAt={edit_time.isoformat()} is older than "
            f"the send back at {comment.created_at.isoformat()}",
        )


def finish_assigned_work(
    session: Session,
    assignee: User,
    action_item_id: UUID,
    edit_time: datetime,
    idempotency_key: str | None,
) -> None:
    owner_id = get_assignment(session, assignee, action_item_id).action_item.owner_id
    write = begin_write(session, owner_id, idempotency_key, actor_id=assignee.id)
    # Read again, because the owner may have changed the item while this request waited.
    assignment = get_assignment(session, assignee, action_item_id)
    if not write.is_replay:
        check_finish_follows_send_back(session, assignment.action_item, edit_time)
        mark_work_finished(write, assignment.action_item, assignment)
