from datetime import timedelta

from sqlalchemy import delete, select, union, update

from teian.action_items.models import ActionItem
from teian.auth.models import User
from teian.clock import get_current_time
from teian.database import SessionFactory
from teian.reports.models import Report
from teian.sync.models import IdempotencyKey

DELETED_ENTITY_RETENTION = timedelta(days=30)
# Longer than a phone is expected to stay offline with a write whose response was lost.
IDEMPOTENCY_KEY_RETENTION = timedelta(days=90)
SOFT_DELETED_MODELS = (ActionItem, Report)


def purge_deleted_entities(session_factory: SessionFactory) -> None:
    cutoff = get_current_time() - DELETED_ENTITY_RETENTION
    owners = [
        select(model.owner_id).where(model.deleted_at < cutoff) for model in SOFT_DELETED_MODELS
    ]
    with session_factory() as session:
        owner_ids = session.scalars(union(*owners)).all()

    for owner_id in owner_ids:
        with session_factory.begin() as session:
            # Takes the owner's lock, like any write, and expires the cursors of their devices.
            revision = User.latest_revision + 1
            session.execute(
                update(User)
                .where(User.id == owner_id)
                .values(latest_revision=revision, purged_revision=revision)
            )
            for model in SOFT_DELETED_MODELS:
                session.execute(
                    delete(model).where(model.owner_id == owner_id, model.deleted_at < cutoff)
                )


def purge_idempotency_keys(session_factory: SessionFactory) -> None:
    cutoff = get_current_time() - IDEMPOTENCY_KEY_RETENTION
    with session_factory.begin() as session:
        session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < cutoff))
