"""Pages of the entities that changed since a revision, in (revision, id) order."""

import json
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any
from uuid import UUID

from fastapi import Response
from sqlalchemy import BigInteger, Select, Uuid, bindparam, tuple_
from sqlalchemy.orm import Session

from teian.auth.models import User
from teian.errors import ApiError, ErrorCode
from teian.sync.models import SyncedEntity
from teian.sync.schemas import PullQuery
from teian.sync.serialization import (
    build_json_response,
    fetch_json_rows,
    join_json_array,
    select_json,
)

MAX_UUID = UUID(int=2**128 - 1)
# A phone must download a page within the app's timeout, and one report can exceed 1 MB.
MAX_PAGE_BYTES = 1_500_000


def select_page(fields: Select[Any], model: type[SyncedEntity]) -> Select[str]:
    cursor = tuple_(
        bindparam("after_revision", type_=BigInteger), bindparam("after_id", type_=Uuid)
    )
    return select_json(
        fields.where(model.owner_id == bindparam("owner_id"))
        .where(tuple_(model.revision, model.id) > cursor)
        .order_by(model.revision, model.id)
        .limit(bindparam("page_size"))
    )


def check_cursor(user: User, since_revision: int) -> None:
    """A cursor above latest_revision means that the database was restored from a backup."""
    if since_revision and not user.purged_revision <= since_revision <= user.latest_revision:
        raise ApiError(
            HTTPStatus.GONE,
            ErrorCode.CURSOR_EXPIRED,
            f"sinceRevision={since_revision} has expired; reload with sinceRevision=0",
        )


def parse_page_start(query: PullQuery) -> tuple[int, UUID]:
    if query.page_token is None:
        return query.since_revision, MAX_UUID
    revision, entity_id = query.page_token.split("-")
    return int(revision), UUID(entity_id)


def take_page(rows: Iterator[bytes], page_size: int) -> list[bytes]:
    """Consume `page_size` rows, or fewer once they have reached MAX_PAGE_BYTES."""
    entities = []
    byte_count = 0
    for entity in rows:
        entities.append(entity)
        byte_count += len(entity)
        if len(entities) == page_size or byte_count >= MAX_PAGE_BYTES:
            break
    return entities


def build_page_token(last_entity_json: bytes) -> str:
    entity = json.loads(last_entity_json)
    return f"{entity['revision']}-{UUID(entity['id']).hex}"


def build_page_response(
    session: Session,
    user: User,
    query: PullQuery,
    statement: Select[str],
    page_size: int,
    **field_parameters: str,
) -> Response:
    """Answer with one page of `statement`, which comes from select_page.

    `user` was loaded before the page, so every revision up to latest_revision is committed and
    visible. A later write that the page includes is pulled a second time, which is harmless.
    """
    check_cursor(user, query.since_revision)
    after_revision, after_id = parse_page_start(query)
    parameters = {
        "owner_id": user.id,
        "after_revision": after_revision,
        "after_id": after_id,
        "page_size": page_size + 1,
        **field_parameters,
    }
    rows = fetch_json_rows(session, statement, parameters)
    entities = take_page(rows, page_size)
    next_page_token = build_page_token(entities[-1]) if next(rows, None) else None
    return build_json_response(
        b'{"revision":%d,"nextPageToken":%s,"items":%s}'
        % (user.latest_revision, json.dumps(next_page_token).encode(), join_json_array(entities))
    )
