"""Who may see a place."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import bindparam, col, exists, not_, or_, select

from forkmark.database import Session
from forkmark.errors import NotFoundError
from forkmark.friends.visibility import VIEWER_ID, UserId, are_friends
from forkmark.lists.access import is_list_visible_to
from forkmark.lists.models import ListItem, PlaceList
from forkmark.places.models import Place
from forkmark.saved_places.models import SavedPlace


def is_place_visible_to(viewer_id: UserId) -> ColumnElement[bool]:
    """Dataset places are public. A user-created place is seen only through a visible record."""
    return or_(
        not_(col(Place.is_user_created)),
        col(Place.created_by) == viewer_id,
        exists().where(
            col(SavedPlace.place_id) == Place.id,
            (col(SavedPlace.user_id) == viewer_id)
            | are_friends(viewer_id, col(SavedPlace.user_id)),
        ),
        exists().where(
            col(ListItem.place_id) == Place.id,
            col(ListItem.list_id) == PlaceList.id,
            is_list_visible_to(viewer_id),
        ),
    )


_VISIBLE_PLACE = select(Place).where(
    Place.id == bindparam("place_id"), is_place_visible_to(VIEWER_ID)
)


async def get_visible_place(session: Session, viewer_id: UUID, place_id: UUID) -> Place:
    params = {"viewer_id": viewer_id, "place_id": place_id}
    place = (await session.exec(_VISIBLE_PLACE, params=params)).first()
    if place is None:
        raise NotFoundError("place_not_found", "We couldn’t find that place.")
    return place
