from contextlib import ExitStack, contextmanager

import pytest
from sqlalchemy import make_url

from teian.action_items.json_cache import refresh_json_cache
from teian.emails import delivery
from teian.emails.worker import EmailDispatcher
from tests.conftest import execute_on_server
from tests.factories import (
    build_report_body,
    create_action_item,
    create_report,
    get_action_item,
    read_error,
    read_json,
)


@contextmanager
def disconnect_database(database_url):
    """Close every connection to the test database and refuse new ones."""
    name = make_url(database_url).database
    execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    execute_on_server(
        f"SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = '{name}'"
    )
    try:
        yield
    finally:
        execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/health", None),
        ("GET", "/reports", None),
        ("POST", "/reports", build_report_body()),
        ("POST", "/auth/login", {"email": "maya@example.com", "password": "incorrect"}),
    ],
)
def test_request_returns_503_during_an_outage(client, database_url, method, path, body):
    with disconnect_database(database_url):
        response = client.request(method, path, json=body)

    assert read_error(response) == (503, "database_unavailable")


def test_api_recovers_after_more_failures_than_it_has_connections(client, database_url, settings):
    report = create_report(client)
    with disconnect_database(database_url):
        statuses = {
            client.get("/reports").status_code for _ in range(settings.database_pool_size * 2)
        }

    assert statuses == {503}
    assert read_json(client.get("/reports"))["items"] == [report]


def test_first_request_after_a_restart_succeeds(client, database_url):
    with disconnect_database(database_url):
        pass

    assert client.get("/reports").status_code == 200


def test_email_that_is_accepted_as_an_outage_begins_is_recorded_as_sent(
    client, database_url, deliver_due_emails, monkeypatch
):
    item = create_action_item(client)

    with ExitStack() as outage:
        monkeypatch.setattr(
            delivery,
            "send_email",
            lambda *_: outage.enter_context(disconnect_database(database_url)),
        )
        monkeypatch.setattr(delivery, "sleep", lambda _seconds: outage.close())
        deliver_due_emails()

    assert get_action_item(client, item)["assignments"][0]["lastEmailStatus"] == "sent"


def test_email_poll_logs_one_warning_during_an_outage(
    database_url, session_factory, settings, caplog
):
    with disconnect_database(database_url):
        EmailDispatcher(session_factory, settings).dispatch_due_jobs()

    assert [record.levelname for record in caplog.records] == ["WARNING"]


def test_cache_refresh_logs_one_warning_during_an_outage(database_url, session_factory, caplog):
    with disconnect_database(database_url):
        refresh_json_cache(session_factory)

    assert [record.levelname for record in caplog.records] == ["WARNING"]
