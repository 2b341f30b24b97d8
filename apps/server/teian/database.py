import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import Enum as PythonEnum
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from teian.settings import DatabaseSettings

logger = logging.getLogger(__name__)

BACKGROUND_CONNECTION_COUNT = 10
CONNECT_TIMEOUT_SECONDS = 5
SESSION_OPTIONS = {
    "timezone": "UTC",
    # JIT compilation takes longer than any query of this server.
    "jit": "off",
    # The usual value for SSDs. With the default, a pull sorts the children of every entity.
    "random_page_cost": "1.1",
    # Releases an owner's lock when the worker that holds it loses its network or freezes.
    "idle_in_transaction_session_timeout": "60s",
}
DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)

SessionFactory = sessionmaker[Session]


def list_enum_values(enum_class: type[PythonEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 - DeclarativeBase declares it as a ClassVar.
        str: Text,
        datetime: DateTime(timezone=True),
        PythonEnum: Enum(
            PythonEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=BACKGROUND_CONNECTION_COUNT,
        pool_pre_ping=True,
        # Keeps prepared statements in use, and large receive buffers to a few connections.
        pool_use_lifo=True,
        # Bound parameters contain user text and tokens, which must stay out of logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in SESSION_OPTIONS.items()),
        },
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


@contextmanager
def suppress_database_outage(action: str) -> Iterator[None]:
    """Log one line instead of a traceback, for background work that is repeated later."""
    try:
        yield
    except DATABASE_OUTAGE_ERRORS as error:
        logger.warning("Cannot %s: %s", action, error.args[0])


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


async def open_session(request: Request) -> AsyncIterator[Session]:
    """Run the endpoint in one transaction: commit on return, roll back on an exception.

    Excess requests wait on the semaphore, not in the connection pool. There they would occupy
    every worker thread, and the requests that hold the connections could never finish.
    """
    state = request.app.state
    transaction = state.session_factory.begin()
    async with state.session_semaphore, contextmanager_in_threadpool(transaction) as session:
        yield session


# scope="function" commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
