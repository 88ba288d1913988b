from datetime import datetime
from uuid import UUID

from pydantic import BaseModel

from forkmark.schemas import Collection, ResponseModel
from forkmark.sync.conflicts import TimedWrite


class NearbyReminderReport(TimedWrite):
    """`updated_at` is when the device reached the place."""

    place_id: UUID


class ReminderReadRequest(BaseModel):
    place_id: UUID


class ReviewReminderResponse(ResponseModel):
    place_id: UUID
    due_at: datetime


class ReviewReminderCollection(Collection[ReviewReminderResponse]):
    pass
