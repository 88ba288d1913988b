"""Index areas and group saves"""

from alembic import op

revision = "9c5d17e4b2a8"
down_revision = "9c52e07ab1f6"


def upgrade() -> None:
    op.create_index(
        "ix_places_area",
        "places",
        ["lat", "lng"],
        postgresql_include=["id", "category", "is_closed"],
    )
    op.drop_constraint("uq_saved_places_user_id_place_id", "saved_places")
    op.create_unique_constraint(
        "uq_saved_places_user_id_place_id",
        "saved_places",
        ["user_id", "place_id"],
        postgresql_include=["id", "status", "current_rating", "rating_scale", "created_at"],
    )
