"""The public pages: an application of their own, because they answer errors in HTML."""

import logging
from http import HTTPStatus
from pathlib import Path

from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

from teian.error_handlers import convert_to_api_error, register_error_handlers
from teian.links import assignee_page, contribution_page, shared_report_page
from teian.links.access_log import redact_link_tokens
from teian.links.rendering import render_page
from teian.links.service import PAGES_PATH

# Every submitted idea loads a page, which must not download the fonts again.
STATIC_CACHE_CONTROL = "public, max-age=3600"


def get_error_content(status_code: int) -> tuple[str, str, str]:
    """Return the icon name, heading and advice for `status_code`."""
    match status_code:
        case HTTPStatus.NOT_FOUND:
            return (
                "link",
                "This link isn't available",
                "It may have been closed, or part of it may be missing. "
                "Check the address, or ask the person who sent it for a new link.",
            )
        case HTTPStatus.TOO_MANY_REQUESTS:
            return "clock", "That was a lot at once", "Wait a minute, then go back and try again."
        case _:
            return "reply", "That didn't go through", "Go back and try again in a moment."


async def render_error_page(request: Request, error: Exception) -> Response:
    api_error = convert_to_api_error(error)
    icon_name, heading, advice = get_error_content(api_error.status_code)
    context = {
        "icon_name": icon_name,
        "heading": heading,
        "advice": advice,
        "unsent_text": getattr(request.state, "unsent_text", None),
    }
    response = render_page(request.app.state.settings, "error.html", context, api_error.status_code)
    response.headers.update(api_error.headers or {})
    return response


class CacheableStaticFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = STATIC_CACHE_CONTROL
        return response


def mount_public_pages(app: FastAPI) -> None:
    pages = FastAPI(openapi_url=None)
    pages.state = app.state
    register_error_handlers(pages, render_error_page)
    pages.include_router(assignee_page.router)
    pages.include_router(shared_report_page.router)
    pages.include_router(contribution_page.router)
    pages.mount("/static", CacheableStaticFiles(directory=Path(__file__).parent / "static"))
    app.mount(PAGES_PATH, pages)
    logging.getLogger("uvicorn.access").addFilter(redact_link_tokens)
