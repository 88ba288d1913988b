from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from forkmark.tables import Table


class ReviewReminder(Table, table=True):
    """A reminder that has not reached the notification history yet."""

    __tablename__ = "review_reminders"

    saved_place_id: UUID = Field(
        primary_key=True, foreign_key="saved_places.id", ondelete="CASCADE"
    )
    due_at: datetime = Field(index=True)
