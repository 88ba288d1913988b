"""Create replaced texts"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "2ff44230db09"
down_revision = "3b4dff80f79d"


def upgrade() -> None:
    op.create_table(
        "replaced_texts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("saved_place_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("field", sa.Enum("note", "source_note", name="textfield"), nullable=False),
        sa.Column("text", sqlmodel.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["saved_place_id"],
            ["saved_places.id"],
            name=op.f("fk_replaced_texts_saved_place_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_replaced_texts_visit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_replaced_texts")),
    )
    op.create_index(
        op.f("ix_replaced_texts_saved_place_id"), "replaced_texts", ["saved_place_id"], unique=False
    )
    op.create_index(
        op.f("ix_replaced_texts_visit_id"), "replaced_texts", ["visit_id"], unique=False
    )
