"""Create accounts, places, saves and visits"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "7edeb04166fa"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "app_config",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("min_supported_version", sqlmodel.AutoString(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_app_config_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_config")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sqlmodel.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.AutoString(), nullable=True),
        sa.Column("handle", sqlmodel.AutoString(), nullable=True),
        sa.Column("display_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("avatar_url", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "pro_source",
            sa.Enum("monthly", "yearly", "lifetime", "none", name="prosource"),
            nullable=False,
        ),
        sa.Column("pro_expires_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("saved_places_revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint("handle ~ '^[a-z0-9_]{3,20}$'", name=op.f("ck_users_handle_format")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("handle", name=op.f("uq_users_handle")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sqlmodel.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_expires_at"),
        "idempotency_records",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("address", sqlmodel.AutoString(), nullable=False),
        sa.Column("city", sqlmodel.AutoString(), nullable=False),
        sa.Column("country_code", sqlmodel.AutoString(length=2), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "restaurant",
                "cafe",
                "bakery",
                "dessert",
                "ice_cream",
                "tea",
                "breakfast",
                "bar",
                "pub",
                "wine_bar",
                "cocktail_bar",
                "brewery",
                "nightclub",
                "fast_food",
                "burger",
                "pizza",
                "sandwich",
                "italian",
                "sushi",
                "ramen",
                "japanese",
                "chinese",
                "asian",
                "indian",
                "mexican",
                "middle_eastern",
                "seafood",
                "steakhouse",
                "vegetarian",
                "market",
                "park",
                "museum",
                "other",
                name="category",
            ),
            nullable=False,
        ),
        sa.Column("website", sqlmodel.AutoString(), nullable=True),
        sa.Column("phone", sqlmodel.AutoString(), nullable=True),
        sa.Column("is_user_created", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_places_complete_position")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_places_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
        sa.UniqueConstraint("provider_id", name=op.f("uq_places_provider_id")),
    )
    op.create_index(op.f("ix_places_created_by"), "places", ["created_by"], unique=False)
    op.create_table(
        "sign_in_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sign_in_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_sessions")),
    )
    op.create_index(
        op.f("ix_sign_in_sessions_user_id"), "sign_in_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("sign_in_session_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sign_in_session_id"],
            ["sign_in_sessions.id"],
            name=op.f("fk_refresh_tokens_sign_in_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_sign_in_session_id"),
        "refresh_tokens",
        ["sign_in_session_id"],
        unique=False,
    )
    op.create_table(
        "saved_places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status", sa.Enum("wishlist", "visited", name="savedplacestatus"), nullable=False
        ),
        sa.Column("source_note", sqlmodel.AutoString(), nullable=True),
        sa.Column("note", sqlmodel.AutoString(), nullable=True),
        sa.Column("current_rating", sa.Integer(), nullable=True),
        sa.Column("rating_scale", sa.Enum("five", "ten", name="ratingscale"), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "(current_rating IS NULL) = (rating_scale IS NULL) AND current_rating BETWEEN 1 AND CASE rating_scale WHEN 'five' THEN 5 ELSE 10 END",
            name=op.f("ck_saved_places_rating_within_scale"),
        ),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_saved_places_place_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_places_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_places")),
        sa.UniqueConstraint("user_id", "place_id", name=op.f("uq_saved_places_user_id_place_id")),
    )
    op.create_index(op.f("ix_saved_places_place_id"), "saved_places", ["place_id"], unique=False)
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("saved_place_id", sa.Uuid(), nullable=False),
        sa.Column("visited_on", sa.Date(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("rating_scale", sa.Enum("five", "ten", name="ratingscale"), nullable=True),
        sa.Column("note", sqlmodel.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "(rating IS NULL) = (rating_scale IS NULL) AND rating BETWEEN 1 AND CASE rating_scale WHEN 'five' THEN 5 ELSE 10 END",
            name=op.f("ck_visits_rating_within_scale"),
        ),
        sa.ForeignKeyConstraint(
            ["saved_place_id"],
            ["saved_places.id"],
            name=op.f("fk_visits_saved_place_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(op.f("ix_visits_saved_place_id"), "visits", ["saved_place_id"], unique=False)
