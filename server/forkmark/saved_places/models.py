from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, UniqueConstraint

from forkmark.tables import Table, create_enum_type


class SavedPlaceStatus(StrEnum):
    WISHLIST = "wishlist"
    VISITED = "visited"


class RatingScale(StrEnum):
    FIVE = "five"
    TEN = "ten"


def _create_rating_constraint(column_name: str) -> CheckConstraint:
    return CheckConstraint(
        f"({column_name} IS NULL) = (rating_scale IS NULL) AND "
        f"{column_name} BETWEEN 1 AND CASE rating_scale WHEN 'five' THEN 5 ELSE 10 END",
        name="rating_within_scale",
    )


class SavedPlace(Table, table=True):
    __tablename__ = "saved_places"
    __table_args__ = (
        # Queries over all of a group's saves read nothing but this index.
        UniqueConstraint(
            "user_id",
            "place_id",
            postgresql_include=["id", "status", "current_rating", "rating_scale", "created_at"],
        ),
        _create_rating_constraint("current_rating"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    place_id: UUID = Field(foreign_key="places.id", index=True)
    status: SavedPlaceStatus = Field(sa_type=create_enum_type(SavedPlaceStatus))
    source_note: str | None = None
    note: str | None = None
    current_rating: int | None = None
    rating_scale: RatingScale | None = Field(default=None, sa_type=create_enum_type(RatingScale))
    created_at: datetime
    updated_at: datetime


class Visit(Table, table=True):
    __tablename__ = "visits"
    __table_args__ = (_create_rating_constraint("rating"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    saved_place_id: UUID = Field(foreign_key="saved_places.id", ondelete="CASCADE", index=True)
    visited_on: date
    rating: int | None = None
    rating_scale: RatingScale | None = Field(default=None, sa_type=create_enum_type(RatingScale))
    note: str | None = None
    created_at: datetime
    updated_at: datetime
