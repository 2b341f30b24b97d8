from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from teian.database import SessionFactory
from teian.settings import Settings


def create_scheduler(session_factory: SessionFactory, settings: Settings) -> BackgroundScheduler:
    """Every worker process runs these jobs, so each must be safe to run concurrently."""
    scheduler = BackgroundScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    return scheduler
