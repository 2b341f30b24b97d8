import pytest
from fastapi.testclient import TestClient

from teian.main import create_app
from teian.middleware import MAX_BODY_BYTES
from tests.factories import build_report_body, create_report, read_error, read_json

PREVIEW_ORIGIN = "https://preview.example.com"


def test_health_returns_ok(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_answers_head(anonymous_client):
    assert anonymous_client.head("/health").status_code == 200


def test_unknown_path_returns_an_error_code(anonymous_client):
    assert read_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_validation_error_names_the_field_and_the_limit_but_not_the_text(client):
    response = client.post("/reports", json=build_report_body(title="confidential" * 11))

    assert response.json() == {
        "code": "validation_failed",
        "detail": "body.title: String should have at most 120 characters",
    }


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[]", b""])
def test_malformed_body_is_refused(client, content):
    response = client.post(
        "/reports", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.is_client_error
    assert response.json()["code"] == "validation_failed"


def test_body_above_the_limit_returns_413(client):
    response = client.post("/reports", json=build_report_body(problem="x" * MAX_BODY_BYTES))

    assert read_error(response) == (413, "body_too_large")


def test_body_above_the_limit_without_content_length_returns_413(client):
    chunks = iter([b" " * MAX_BODY_BYTES, b"{}"])

    response = client.post("/reports", content=chunks, headers={"Content-Type": "application/json"})

    assert read_error(response) == (413, "body_too_large")


def test_write_that_ignores_an_oversized_body_reports_its_success(client):
    path = f"/reports/{create_report(client)['id']}"

    response = client.request("DELETE", path, content=b" " * (MAX_BODY_BYTES + 1))

    assert read_json(response)["deletedAt"] is not None


def test_responses_forbid_caching(client):
    assert client.get("/reports").headers["Cache-Control"] == "no-store"


def test_responses_are_gzipped(client):
    create_report(client, problem="x" * 1000)

    assert client.get("/reports").headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("https://other.example.com", None)],
)
def test_cors_allows_only_the_configured_origins(settings, origin, expected_header):
    settings.cors_origins = [PREVIEW_ORIGIN]
    headers = {"Origin": origin, "Access-Control-Request-Method": "PATCH"}

    response = TestClient(create_app(settings)).options("/reports", headers=headers)

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header
