import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from teian.emails import delivery, worker
from teian.emails.attempts import record_results
from teian.emails.models import EmailJob
from tests.concurrency import wait_until
from tests.factories import create_action_item, get_action_item

TWO_ASSIGNEES = [{"email": "jo@example.com"}, {"email": "sara@example.com"}]


@pytest.fixture
def dispatcher(session_factory, settings, smtp_server, monkeypatch):
    """Runs at most two jobs at once."""
    settings.smtp_timeout_seconds = 120
    monkeypatch.setattr(worker, "MAX_CONCURRENT_JOBS", 2)
    dispatcher = worker.EmailDispatcher(session_factory, settings)
    yield dispatcher
    smtp_server.hang_ended.set()
    dispatcher.executor.shutdown()


def start_delivery_with_one_hanging_job(client, smtp_server, dispatcher):
    smtp_server.hanging_connection_count = 1
    item = create_action_item(client, assignees=TWO_ASSIGNEES)
    dispatcher.dispatch_due_jobs()
    wait_until(lambda: dispatcher.count_pending_jobs() == 1)
    return item


def test_each_owner_gets_the_status_of_their_own_email(create_client, dispatcher):
    items_by_client = {
        client: create_action_item(client) for client in [create_client(), create_client()]
    }

    dispatcher.dispatch_due_jobs()
    dispatcher.executor.shutdown()

    for client, item in items_by_client.items():
        page = client.get("/action-items", params={"sinceRevision": item["revision"]}).json()
        assert page["items"][0]["assignments"][0]["lastEmailStatus"] == "sent"


def test_result_is_recorded_while_another_job_of_the_owner_hangs(client, smtp_server, dispatcher):
    item = start_delivery_with_one_hanging_job(client, smtp_server, dispatcher)

    assignments = get_action_item(client, item)["assignments"]

    assert sorted(assignment["lastEmailStatus"] for assignment in assignments) == ["queued", "sent"]


def test_only_the_hanging_job_counts_toward_the_concurrency_limit(
    client, session, smtp_server, dispatcher
):
    start_delivery_with_one_hanging_job(client, smtp_server, dispatcher)
    create_action_item(client, assignees=TWO_ASSIGNEES)

    dispatcher.dispatch_due_jobs()
    smtp_server.hang_ended.set()
    dispatcher.executor.shutdown()

    assert session.scalar(select(func.count()).where(EmailJob.attempts == 0)) == 1


def test_result_is_recorded_after_the_result_of_another_job_was_lost(
    client, session, smtp_server, dispatcher, monkeypatch
):
    def raise_pool_timeout(*_arguments):
        raise PoolTimeoutError("the pool is exhausted")

    monkeypatch.setattr(delivery, "RECORD_RETRY_DELAYS_SECONDS", ())
    monkeypatch.setattr(delivery, "record_results", raise_pool_timeout)
    start_delivery_with_one_hanging_job(client, smtp_server, dispatcher)
    monkeypatch.setattr(delivery, "record_results", record_results)

    smtp_server.hang_ended.set()
    dispatcher.executor.shutdown()

    assert sorted(session.scalars(select(EmailJob.attempts))) == [0, 1]
