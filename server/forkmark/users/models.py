from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import BigInteger, CheckConstraint, Field, Index

from forkmark.clock import get_current_time
from forkmark.tables import Table, create_enum_type

HANDLE_PATTERN = r"^[a-z0-9_]{3,20}$"
MAX_DISPLAY_NAME_LENGTH = 50
FREE_SAVED_PLACE_LIMIT = 50


class Tier(StrEnum):
    FREE = "free"
    PRO = "pro"


class ProSource(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"
    LIFETIME = "lifetime"
    NONE = "none"


class User(Table, table=True):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(f"handle ~ '{HANDLE_PATTERN}'", name="handle_format"),
        Index("ix_users_handle_prefix", "handle", postgresql_ops={"handle": "text_pattern_ops"}),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None = Field(default=None, unique=True)
    handle: str | None = Field(default=None, unique=True)
    display_name: str = ""
    avatar_url: str | None = None
    pro_source: ProSource = Field(default=ProSource.NONE, sa_type=create_enum_type(ProSource))
    pro_expires_at: datetime | None = None
    # Advanced by every change to the user's saved places; it is that snapshot's ETag.
    saved_places_revision: int = Field(default=0, sa_type=BigInteger)
    created_at: datetime = Field(default_factory=get_current_time)

    @property
    def tier(self) -> Tier:
        """Derived on every read, so that Pro ends at its expiry without waiting for a job."""
        is_expired = self.pro_expires_at is not None and self.pro_expires_at <= get_current_time()
        return Tier.FREE if self.pro_source == ProSource.NONE or is_expired else Tier.PRO

    @property
    def snapshot_revision(self) -> str:
        """Identifies the state of the user's saved places, tags and replaced texts."""
        return f"{self.id}-{self.saved_places_revision}"

    @property
    def saved_place_limit(self) -> int | None:
        return FREE_SAVED_PLACE_LIMIT if self.tier == Tier.FREE else None
