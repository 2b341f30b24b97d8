"""Each action item keeps a copy of its JSON, which a pull reads instead of building it again.

A copy is used only at the revision and in the format that it was built from, so no write has to
invalidate it, and a pull is correct whether or not the copy is current.
"""

import zlib
from time import monotonic

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, case, select, update

from teian.action_items.fields import ACTION_ITEM_FIELDS
from teian.action_items.models import ActionItem
from teian.database import SessionFactory, suppress_database_outage
from teian.sync.serialization import build_json_column

REFRESH_INTERVAL_SECONDS = 1
MAX_REFRESH_SECONDS = 0.5
# Small, because a write to one of these items waits until the batch is stored.
BATCH_SIZE = 25


def compute_json_format(json_column: ColumnElement[str]) -> int:
    """Return a checksum of the SQL, so that any change to it outdates the copies."""
    return zlib.crc32(str(json_column.compile(compile_kwargs={"literal_binds": True})).encode())


BUILT_JSON = build_json_column(ACTION_ITEM_FIELDS, ActionItem)
JSON_FORMAT = compute_json_format(BUILT_JSON)
IS_CACHE_CURRENT = (ActionItem.cached_json_revision == ActionItem.revision) & (
    ActionItem.cached_json_format == JSON_FORMAT
)
ACTION_ITEM_JSON = case((IS_CACHE_CURRENT, ActionItem.cached_json), else_=BUILT_JSON)

# Each condition has an index, which its order makes PostgreSQL use. `!=` could use none.
OUTDATED_CONDITIONS = (
    (ActionItem.cached_json_revision.is_distinct_from(ActionItem.revision), ActionItem.revision),
    (ActionItem.cached_json_format < JSON_FORMAT, ActionItem.cached_json_format),
    (ActionItem.cached_json_format > JSON_FORMAT, ActionItem.cached_json_format),
)
# Skipping locked rows rules out a deadlock with a write.
LOCK_STATEMENTS = [
    select(ActionItem.id)
    .where(condition)
    .order_by(indexed_column)
    .limit(BATCH_SIZE)
    .with_for_update(key_share=True, skip_locked=True)
    for condition, indexed_column in OUTDATED_CONDITIONS
]
STORE_JSON = (
    update(ActionItem)
    .where(ActionItem.id == any_(bindparam("item_ids", type_=ARRAY(Uuid))))
    .values(
        cached_json=BUILT_JSON,
        cached_json_revision=ActionItem.revision,
        cached_json_format=JSON_FORMAT,
    )
)


def refresh_batch(session_factory: SessionFactory) -> int:
    """Store the JSON of some outdated items, and return their count.

    Lock first: one statement could pair a newer revision with its snapshot's older children.
    """
    with session_factory.begin() as session:
        connection = session.connection()
        for statement in LOCK_STATEMENTS:
            if item_ids := connection.scalars(statement).all():
                connection.execute(STORE_JSON, {"item_ids": item_ids})
                return len(item_ids)
    return 0


def refresh_json_cache(session_factory: SessionFactory) -> None:
    deadline = monotonic() + MAX_REFRESH_SECONDS
    with suppress_database_outage("refresh the JSON cache"):
        while refresh_batch(session_factory) == BATCH_SIZE and monotonic() < deadline:
            pass
