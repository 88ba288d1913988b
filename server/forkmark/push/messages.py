"""What a push says. It names a person and a list, and never contains a note."""

from forkmark.database import Session
from forkmark.lists.models import PlaceList
from forkmark.notification_settings.service import get_notification_settings
from forkmark.notifications.history import count_unread_notifications
from forkmark.notifications.models import Notification, NotificationType
from forkmark.push.apns import PushMessage
from forkmark.users.models import User


async def build_push_message(session: Session, notification: Notification) -> PushMessage | None:
    """None if the notification has been read."""
    if notification.read_at is not None:
        return None
    return PushMessage(
        collapse_id=str(notification.id),
        badge_count=await count_unread_notifications(session, notification.user_id),
        text=await _build_text(session, notification),
        data={
            "notification_id": str(notification.id),
            "type": notification.type,
            "ref_id": str(notification.ref_id),
        },
    )


async def _build_text(session: Session, notification: Notification) -> str | None:
    """None for a type that the user has disabled, and for a reminder, which the device raises."""
    if notification.actor_id is None:
        return None
    settings = await get_notification_settings(session, notification.user_id)
    name = (await session.get_one(User, notification.actor_id)).display_name
    match notification.type:
        case NotificationType.FRIEND_REQUEST if settings.friend_requests_enabled:
            return f"{name} wants to be friends."
        case NotificationType.FRIEND_ACCEPTED if settings.friend_requests_enabled:
            return f"{name} accepted your friend request."
        case NotificationType.LIST_INVITE if settings.list_invitations_enabled:
            place_list = await session.get_one(PlaceList, notification.list_id)
            return f"{name} invited you to {place_list.name}."
    return None
