from typing import Annotated

from pydantic import MISSING, Field

from forkmark.notification_settings.models import (
    MAX_DELAY_DAYS,
    MAX_RADIUS_M,
    MIN_DELAY_DAYS,
    MIN_RADIUS_M,
)
from forkmark.schemas import Collection, ResponseModel
from forkmark.sync.conflicts import TimedWrite

RadiusM = Annotated[int, Field(ge=MIN_RADIUS_M, le=MAX_RADIUS_M, strict=True)]
DelayDays = Annotated[int, Field(ge=MIN_DELAY_DAYS, le=MAX_DELAY_DAYS, strict=True)]


class NotificationSettingsPatch(TimedWrite):
    friend_requests_enabled: bool | MISSING = MISSING
    list_invitations_enabled: bool | MISSING = MISSING
    nearby_enabled: bool | MISSING = MISSING
    nearby_radius_m: RadiusM | MISSING = MISSING
    review_enabled: bool | MISSING = MISSING
    review_delay_days: DelayDays | MISSING = MISSING


class NotificationSettingsResponse(ResponseModel):
    """The reminder settings outlast a lapse of Pro, and have no effect until it returns."""

    friend_requests_enabled: bool
    list_invitations_enabled: bool
    nearby_enabled: bool
    nearby_radius_m: int
    review_enabled: bool
    review_delay_days: int


class NotificationSettingsCollection(Collection[NotificationSettingsResponse]):
    """Always has one item."""
