from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from teian.database import Base
from tests.factories import create_action_item, read_json


def test_migrations_match_the_models(session):
    migration_context = MigrationContext.configure(session.connection())

    assert compare_metadata(migration_context, Base.metadata) == []


def test_action_item_of_revision_0001_is_pulled_whole(client, alembic_config):
    item = create_action_item(client, status="in_review")
    command.downgrade(alembic_config, "0001")

    command.upgrade(alembic_config, "head")

    assert read_json(client.get("/action-items"))["items"] == [item]


def test_downgrade_removes_every_table(app, alembic_config):
    command.downgrade(alembic_config, "base")
    table_names = inspect(app.state.engine).get_table_names()
    command.upgrade(alembic_config, "head")

    assert table_names == ["alembic_version"]
