"""The steps that every write shares: the owner's lock, idempotency and the conflict rule."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from teian.auth.models import User
from teian.clock import get_current_time
from teian.errors import ConflictError, ErrorCode, NotFoundError
from teian.sync.models import IdempotencyKey

INCREMENT_REVISION = (
    update(User)
    .where(User.id == bindparam("owner_id"))
    .values(latest_revision=User.latest_revision + 1)
    .returning(User.latest_revision)
)
NEW_REVISION = INCREMENT_REVISION.cte()
# Selecting from NEW_REVISION makes the owner's lock precede the key's.
NEW_KEY = (
    insert(IdempotencyKey)
    .from_select(
        ["user_id", "key", "created_at"],
        select(bindparam("actor_id"), bindparam("new_key"), bindparam("now")).select_from(
            NEW_REVISION
        ),
    )
    .on_conflict_do_nothing()
    .returning(IdempotencyKey.key)
    .cte()
)
INCREMENT_REVISION_AND_RECORD_KEY = select(
    NEW_REVISION.c.latest_revision, ~exists(NEW_KEY.select())
)


@dataclass(frozen=True)
class Write:
    """A transaction that holds the lock of `owner_id`. Changed entities take its `revision`."""

    session: Session
    owner_id: UUID
    revision: int
    is_replay: bool


class Editable(Protocol):
    @property
    def updated_at(self) -> datetime: ...

    @updated_at.setter
    def updated_at(self, value: datetime) -> None: ...


def begin_write(
    session: Session,
    owner_id: UUID,
    idempotency_key: str | None = None,
    actor_id: UUID | None = None,
) -> Write:
    """Lock the owner until the commit. Load the entities to change only after this call.

    `idempotency_key` is recorded for `actor_id`, which defaults to the owner.
    """
    connection = session.connection()
    if idempotency_key is None:
        revision = connection.scalar(INCREMENT_REVISION, {"owner_id": owner_id})
        is_replay = False
    else:
        parameters = {
            "owner_id": owner_id,
            "actor_id": actor_id or owner_id,
            "new_key": idempotency_key,
            "now": get_current_time(),
        }
        row = connection.execute(INCREMENT_REVISION_AND_RECORD_KEY, parameters).first()
        revision, is_replay = row or (None, False)
    if revision is None:
        raise NotFoundError("User", owner_id)
    return Write(session, owner_id, revision, is_replay)


def record_edit(entity: Editable, edit_time: datetime) -> None:
    """Apply the conflict rule: the later `updatedAt` wins."""
    if edit_time < entity.updated_at:
        raise ConflictError(
            ErrorCode.STALE_WRITE,
            f"updatedAt={edit_time.isoformat()} is older than "
            f"the stored updatedAt={entity.updated_at.isoformat()}",
        )
    entity.updated_at = edit_time
