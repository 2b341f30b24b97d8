from collections.abc import AsyncIterator, Iterator
from contextlib import AbstractContextManager, contextmanager
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.exceptions import RequestValidationError

from teian.auth.dependencies import AuthSessionId, get_current_auth_session
from teian.auth.sessions import get_active_auth_session
from teian.clock import get_current_time
from teian.database import SessionFactory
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


@contextmanager
def run_owner_transaction(
    session_factory: SessionFactory, auth_session_id: UUID, idempotency_key: str | None
) -> Iterator[Write]:
    """Authenticate and lock the user, then commit on return or roll back on an exception."""
    with session_factory.begin() as session:
        auth_session = get_current_auth_session(auth_session_id, session, session_factory)
        yield begin_write(session, auth_session.user_id, idempotency_key)


def check_auth_session(session_factory: SessionFactory, auth_session_id: UUID) -> None:
    with session_factory() as session:
        get_active_auth_session(session, auth_session_id)


async def prepare_owner_transaction(
    request: Request, auth_session_id: AuthSessionId, idempotency_key: IdempotencyKeyHeader = None
) -> AsyncIterator[AbstractContextManager[Write]]:
    """The endpoint enters the transaction, so that all of it runs in one thread.

    A dependency that began and committed it would add three thread switches to every write. An
    endpoint must not also depend on DatabaseSession, which would take a second semaphore slot.
    """
    state = request.app.state
    async with state.session_semaphore:
        try:
            yield run_owner_transaction(state.session_factory, auth_session_id, idempotency_key)
        except RequestValidationError:
            # A revoked token takes precedence over invalid fields.
            await run_in_threadpool(check_auth_session, state.session_factory, auth_session_id)
            raise


async def get_body_edit_time(body: QueuedWrite | None = None) -> datetime:
    return (body or QueuedWrite()).updated_at


async def get_query_edit_time(
    updated_at: Annotated[EditTime | None, Query(alias="updatedAt")] = None,
) -> datetime:
    return updated_at or get_current_time()


OwnerTransaction = Annotated[
    AbstractContextManager[Write], Depends(prepare_owner_transaction, scope="function")
]
PullParameters = Annotated[PullQuery, Query()]
# For calls whose only input is updatedAt. A DELETE has no body, so it uses the query string.
BodyEditTime = Annotated[datetime, Depends(get_body_edit_time)]
QueryEditTime = Annotated[datetime, Depends(get_query_edit_time)]
