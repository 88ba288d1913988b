"""The export's file names, and the format of its JSON file.

These models are separate from the API's responses, because files that users keep must stay
readable. Add only optional fields within a `format_version`.
"""

from datetime import date
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field

from forkmark.lists.models import ListVisibility
from forkmark.lists.schemas import ListName
from forkmark.lists.smart_rules import SmartRules
from forkmark.places.models import Category
from forkmark.places.schemas import OptionalPosition
from forkmark.saved_places.models import RatingScale, SavedPlaceStatus
from forkmark.saved_places.schemas import Rating
from forkmark.schemas import Name, Note, Text
from forkmark.tags.models import TagColor
from forkmark.tags.schemas import TagIds, TagName


class ExportFileName(StrEnum):
    JSON = "forkmark.json"
    SAVED_PLACES = "saved_places.csv"
    VISITS = "visits.csv"
    TAGS = "tags.csv"
    LISTS = "lists.csv"


class ExportedPlace(OptionalPosition):
    id: UUID
    provider_id: Text = Field(description="Names a dataset place on any server.")
    is_user_created: bool
    name: Name
    address: Text
    city: Text
    country_code: Text
    category: Category
    website: Text | None
    phone: Text | None


class ExportedVisit(BaseModel):
    visited_on: date
    rating: Rating | None
    rating_scale: RatingScale | None
    note: Note | None
    created_at: AwareDatetime
    updated_at: AwareDatetime


class ExportedSavedPlace(BaseModel):
    place: ExportedPlace
    status: SavedPlaceStatus
    note: Note | None
    source_note: Note | None
    imported_texts: list[Text] = Field([], description="Imported text that the notes cannot hold.")
    current_rating: Rating | None
    rating_scale: RatingScale | None
    tag_ids: TagIds
    visits: list[ExportedVisit] = Field(description="Newest first.")
    created_at: AwareDatetime
    updated_at: AwareDatetime


class ExportedTag(BaseModel):
    id: UUID = Field(description="What `tag_ids` and Smart List rules refer to.")
    name: TagName
    color: TagColor
    created_at: AwareDatetime
    updated_at: AwareDatetime


class ExportedListItem(BaseModel):
    place: ExportedPlace
    created_at: AwareDatetime


class ExportedList(BaseModel):
    name: ListName
    description: Note | None
    visibility: ListVisibility
    is_owned: bool = Field(description="False for a list on which the user collaborates.")
    smart_rules: SmartRules | None = Field(description="Null unless it is a Smart List.")
    items: list[ExportedListItem] = Field(description="In the list's order.")
    created_at: AwareDatetime
    updated_at: AwareDatetime


class ExportHeader(BaseModel):
    format: Literal["forkmark"]
    format_version: Literal[1]
    exported_at: AwareDatetime


class ExportDocument(ExportHeader):
    """The whole JSON file. Each collection is ordered by `created_at`."""

    tags: list[ExportedTag]
    saved_places: list[ExportedSavedPlace]
    lists: list[ExportedList]
