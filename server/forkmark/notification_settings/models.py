from datetime import datetime
from uuid import UUID

from sqlmodel import CheckConstraint, Field

from forkmark.sync.conflicts import EARLIEST_ACTION_TIME
from forkmark.tables import Table

MIN_RADIUS_M, MAX_RADIUS_M = 100, 1000
MIN_DELAY_DAYS, MAX_DELAY_DAYS = 1, 7


class NotificationSettings(Table, table=True):
    """A user who has never changed a setting has no row, and gets the defaults."""

    __tablename__ = "notification_settings"
    __table_args__ = (
        CheckConstraint(
            f"nearby_radius_m BETWEEN {MIN_RADIUS_M} AND {MAX_RADIUS_M}", name="radius_range"
        ),
        CheckConstraint(
            f"review_delay_days BETWEEN {MIN_DELAY_DAYS} AND {MAX_DELAY_DAYS}", name="delay_range"
        ),
    )

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    friend_requests_enabled: bool = True
    list_invitations_enabled: bool = True
    nearby_enabled: bool = False
    nearby_radius_m: int = 300
    review_enabled: bool = False
    review_delay_days: int = 2
    updated_at: datetime = EARLIEST_ACTION_TIME
