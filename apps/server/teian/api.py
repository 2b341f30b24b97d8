from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.types import Lifespan

from teian import health
from teian.error_handlers import ErrorResponse, register_error_handlers


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Build the routes and error handlers, which need neither settings nor a database."""
    app = FastAPI(
        title="Teian API",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    register_error_handlers(app)
    app.include_router(health.router)
    return app
