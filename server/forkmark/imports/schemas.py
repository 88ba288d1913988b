from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, Field

from forkmark.imports.limits import MAX_ROW_COUNT
from forkmark.imports.models import ImportStatus
from forkmark.places.models import Category
from forkmark.places.schemas import PlaceResponse
from forkmark.saved_places.models import RatingScale, SavedPlaceStatus
from forkmark.schemas import Collection, ResponseModel


class ImportGroup(StrEnum):
    MATCHED = "matched"
    NEEDS_CHOICE = "needs_choice"
    NOT_FOUND = "not_found"
    ALREADY_SAVED = "already_saved"


class ImportVisit(ResponseModel):
    visited_on: date | None
    rating: int | None
    rating_scale: RatingScale | None
    note: str | None


class ImportItem(ResponseModel):
    index: int
    source_key: UUID = Field(description="Equal for rows that describe the same place.")
    group: ImportGroup
    is_confirmed: bool
    place: PlaceResponse | None = Field(description="Null unless matched or already saved.")
    candidates: list[PlaceResponse] = Field(description="Best first.")
    name: str
    address: str
    city: str
    lat: float | None
    lng: float | None
    category: Category
    status: SavedPlaceStatus | None = Field(description="Null for a row that only joins a list.")
    note: str | None
    visits: list[ImportVisit]
    tag_names: list[str]
    list_names: list[str]


class ImportSummary(ResponseModel):
    id: UUID
    file_name: str
    status: ImportStatus
    message: str | None = Field(description="Why the import failed.")
    notices: list[str] = Field(description="The parts of the file that are not imported.")
    row_count: int = Field(description="0 until the file is parsed.")
    processed_row_count: int
    confirmed_row_count: int
    created_at: datetime


class ImportSummaryCollection(Collection[ImportSummary]):
    pass


class ImportResponse(ImportSummary):
    items: list[ImportItem] = Field(description="In file order. Empty unless the import is ready.")


class RowDecision(BaseModel):
    index: int = Field(ge=0, lt=MAX_ROW_COUNT)
    place_id: UUID | None = Field(description="Null keeps the row as the user's own place.")


class ImportConfirmation(BaseModel):
    rows: list[RowDecision] = Field(max_length=MAX_ROW_COUNT)


class ImportResult(ResponseModel):
    saved_place_count: int = Field(description="Like the next three, counts only what is new.")
    visit_count: int
    list_count: int
    tag_count: int
    remaining_row_count: int
    notices: list[str] = Field(description="What could not be imported as it was.")
