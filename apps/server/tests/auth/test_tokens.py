from datetime import timedelta

import jwt
import pytest
import time_machine
from sqlalchemy import event, func, select, text

from teian.auth.cleanup import delete_expired_auth_rows
from teian.auth.models import AuthSession
from teian.clock import get_current_time
from teian.rate_limits.models import RateLimitCounter
from teian.rate_limits.service import delete_expired_counters
from tests.auth.accounts import create_token_client, post_sign_in, post_sign_up
from tests.factories import generate_id, read_error


def advance_clock_days(day_count):
    return time_machine.travel(get_current_time() + timedelta(days=day_count))


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic bWF5YTpw"])
def test_malformed_authorization_returns_401(anonymous_client, authorization):
    response = anonymous_client.get("/account", headers={"Authorization": authorization})

    assert read_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_the_server_signature_returns_401(account_client, session, key, algorithm):
    token = jwt.encode({"sid": str(session.scalar(select(AuthSession.id)))}, key, algorithm)

    response = account_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert read_error(response) == (401, "invalid_token")


def test_sign_out_revokes_only_its_own_token(app, account_client):
    other_device = create_token_client(app, post_sign_in(account_client))

    assert account_client.post("/auth/logout").status_code == 204

    assert account_client.get("/account").status_code == 401
    assert other_device.get("/account").status_code == 200


def test_token_expires_after_30_idle_days(account_client):
    with advance_clock_days(30):
        assert read_error(account_client.get("/account")) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/account"), ("POST", f"/reports/{generate_id()}/restore")],
    ids=["read", "write"],
)
def test_request_restarts_the_idle_timeout(account_client, method, path):
    with advance_clock_days(29):
        account_client.request(method, path)

    with advance_clock_days(58):
        assert account_client.get("/account").status_code == 200


def test_authentication_executes_one_select(app, account_client):
    verbs = []

    def record_verb(_connection, _cursor, statement, *_arguments):
        verbs.append(statement.split()[0])

    event.listen(app.state.engine, "before_cursor_execute", record_verb)
    account_client.get("/account")
    event.remove(app.state.engine, "before_cursor_execute", record_verb)

    assert verbs == ["SELECT"]


def test_cleanup_deletes_only_expired_sessions_and_counters(
    account_client, session, session_factory
):
    post_sign_in(account_client, password="incorrect")

    with advance_clock_days(31):
        post_sign_up(account_client, email="dev@example.com")
        delete_expired_auth_rows(session_factory)

    assert count_rows(session, AuthSession) == 1
    assert count_rows(session, RateLimitCounter) == 1


def test_cleanup_does_not_wait_for_a_counter_in_use(account_client, session, session_factory):
    session.execute(select(RateLimitCounter).with_for_update())

    with advance_clock_days(1), session_factory.begin() as cleanup_session:
        cleanup_session.execute(text("SET LOCAL lock_timeout = '1s'"))
        delete_expired_counters(cleanup_session)

    assert count_rows(session, RateLimitCounter) == 1
