"""Cache the JSON of action items"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("action_items", sa.Column("cached_json", sa.Text()))
    op.add_column("action_items", sa.Column("cached_json_revision", sa.BigInteger()))
    op.add_column("action_items", sa.Column("cached_json_format", sa.BigInteger()))
    op.execute("ALTER TABLE action_items SET (toast_tuple_target = 4096)")
    op.create_index(
        op.f("ix_action_items_cached_json_format"), "action_items", ["cached_json_format"]
    )
    op.create_index(
        op.f("ix_action_items_revision"),
        "action_items",
        ["revision"],
        postgresql_where=sa.text("cached_json_revision IS DISTINCT FROM revision"),
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_action_items_revision"), table_name="action_items")
    op.execute("ALTER TABLE action_items RESET (toast_tuple_target)")
    op.drop_column("action_items", "cached_json_format")
    op.drop_column("action_items", "cached_json_revision")
    op.drop_column("action_items", "cached_json")
