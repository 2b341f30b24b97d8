"""PostgreSQL builds the JSON of synced entities, with the fields that their schemas declare.

One query returns an entity with all its children, and Python creates no object per child row.
"""

from collections.abc import Iterable, Iterator, Mapping
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from itertools import chain
from typing import Any

from fastapi import Request, Response
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Text, cast, func, select
from sqlalchemy.orm import Session

from teian.compression import gzip_chunks
from teian.database import Base
from teian.schemas import ApiSchema

GZIP_HEADERS = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
LARGE_RESPONSE_BYTES = 8 * 1024
# Bounds a worker's memory: the allocator keeps what each thread has used at its peak.
LARGE_RESPONSE_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="large-response")


def select_fields(
    schema: type[ApiSchema], model: type[Base], **computed_fields: SQLColumnExpression[Any]
) -> Select[Any]:
    """Select each field of `schema` under its JSON name, by default from `model`'s column."""
    return select(
        *(
            (computed_fields[name] if name in computed_fields else getattr(model, name)).label(
                field.alias
            )
            for name, field in schema.model_fields.items()
        )
    )


def nest_rows(query: Select[Any], parent: type[Base]) -> ColumnElement[Any]:
    """Turn a query that refers to `parent` into a column that serializes as an array of objects."""
    rows = query.correlate(parent).subquery()
    return func.array(select(rows.table_valued()).scalar_subquery())


def select_json(query: Select[Any]) -> Select[str]:
    """Select each row of `query` as the text of a JSON object."""
    return select(cast(func.row_to_json(query.subquery().table_valued()), Text))


def build_json_column(fields: Select[Any], model: type[Base]) -> ColumnElement[str]:
    """Turn `fields` into a column with the JSON of the enclosing statement's `model` row."""
    return select_json(fields.correlate(model)).scalar_subquery()


def build_json_response(content: str | bytes, status_code: int = HTTPStatus.OK) -> Response:
    return Response(content, status_code, media_type="application/json")


def fetch_json_rows(
    session: Session,
    statement: Select[str],
    parameters: Mapping[str, object],
    batch_size: int | None = None,
) -> Iterator[bytes]:
    """Encode row by row: one emoji makes a str take 4 bytes per character.

    The session's own `scalars` would hold every row as a str at once. With `batch_size`, a
    server-side cursor builds only the rows that are consumed, in batches that grow to that size.
    """
    options = {"stream_results": True, "max_row_buffer": batch_size} if batch_size else {}
    with session.connection().scalars(statement, parameters, execution_options=options) as rows:
        yield from map(str.encode, rows)


def generate_json_array(json_rows: Iterable[bytes]) -> Iterator[bytes]:
    yield b"["
    for index, row in enumerate(json_rows):
        yield b"," + row if index else row
    yield b"]"


def build_large_json_response(request: Request, json_chunks: Iterable[bytes]) -> Response:
    """Compress `json_chunks` as they are produced, so the whole text is never in memory."""
    accepts_gzip = "gzip" in request.headers.get("Accept-Encoding", "")
    encode_chunks = gzip_chunks if accepts_gzip else b"".join
    content = LARGE_RESPONSE_EXECUTOR.submit(encode_chunks, json_chunks).result()
    response = build_json_response(content)
    if accepts_gzip:
        response.headers.update(GZIP_HEADERS)
    return response


def build_list_response(request: Request, json_chunks: Iterator[bytes]) -> Response:
    """Finish a small response in the request's thread, so that it waits for no large one."""
    first_chunks = []
    byte_count = 0
    for chunk in json_chunks:
        first_chunks.append(chunk)
        byte_count += len(chunk)
        if byte_count >= LARGE_RESPONSE_BYTES:
            return build_large_json_response(request, chain(first_chunks, json_chunks))
    return build_json_response(b"".join(first_chunks))
