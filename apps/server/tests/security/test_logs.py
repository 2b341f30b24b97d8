"""Runs uvicorn, because it writes the access log and the tracebacks of unhandled errors."""

import logging
import socket
from contextlib import contextmanager
from threading import Thread

import httpx2
import pytest
import uvicorn
from sqlalchemy import text

from tests.auth.accounts import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    post_sign_in,
    post_sign_up,
    read_latest_code,
)
from tests.factories import build_report_body, create_report, read_json

USER_TEXT = "Confidential"


@contextmanager
def serve_app(app):
    """Yield a client. On exit the server has stopped, so that its log is complete."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        try:
            with httpx2.Client(base_url=base_url, timeout=30, trust_env=False) as client:
                yield client
        finally:
            server.should_exit = True
            thread.join()


@pytest.fixture(autouse=True)
def capture_debug_logs(caplog):
    caplog.set_level(logging.DEBUG)


@pytest.fixture
def failing_constraint(session_factory):
    """Makes PostgreSQL raise an error whose message quotes the inserted report."""
    with session_factory.begin() as session:
        session.execute(text("ALTER TABLE reports ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    with session_factory.begin() as session:
        session.execute(text("ALTER TABLE reports DROP CONSTRAINT always_fails"))


def test_account_flows_log_no_secret_or_user_text(app, smtp_server, caplog):
    with serve_app(app) as client:
        token = read_json(post_sign_up(client, displayName=USER_TEXT))["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        create_report(client, title=USER_TEXT)
        client.post("/reports", json=build_report_body(sessionDate=USER_TEXT))
        post_sign_in(client, password=NEW_PASSWORD)
        client.post("/auth/reset-request", json={"email": EMAIL})
        smtp_server.wait_for_emails(1)
        code = read_latest_code(smtp_server)
        body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
        read_json(client.post("/auth/reset-confirm", json=body))
        smtp_server.is_rejecting = True
        client.post("/auth/reset-request", json={"email": EMAIL})

    assert "POST /auth/reset-confirm" in caplog.text
    assert "Code email failed" in caplog.text
    secrets = [token, code, PASSWORD, NEW_PASSWORD, EMAIL, USER_TEXT]
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_traceback_names_the_failure_without_sql_parameters_or_rows(
    app, client, failing_constraint, caplog
):
    with serve_app(app) as live_client:
        body = build_report_body(title=USER_TEXT)
        response = live_client.post("/reports", json=body, headers=client.headers)

    assert response.json() == {"code": "internal_error", "detail": "internal server error"}
    assert "in create_report" in caplog.text
    assert "CheckViolation: sqlstate=23514 constraint=always_fails" in caplog.text
    assert USER_TEXT not in caplog.text
