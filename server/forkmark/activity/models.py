from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index

from forkmark.clock import get_current_time
from forkmark.tables import Table, create_enum_type


class ActivityType(StrEnum):
    SAVED = "saved"
    RATED = "rated"
    LIST_CREATED = "list_created"


class Activity(Table, table=True):
    """Points to its subject and copies nothing, so the feed shows edits and drops removals."""

    __tablename__ = "activities"
    __table_args__ = (Index(None, "actor_id", "created_at", "id", postgresql_include=["type"]),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    actor_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    type: ActivityType = Field(sa_type=create_enum_type(ActivityType))
    saved_place_id: UUID | None = Field(
        default=None, foreign_key="saved_places.id", ondelete="CASCADE", index=True
    )
    visit_id: UUID | None = Field(
        default=None, foreign_key="visits.id", ondelete="CASCADE", unique=True
    )
    list_id: UUID | None = Field(
        default=None, foreign_key="lists.id", ondelete="CASCADE", unique=True
    )
    created_at: datetime = Field(default_factory=get_current_time)
