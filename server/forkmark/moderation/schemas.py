from uuid import UUID

from pydantic import BaseModel, Field

from forkmark.moderation.models import ReportReason
from forkmark.schemas import Note


class ReportCreate(BaseModel):
    user_id: UUID
    list_id: UUID | None = Field(default=None, description="A list that `user_id` owns.")
    reason: ReportReason
    details: Note | None = None
