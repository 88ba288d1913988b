from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from forkmark.tables import Table


class PushDevice(Table, table=True):
    """An APNs token. It lasts as long as the sign-in that registered it."""

    __tablename__ = "push_devices"

    token: str = Field(primary_key=True)
    sign_in_session_id: UUID = Field(
        foreign_key="sign_in_sessions.id", ondelete="CASCADE", unique=True
    )


class PushDelivery(Table, table=True):
    """A notification that one device has not been sent yet."""

    __tablename__ = "push_deliveries"

    notification_id: UUID = Field(
        primary_key=True, foreign_key="notifications.id", ondelete="CASCADE"
    )
    token: str = Field(
        primary_key=True, foreign_key="push_devices.token", ondelete="CASCADE", index=True
    )
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
