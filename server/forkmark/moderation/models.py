from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field

from forkmark.clock import get_current_time
from forkmark.tables import Table, create_enum_type


class Block(Table, table=True):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    blocked_id: UUID = Field(
        primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    created_at: datetime = Field(default_factory=get_current_time)


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    OFFENSIVE_CONTENT = "offensive_content"
    IMPERSONATION = "impersonation"
    OTHER = "other"


class Report(Table, table=True):
    __tablename__ = "reports"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The details are the reporter's text, so a report is deleted with either user's account.
    reporter_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    reported_user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Set if the report is about one of the reported user's lists.
    list_id: UUID | None = Field(
        default=None, foreign_key="lists.id", ondelete="SET NULL", index=True
    )
    reason: ReportReason = Field(sa_type=create_enum_type(ReportReason))
    details: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
