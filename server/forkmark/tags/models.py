from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, UniqueConstraint

from forkmark.tables import Table, create_enum_type


class TagColor(StrEnum):
    """Names instead of RGB values: the app's theme has a light and a dark shade of each."""

    RED = "red"
    ORANGE = "orange"
    YELLOW = "yellow"
    GREEN = "green"
    TEAL = "teal"
    BLUE = "blue"
    PURPLE = "purple"
    PINK = "pink"


class Tag(Table, table=True):
    __tablename__ = "tags"
    __table_args__ = (UniqueConstraint("user_id", "folded_name"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    name: str
    # Computed by `fold_tag_name`, because PostgreSQL's `lower` depends on the database's locale.
    folded_name: str
    color: TagColor = Field(sa_type=create_enum_type(TagColor))
    created_at: datetime
    updated_at: datetime


class TagAlias(Table, table=True):
    """The id under which a second device created the same name. Its queued writes use that id."""

    __tablename__ = "tag_aliases"

    tag_id: UUID = Field(primary_key=True, foreign_key="tags.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)


class SavedPlaceTag(Table, table=True):
    __tablename__ = "saved_place_tags"

    saved_place_id: UUID = Field(
        primary_key=True, foreign_key="saved_places.id", ondelete="CASCADE"
    )
    tag_id: UUID = Field(primary_key=True, foreign_key="tags.id", ondelete="CASCADE", index=True)
