"""Review reminders. A device raises the banner at `due_at`, and the sweep adds the history row.

Nothing cancels a row: whether the reminder still applies is decided when the row is read.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.notification_settings.service import get_notification_settings
from forkmark.notifications.models import Notification, NotificationType
from forkmark.notifications.service import create_notification
from forkmark.reminders.models import ReviewReminder
from forkmark.reminders.schemas import ReviewReminderResponse
from forkmark.saved_places.models import SavedPlace, SavedPlaceStatus
from forkmark.users.models import Tier, User


def _is_awaiting_rating(saved_place: SavedPlace) -> bool:
    return saved_place.status == SavedPlaceStatus.VISITED and saved_place.current_rating is None


async def _get_delay(session: Session, user: User) -> timedelta | None:
    """None unless `user` has Pro and has enabled review reminders."""
    if user.tier != Tier.PRO:
        return None
    settings = await get_notification_settings(session, user.id)
    return timedelta(days=settings.review_delay_days) if settings.review_enabled else None


async def schedule_review_reminder(
    session: Session, user: User, saved_place: SavedPlace, marked_at: datetime
) -> None:
    """Call when `saved_place` may have become visited, or has a new visit."""
    if _is_awaiting_rating(saved_place) and (delay := await _get_delay(session, user)):
        due_at = marked_at + delay
        await session.flush()
        await session.exec(
            insert(ReviewReminder)
            .values(saved_place_id=saved_place.id, due_at=due_at)
            .on_conflict_do_update(index_elements=["saved_place_id"], set_={"due_at": due_at})
        )


async def list_review_reminders(session: Session, user: User) -> list[ReviewReminderResponse]:
    if await _get_delay(session, user) is None:
        return []
    rows = await session.exec(
        select(ReviewReminder, SavedPlace)
        .join(SavedPlace)
        .where(SavedPlace.user_id == user.id)
        .order_by(col(ReviewReminder.due_at), col(SavedPlace.id))
    )
    return [
        ReviewReminderResponse(place_id=saved_place.place_id, due_at=reminder.due_at)
        for reminder, saved_place in rows
        if _is_awaiting_rating(saved_place)
    ]


async def find_user_with_due_reminder(session: Session) -> UUID | None:
    query = (
        select(SavedPlace.user_id)
        .join(ReviewReminder)
        .where(ReviewReminder.due_at <= get_current_time())
    )
    return (await session.exec(query.limit(1))).first()


async def record_due_reminders(session: Session, user_id: UUID) -> None:
    """Delete the user's due rows, and add a notification for each that still applies."""
    # The same lock as the user's writes take, so a concurrent rating or sweep is seen.
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        return
    is_enabled = await _get_delay(session, user) is not None
    rows = await session.exec(
        select(ReviewReminder, SavedPlace)
        .join(SavedPlace)
        .where(SavedPlace.user_id == user_id, ReviewReminder.due_at <= get_current_time())
    )
    for reminder, saved_place in rows.all():
        await session.delete(reminder)
        if is_enabled and _is_awaiting_rating(saved_place):
            notification = Notification(
                user_id=user_id,
                type=NotificationType.REVIEW_REMINDER,
                place_id=saved_place.place_id,
            )
            await create_notification(session, notification)
