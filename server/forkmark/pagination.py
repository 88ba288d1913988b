"""Keyset pagination over `(created_at, id)`, newest first. New rows never shift a later page."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Generic, Self, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import BindParameter, ColumnElement, DateTime, Integer, Uuid, bindparam, tuple_
from sqlalchemy.orm import Mapped

from forkmark.schemas import Collection, ResponseModel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
# Sorts after every row.
FIRST_PAGE_CURSOR = f"{'9' * 16}_{'f' * 32}"

FETCH_COUNT: BindParameter[int] = bindparam("fetch_count", type_=Integer)


def is_after_cursor(
    created_at_column: Mapped[datetime], id_column: Mapped[UUID]
) -> ColumnElement[bool]:
    """This condition and `FETCH_COUNT` take their values from `PageQuery.to_params`."""
    return tuple_(created_at_column, id_column) < tuple_(
        bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
    )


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

    def to_params(self) -> dict[str, object]:
        microseconds, hex_id = (self.cursor or FIRST_PAGE_CURSOR).split("_")
        return {
            "cursor_time": EPOCH + int(microseconds) * MICROSECOND,
            "cursor_id": UUID(hex_id),
            # The extra row shows that another page exists.
            "fetch_count": self.limit + 1,
        }


class Page(Collection[ItemT], Generic[ItemT]):
    next_cursor: str | None

    @classmethod
    def from_items(cls, items: Sequence[ItemT], query: PageQuery) -> Self:
        """`items` holds up to `FETCH_COUNT` items, in page order."""
        if len(items) <= query.limit:
            return cls(items=list(items), next_cursor=None)
        last_item = items[query.limit - 1]
        cursor = f"{(last_item.created_at - EPOCH) // MICROSECOND}_{last_item.id.hex}"
        return cls(items=list(items[: query.limit]), next_cursor=cursor)
