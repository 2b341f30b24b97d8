from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from jinja2 import UndefinedError
from sqlalchemy import select

from teian.auth.account_service import delete_account
from teian.clock import get_current_time
from teian.emails.attempts import claim_due_email_jobs
from teian.emails.delivery import Delivery
from teian.emails.models import EmailJob
from teian.emails.smtp import send_email
from teian.main import create_app
from teian.sync.writes import begin_write
from tests.concurrency import run_concurrently
from tests.factories import create_action_item, get_action_item, move_action_item, read_json

TWO_ASSIGNEES = [{"email": "jo@example.com"}, {"email": "sara@example.com"}]


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    return time_machine


@pytest.fixture
def failed_item(client, settings, smtp_server, deliver_due_emails):
    """An item whose email has used up its attempts. The SMTP server works again."""
    settings.email_retry_delays_seconds = [0]
    smtp_server.is_rejecting = True
    item = create_action_item(client)
    deliver_due_emails()
    deliver_due_emails()
    smtp_server.is_rejecting = False
    return get_action_item(client, item)


def get_assignment(client, item):
    return get_action_item(client, item)["assignments"][0]


def get_resend_path(item):
    return f"/email-jobs/{item['assignments'][0]['failedEmailJobId']}/resend"


def claim_jobs(session_factory, settings):
    with session_factory.begin() as session:
        return claim_due_email_jobs(session, settings, limit=10)


def test_each_assignee_gets_one_email(client, deliver_due_emails):
    create_action_item(client, assignees=TWO_ASSIGNEES)

    emails = deliver_due_emails() + deliver_due_emails()

    assert sorted(email.recipients for email in emails) == [
        ["jo@example.com"],
        ["sara@example.com"],
    ]


def test_delivery_reaches_the_next_pull_without_changing_updated_at(client, deliver_due_emails):
    item = create_action_item(client)

    deliver_due_emails()

    [pulled] = read_json(client.get(f"/action-items?sinceRevision={item['revision']}"))["items"]
    assert pulled["assignments"][0]["lastEmailStatus"] == "sent"
    assert pulled["updatedAt"] == item["updatedAt"]


def test_job_is_retried_after_1_5_and_15_minutes_then_fails(
    client, session, smtp_server, deliver_due_emails, clock
):
    smtp_server.is_rejecting = True
    item = create_action_item(client)
    history = []

    for elapsed_seconds in [0, 59, 1, 299, 1, 899, 1, 3600]:
        clock.shift(elapsed_seconds)
        deliver_due_emails()
        history.append(session.scalar(select(EmailJob.attempts)))

    assert history == [1, 1, 2, 2, 3, 3, 4, 4]
    assert get_assignment(client, item)["lastEmailStatus"] == "failed"
    assert "451" in session.scalar(select(EmailJob.last_error))


def test_retry_has_the_message_id_of_its_job(
    client, session, smtp_server, deliver_due_emails, clock
):
    smtp_server.is_rejecting = True
    create_action_item(client)
    deliver_due_emails()
    smtp_server.is_rejecting = False
    clock.shift(60)

    [email] = deliver_due_emails()

    assert email.message["Message-ID"] == f"<{session.scalar(select(EmailJob.id)).hex}@example.com>"


def test_resend_delivers_a_failed_job(client, failed_item, deliver_due_emails):
    [assignment] = read_json(client.post(get_resend_path(failed_item)))["assignments"]

    assert (assignment["lastEmailStatus"], assignment["failedEmailJobId"]) == ("queued", None)
    assert len(deliver_due_emails()) == 1


def test_resend_of_a_sent_job_sends_nothing(client, failed_item, deliver_due_emails):
    read_json(client.post(get_resend_path(failed_item)))
    deliver_due_emails()

    read_json(client.post(get_resend_path(failed_item)))

    assert deliver_due_emails() == []


def test_resend_returns_404_for_another_owner(create_client, failed_item):
    assert create_client().post(get_resend_path(failed_item)).status_code == 404


def test_failed_work_finished_email_can_be_resent(
    client, anonymous_client, settings, smtp_server, deliver_due_emails
):
    settings.email_retry_delays_seconds = []
    item = create_action_item(client)
    anonymous_client.post(deliver_due_emails()[0].link_url, data={"answer": "work_finished"})
    smtp_server.is_rejecting = True
    deliver_due_emails()
    smtp_server.is_rejecting = False

    read_json(client.post(get_resend_path(get_action_item(client, item))))

    assert [email.recipients for email in deliver_due_emails()] == [["owner@example.com"]]


def test_concurrent_workers_claim_a_job_once(client, session_factory, settings):
    create_action_item(client)

    claims = run_concurrently(lambda _: claim_jobs(session_factory, settings), range(8))

    assert sum(map(len, claims)) == 1


def test_job_of_a_crashed_worker_is_sent_when_its_lease_ends(
    client, session_factory, settings, deliver_due_emails, clock
):
    create_action_item(client)
    claim_jobs(session_factory, settings)
    assert deliver_due_emails() == []

    clock.shift(timedelta(minutes=5))

    assert len(deliver_due_emails()) == 1


def test_job_deleted_after_its_claim_is_not_sent(client, session_factory, settings, smtp_server):
    item = create_action_item(client)
    job_ids = claim_jobs(session_factory, settings)[client.user.id]
    read_json(client.delete(f"/action-items/{item['id']}"))

    Delivery(session_factory, settings, client.user.id, job_ids).run()

    assert smtp_server.emails == []


def test_restore_requeues_an_unsent_send_back_with_its_comment(client, deliver_due_emails):
    item = create_action_item(client, status="in_review")
    deliver_due_emails()
    move_action_item(client, item, "in_progress", comment="Bin 14 needs a label")
    read_json(client.delete(f"/action-items/{item['id']}"))

    read_json(client.post(f"/action-items/{item['id']}/restore"))

    [email] = deliver_due_emails()
    assert "Bin 14 needs a label" in email.text


def test_restore_does_not_repeat_the_assignment_for_an_outdated_send_back(
    client, deliver_due_emails
):
    item = create_action_item(client, status="in_review")
    deliver_due_emails()
    move_action_item(client, item, "in_progress", comment="Bin 14 needs a label")
    move_action_item(client, item, "in_review")
    read_json(client.delete(f"/action-items/{item['id']}"))

    restored_item = read_json(client.post(f"/action-items/{item['id']}/restore"))

    assert deliver_due_emails() == []
    assert restored_item["assignments"][0]["lastEmailStatus"] == "sent"


def test_restore_requeues_an_unsent_email_although_a_later_job_failed(
    client, assignee_client, session, session_factory, settings, smtp_server, deliver_due_emails
):
    settings.email_retry_delays_seconds = []
    path = f"/action-items/{create_action_item(client)['id']}"
    read_json(assignee_client.post(f"{path}/work-finished"))
    later_job_id = session.scalar(select(EmailJob.id).where(EmailJob.kind == "work_finished"))
    smtp_server.is_rejecting = True
    Delivery(session_factory, settings, client.user.id, [later_job_id]).run()
    smtp_server.is_rejecting = False

    read_json(client.delete(path))
    read_json(client.post(f"{path}/restore"))

    assert [email.recipients for email in deliver_due_emails()] == [["assignee@example.com"]]


def test_job_is_dropped_when_the_account_is_deleted_ahead_of_the_lock(
    client, session_factory, deliver_due_emails, monkeypatch
):
    def delete_owner_and_begin_write(session, owner_id):
        with session_factory.begin() as other_session:
            delete_account(other_session, client.user)
        return begin_write(session, owner_id)

    create_action_item(client)
    monkeypatch.setattr("teian.emails.delivery.begin_write", delete_owner_and_begin_write)

    assert deliver_due_emails() == []


def test_hanging_connection_blocks_neither_other_jobs_nor_the_api(client, settings, smtp_server):
    settings.smtp_timeout_seconds = 120
    smtp_server.hanging_connection_count = 1

    with TestClient(create_app(settings)):
        item = create_action_item(client, assignees=TWO_ASSIGNEES)
        emails = smtp_server.wait_for_emails(1)
        response = client.patch(f"/action-items/{item['id']}", json={"title": "Renamed"})
        smtp_server.hang_ended.set()

    assert len(emails) == 1
    assert response.status_code == 200


def test_email_that_cannot_be_rendered_fails_without_affecting_the_other(
    client, session, deliver_due_emails, monkeypatch
):
    def send_unless_recipient_is_jo(settings, email):
        if email.recipient == "jo@example.com":
            raise UndefinedError
        send_email(settings, email)

    create_action_item(client, assignees=TWO_ASSIGNEES)
    monkeypatch.setattr("teian.emails.delivery.send_email", send_unless_recipient_is_jo)

    deliver_due_emails()

    jobs = session.scalars(select(EmailJob).order_by(EmailJob.recipient))
    assert [(job.status, job.attempts) for job in jobs] == [("queued", 1), ("sent", 1)]


def test_timeout_counts_as_a_failed_attempt(
    client, session, settings, smtp_server, deliver_due_emails
):
    settings.smtp_timeout_seconds = 0.1
    smtp_server.hanging_connection_count = 1
    create_action_item(client)

    deliver_due_emails()

    job = session.scalars(select(EmailJob)).one()
    assert (job.status, job.attempts) == ("queued", 1)
