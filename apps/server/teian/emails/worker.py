"""The scheduler jobs that deliver email. Every server process runs them."""

import logging
from concurrent.futures import Future, ThreadPoolExecutor

from apscheduler.events import EVENT_SCHEDULER_SHUTDOWN
from apscheduler.schedulers.base import BaseScheduler

from teian.clock import get_current_time
from teian.database import SessionFactory, suppress_database_outage
from teian.emails.attempts import claim_due_email_jobs
from teian.emails.delivery import Delivery
from teian.emails.reminders import enqueue_due_reminders
from teian.settings import Settings

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5
MAX_CONCURRENT_JOBS = 20


def run_delivery(delivery: Delivery) -> None:
    try:
        delivery.run()
    except Exception:
        logger.exception(
            "Email jobs are retried when their lease ends: job_ids=%s",
            ",".join(map(str, delivery.pending_job_ids)),
        )


class EmailDispatcher:
    """Starts one delivery for each owner who has due jobs."""

    def __init__(self, session_factory: SessionFactory, settings: Settings) -> None:
        self.session_factory = session_factory
        self.settings = settings
        self.executor = ThreadPoolExecutor(MAX_CONCURRENT_JOBS, "email")
        self.deliveries: dict[Future[None], Delivery] = {}

    def count_pending_jobs(self) -> int:
        return sum(len(delivery.pending_job_ids) for delivery in self.deliveries.values())

    def dispatch_due_jobs(self) -> None:
        self.deliveries = {
            future: delivery for future, delivery in self.deliveries.items() if not future.done()
        }
        # A job that waited for a thread would use up its lease.
        limit = MAX_CONCURRENT_JOBS - self.count_pending_jobs()
        with suppress_database_outage("claim email jobs"):
            with self.session_factory.begin() as session:
                job_ids_by_owner = claim_due_email_jobs(session, self.settings, limit)
            for owner_id, job_ids in job_ids_by_owner.items():
                delivery = Delivery(self.session_factory, self.settings, owner_id, job_ids)
                self.deliveries[self.executor.submit(run_delivery, delivery)] = delivery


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
