"""Widen revisions"""

import sqlalchemy as sa
from alembic import op

revision = "b7d41c9e3a60"
down_revision = "491fa7a2c9f8"


def upgrade() -> None:
    op.alter_column("users", "saved_places_revision", type_=sa.BigInteger())
    op.alter_column("lists", "revision", type_=sa.BigInteger())
