from typing import Annotated

from fastapi import Depends, Header

from teian.auth.dependencies import CurrentUser
from teian.database import DatabaseSession
from teian.sync.writes import Write, begin_write

IdempotencyKeyHeader = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        min_length=1,
        max_length=128,
        pattern=r"^[ -~]+$",
        description="A repeat of a key changes nothing and returns the current entity.",
    ),
]


def begin_owner_write(
    session: DatabaseSession, user: CurrentUser, idempotency_key: IdempotencyKeyHeader = None
) -> Write:
    return begin_write(session, user.id, idempotency_key)


OwnerWrite = Annotated[Write, Depends(begin_owner_write)]
