from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.types import Lifespan

from teian import health
from teian.action_items.assignee_router import router as assignee_router
from teian.action_items.router import router as action_items_router
from teian.auth.account_router import router as account_router
from teian.auth.router import router as auth_router
from teian.awards.router import router as awards_router
from teian.emails.router import router as emails_router
from teian.error_handlers import ErrorResponse, register_error_handlers
from teian.links.router import router as links_router
from teian.quiz.router import router as quiz_router
from teian.reports.children_router import router as report_children_router
from teian.reports.router import router as reports_router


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
    # Routes are tried in order, so the most frequent calls come first.
    app.include_router(health.router)
    # Precedes action_items_router, whose /{action_item_id} would match /assigned.
    app.include_router(assignee_router)
    app.include_router(action_items_router)
    app.include_router(reports_router)
    app.include_router(report_children_router)
    app.include_router(auth_router)
    app.include_router(account_router)
    app.include_router(emails_router)
    app.include_router(links_router)
    app.include_router(quiz_router)
    app.include_router(awards_router)
    return app
