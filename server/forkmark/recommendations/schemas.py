from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, Field

from forkmark.lists.schemas import MAX_COLLABORATOR_COUNT
from forkmark.places.geo import MAX_DISTANCE_M
from forkmark.places.models import Category
from forkmark.places.schemas import Latitude, Longitude, PlaceResponse
from forkmark.schemas import Collection, ResponseModel


class RecommendationQuery(BaseModel):
    # The group can be invited to one list.
    friend_ids: list[UUID] = Field(min_length=1, max_length=MAX_COLLABORATOR_COUNT)
    lat: Latitude
    lng: Longitude
    radius_m: float = Field(ge=1, le=round(MAX_DISTANCE_M))
    category: Category | None = None


class ReasonKind(StrEnum):
    WISHLIST = "wishlist"
    RATING = "rating"
    POOR_RATING = "poor_rating"


class Recommendation(ResponseModel):
    place: PlaceResponse
    reason: str
    reason_kind: ReasonKind
    supporter_ids: list[UUID] = Field(description="Who wants to go or rated the place well.")


class RecommendationCollection(Collection[Recommendation]):
    has_overlap: bool = Field(
        description="Whether two or more of the group support one place. "
        "If not, the items are the group's best-rated places, followed by their wishlists."
    )
