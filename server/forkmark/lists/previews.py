"""The short form of a list, for Friend Profile, the feed and Notifications."""

from uuid import UUID

from sqlmodel import case, col, func, select

from forkmark.database import Session
from forkmark.friends.visibility import get_friend
from forkmark.lists.models import ListItem, ListVisibility, PlaceList
from forkmark.lists.schemas import ListPreview
from forkmark.places.models import Place
from forkmark.sync.snapshots import build_json_object

COVER_CATEGORY_COUNT = 4

_IS_LIST_ITEM = ListItem.list_id == PlaceList.id
_ITEM_COUNT = select(func.count()).where(_IS_LIST_ITEM).correlate(PlaceList).scalar_subquery()
_COVER_CATEGORIES = func.array(
    select(Place.category)
    .join(ListItem)
    .where(_IS_LIST_ITEM)
    .order_by(col(ListItem.position))
    .limit(COVER_CATEGORY_COUNT)
    .correlate(PlaceList)
    .scalar_subquery()
)
_PREVIEW = build_json_object(
    ListPreview, PlaceList, item_count=_ITEM_COUNT, categories=_COVER_CATEGORIES
)

# For a query with an outer join to `PlaceList`: the JSON of a `ListPreview`, or NULL.
OPTIONAL_LIST_PREVIEW = case((col(PlaceList.id).is_not(None), _PREVIEW))


async def list_friend_lists(
    session: Session, viewer_id: UUID, friend_id: UUID
) -> list[ListPreview]:
    """The friend's lists that are not private, newest first."""
    await get_friend(session, viewer_id, friend_id)
    previews = await session.exec(
        select(_PREVIEW)
        .where(PlaceList.owner_id == friend_id, PlaceList.visibility != ListVisibility.PRIVATE)
        .order_by(col(PlaceList.created_at).desc())
    )
    return [*map(ListPreview.model_validate, previews)]
