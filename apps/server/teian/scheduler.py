from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from teian.action_items.json_cache import REFRESH_INTERVAL_SECONDS, refresh_json_cache
from teian.auth.cleanup import delete_expired_auth_rows
from teian.database import SessionFactory
from teian.emails.worker import schedule_email_jobs
from teian.settings import Settings
from teian.sync.purge import purge_deleted_entities, purge_idempotency_keys


def create_scheduler(session_factory: SessionFactory, settings: Settings) -> BackgroundScheduler:
    """Every worker process runs these jobs, so each must be safe to run concurrently."""
    scheduler = BackgroundScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    scheduler.add_job(delete_expired_auth_rows, "interval", hours=1, args=[session_factory])
    scheduler.add_job(purge_deleted_entities, "cron", minute=0, args=[session_factory])
    scheduler.add_job(purge_idempotency_keys, "cron", minute=0, args=[session_factory])
    scheduler.add_job(
        refresh_json_cache, "interval", seconds=REFRESH_INTERVAL_SECONDS, args=[session_factory]
    )
    schedule_email_jobs(scheduler, session_factory, settings)
    return scheduler
