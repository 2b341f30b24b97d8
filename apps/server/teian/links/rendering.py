import secrets
from collections.abc import Mapping
from http import HTTPStatus
from urllib.parse import urlsplit

from fastapi.responses import HTMLResponse, RedirectResponse

from teian.links.service import PAGES_PATH
from teian.settings import Settings
from teian.templating import create_template_environment

TEMPLATES = create_template_environment("teian.links")
# The URL is the credential, so it must not reach caches, other sites or search engines.
PRIVACY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
    "X-Content-Type-Options": "nosniff",
}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self' 'nonce-{style_nonce}'; font-src 'self'; img-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


def get_url_path(url: str) -> str:
    """Pages refer to each other by path, so they stay on the origin that the visitor used."""
    return urlsplit(url).path


def render_page(
    settings: Settings,
    template_name: str,
    context: Mapping[str, object],
    status_code: int = HTTPStatus.OK,
) -> HTMLResponse:
    style_nonce = secrets.token_urlsafe(16)
    html = TEMPLATES.get_template(template_name).render(
        context,
        static_path=get_url_path(f"{settings.public_url}{PAGES_PATH}/static"),
        style_nonce=style_nonce,
    )
    policy = CONTENT_SECURITY_POLICY.format(style_nonce=style_nonce)
    return HTMLResponse(html, status_code, {**PRIVACY_HEADERS, "Content-Security-Policy": policy})


def redirect_to_page(path: str) -> RedirectResponse:
    """Answer a form with a redirect, so that reloading the page submits nothing."""
    return RedirectResponse(path, HTTPStatus.SEE_OTHER, PRIVACY_HEADERS)
