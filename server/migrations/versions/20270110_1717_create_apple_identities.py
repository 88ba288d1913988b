"""Create Apple identities"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "ed39080d18dc"
down_revision = "7edeb04166fa"


def upgrade() -> None:
    op.create_table(
        "apple_token_revocations",
        sa.Column("refresh_token", sqlmodel.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("refresh_token", name=op.f("pk_apple_token_revocations")),
    )
    op.create_table(
        "apple_identities",
        sa.Column("subject", sqlmodel.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sqlmodel.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apple_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("subject", name=op.f("pk_apple_identities")),
    )
    op.create_index(
        op.f("ix_apple_identities_user_id"), "apple_identities", ["user_id"], unique=False
    )
