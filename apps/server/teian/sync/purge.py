from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, union
from sqlalchemy.orm import Session

from teian.action_items.models import ActionItem
from teian.auth.models import User
from teian.clock import get_current_time
from teian.database import SessionFactory
from teian.reports.models import Report
from teian.sync.models import IdempotencyKey

DELETED_ENTITY_RETENTION = timedelta(days=30)
# Cursors expire first, so that a pull cannot pass its cursor check and then miss a purged row.
CURSOR_EXPIRY_MARGIN = timedelta(days=1)
# Longer than a phone is expected to stay offline with a write whose response was lost.
IDEMPOTENCY_KEY_RETENTION = timedelta(days=90)
SOFT_DELETED_MODELS = (ActionItem, Report)


def purge_owner_entities(session: Session, owner_id: UUID, cutoff: datetime) -> None:
    """Expire only the cursors that precede a deletion. Later ones have delivered it already."""
    owner = session.get(User, owner_id, with_for_update={"key_share": True})
    if owner is None:
        return
    for model in SOFT_DELETED_MODELS:
        last_deleted_revision = session.scalar(
            select(func.max(model.revision)).where(
                model.owner_id == owner_id, model.deleted_at < cutoff + CURSOR_EXPIRY_MARGIN
            )
        )
        owner.purged_revision = max(owner.purged_revision, last_deleted_revision or 0)
        session.execute(delete(model).where(model.owner_id == owner_id, model.deleted_at < cutoff))


def purge_deleted_entities(session_factory: SessionFactory) -> None:
    cutoff = get_current_time() - DELETED_ENTITY_RETENTION
    owner_queries = [
        select(model.owner_id).where(model.deleted_at < cutoff + CURSOR_EXPIRY_MARGIN)
        for model in SOFT_DELETED_MODELS
    ]
    with session_factory() as session:
        owner_ids = session.scalars(union(*owner_queries)).all()
    for owner_id in owner_ids:
        with session_factory.begin() as session:
            purge_owner_entities(session, owner_id, cutoff)


def purge_idempotency_keys(session_factory: SessionFactory) -> None:
    cutoff = get_current_time() - IDEMPOTENCY_KEY_RETENTION
    with session_factory.begin() as session:
        session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < cutoff))
