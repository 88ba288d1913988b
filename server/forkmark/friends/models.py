from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, text

from forkmark.clock import get_current_time
from forkmark.tables import Table, create_enum_type


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Friendship(Table, table=True):
    """At most one row for two users, whichever of them asked."""

    __tablename__ = "friendships"
    __table_args__ = (
        CheckConstraint("requester_id <> addressee_id", name="distinct_users"),
        Index(
            "uq_friendships_user_pair",
            text("LEAST(requester_id, addressee_id)"),
            text("GREATEST(requester_id, addressee_id)"),
            unique=True,
        ),
        Index(None, "requester_id", "status", "addressee_id"),
        Index(None, "addressee_id", "status", "requester_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    requester_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    addressee_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    status: FriendshipStatus = Field(
        default=FriendshipStatus.PENDING, sa_type=create_enum_type(FriendshipStatus)
    )
    created_at: datetime = Field(default_factory=get_current_time)
    responded_at: datetime | None = None
