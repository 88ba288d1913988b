"""Add the imported text field"""

from alembic import op

revision = "9c52e07ab1f6"
down_revision = "3f8e2a6c71d4"


def upgrade() -> None:
    op.execute("ALTER TYPE textfield ADD VALUE IF NOT EXISTS 'imported_text'")
