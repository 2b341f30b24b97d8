"""The scheduler jobs that deliver email. Every server process runs them."""

import logging
from concurrent.futures import Future, ThreadPoolExecutor
from uuid import UUID

from apscheduler.events import EVENT_SCHEDULER_SHUTDOWN
from apscheduler.schedulers.base import BaseScheduler

from teian.clock import get_current_time
from teian.database import SessionFactory, suppress_database_outage
from teian.emails.delivery import claim_due_email_jobs, deliver_email_job
from teian.emails.reminders import enqueue_due_reminders
from teian.settings import Settings

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5
MAX_CONCURRENT_DELIVERIES = 20


class EmailDispatcher:
    """Gives each due job a thread of its own, so that a hanging connection delays no other job."""

    def __init__(self, session_factory: SessionFactory, settings: Settings) -> None:
        self.session_factory = session_factory
        self.settings = settings
        self.executor = ThreadPoolExecutor(MAX_CONCURRENT_DELIVERIES, "email")
        self.deliveries: list[Future[None]] = []

    def dispatch_due_jobs(self) -> None:
        # A job that waited for a thread would use up its lease.
        self.deliveries = [delivery for delivery in self.deliveries if not delivery.done()]
        idle_thread_count = MAX_CONCURRENT_DELIVERIES - len(self.deliveries)
        with suppress_database_outage("claim email jobs"):
            with self.session_factory.begin() as session:
                job_ids = claim_due_email_jobs(session, self.settings, idle_thread_count)
            for job_id in job_ids:
                self.deliveries.append(self.executor.submit(self.run_delivery, job_id))

    def run_delivery(self, job_id: UUID) -> None:
        try:
            deliver_email_job(self.session_factory, self.settings, job_id)
        except Exception:
            logger.exception("Email job is retried when its lease ends: job_id=%s", job_id)


def schedule_email_jobs(
    scheduler: BaseScheduler, session_factory: SessionFactory, settings: Settings
) -> None:
    dispatcher = EmailDispatcher(session_factory, settings)
    scheduler.add_job(dispatcher.dispatch_due_jobs, "interval", seconds=POLL_INTERVAL_SECONDS)
    scheduler.add_job(
        enqueue_due_reminders,
        "interval",
        minutes=1,
        next_run_time=get_current_time(),
        args=[session_factory],
    )
    # Waiting for running deliveries records their results, so that a restart resends nothing.
    scheduler.add_listener(lambda _event: dispatcher.executor.shutdown(), EVENT_SCHEDULER_SHUTDOWN)
