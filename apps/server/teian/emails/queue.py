"""Changes to the queue of email jobs. The caller holds the lock of the item's owner."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, delete, or_, select, update
from sqlalchemy.orm import Session

from teian.action_items.models import ActionItem, Assignment, Comment
from teian.action_items.send_back import find_send_back_comment
from teian.clock import get_current_time
from teian.emails.models import EmailJob, EmailKind, EmailStatus

# A work_finished job is addressed to the owner, so it counts only once it needs a resend.
SELECT_NEWEST_JOB = (
    select(EmailJob)
    .where(
        EmailJob.assignment_id == bindparam("assignment_id"),
        or_(EmailJob.kind != EmailKind.WORK_FINISHED, EmailJob.status == EmailStatus.FAILED),
    )
    .order_by(EmailJob.created_at.desc())
    .limit(1)
)


def mark_email_queued(assignment: Assignment) -> None:
    assignment.last_email_status = EmailStatus.QUEUED
    assignment.failed_email_job_id = None
    assignment.is_email_delayed = False


def enqueue_assignee_emails(
    session: Session,
    action_item: ActionItem,
    assignments: Iterable[Assignment],
    kind: EmailKind,
    comment: Comment | None = None,
) -> None:
    for assignment in assignments:
        mark_email_queued(assignment)
        session.add(
            EmailJob(
                action_item=action_item,
                assignment=assignment,
                comment=comment,
                recipient=assignment.email,
                kind=kind,
            )
        )


def enqueue_assigned_emails(
    session: Session, action_item: ActionItem, assignments: Iterable[Assignment]
) -> None:
    enqueue_assignee_emails(session, action_item, assignments, EmailKind.ASSIGNED)


def enqueue_sent_back_emails(session: Session, action_item: ActionItem, comment: Comment) -> None:
    enqueue_assignee_emails(
        session, action_item, action_item.assignments, EmailKind.SENT_BACK, comment
    )


def enqueue_work_finished_email(
    session: Session, action_item: ActionItem, assignment: Assignment
) -> None:
    session.add(
        EmailJob(
            action_item=action_item,
            assignment=assignment,
            recipient=action_item.owner.email,
            kind=EmailKind.WORK_FINISHED,
        )
    )


def delete_queued_email_jobs(session: Session, action_item: ActionItem) -> None:
    """Mark each assignee who loses an email as queued, which a restore looks for."""
    deleted_jobs = session.execute(
        delete(EmailJob)
        .where(EmailJob.action_item_id == action_item.id, EmailJob.status == EmailStatus.QUEUED)
        .returning(EmailJob.assignment_id, EmailJob.kind)
    )
    unsent_ids = {job.assignment_id for job in deleted_jobs if job.kind != EmailKind.WORK_FINISHED}
    for assignment in action_item.assignments:
        if assignment.id in unsent_ids:
            mark_email_queued(assignment)


def requeue_unsent_assignments(session: Session, action_item: ActionItem) -> None:
    """Queue the email for the item's present state, for each assignee who has not had it."""
    comment = find_send_back_comment(session, action_item)
    kind = EmailKind.SENT_BACK if comment else EmailKind.ASSIGNED
    notified_ids = session.scalars(
        select(EmailJob.assignment_id).filter_by(
            action_item_id=action_item.id, kind=kind, comment=comment
        )
    ).all()
    for assignment in action_item.assignments:
        if assignment.last_email_status != EmailStatus.QUEUED:
            continue
        if assignment.id in notified_ids:
            # The deleted job was a reminder, or a send back that a later move has outdated.
            refresh_email_status(session, assignment)
        else:
            enqueue_assignee_emails(session, action_item, [assignment], kind, comment)


def requeue_failed_email_job(session: Session, job: EmailJob) -> None:
    """Give `job` a new series of attempts. A queued or sent job stays as it is."""
    if job.status != EmailStatus.FAILED:
        return
    job.status = EmailStatus.QUEUED
    job.attempts = 0
    job.next_attempt_at = get_current_time()
    refresh_email_status(session, job.assignment)


def release_delayed_email_jobs(session: Session, owner_id: UUID) -> None:
    """Make the jobs that wait for the daily limit due, after that limit has been raised."""
    session.execute(
        update(EmailJob)
        .where(
            EmailJob.action_item_id == ActionItem.id,
            ActionItem.owner_id == owner_id,
            EmailJob.is_delayed,
        )
        .values(next_attempt_at=get_current_time())
    )


def refresh_email_status(session: Session, assignment: Assignment) -> None:
    """Copy the state of the newest job to `assignment`."""
    job = session.scalars(SELECT_NEWEST_JOB, {"assignment_id": assignment.id}).one()
    assignment.last_email_status = job.status
    assignment.last_email_at = job.sent_at
    assignment.failed_email_job_id = job.id if job.status == EmailStatus.FAILED else None
    assignment.is_email_delayed = job.is_delayed
