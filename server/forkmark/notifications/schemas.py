from datetime import datetime
from uuid import UUID

from pydantic import Field

from forkmark.lists.schemas import ListPreview
from forkmark.notifications.models import NotificationType, Resolution
from forkmark.pagination import Page, PageItem
from forkmark.places.schemas import PlaceResponse
from forkmark.schemas import ResponseModel
from forkmark.users.schemas import UserSummary


class NotificationResponse(PageItem):
    type: NotificationType
    ref_id: UUID = Field(description="The user, list or place that a tap opens.")
    actor: UserSummary | None
    place: PlaceResponse | None
    list: ListPreview | None = Field(description="Null once the user can no longer see it.")
    resolution: Resolution | None = Field(
        description="The answer to a request or an invitation. Null while it is open."
    )
    read_at: datetime | None


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadCountResponse(ResponseModel):
    unread_count: int
