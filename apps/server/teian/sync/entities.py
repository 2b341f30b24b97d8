"""Loading, creating, soft-deleting and restoring the entities of a write's owner."""

from datetime import datetime
from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from teian.clock import get_current_time
from teian.database import Base
from teian.errors import ConflictError, ErrorCode, NotFoundError
from teian.sync.models import SyncedEntity
from teian.sync.schemas import QueuedWrite
from teian.sync.writes import Write, record_edit

RowT = TypeVar("RowT", bound=Base)
EntityT = TypeVar("EntityT", bound=SyncedEntity)


class DuplicateIdError(ConflictError):
    def __init__(self, model: type[Base], entity_id: UUID) -> None:
        super().__init__(ErrorCode.DUPLICATE_ID, f"{model.__name__} id={entity_id} is in use")


@cache
def select_by_id(model: type[RowT]) -> Select[RowT]:
    return select(model).filter_by(id=bindparam("row_id"))


def find_by_id(session: Session, model: type[RowT], row_id: UUID) -> RowT | None:
    """Faster than `Session.get`, which builds its statement at every call."""
    return session.scalars(select_by_id(model), {"row_id": row_id}).first()


def get_owned_entity(
    write: Write, model: type[EntityT], entity_id: UUID, *, include_deleted: bool = False
) -> EntityT:
    entity = find_by_id(write.session, model, entity_id)
    if (
        entity is None
        or entity.owner_id != write.owner_id
        or (entity.deleted_at and not include_deleted)
    ):
        raise NotFoundError(model.__name__, entity_id)
    return entity


def is_already_created(
    session: Session, model: type[Base], entity_id: UUID, **expected_parent: UUID
) -> bool:
    """Tell a repeated create, which succeeds, from an id that belongs to another parent."""
    entity = find_by_id(session, model, entity_id)
    if entity is None:
        return False
    if any(getattr(entity, name) != value for name, value in expected_parent.items()):
        raise DuplicateIdError(model, entity_id)
    return True


def check_id_is_unused(session: Session, model: type[Base], entity_id: UUID) -> None:
    if find_by_id(session, model, entity_id):
        raise DuplicateIdError(model, entity_id)


def edit_entity(write: Write, entity: SyncedEntity, edit_time: datetime) -> None:
    record_edit(entity, edit_time)
    entity.revision = write.revision


def soft_delete_entity(write: Write, entity: SyncedEntity, edit_time: datetime) -> None:
    edit_entity(write, entity, edit_time)
    entity.deleted_at = get_current_time()


def restore_entity(write: Write, entity: SyncedEntity, edit_time: datetime) -> None:
    edit_entity(write, entity, edit_time)
    entity.deleted_at = None


def copy_given_fields(entity: Base, body: QueuedWrite, *field_names: str) -> None:
    """Copy the `Omittable` fields that the request contains."""
    for name in field_names:
        value = getattr(body, name)
        if value is not None:
            setattr(entity, name, value)
