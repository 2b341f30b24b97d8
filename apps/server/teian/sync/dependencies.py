from datetime import datetime
from typing import Annotated

from fastapi import Depends, Header, Query

from teian.auth.dependencies import AuthSessionId, get_current_auth_session
from teian.clock import get_current_time
from teian.database import AppSessionFactory, DatabaseSession
from teian.sync.schemas import EditTime, PullQuery, QueuedWrite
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
    auth_session_id: AuthSessionId,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    idempotency_key: IdempotencyKeyHeader = None,
) -> Write:
    """Authenticate here: as a dependency of its own, that would cost a second thread switch."""
    auth_session = get_current_auth_session(auth_session_id, session, session_factory)
    return begin_write(session, auth_session.user_id, idempotency_key)


async def get_body_edit_time(body: QueuedWrite | None = None) -> datetime:
    return (body or QueuedWrite()).updated_at


async def get_query_edit_time(
    updated_at: Annotated[EditTime | None, Query(alias="updatedAt")] = None,
) -> datetime:
    return updated_at or get_current_time()


OwnerWrite = Annotated[Write, Depends(begin_owner_write)]
PullParameters = Annotated[PullQuery, Query()]
# For calls whose only input is updatedAt. A DELETE has no body, so it uses the query string.
BodyEditTime = Annotated[datetime, Depends(get_body_edit_time)]
QueryEditTime = Annotated[datetime, Depends(get_query_edit_time)]
