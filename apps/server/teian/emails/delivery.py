"""One attempt at an email job: claim it, send it with no transaction open, record the result."""

import logging
from datetime import timedelta
from time import sleep
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session, joinedload

from teian.action_items.models import ActionItem
from teian.auth.models import User
from teian.clock import get_current_time
from teian.database import SessionFactory
from teian.emails.messages import OutgoingEmail
from teian.emails.models import EmailJob, EmailStatus
from teian.emails.notifications import compose_job_email
from teian.emails.queue import refresh_email_status
from teian.emails.smtp import SEND_ERRORS, send_email
from teian.errors import NotFoundError
from teian.rate_limits.service import record_attempt
from teian.settings import Settings
from teian.sync.writes import Write, begin_write

logger = logging.getLogger(__name__)

# The SMTP timeout applies to each round trip, and a lease must outlast all of them.
MAX_SMTP_ROUND_TRIPS = 15
MAX_ERROR_LENGTH = 500
DAILY_LIMIT_WINDOW = timedelta(days=1)
# Long enough for a restart of PostgreSQL.
RECORD_RETRY_DELAYS_SECONDS = (1, 2, 4, 8, 15)

IS_REQUESTED_JOB = EmailJob.id == bindparam("job_id")
SELECT_JOB_OWNER_ID = select(ActionItem.owner_id).join(EmailJob).where(IS_REQUESTED_JOB)
SELECT_JOB_FOR_UPDATE = (
    select(EmailJob)
    .where(IS_REQUESTED_JOB)
    .options(
        joinedload(EmailJob.action_item).joinedload(ActionItem.owner),
        joinedload(EmailJob.assignment),
    )
    .with_for_update(of=EmailJob)
)
DUE_JOBS = (
    select(EmailJob.id)
    .where(EmailJob.status == EmailStatus.QUEUED, EmailJob.next_attempt_at <= bindparam("now"))
    .order_by(EmailJob.next_attempt_at)
    .limit(bindparam("job_count"))
    .with_for_update(skip_locked=True)
    .cte()
)
CLAIM_DUE_JOBS = (
    update(EmailJob)
    .where(EmailJob.id == DUE_JOBS.c.id)
    .values(next_attempt_at=bindparam("lease_end"), is_delayed=False)
    .returning(EmailJob.id)
)


def claim_due_email_jobs(session: Session, settings: Settings, limit: int) -> list[UUID]:
    """Lease up to `limit` jobs. If this process dies, they are due again when the lease ends."""
    now = get_current_time()
    lease = timedelta(seconds=settings.smtp_timeout_seconds * MAX_SMTP_ROUND_TRIPS)
    parameters = {"now": now, "lease_end": now + lease, "job_count": limit}
    return list(session.connection().scalars(CLAIM_DUE_JOBS, parameters))


def lock_email_job(session: Session, job_id: UUID) -> tuple[Write, EmailJob] | None:
    """Lock the job's owner, then the job. None means that it was deleted."""
    parameters = {"job_id": job_id}
    owner_id = session.scalar(SELECT_JOB_OWNER_ID, parameters)
    if owner_id is None:
        return None
    try:
        write = begin_write(session, owner_id)
    except NotFoundError:
        # The account was deleted, with its jobs, while this call waited for the lock.
        return None
    job = session.scalar(SELECT_JOB_FOR_UPDATE, parameters)
    return (write, job) if job else None


def publish_email_status(write: Write, job: EmailJob) -> None:
    """Make the state of `job` part of the next pull."""
    refresh_email_status(write.session, job.assignment)
    job.action_item.revision = write.revision


def consume_daily_limit(session: Session, settings: Settings, owner: User) -> timedelta | None:
    """Count one email, or return the time until the owner may send again."""
    is_verified = owner.email_verified_at is not None
    limit = settings.daily_email_limit if is_verified else settings.unverified_daily_email_limit
    return record_attempt(session, f"email:{owner.id}", limit, DAILY_LIMIT_WINDOW)


def prepare_email(session: Session, settings: Settings, job_id: UUID) -> OutgoingEmail | None:
    """Return the email to send, or None if the job was deleted or exceeds the daily limit."""
    lock = lock_email_job(session, job_id)
    if lock is None:
        return None
    write, job = lock
    if job.status != EmailStatus.QUEUED:
        return None
    if job.attempts == 0:
        delay = consume_daily_limit(session, settings, job.action_item.owner)
        if delay is not None:
            job.is_delayed = True
            job.next_attempt_at = get_current_time() + delay
            publish_email_status(write, job)
            return None
    return compose_job_email(settings, job)


def record_result(
    session: Session, settings: Settings, job_id: UUID, error: Exception | None
) -> None:
    lock = lock_email_job(session, job_id)
    if lock is None:
        return
    write, job = lock
    now = get_current_time()
    retry_delays = settings.email_retry_delays_seconds
    job.attempts += 1
    job.last_error = repr(error)[:MAX_ERROR_LENGTH] if error else None
    if error is None:
        job.status = EmailStatus.SENT
        job.sent_at = now
    elif job.attempts <= len(retry_delays):
        job.next_attempt_at = now + timedelta(seconds=retry_delays[job.attempts - 1])
    else:
        job.status = EmailStatus.FAILED
    publish_email_status(write, job)


def record_result_with_retries(
    session_factory: SessionFactory, settings: Settings, job_id: UUID, error: Exception | None
) -> None:
    """Wait out a database outage, because a message whose result is lost is sent again."""
    for delay_seconds in (*RECORD_RETRY_DELAYS_SECONDS, None):
        try:
            with session_factory.begin() as session:
                record_result(session, settings, job_id, error)
            return
        except OperationalError:
            if delay_seconds is None:
                raise
            sleep(delay_seconds)


def deliver_email_job(session_factory: SessionFactory, settings: Settings, job_id: UUID) -> None:
    with session_factory.begin() as session:
        email = prepare_email(session, settings, job_id)
    if email is None:
        return
    send_error = None
    try:
        send_email(settings, email)
    except SEND_ERRORS as error:
        logger.warning("Email attempt failed: job_id=%s error=%s", job_id, type(error).__name__)
        send_error = error
    record_result_with_retries(session_factory, settings, job_id, send_error)
