"""Pages of the entities that changed since a revision, in (revision, id) order."""

import json
import math
from collections.abc import Iterable, Iterator
from http import HTTPStatus
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import BigInteger, ColumnElement, Select, Uuid, bindparam, select, tuple_
from sqlalchemy.orm import Session

from teian.auth.models import User
from teian.errors import ApiError, ErrorCode
from teian.sync.models import SyncedEntity
from teian.sync.responses import build_json_response, build_list_response
from teian.sync.schemas import PullQuery
from teian.sync.serialization import fetch_json_rows

MAX_UUID = UUID(int=2**128 - 1)
# A phone must download a page within the app's timeout, and one report can exceed 1 MB.
MAX_PAGE_BYTES = 1_500_000
BATCHES_PER_PAGE = 10


def select_page(json_column: ColumnElement[str], model: type[SyncedEntity]) -> Select[str]:
    cursor = tuple_(
        bindparam("after_revision", type_=BigInteger), bindparam("after_id", type_=Uuid)
    )
    return (
        select(json_column)
        .where(model.owner_id == bindparam("owner_id"))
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


def build_page_token(last_entity_json: bytes) -> str:
    entity = json.loads(last_entity_json)
    return f"{entity['revision']}-{UUID(entity['id']).hex}"


def generate_page_json(user: User, rows: Iterable[bytes], page_size: int) -> Iterator[bytes]:
    """End the page after `page_size` rows, or once its rows have reached MAX_PAGE_BYTES."""
    yield b'{"revision":%d,"items":[' % user.latest_revision
    next_page_token = None
    byte_count = 0
    previous_row = b""
    for row_count, row in enumerate(rows):
        if row_count == page_size or byte_count >= MAX_PAGE_BYTES:
            next_page_token = build_page_token(previous_row)
            break
        yield b"," + row if row_count else row
        byte_count += len(row)
        previous_row = row
    yield b'],"nextPageToken":%s}' % json.dumps(next_page_token).encode()


def build_page_response(
    request: Request,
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
    batch_size = math.ceil(page_size / BATCHES_PER_PAGE)
    # A write nearly always changes one entity, so the rows of a few revisions need no batches.
    if query.since_revision and user.latest_revision - query.since_revision <= batch_size:
        rows = fetch_json_rows(session, statement, parameters)
        return build_json_response(b"".join(generate_page_json(user, rows, page_size)))

    # With batches, the rows beyond MAX_PAGE_BYTES are neither built nor held in memory.
    rows = fetch_json_rows(session, statement, parameters, batch_size)
    return build_list_response(request, generate_page_json(user, rows, page_size))
