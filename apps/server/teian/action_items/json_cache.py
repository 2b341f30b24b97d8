"""Each action item keeps a copy of its JSON, which a pull reads instead of building it again.

A copy is used only at the revision and in the format that it was built from, so no write has to
invalidate it, and a pull is correct whether or not the copy is current.
"""

import zlib

from sqlalchemy import ARRAY, Uuid, any_, bindparam, case, select, update

from teian.action_items.fields import ACTION_ITEM_FIELDS
from teian.action_items.models import ActionItem
from teian.database import SessionFactory, suppress_database_outage
from teian.sync.serialization import build_json_column

REFRESH_INTERVAL_SECONDS = 1
# More items than a worker can change in one interval.
REFRESH_BATCH_SIZE = 500

BUILT_JSON = build_json_column(ACTION_ITEM_FIELDS, ActionItem)
JSON_FORMAT = zlib.crc32(str(BUILT_JSON).encode())
IS_CACHE_CURRENT = (ActionItem.cached_json_revision == ActionItem.revision) & (
    ActionItem.cached_json_format == JSON_FORMAT
)
ACTION_ITEM_JSON = case((IS_CACHE_CURRENT, ActionItem.cached_json), else_=BUILT_JSON)

# The order makes PostgreSQL use the partial index. Skipping locked rows rules out a deadlock.
LOCK_CHANGED_ITEMS = (
    select(ActionItem.id)
    .where(ActionItem.cached_json_revision.is_distinct_from(ActionItem.revision))
    .order_by(ActionItem.revision)
    .limit(REFRESH_BATCH_SIZE)
    .with_for_update(key_share=True, skip_locked=True)
)
STORE_JSON = (
    update(ActionItem)
    .where(ActionItem.id == any_(bindparam("item_ids", type_=ARRAY(Uuid))))
    .values(
        cached_json=BUILT_JSON,
        cached_json_revision=ActionItem.revision,
        cached_json_format=JSON_FORMAT,
    )
)


def refresh_json_cache(session_factory: SessionFactory) -> None:
    """Lock first: one statement could pair a newer revision with its snapshot's older children."""
    with suppress_database_outage("refresh the JSON cache"), session_factory.begin() as session:
        connection = session.connection()
        item_ids = connection.scalars(LOCK_CHANGED_ITEMS).all()
        if item_ids:
            connection.execute(STORE_JSON, {"item_ids": item_ids})
