from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, Field

from forkmark.places.schemas import Latitude, Longitude, PlaceResponse
from forkmark.saved_places.models import RatingScale, SavedPlaceStatus
from forkmark.schemas import Collection, ResponseModel
from forkmark.users.schemas import Handle, UserSummary


class Relationship(StrEnum):
    NONE = "none"
    FRIEND = "friend"
    REQUEST_SENT = "request_sent"
    REQUEST_RECEIVED = "request_received"


class UserProfile(UserSummary):
    relationship: Relationship = Field(description="From the caller's side.")


class UserProfileCollection(Collection[UserProfile]):
    pass


class UserSummaryCollection(Collection[UserSummary]):
    pass


class FriendRequestCreate(BaseModel):
    handle: Handle


class FriendRequestResponse(ResponseModel):
    user: UserProfile
    created_at: datetime


class FriendRequestCollection(Collection[FriendRequestResponse]):
    pass


class SharedSaveFields(ResponseModel):
    """All that a friend sees of a save. It has no note, source note or tag."""

    status: SavedPlaceStatus
    current_rating: int | None
    rating_scale: RatingScale | None
    last_visited_on: date | None
    created_at: datetime


class FriendSavedPlace(SharedSaveFields):
    place: PlaceResponse


class FriendSavedPlaceCollection(Collection[FriendSavedPlace]):
    pass


class FriendRating(SharedSaveFields):
    user: UserSummary


class FriendRatingCollection(Collection[FriendRating]):
    pass


class FriendContext(ResponseModel):
    """What the caller's friends have done with one place, in enough detail for one line."""

    place_id: UUID
    visited_count: int
    wishlist_count: int
    top_rating: FriendRating = Field(description="The best rating, else a visit, else a save.")


class FriendContextCollection(Collection[FriendContext]):
    pass


class MapBounds(BaseModel):
    south: Latitude
    north: Latitude
    west: Longitude
    east: Longitude = Field(description="Less than `west` if the area crosses the antimeridian.")


class FriendPlace(FriendContext):
    place: PlaceResponse


class FriendPlaceCollection(Collection[FriendPlace]):
    pass
