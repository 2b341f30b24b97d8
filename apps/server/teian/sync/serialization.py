"""PostgreSQL builds the JSON of synced entities, with the fields that their schemas declare.

One query returns an entity with all its children, and Python creates no object per child row.
"""

from collections.abc import Iterator, Mapping
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Text, cast, func, select
from sqlalchemy.orm import Session

from teian.database import Base
from teian.schemas import ApiSchema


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
