"""Index handle prefixes"""

from alembic import op

revision = "5c1e07a9b2d4"
down_revision = "30aec2f120ce"


def upgrade() -> None:
    op.create_index(
        "ix_users_handle_prefix", "users", ["handle"], postgresql_ops={"handle": "text_pattern_ops"}
    )
