"""Email delivery by real server processes that share the test's database."""

import os
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path

import httpx2
import pytest

from tests.factories import create_action_item, get_action_item

SERVER_DIRECTORY = Path(__file__).parents[2]
UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "teian.main:create_app", "--factory"]
TIMEOUT_SECONDS = 60
# More than the 40 threads that run a process's requests.
HANGING_EMAIL_COUNT = 45


def read_base_url(process):
    for line in process.stderr:
        if "Uvicorn running on" in line:
            return next(word for word in line.split() if word.startswith("http://"))
    raise AssertionError(f"the server exited during startup with code {process.wait()}")


@pytest.fixture
def run_servers(app, settings, smtp_server):
    """Return a context manager that yields the URLs of `process_count` running processes."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "EMAIL_FROM": settings.email_from,
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_TIMEOUT_SECONDS": str(TIMEOUT_SECONDS),
        "CODE_REQUEST_LIMIT": str(HANGING_EMAIL_COUNT),
        # Enough retries that the job cannot fail while a slow machine stops the process.
        "EMAIL_RETRY_DELAYS_SECONDS": ",".join(["1"] * TIMEOUT_SECONDS),
    }

    def start_process(stack):
        process = subprocess.Popen(
            [*UVICORN_COMMAND, "--port=0", "--no-access-log", "--no-use-colors"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stderr=subprocess.PIPE,
            text=True,
        )
        stack.enter_context(process)
        stack.callback(process.communicate)
        stack.callback(process.terminate)
        return process

    @contextmanager
    def run_processes(process_count):
        with ExitStack() as stack:
            processes = [start_process(stack) for _ in range(process_count)]
            yield [read_base_url(process) for process in processes]

    return run_processes


def test_two_processes_send_each_job_once(client, smtp_server, run_servers):
    addresses = [f"assignee-{index:02}@example.com" for index in range(30)]

    with run_servers(process_count=2):
        for address in addresses:
            create_action_item(client, assignees=[{"email": address}])
        smtp_server.wait_for_emails(len(addresses))

    assert sorted(email.recipients[0] for email in smtp_server.emails) == addresses


def test_retry_is_sent_once_after_a_restart(client, smtp_server, run_servers):
    smtp_server.is_rejecting = True
    item = create_action_item(client)
    with run_servers(process_count=1):
        assert smtp_server.recipient_rejected.wait(TIMEOUT_SECONDS)
    smtp_server.is_rejecting = False

    with run_servers(process_count=2):
        smtp_server.wait_for_emails(1)

    assert len(smtp_server.emails) == 1
    assert get_action_item(client, item)["assignments"][0]["lastEmailStatus"] == "sent"


def test_hanging_code_emails_do_not_block_the_api(client, smtp_server, run_servers):
    smtp_server.hanging_connection_count = HANGING_EMAIL_COUNT
    body = {"email": client.user.email}

    with run_servers(process_count=1) as [base_url], ExitStack() as stack:
        stack.callback(smtp_server.hang_ended.set)
        live_client = stack.enter_context(
            httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS / 3, trust_env=False)
        )
        statuses = {
            live_client.post("/auth/reset-request", json=body).status_code
            for _ in range(HANGING_EMAIL_COUNT)
        }

    assert statuses == {204}
