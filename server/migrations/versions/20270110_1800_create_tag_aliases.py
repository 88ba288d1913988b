"""Create tag aliases"""

import sqlalchemy as sa
from alembic import op

revision = "a41c7be0d356"
down_revision = "5c1e07a9b2d4"


def upgrade() -> None:
    op.create_table(
        "tag_aliases",
        sa.Column("tag_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tag_id"], ["tags.id"], name=op.f("fk_tag_aliases_tag_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("tag_id", "id", name=op.f("pk_tag_aliases")),
    )
