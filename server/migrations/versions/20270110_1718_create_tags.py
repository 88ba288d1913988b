"""Create tags"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "d9aafc4e7033"
down_revision = "fe12376060c1"


def upgrade() -> None:
    op.create_table(
        "tags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("folded_name", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "color",
            sa.Enum(
                "red",
                "orange",
                "yellow",
                "green",
                "teal",
                "blue",
                "purple",
                "pink",
                name="tagcolor",
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tags_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tags")),
        sa.UniqueConstraint("user_id", "folded_name", name=op.f("uq_tags_user_id_folded_name")),
    )
    op.create_table(
        "saved_place_tags",
        sa.Column("saved_place_id", sa.Uuid(), nullable=False),
        sa.Column("tag_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["saved_place_id"],
            ["saved_places.id"],
            name=op.f("fk_saved_place_tags_saved_place_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tag_id"], ["tags.id"], name=op.f("fk_saved_place_tags_tag_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("saved_place_id", "tag_id", name=op.f("pk_saved_place_tags")),
    )
    op.create_index(
        op.f("ix_saved_place_tags_tag_id"), "saved_place_tags", ["tag_id"], unique=False
    )
