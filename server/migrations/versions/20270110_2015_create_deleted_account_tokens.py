"""Create deleted account tokens"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "3f8e2a6c71d4"
down_revision = "b7d41c9e3a60"


def upgrade() -> None:
    op.create_table(
        "deleted_account_tokens",
        sa.Column("token_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_deleted_account_tokens")),
    )
