"""Reads a user's notifications."""

from uuid import UUID

from sqlmodel import col, func, select

from forkmark.database import Session
from forkmark.notifications.models import Notification
from forkmark.notifications.schemas import NotificationPage, NotificationResponse
from forkmark.pagination import PageQuery
from forkmark.places.models import Place
from forkmark.users.models import User


async def read_notification_page(
    session: Session, user_id: UUID, page: PageQuery
) -> NotificationPage:
    rows = await session.exec(
        select(Notification, User, Place)
        .outerjoin(User, col(User.id) == Notification.actor_id)
        .outerjoin(Place, col(Place.id) == Notification.place_id)
        .where(
            Notification.user_id == user_id,
            page.is_after_cursor(col(Notification.created_at), col(Notification.id)),
        )
        .order_by(col(Notification.created_at).desc(), col(Notification.id).desc())
        .limit(page.fetch_count)
    )
    items = [
        NotificationResponse.model_validate(
            dict(notification, ref_id=notification.ref_id, actor=actor, place=place)
        )
        for notification, actor, place in rows
    ]
    return NotificationPage.from_items(items, page)


async def count_unread_notifications(session: Session, user_id: UUID) -> int:
    """The number on the badge."""
    query = select(func.count()).where(
        Notification.user_id == user_id, col(Notification.read_at).is_(None)
    )
    return (await session.exec(query)).one()
