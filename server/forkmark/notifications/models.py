from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, text

from forkmark.clock import get_current_time
from forkmark.tables import Table, create_enum_type


class NotificationType(StrEnum):
    FRIEND_REQUEST = "friend_request"
    FRIEND_ACCEPTED = "friend_accepted"
    LIST_INVITE = "list_invite"
    NEARBY = "nearby"
    REVIEW_REMINDER = "review_reminder"


class Resolution(StrEnum):
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Notification(Table, table=True):
    """Each kind of target has its own foreign key, so that a row never outlives its target."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    type: NotificationType = Field(sa_type=create_enum_type(NotificationType))
    actor_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    place_id: UUID | None = Field(
        default=None, foreign_key="places.id", ondelete="CASCADE", index=True
    )
    list_id: UUID | None = Field(
        default=None, foreign_key="lists.id", ondelete="CASCADE", index=True
    )
    # The answer to a request or an invitation. One that is withdrawn is deleted instead.
    resolution: Resolution | None = Field(default=None, sa_type=create_enum_type(Resolution))
    read_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)

    @property
    def ref_id(self) -> UUID | None:
        """The id of what a tap opens."""
        return self.list_id or self.place_id or self.actor_id
