"""Keyset pagination over `(created_at, id)`, newest first. New rows never shift a later page."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Generic, Self, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, literal, true, tuple_
from sqlalchemy.orm import Mapped

from forkmark.schemas import Collection, ResponseModel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


class PageItem(ResponseModel):
    id: UUID
    created_at: datetime


ItemT = TypeVar("ItemT", bound=PageItem)


class PageQuery(BaseModel):
    cursor: str | None = Field(
        default=None,
        pattern=r"^[0-9]{1,16}_[0-9a-f]{32}$",
        description="The `next_cursor` of the previous page.",
    )
    limit: int = Field(default=20, ge=1, le=100)

    @property
    def fetch_count(self) -> int:
        """One more than `limit`: the extra row shows that another page exists."""
        return self.limit + 1

    def is_after_cursor(
        self, created_at_column: Mapped[datetime], id_column: Mapped[UUID]
    ) -> ColumnElement[bool]:
        if self.cursor is None:
            return true()
        microseconds, hex_id = self.cursor.split("_")
        created_at = EPOCH + int(microseconds) * MICROSECOND
        position = tuple_(literal(created_at), literal(UUID(hex_id)))
        return tuple_(created_at_column, id_column) < position


class Page(Collection[ItemT], Generic[ItemT]):
    next_cursor: str | None

    @classmethod
    def from_items(cls, items: Sequence[ItemT], query: PageQuery) -> Self:
        """`items` holds up to `query.fetch_count` items, in page order."""
        if len(items) <= query.limit:
            return cls(items=list(items), next_cursor=None)
        last_item = items[query.limit - 1]
        cursor = f"{(last_item.created_at - EPOCH) // MICROSECOND}_{last_item.id.hex}"
        return cls(items=list(items[: query.limit]), next_cursor=cursor)
