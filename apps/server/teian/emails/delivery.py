"""One attempt at an owner's claimed email jobs, which are sent with no transaction open."""

import logging
from collections.abc import Mapping
from concurrent.futures import FIRST_COMPLETED, ThreadPoolExecutor, wait
from contextlib import suppress
from dataclasses import dataclass
from time import sleep
from uuid import UUID

from teian.database import DATABASE_OUTAGE_ERRORS, SessionFactory, suppress_database_outage
from teian.emails.attempts import prepare_emails, record_results
from teian.emails.messages import OutgoingEmail
from teian.emails.smtp import send_email
from teian.errors import NotFoundError
from teian.settings import Settings
from teian.sync.writes import begin_write

logger = logging.getLogger(__name__)

# Long enough for a restart of PostgreSQL.
RECORD_RETRY_DELAYS_SECONDS = (1, 2, 4, 8, 15)


@dataclass
class Delivery:
    """The jobs share transactions, so a request waits behind one holder of the owner's lock."""

    session_factory: SessionFactory
    settings: Settings
    owner_id: UUID
    # Shrinks as results are recorded. The dispatcher counts it toward its concurrency limit.
    pending_job_ids: list[UUID]

    def run(self) -> None:
        # begin_write raises it if the account was deleted, with its jobs.
        with suppress(NotFoundError):
            with self.session_factory.begin() as session:
                write = begin_write(session, self.owner_id)
                emails = prepare_emails(write, self.settings, self.pending_job_ids)
            if emails:
                self.send_emails(emails)

    def send_emails(self, emails: Mapping[UUID, OutgoingEmail]) -> None:
        """Give each email a thread of its own, so that a hanging connection delays no other."""
        with ThreadPoolExecutor(len(emails), "smtp") as executor:
            job_ids_by_send = {
                executor.submit(send_email, self.settings, email): job_id
                for job_id, email in emails.items()
            }
            while job_ids_by_send:
                self.pending_job_ids = list(job_ids_by_send.values())
                finished_sends = wait(job_ids_by_send, return_when=FIRST_COMPLETED).done
                errors = {job_ids_by_send.pop(send): send.exception() for send in finished_sends}
                log_failed_attempts(errors)
                with suppress_database_outage("record the results of email jobs"):
                    self.record_results_with_retries(errors)

    def record_results_with_retries(self, errors: Mapping[UUID, BaseException | None]) -> None:
        """Wait out a database outage, because a message whose result is lost is sent again."""
        for delay_seconds in (*RECORD_RETRY_DELAYS_SECONDS, None):
            try:
                with self.session_factory.begin() as session:
                    record_results(begin_write(session, self.owner_id), self.settings, errors)
                return
            except DATABASE_OUTAGE_ERRORS:
                if delay_seconds is None:
                    raise
                sleep(delay_seconds)


def log_failed_attempts(errors: Mapping[UUID, BaseException | None]) -> None:
    for job_id, error in errors.items():
        if error:
            logger.warning("Email attempt failed: job_id=%s error=%s", job_id, type(error).__name__)
