from datetime import date, datetime, timedelta, timezone
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from forkmark.places.schemas import PlaceResponse
from forkmark.replaced_texts.schemas import TextPatch
from forkmark.saved_places.models import RatingScale, SavedPlaceStatus
from forkmark.schemas import Collection, Note, ResponseModel
from forkmark.sync.conflicts import TimedWrite
from forkmark.tags.schemas import TagIds

EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))
EARLIEST_VISIT_YEAR = 1900


def _validate_visit_date(visited_on: date) -> date:
    if visited_on > datetime.now(EASTERNMOST_TIME_ZONE).date():
        raise ValueError("A visit can’t be in the future.")
    if visited_on.year < EARLIEST_VISIT_YEAR:
        raise ValueError(f"A visit can’t be before {EARLIEST_VISIT_YEAR}.")
    return visited_on


VisitDate = Annotated[date, AfterValidator(_validate_visit_date)]
Rating = Annotated[int, Field(ge=1, le=10, strict=True)]


class SavedPlaceCreate(TimedWrite):
    place_id: UUID
    status: SavedPlaceStatus
    note: Note | None = None
    source_note: Note | None = None
    tag_ids: TagIds = Field(default_factory=list, description="Added to the tags that it has.")


class SavedPlacePatch(TimedWrite, TextPatch):
    status: SavedPlaceStatus | MISSING = MISSING
    note: Note | None = None
    source_note: Note | None = None
    tag_ids: TagIds | MISSING = MISSING


class VisitFields(TimedWrite):
    rating: Rating | None = None
    rating_scale: RatingScale | None = Field(
        default=None,
        description="Read only with `rating`. Defaults to the scale of the user's tier.",
    )
    note: Note | None = None


class VisitCreate(VisitFields):
    id: UUID
    place_id: UUID
    visited_on: VisitDate


class VisitPatch(VisitFields, TextPatch):
    visited_on: VisitDate | MISSING = MISSING


class VisitResponse(ResponseModel):
    id: UUID
    visited_on: date
    rating: int | None
    rating_scale: RatingScale | None
    note: str | None
    created_at: datetime
    updated_at: datetime


class SavedPlaceResponse(ResponseModel):
    id: UUID
    place: PlaceResponse
    status: SavedPlaceStatus
    note: str | None
    source_note: str | None
    current_rating: int | None
    rating_scale: RatingScale | None
    visits: list[VisitResponse] = Field(description="Newest first.")
    tag_ids: list[UUID]
    created_at: datetime
    updated_at: datetime


class SavedPlaceCollection(Collection[SavedPlaceResponse]):
    pass
