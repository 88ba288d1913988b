from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.schema import SchemaItem
from sqlmodel import (
    BigInteger,
    CheckConstraint,
    Column,
    Field,
    ForeignKeyConstraint,
    UniqueConstraint,
)

from forkmark.tables import Table, create_enum_type


class ListVisibility(StrEnum):
    PRIVATE = "private"
    FRIENDS = "friends"
    LINK = "link"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DECLINED = "declined"


class PlaceList(Table, table=True):
    __tablename__ = "lists"
    __table_args__ = (
        UniqueConstraint("id", "is_smart"),
        CheckConstraint("(visibility = 'link') = (share_token IS NOT NULL)", name="link_has_token"),
        CheckConstraint("is_smart = (smart_rules IS NOT NULL)", name="smart_has_rules"),
        CheckConstraint("NOT is_smart OR visibility = 'private'", name="smart_is_private"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    name: str
    description: str | None = None
    visibility: ListVisibility = Field(sa_type=create_enum_type(ListVisibility))
    share_token: str | None = Field(default=None, unique=True)
    is_smart: bool = False
    smart_rules: dict[str, Any] | None = Field(
        default=None, sa_column=Column(JSONB(none_as_null=True))
    )
    # Advanced by every change to the list, its items or its members.
    revision: int = Field(default=0, sa_type=BigInteger)
    created_at: datetime
    updated_at: datetime


def _create_curated_list_constraints() -> tuple[SchemaItem, ...]:
    """A foreign key that only a list whose `is_smart` is false can satisfy."""
    return (
        ForeignKeyConstraint(
            ["list_id", "is_smart"], ["lists.id", "lists.is_smart"], ondelete="CASCADE"
        ),
        CheckConstraint("NOT is_smart", name="list_is_not_smart"),
    )


class ListItem(Table, table=True):
    __tablename__ = "list_items"
    __table_args__ = _create_curated_list_constraints()

    list_id: UUID = Field(primary_key=True)
    place_id: UUID = Field(primary_key=True, foreign_key="places.id", index=True)
    is_smart: bool = False
    # Ascending within a list, with gaps. Written only while the list's row is locked.
    position: int
    added_by: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    created_at: datetime


class ListMember(Table, table=True):
    """A collaborator or an invitation. The owner has no row here."""

    __tablename__ = "list_members"
    __table_args__ = _create_curated_list_constraints()

    list_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    is_smart: bool = False
    status: MemberStatus = Field(sa_type=create_enum_type(MemberStatus))
    created_at: datetime


class ListLinkViewer(Table, table=True):
    """A user who opened the list's current share link in the app."""

    __tablename__ = "list_link_viewers"

    list_id: UUID = Field(primary_key=True, foreign_key="lists.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
