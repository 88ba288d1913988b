"""Every change to notifications. Each one tells the recipient's devices to refetch the badge."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, update

from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.notifications.models import Notification, Resolution
from forkmark.push.service import queue_pushes
from forkmark.realtime.events import NotificationCreatedEvent, NotificationReadEvent
from forkmark.realtime.publishing import publish_event


async def create_notification(session: Session, notification: Notification) -> None:
    session.add(notification)
    await queue_pushes(session, notification)
    event = NotificationCreatedEvent(notification_id=notification.id)
    publish_event(session, [notification.user_id], event)


async def resolve_notifications(
    session: Session, resolution: Resolution, *conditions: ColumnElement[bool]
) -> None:
    """Record the answer on the unanswered notifications that match, and mark them read."""
    result = await session.exec(
        update(Notification)
        .where(col(Notification.resolution).is_(None), *conditions)
        .values(
            resolution=resolution, read_at=func.coalesce(Notification.read_at, get_current_time())
        )
        .returning(col(Notification.user_id))
    )
    _publish_read_event(session, result.scalars())


async def mark_notifications_read(session: Session, *conditions: ColumnElement[bool]) -> None:
    result = await session.exec(
        update(Notification)
        .where(col(Notification.read_at).is_(None), *conditions)
        .values(read_at=get_current_time())
        .returning(col(Notification.user_id))
    )
    _publish_read_event(session, result.scalars())


async def delete_notifications(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Call this before deleting a notification's target: a cascade would publish no event."""
    result = await session.exec(
        delete(Notification).where(*conditions).returning(col(Notification.user_id))
    )
    _publish_read_event(session, result.scalars())


def _publish_read_event(session: Session, user_ids: Iterable[UUID]) -> None:
    publish_event(session, user_ids, NotificationReadEvent())
