"""What every parser produces, whatever the format of the file."""

from dataclasses import dataclass, field
from typing import Self
from uuid import NAMESPACE_URL, UUID, uuid5

from pydantic import BaseModel, Field, model_validator

from forkmark.lists.models import ListVisibility
from forkmark.lists.schemas import ListName
from forkmark.lists.smart_rules import SmartRules
from forkmark.places.geo import Position, create_position
from forkmark.places.models import Category
from forkmark.places.schemas import Address, Latitude, Longitude, PlaceName
from forkmark.saved_places.models import RatingScale, SavedPlaceStatus
from forkmark.saved_places.ratings import MAX_STAR_COUNT
from forkmark.saved_places.schemas import Rating, VisitDate
from forkmark.schemas import Name, Note, Text
from forkmark.sync.conflicts import ActionTime
from forkmark.tags.models import TagColor


class SourceVisit(BaseModel):
    visited_on: VisitDate | None = None
    rating: Rating | None = None
    rating_scale: RatingScale | None = None
    note: Text | None = None
    created_at: ActionTime | None = None
    updated_at: ActionTime | None = None

    @model_validator(mode="after")
    def require_rating_within_scale(self) -> Self:
        is_over_scale = (
            self.rating_scale == RatingScale.FIVE and (self.rating or 0) > MAX_STAR_COUNT
        )
        if is_over_scale or (self.rating is None) != (self.rating_scale is None):
            raise ValueError("The rating doesn’t fit its scale.")
        return self


class SourceListItem(BaseModel):
    list_key: str
    position: int
    created_at: ActionTime | None = None


class SourceRow(BaseModel):
    name: PlaceName
    address: Address = ""
    city: Address = ""
    country_code: Text = Field(default="", max_length=2)
    lat: Latitude | None = None
    lng: Longitude | None = None
    # Somewhere near the place. It guides the search, and never becomes a pin.
    approximate_position: Position | None = None
    category: Category = Category.OTHER
    website: Text | None = None
    phone: Text | None = None
    google_id: str | None = None
    # Only a Forkmark export has these three.
    exported_place_id: UUID | None = None
    provider_id: Text | None = None
    is_user_created: bool = False

    # None for a list item whose place was not saved.
    status: SavedPlaceStatus | None = SavedPlaceStatus.WISHLIST
    note: Text | None = None
    source_note: Text | None = None
    # A "Header: value" line for each cell of a spreadsheet that has no field of its own.
    extra_text: Text | None = None
    # From a Forkmark export.
    imported_texts: list[Text] = []
    visits: list[SourceVisit] = []
    tag_names: list[Name] = []
    list_items: list[SourceListItem] = []
    created_at: ActionTime | None = None
    updated_at: ActionTime | None = None

    @property
    def position(self) -> Position | None:
        return create_position(self.lat, self.lng)

    def create_source_key(self) -> UUID:
        """Equal for rows that describe the same place, in this file or in a later one."""
        description = (self.name, self.address, self.city, self.lat, self.lng)
        identity = self.google_id or self.exported_place_id or description
        return uuid5(NAMESPACE_URL, str(identity).casefold())


class SourceTag(BaseModel):
    name: Name
    color: TagColor
    exported_id: UUID | None = None
    created_at: ActionTime | None = None
    updated_at: ActionTime | None = None


class SourceList(BaseModel):
    key: str
    name: ListName
    description: Note | None = None
    visibility: ListVisibility = ListVisibility.PRIVATE
    smart_rules: SmartRules | None = None
    is_empty: bool = False
    created_at: ActionTime | None = None
    updated_at: ActionTime | None = None


class SourceCollections(BaseModel):
    """What rows refer to. A tag that a row names need not be in `tags`."""

    lists: list[SourceList] = []
    tags: list[SourceTag] = []


@dataclass
class ParsedFile:
    rows: list[SourceRow] = field(default_factory=list)
    lists: list[SourceList] = field(default_factory=list)
    tags: list[SourceTag] = field(default_factory=list)
    # Tells the user about the parts of the file that are not imported.
    notices: list[str] = field(default_factory=list)
