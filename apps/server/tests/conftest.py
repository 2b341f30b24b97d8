import os
from pathlib import Path
from uuid import uuid4

import psycopg
import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from teian.auth.models import User
from teian.auth.sessions import create_session_token
from teian.clock import get_current_time
from teian.database import Base
from teian.emails.attempts import claim_due_email_jobs
from teian.emails.delivery import Delivery
from teian.main import create_app
from teian.settings import DatabaseSettings, Settings
from tests.smtp_server import run_smtp_server

SERVER_URL = os.environ.get(
    "TEST_DATABASE_URL", "postgresql://postgres:postgres@127.0.0.1:5432/postgres"
)


def execute_on_server(statement):
    with psycopg.connect(SERVER_URL, autocommit=True) as connection:
        connection.execute(statement)


@pytest.fixture(scope="session")
def database_url():
    database_name = f"teian_test_{uuid4().hex}"
    execute_on_server(f"CREATE DATABASE {database_name}")
    execute_on_server(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
    yield make_url(SERVER_URL).set(database=database_name).render_as_string(hide_password=False)
    execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture(scope="session")
def alembic_config(database_url):
    return Config(
        Path(__file__).parents[1] / "alembic.ini",
        attributes={"settings": DatabaseSettings(database_url=database_url)},
    )


@pytest.fixture(scope="session")
def default_settings(database_url):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-with-at-least-32-characters",
        public_url="https://teian.example.com",
        smtp_host="127.0.0.1",
        smtp_security="none",
        email_from="Teian <teian@example.com>",
        bcrypt_cost=4,
    )


@pytest.fixture
def settings(default_settings):
    """A copy for one test. Assigning to a field takes effect on the next request."""
    return default_settings.model_copy()


@pytest.fixture(scope="session")
def shared_app(default_settings, alembic_config):
    command.upgrade(alembic_config, "head")
    app = create_app(default_settings)
    yield app
    app.state.engine.dispose()


@pytest.fixture
def app(shared_app, settings):
    """The application on an empty database. Its scheduler is not running."""
    shared_app.state.settings = settings
    yield shared_app
    with shared_app.state.engine.begin() as connection:
        table_names = [table.name for table in reversed(Base.metadata.sorted_tables)]
        connection.execute(text(";".join(f"DELETE FROM {name}" for name in table_names)))


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def session(session_factory):
    """Call commit() before a request reads its writes, and expire_all() to read a request's."""
    with session_factory() as session:
        yield session


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def smtp_server(settings):
    with run_smtp_server() as server:
        settings.smtp_port = server.port
        yield server


@pytest.fixture
def deliver_due_emails(session_factory, settings, smtp_server):
    """Return a function that runs one poll of a new worker and returns the emails that it sent."""

    def deliver_emails():
        previous_count = len(smtp_server.emails)
        with session_factory.begin() as session:
            job_ids_by_owner = claim_due_email_jobs(session, settings, limit=100)
        for owner_id, job_ids in job_ids_by_owner.items():
            Delivery(session_factory, settings, owner_id, job_ids).run()
        return smtp_server.emails[previous_count:]

    return deliver_emails


@pytest.fixture
def create_client(app, settings, session_factory):
    """Return a function that creates a user and a client that is signed in as `client.user`."""

    def create_user_client(email=None, *, is_verified=True, display_name="Dana Whitfield"):
        user = User(
            email=email or f"{uuid4().hex}@example.com",
            password_hash="",
            display_name=display_name,
            email_verified_at=get_current_time() if is_verified else None,
        )
        with session_factory.begin() as session:
            session.add(user)
            session.flush()
            token = create_session_token(session, settings, user.id)
        client = TestClient(app, headers={"Authorization": f"Bearer {token}"})
        client.user = user
        return client

    return create_user_client


@pytest.fixture
def client(create_client):
    return create_client("owner@example.com")


@pytest.fixture
def assignee_client(create_client):
    """The assignee of the items that tests.factories creates by default."""
    return create_client("assignee@example.com", display_name="Sam Okafor")
