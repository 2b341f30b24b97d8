from importlib import import_module
from pathlib import Path

from alembic import context

import teian
from teian.database import Base, create_database_engine
from teian.settings import DatabaseSettings

# Importing the models of each domain completes Base.metadata.
for models_path in Path(teian.__file__).parent.glob("*/models.py"):
    import_module(f"teian.{models_path.parent.name}.models")

# Tests pass their own settings; the command line reads the environment.
settings = context.config.attributes.get("settings") or DatabaseSettings()
engine = create_database_engine(settings)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
