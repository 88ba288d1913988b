"""Create entitlements"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0f9443839897"
down_revision = "2ff44230db09"


def upgrade() -> None:
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store", sa.Enum("app_store", "play_store", name="store"), nullable=False),
        sa.Column("purchase_id", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "product", sa.Enum("monthly", "yearly", "lifetime", name="product"), nullable=False
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_test", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("next_check_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "(product = 'lifetime') = (expires_at IS NULL)",
            name=op.f("ck_entitlements_expiry_by_product"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint("store", "purchase_id", name=op.f("uq_entitlements_store_purchase_id")),
    )
    op.create_index(
        op.f("ix_entitlements_next_check_at"), "entitlements", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_entitlements_user_id"), "entitlements", ["user_id"], unique=False)
