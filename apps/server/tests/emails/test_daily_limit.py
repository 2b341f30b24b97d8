from datetime import timedelta

from tests.auth.accounts import read_latest_code
from tests.factories import create_action_item, get_action_item, read_json


def is_email_delayed(client, item):
    return get_action_item(client, item)["assignments"][0]["isEmailDelayed"]


def test_email_above_the_daily_limit_is_delayed_by_a_day(
    client, settings, deliver_due_emails, time_machine
):
    settings.daily_email_limit = 1
    create_action_item(client)
    deliver_due_emails()
    item = create_action_item(client)
    assert deliver_due_emails() == []
    assert is_email_delayed(client, item) is True

    time_machine.move_to(timedelta(days=1))

    assert len(deliver_due_emails()) == 1
    assert is_email_delayed(client, item) is False


def test_verified_owner_gets_the_higher_limit_for_delayed_email(
    create_client, settings, smtp_server, deliver_due_emails
):
    settings.unverified_daily_email_limit = 1
    settings.daily_email_limit = 2
    client = create_client(is_verified=False)
    create_action_item(client, assignees=[{"email": "a@example.com"}, {"email": "b@example.com"}])
    assert len(deliver_due_emails()) == 1

    client.post("/auth/verify-request")
    read_json(client.post("/auth/verify-confirm", json={"code": read_latest_code(smtp_server)}))

    assert len(deliver_due_emails()) == 1


def test_retry_does_not_count_toward_the_daily_limit(
    client, settings, smtp_server, deliver_due_emails
):
    settings.daily_email_limit = 1
    settings.email_retry_delays_seconds = [0]
    smtp_server.is_rejecting = True
    create_action_item(client)
    deliver_due_emails()

    smtp_server.is_rejecting = False

    assert len(deliver_due_emails()) == 1
