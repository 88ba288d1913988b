"""Reads a user's notifications."""

from uuid import UUID

from sqlmodel import col, func, select

from forkmark.database import Session
from forkmark.friends.visibility import VIEWER_ID
from forkmark.lists.access import is_list_visible_to
from forkmark.lists.models import PlaceList
from forkmark.lists.previews import OPTIONAL_LIST_PREVIEW
from forkmark.notifications.models import Notification
from forkmark.notifications.schemas import NotificationPage, NotificationResponse
from forkmark.pagination import FETCH_COUNT, PageQuery, is_after_cursor
from forkmark.places.models import Place
from forkmark.users.models import User

_PAGE = (
    select(Notification, User, Place, OPTIONAL_LIST_PREVIEW)
    .outerjoin(User, col(User.id) == Notification.actor_id)
    .outerjoin(Place, col(Place.id) == Notification.place_id)
    .outerjoin(
        PlaceList, (col(PlaceList.id) == Notification.list_id) & is_list_visible_to(VIEWER_ID)
    )
    .where(
        Notification.user_id == VIEWER_ID,
        is_after_cursor(col(Notification.created_at), col(Notification.id)),
    )
    .order_by(col(Notification.created_at).desc(), col(Notification.id).desc())
    .limit(FETCH_COUNT)
)


async def read_notification_page(
    session: Session, user_id: UUID, page: PageQuery
) -> NotificationPage:
    rows = await session.exec(_PAGE, params={"viewer_id": user_id, **page.to_params()})
    items = [
        NotificationResponse.model_validate(
            dict(notification, ref_id=notification.ref_id, actor=actor, place=place, list=preview)
        )
        for notification, actor, place, preview in rows
    ]
    return NotificationPage.from_items(items, page)


async def count_unread_notifications(session: Session, user_id: UUID) -> int:
    """The number on the badge."""
    query = select(func.count()).where(
        Notification.user_id == user_id, col(Notification.read_at).is_(None)
    )
    return (await session.exec(query)).one()
