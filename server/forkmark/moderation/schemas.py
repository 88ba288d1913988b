from uuid import UUID

from pydantic import BaseModel

from forkmark.moderation.models import ReportReason
from forkmark.schemas import Note


class ReportCreate(BaseModel):
    user_id: UUID
    reason: ReportReason
    details: Note | None = None
