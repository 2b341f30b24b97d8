from asyncio import Semaphore
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from teian.api import create_api
from teian.compression import GZIP_LEVEL
from teian.database import create_database_engine, create_session_factory
from teian.links.pages import mount_public_pages
from teian.log_records import install_exception_redaction
from teian.middleware import BodyLimitMiddleware, NoStoreMiddleware
from teian.scheduler import create_scheduler
from teian.settings import Settings


@asynccontextmanager
async def run_scheduler(app: FastAPI) -> AsyncIterator[None]:
    scheduler = create_scheduler(app.state.session_factory, app.state.settings)
    scheduler.start()
    yield
    scheduler.shutdown()
    app.state.engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    install_exception_redaction()
    app = create_api(lifespan=run_scheduler)
    app.state.settings = settings
    app.state.engine = create_database_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.session_semaphore = Semaphore(settings.database_pool_size)
    mount_public_pages(app)

    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Retry-After"],
    )
    return app
