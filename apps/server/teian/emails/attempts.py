"""The transactions around an attempt at an email job: claim it, prepare it, record its result."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select, update
from sqlalchemy.orm import Session, joinedload

from teian.action_items.models import ActionItem
from teian.auth.models import User
from teian.clock import get_current_time
from teian.emails.messages import OutgoingEmail
from teian.emails.models import EmailJob, EmailStatus
from teian.emails.notifications import compose_job_email
from teian.emails.queue import refresh_email_status
from teian.rate_limits.service import record_attempt
from teian.settings import Settings
from teian.sync.writes import Write

# The SMTP timeout applies to each round trip, and a lease must outlast all of them.
MAX_SMTP_ROUND_TRIPS = 15
MAX_ERROR_LENGTH = 500
DAILY_LIMIT_WINDOW = timedelta(days=1)

DUE_JOBS = (
    select(EmailJob.id, ActionItem.owner_id)
    .join(EmailJob.action_item)
    .where(EmailJob.status == EmailStatus.QUEUED, EmailJob.next_attempt_at <= bindparam("now"))
    .order_by(EmailJob.next_attempt_at)
    .limit(bindparam("job_count"))
    .with_for_update(of=EmailJob, skip_locked=True)
    .cte()
)
CLAIM_DUE_JOBS = (
    update(EmailJob)
    .where(EmailJob.id == DUE_JOBS.c.id)
    .values(next_attempt_at=bindparam("lease_end"), is_delayed=False)
    .returning(DUE_JOBS.c.owner_id, EmailJob.id)
)
SELECT_JOBS_FOR_UPDATE = (
    select(EmailJob)
    .where(EmailJob.id == any_(bindparam("job_ids", type_=ARRAY(Uuid))))
    .options(joinedload(EmailJob.action_item), joinedload(EmailJob.assignment))
    .order_by(EmailJob.created_at)
    .with_for_update(of=EmailJob)
)


def claim_due_email_jobs(
    session: Session, settings: Settings, limit: int
) -> dict[UUID, list[UUID]]:
    """Lease up to `limit` jobs, and return their ids by owner id.

    If this process dies, they are due again when the lease ends.
    """
    now = get_current_time()
    lease = timedelta(seconds=settings.smtp_timeout_seconds * MAX_SMTP_ROUND_TRIPS)
    parameters = {"now": now, "lease_end": now + lease, "job_count": limit}
    job_ids_by_owner = defaultdict(list)
    for owner_id, job_id in session.connection().execute(CLAIM_DUE_JOBS, parameters):
        job_ids_by_owner[owner_id].append(job_id)
    return job_ids_by_owner


def lock_email_jobs(write: Write, job_ids: Collection[UUID]) -> Sequence[EmailJob]:
    """Omits the jobs that were deleted after their claim."""
    return write.session.scalars(SELECT_JOBS_FOR_UPDATE, {"job_ids": list(job_ids)}).all()


def publish_email_statuses(write: Write, jobs: Sequence[EmailJob]) -> None:
    """Make the state of `jobs` part of the next pull."""
    write.session.flush()
    # Collects the updates of the assignments and items into one statement for each table.
    with write.session.no_autoflush:
        for job in jobs:
            refresh_email_status(write.session, job.assignment)
            job.action_item.revision = write.revision


def consume_daily_limit(session: Session, settings: Settings, owner: User) -> timedelta | None:
    """Count one email, or return the time until the owner may send again."""
    is_verified = owner.email_verified_at is not None
    limit = settings.daily_email_limit if is_verified else settings.unverified_daily_email_limit
    return record_attempt(session, f"email:{owner.id}", limit, DAILY_LIMIT_WINDOW)


def prepare_emails(
    write: Write, settings: Settings, job_ids: Collection[UUID]
) -> dict[UUID, OutgoingEmail]:
    """Return the emails to send by job id, and postpone the jobs that exceed the daily limit."""
    emails = {}
    delayed_jobs = []
    for job in lock_email_jobs(write, job_ids):
        if job.status != EmailStatus.QUEUED:
            continue
        owner = job.action_item.owner
        delay = None if job.attempts else consume_daily_limit(write.session, settings, owner)
        if delay is None:
            emails[job.id] = compose_job_email(settings, job)
        else:
            job.is_delayed = True
            job.next_attempt_at = get_current_time() + delay
            delayed_jobs.append(job)
    publish_email_statuses(write, delayed_jobs)
    return emails


def apply_result(settings: Settings, job: EmailJob, error: BaseException | None) -> None:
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


def record_results(
    write: Write, settings: Settings, errors_by_job_id: Mapping[UUID, BaseException | None]
) -> None:
    jobs = lock_email_jobs(write, errors_by_job_id)
    for job in jobs:
        apply_result(settings, job, errors_by_job_id[job.id])
    publish_email_statuses(write, jobs)
