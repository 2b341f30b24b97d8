import logging
import re

import pytest

from tests.factories import create_action_item, create_report, read_json

UNKNOWN_TOKEN = "0123456789abcdef" * 2


@pytest.fixture
def link_urls(client, deliver_due_emails):
    report_path = f"/reports/{create_report(client)['id']}"
    read_json(client.put(f"{report_path}/share-link"))
    report = read_json(client.put(f"{report_path}/contribution-link"))
    create_action_item(client)
    assignee_url = deliver_due_emails()[0].link_url
    return [report["shareUrl"], report["contributionLink"]["url"], assignee_url]


def test_links_have_128_bits_under_the_public_url(link_urls):
    for url in link_urls:
        assert re.fullmatch(r"https://teian\.example\.com/links/\w+/[0-9a-f]{32}", url)


def test_every_page_sends_the_security_headers(anonymous_client, link_urls):
    for url in [*link_urls, "/links/unknown"]:
        headers = anonymous_client.get(url).headers

        assert headers["Cache-Control"] == "no-store"
        assert headers["Referrer-Policy"] == "no-referrer"
        assert "noindex" in headers["X-Robots-Tag"]
        assert headers["Content-Security-Policy"].startswith("default-src 'none';")


def test_token_opens_only_its_own_kind_of_page(anonymous_client, link_urls):
    share_url, contribution_url, _ = link_urls

    assert anonymous_client.get(share_url.replace("/report/", "/ideas/")).status_code == 404
    assert anonymous_client.get(contribution_url.replace("/ideas/", "/report/")).status_code == 404


@pytest.mark.parametrize("suffix", [".", ")", "/", "%20", "%E2%80%8B"])
def test_punctuation_after_the_token_is_ignored(anonymous_client, link_urls, suffix):
    assert anonymous_client.get(link_urls[0] + suffix).status_code == 200


@pytest.mark.parametrize(
    "path",
    [
        f"/links/item/{UNKNOWN_TOKEN}",
        f"/links/ideas/{UNKNOWN_TOKEN[:-1]}",
        f"/links/reprot/{UNKNOWN_TOKEN}",
        "/links/report/",
        "/links/item/%00",
    ],
)
def test_invalid_links_all_get_the_same_page(anonymous_client, path):
    response = anonymous_client.get(path)

    assert response.status_code == 404
    assert "This link isn&#39;t available" in response.text
    assert response.text == anonymous_client.get(f"/links/report/{UNKNOWN_TOKEN}").text


@pytest.mark.parametrize(
    ("path", "expected_path"),
    [
        (f"/links/ideas/{UNKNOWN_TOKEN}?participant=1", "/links/ideas/[redacted]"),
        (f"/links/item/{UNKNOWN_TOKEN[:-1]}", "/links/item/[redacted]"),
        (f"/link/report/{UNKNOWN_TOKEN}", "/link/report/[redacted]"),
        ("/reports?sinceRevision=3", "/reports?sinceRevision=3"),
    ],
)
@pytest.mark.usefixtures("app")
def test_access_log_contains_no_token(caplog, path, expected_path):
    with caplog.at_level(logging.INFO, "uvicorn.access"):
        logging.getLogger("uvicorn.access").info("%s %s %d", "GET", path, 200)

    assert caplog.messages == [f"GET {expected_path} 200"]


def test_fonts_of_the_stylesheet_are_served(anonymous_client):
    stylesheet = anonymous_client.get("/links/static/theme.css").text

    font_paths = re.findall(r"url\('(.+?)'\)", stylesheet)

    statuses = [anonymous_client.get(f"/links/static/{path}").status_code for path in font_paths]
    assert statuses == [200, 200]


def test_static_files_are_cacheable(anonymous_client):
    response = anonymous_client.get("/links/static/theme.css")

    assert response.headers["Cache-Control"] == "public, max-age=3600"
