from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from teian.database import Base


def test_migrations_match_the_models(session):
    migration_context = MigrationContext.configure(session.connection())

    assert compare_metadata(migration_context, Base.metadata) == []


def test_downgrade_removes_every_table(app, alembic_config):
    command.downgrade(alembic_config, "base")
    table_names = inspect(app.state.engine).get_table_names()
    command.upgrade(alembic_config, "head")

    assert table_names == ["alembic_version"]
