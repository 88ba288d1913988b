"""The short form of a list, for Friend Profile and the feed."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select

from forkmark.database import Session
from forkmark.friends.visibility import get_friend
from forkmark.lists.access import is_list_visible_to
from forkmark.lists.models import ListItem, ListVisibility, PlaceList
from forkmark.lists.schemas import ListPreview
from forkmark.places.models import Place

COVER_CATEGORY_COUNT = 4

_IS_LIST_ITEM = ListItem.list_id == PlaceList.id
_ITEM_COUNT = select(func.count()).where(_IS_LIST_ITEM).scalar_subquery()
_COVER_CATEGORIES = func.array(
    select(Place.category)
    .join(ListItem)
    .where(_IS_LIST_ITEM)
    .order_by(col(ListItem.position))
    .limit(COVER_CATEGORY_COUNT)
    .scalar_subquery()
)


async def read_list_previews(
    session: Session, viewer_id: UUID, condition: ColumnElement[bool]
) -> list[ListPreview]:
    """The lists that match `condition` and that the viewer may see, newest first."""
    result = await session.exec(
        select(
            PlaceList.id,
            PlaceList.name,
            _ITEM_COUNT.label("item_count"),
            _COVER_CATEGORIES.label("categories"),
        )
        .where(condition, is_list_visible_to(viewer_id))
        .order_by(col(PlaceList.created_at).desc())
    )
    return [ListPreview.model_validate(row) for row in result]


async def list_friend_lists(
    session: Session, viewer_id: UUID, friend_id: UUID
) -> list[ListPreview]:
    await get_friend(session, viewer_id, friend_id)
    is_shared = col(PlaceList.visibility) != ListVisibility.PRIVATE
    return await read_list_previews(
        session, viewer_id, (col(PlaceList.owner_id) == friend_id) & is_shared
    )
