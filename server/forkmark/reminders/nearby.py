"""Nearby reminders. The device watches the places, and reports only which one it reached."""

from datetime import timedelta

from sqlmodel import col, select

from forkmark.database import Session
from forkmark.errors import ConflictError
from forkmark.notification_settings.service import PRO_REQUIRED_MESSAGE, get_notification_settings
from forkmark.notifications.models import Notification, NotificationType
from forkmark.notifications.service import create_notification
from forkmark.reminders.schemas import NearbyReminderReport
from forkmark.saved_places.models import SavedPlaceStatus
from forkmark.saved_places.service import get_saved_place
from forkmark.users.models import User
from forkmark.users.service import require_pro

REPEAT_INTERVAL = timedelta(days=7)


async def record_nearby_reminder(
    session: Session, user: User, report: NearbyReminderReport
) -> None:
    """Expects `user`'s row to be locked. A refusal tells the device to raise no banner."""
    require_pro(user, PRO_REQUIRED_MESSAGE)
    if not (await get_notification_settings(session, user.id)).nearby_enabled:
        raise ConflictError("nearby_disabled", "Nearby reminders are turned off.")
    saved_place = await get_saved_place(session, user, report.place_id)
    if saved_place.status != SavedPlaceStatus.WISHLIST:
        raise ConflictError("not_on_wishlist", "This place isn’t on your wishlist.")

    recent_reminders = await session.exec(
        select(Notification.id).where(
            Notification.user_id == user.id,
            Notification.type == NotificationType.NEARBY,
            Notification.place_id == report.place_id,
            col(Notification.created_at) > report.updated_at - REPEAT_INTERVAL,
        )
    )
    if recent_reminders.first():
        raise ConflictError("already_reminded", "You’ve had this reminder in the last 7 days.")
    notification = Notification(
        user_id=user.id,
        type=NotificationType.NEARBY,
        place_id=report.place_id,
        created_at=report.updated_at,
    )
    await create_notification(session, notification)
