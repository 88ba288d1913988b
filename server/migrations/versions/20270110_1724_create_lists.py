"""Create lists"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "30aec2f120ce"
down_revision = "0f9443839897"


def upgrade() -> None:
    op.create_table(
        "lists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum("private", "friends", "link", name="listvisibility"),
            nullable=False,
        ),
        sa.Column("share_token", sqlmodel.AutoString(), nullable=True),
        sa.Column("is_smart", sa.Boolean(), nullable=False),
        sa.Column(
            "smart_rules", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "(visibility = 'link') = (share_token IS NOT NULL)",
            name=op.f("ck_lists_link_has_token"),
        ),
        sa.CheckConstraint(
            "NOT is_smart OR visibility = 'private'", name=op.f("ck_lists_smart_is_private")
        ),
        sa.CheckConstraint(
            "is_smart = (smart_rules IS NOT NULL)", name=op.f("ck_lists_smart_has_rules")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_lists_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lists")),
        sa.UniqueConstraint("id", "is_smart", name=op.f("uq_lists_id_is_smart")),
        sa.UniqueConstraint("share_token", name=op.f("uq_lists_share_token")),
    )
    op.create_index(op.f("ix_lists_owner_id"), "lists", ["owner_id"], unique=False)
    op.create_table(
        "list_items",
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("is_smart", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("added_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint("NOT is_smart", name=op.f("ck_list_items_list_is_not_smart")),
        sa.ForeignKeyConstraint(
            ["added_by"], ["users.id"], name=op.f("fk_list_items_added_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["list_id", "is_smart"],
            ["lists.id", "lists.is_smart"],
            name=op.f("fk_list_items_list_id_is_smart"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_list_items_place_id")),
        sa.PrimaryKeyConstraint("list_id", "place_id", name=op.f("pk_list_items")),
    )
    op.create_index(op.f("ix_list_items_added_by"), "list_items", ["added_by"], unique=False)
    op.create_index(op.f("ix_list_items_place_id"), "list_items", ["place_id"], unique=False)
    op.create_table(
        "list_link_viewers",
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["list_id"], ["lists.id"], name=op.f("fk_list_link_viewers_list_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_list_link_viewers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("list_id", "user_id", name=op.f("pk_list_link_viewers")),
    )
    op.create_index(
        op.f("ix_list_link_viewers_user_id"), "list_link_viewers", ["user_id"], unique=False
    )
    op.create_table(
        "list_members",
        sa.Column("list_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_smart", sa.Boolean(), nullable=False),
        sa.Column(
            "status", sa.Enum("invited", "active", "declined", name="memberstatus"), nullable=False
        ),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint("NOT is_smart", name=op.f("ck_list_members_list_is_not_smart")),
        sa.ForeignKeyConstraint(
            ["list_id", "is_smart"],
            ["lists.id", "lists.is_smart"],
            name=op.f("fk_list_members_list_id_is_smart"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_list_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("list_id", "user_id", name=op.f("pk_list_members")),
    )
    op.create_index(op.f("ix_list_members_user_id"), "list_members", ["user_id"], unique=False)
    op.add_column("activities", sa.Column("list_id", sa.Uuid(), nullable=True))
    op.create_unique_constraint(op.f("uq_activities_list_id"), "activities", ["list_id"])
    op.create_foreign_key(
        op.f("fk_activities_list_id"),
        "activities",
        "lists",
        ["list_id"],
        ["id"],
        ondelete="CASCADE",
    )
    op.add_column("notifications", sa.Column("list_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_notifications_list_id"), "notifications", ["list_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_notifications_list_id"),
        "notifications",
        "lists",
        ["list_id"],
        ["id"],
        ondelete="CASCADE",
    )
    op.add_column("reports", sa.Column("list_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_reports_list_id"), "reports", ["list_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_reports_list_id"), "reports", "lists", ["list_id"], ["id"], ondelete="SET NULL"
    )
