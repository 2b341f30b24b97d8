"""Reminders: on the owner's request, and automatically on the morning before the due date."""

from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, contains_eager

from teian.action_items.models import ActionItem, ActionItemStatus, Assignment
from teian.auth.models import User
from teian.clock import get_current_time
from teian.database import SessionFactory
from teian.emails.models import EmailKind
from teian.emails.queue import enqueue_assignee_emails
from teian.errors import ConflictError, ErrorCode
from teian.sync.writes import begin_write

ONE_DAY = timedelta(days=1)
MORNING_HOURS = range(8, 12)
UNFINISHED_STATUSES = (ActionItemStatus.TODO, ActionItemStatus.IN_PROGRESS)


def list_unfinished_assignments(action_item: ActionItem) -> list[Assignment]:
    if action_item.status not in UNFINISHED_STATUSES:
        return []
    return [assignment for assignment in action_item.assignments if not assignment.work_finished_at]


def enqueue_reminders(session: Session, action_item: ActionItem) -> None:
    assignments = list_unfinished_assignments(action_item)
    enqueue_assignee_emails(session, action_item, assignments, EmailKind.REMINDER)
    action_item.last_reminder_at = get_current_time()


def enqueue_requested_reminders(session: Session, action_item: ActionItem) -> None:
    if not list_unfinished_assignments(action_item):
        raise ConflictError(
            ErrorCode.NOTHING_TO_REMIND,
            f"no assignee has unfinished work at status={action_item.status}",
        )
    last_reminder_at = action_item.last_reminder_at
    if last_reminder_at and get_current_time() - last_reminder_at < ONE_DAY:
        raise ConflictError(
            ErrorCode.REMINDER_ALREADY_SENT,
            f"lastReminderAt={last_reminder_at.isoformat()} is less than 24 hours ago",
        )
    enqueue_reminders(session, action_item)


def select_reminder_candidates(now: datetime) -> Select[ActionItem]:
    """Select the items whose due date is tomorrow in some time zone."""
    return (
        select(ActionItem)
        .join(ActionItem.owner)
        .options(contains_eager(ActionItem.owner))
        .where(
            User.reminders_enabled,
            ActionItem.deleted_at.is_(None),
            ActionItem.status.in_(UNFINISHED_STATUSES),
            ActionItem.assignments.any(Assignment.work_finished_at.is_(None)),
            ActionItem.due_date.between(now.date(), now.date() + 2 * ONE_DAY),
            ActionItem.reminded_due_date.is_distinct_from(ActionItem.due_date),
        )
    )


def is_reminder_due(action_item: ActionItem, now: datetime) -> bool:
    local_now = now.astimezone(ZoneInfo(action_item.owner.time_zone))
    local_midnight = local_now.replace(hour=0, minute=0, second=0, microsecond=0)
    last_reminder_at = action_item.last_reminder_at
    return (
        action_item.due_date == local_now.date() + ONE_DAY
        and local_now.hour in MORNING_HOURS
        and (last_reminder_at is None or last_reminder_at < local_midnight)
    )


def enqueue_automatic_reminders(session: Session, owner_id: UUID, now: datetime) -> None:
    # Selecting under the owner's lock excludes the items that another worker has just handled.
    write = begin_write(session, owner_id)
    candidates = select_reminder_candidates(now).where(ActionItem.owner_id == owner_id)
    for action_item in session.scalars(candidates).all():
        if is_reminder_due(action_item, now):
            enqueue_reminders(session, action_item)
            action_item.reminded_due_date = action_item.due_date
            action_item.revision = write.revision


def enqueue_due_reminders(session_factory: SessionFactory) -> None:
    now = get_current_time()
    with session_factory.begin() as session:
        candidates = session.scalars(select_reminder_candidates(now))
        owner_ids = {item.owner_id for item in candidates if is_reminder_due(item, now)}
    for owner_id in owner_ids:
        with session_factory.begin() as session:
            enqueue_automatic_reminders(session, owner_id, now)
