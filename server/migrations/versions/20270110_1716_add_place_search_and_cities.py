"""Add place search and cities"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "fe12376060c1"
down_revision = "ed39080d18dc"


def upgrade() -> None:
    op.create_table(
        "cities",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("country_code", sqlmodel.AutoString(length=2), nullable=False),
        sa.Column("region_code", sqlmodel.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("search_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("search_terms", postgresql.TSVECTOR(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
    )
    op.create_index(op.f("ix_cities_lat"), "cities", ["lat"], unique=False)
    op.create_index(
        "ix_cities_search_terms", "cities", ["search_terms"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "search_words",
        sa.Column("word", sa.String(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_search_words")),
    )
    op.add_column("places", sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=True))
    op.add_column(
        "places", sa.Column("is_closed", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "places", sa.Column("search_name", sqlmodel.AutoString(), server_default="", nullable=False)
    )
    op.add_column(
        "places",
        sa.Column("search_terms", postgresql.TSVECTOR(), server_default="", nullable=False),
    )
    op.create_index(
        "ix_places_map_point",
        "places",
        [sa.literal_column("point(lng, degrees(asinh(tan(radians(lat)))))")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("NOT is_user_created AND NOT is_closed"),
    )
    op.create_index(
        "ix_places_search_name_lat",
        "places",
        [sa.literal_column("search_name"), sa.literal_column("lat")],
        unique=False,
        postgresql_using="btree",
        postgresql_where=sa.text("NOT is_user_created AND NOT is_closed"),
    )
    op.create_index(
        "ix_places_search_terms",
        "places",
        [sa.literal_column("search_terms")],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("NOT is_user_created AND NOT is_closed"),
    )
