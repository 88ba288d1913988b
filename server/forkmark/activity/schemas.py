from pydantic import Field

from forkmark.activity.models import ActivityType
from forkmark.lists.schemas import ListPreview
from forkmark.pagination import Page, PageItem
from forkmark.places.schemas import PlaceResponse
from forkmark.saved_places.models import RatingScale, SavedPlaceStatus
from forkmark.users.schemas import UserSummary


class ActivityResponse(PageItem):
    type: ActivityType
    actor: UserSummary
    place: PlaceResponse | None
    status: SavedPlaceStatus | None = Field(description="Of the actor's save, as it is now.")
    rating: int | None
    rating_scale: RatingScale | None
    list: ListPreview | None


class ActivityPage(Page[ActivityResponse]):
    pass
