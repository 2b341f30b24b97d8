from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from teian.emails.reminders import enqueue_due_reminders
from tests.concurrency import run_concurrently
from tests.factories import create_action_item, get_action_item, read_error, read_json

DUE_DATE = "2027-03-02"


def post_reminder(client, item, **options):
    return client.post(f"/action-items/{item['id']}/reminders", **options)


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to("2027-02-25T12:00:00+00:00")
    return time_machine


@pytest.fixture
def deliver_reminders(deliver_due_emails):
    def deliver_emails():
        emails = deliver_due_emails()
        return [email for email in emails if email.message["Subject"].startswith("Reminder")]

    return deliver_emails


@pytest.fixture
def run_reminder_job(client, session_factory, clock, deliver_reminders):
    """Switch reminders on, and return a function that runs the job at the owner's local time."""
    read_json(client.patch("/account", json={"remindersEnabled": True}))

    def run_job(local_time, time_zone="UTC", worker_count=1):
        read_json(client.patch("/account", json={"timeZone": time_zone}))
        instant = datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(time_zone))
        clock.move_to(instant.timestamp())
        run_concurrently(enqueue_due_reminders, [session_factory] * worker_count)
        return deliver_reminders()

    return run_job


def test_reminder_goes_only_to_unfinished_assignees(client, create_client, deliver_reminders):
    item = create_action_item(
        client, assignees=[{"email": "jo@example.com"}, {"email": "sara@example.com"}]
    )
    read_json(create_client("jo@example.com").post(f"/action-items/{item['id']}/work-finished"))

    read_json(post_reminder(client, item))

    [email] = deliver_reminders()
    assert email.recipients == ["sara@example.com"]
    assert client.get(email.link_url).status_code == 200


def test_second_reminder_is_refused_for_24_hours(client, clock):
    item = create_action_item(client)
    read_json(post_reminder(client, item))

    clock.shift(timedelta(hours=23))
    assert read_error(post_reminder(client, item)) == (409, "reminder_already_sent")
    clock.shift(timedelta(hours=1))
    assert post_reminder(client, item).status_code == 200


def test_replayed_reminder_succeeds_and_sends_once(client, deliver_reminders):
    item = create_action_item(client)

    for _ in range(2):
        read_json(post_reminder(client, item, headers={"Idempotency-Key": "reminder-1"}))

    assert len(deliver_reminders()) == 1


@pytest.mark.parametrize("status", ["in_review", "done"])
def test_reminder_returns_409_when_status_is_in_review_or_done(client, status):
    item = create_action_item(client, status=status)

    assert read_error(post_reminder(client, item)) == (409, "nothing_to_remind")


def test_reminder_returns_404_for_another_owner(client, create_client):
    assert post_reminder(create_client(), create_action_item(client)).status_code == 404


@pytest.mark.parametrize(
    ("local_time", "time_zone", "expected_count"),
    [
        ("2027-03-01T07:59", "Asia/Kolkata", 0),
        ("2027-03-01T08:00", "Asia/Kolkata", 1),
        ("2027-03-01T08:00", "Pacific/Kiritimati", 1),
        ("2027-03-01T11:59", "Pacific/Pago_Pago", 1),
        ("2027-03-01T12:00", "America/Los_Angeles", 0),
        ("2027-02-28T09:00", "America/Los_Angeles", 0),
        ("2027-03-02T09:00", "America/Los_Angeles", 0),
    ],
)
def test_automatic_reminder_is_sent_on_the_morning_before_the_due_date(
    client, run_reminder_job, local_time, time_zone, expected_count
):
    create_action_item(client, dueDate=DUE_DATE)

    assert len(run_reminder_job(local_time, time_zone)) == expected_count


def test_automatic_reminder_is_off_by_default(create_client, run_reminder_job):
    create_action_item(create_client(), dueDate=DUE_DATE)

    assert run_reminder_job("2027-03-01T09:00") == []


def test_automatic_reminder_is_sent_once_by_concurrent_workers(client, run_reminder_job):
    create_action_item(client, dueDate=DUE_DATE)

    emails = run_reminder_job("2027-03-01T09:00", worker_count=4)

    assert len(emails + run_reminder_job("2027-03-01T09:01")) == 1


def test_automatic_reminder_sets_last_reminder_at(client, run_reminder_job):
    item = create_action_item(client, dueDate=DUE_DATE)

    run_reminder_job("2027-03-01T09:00")

    assert get_action_item(client, item)["lastReminderAt"].startswith("2027-03-01T09:00")


@pytest.mark.usefixtures("run_reminder_job")
def test_automatic_reminder_changes_the_revision(client, session_factory, clock):
    item = create_action_item(client, dueDate=DUE_DATE)
    clock.move_to("2027-03-01T09:00:00+00:00")

    enqueue_due_reminders(session_factory)

    assert get_action_item(client, item)["revision"] > item["revision"]


def test_automatic_reminder_skips_finished_and_deleted_items(client, run_reminder_job):
    create_action_item(client, status="done", dueDate=DUE_DATE)
    deleted_item = create_action_item(client, dueDate=DUE_DATE)
    read_json(client.delete(f"/action-items/{deleted_item['id']}"))

    assert run_reminder_job("2027-03-01T09:00") == []


def test_automatic_reminder_is_skipped_after_a_manual_one_that_day(
    client, clock, run_reminder_job, deliver_reminders
):
    item = create_action_item(client, dueDate=DUE_DATE)
    clock.move_to("2027-03-01T07:00:00+00:00")
    read_json(post_reminder(client, item))
    deliver_reminders()

    assert run_reminder_job("2027-03-01T09:00") == []


def test_postponed_item_gets_another_automatic_reminder(client, run_reminder_job):
    item = create_action_item(client, dueDate=DUE_DATE)
    run_reminder_job("2027-03-01T09:00")

    read_json(client.patch(f"/action-items/{item['id']}", json={"dueDate": "2027-03-05"}))

    assert len(run_reminder_job("2027-03-04T09:00")) == 1
