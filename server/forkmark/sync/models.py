from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from forkmark.tables import Table


class IdempotencyRecord(Table, table=True):
    """Proof that a write was committed. The response is not kept: it would go stale, and it may
    name users who later delete their accounts."""

    __tablename__ = "idempotency_records"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    key: str = Field(primary_key=True)
    expires_at: datetime = Field(index=True)
