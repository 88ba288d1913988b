"""The life cycle of a friendship. Every change holds both users' row locks."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, bindparam, col, select

from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from forkmark.friends.models import Friendship, FriendshipStatus
from forkmark.friends.visibility import VIEWER_ID, count_friends, get_visible_user, is_friendship_of
from forkmark.lists.members import end_collaboration
from forkmark.notifications.models import Notification, NotificationType, Resolution
from forkmark.notifications.service import (
    create_notification,
    delete_notifications,
    resolve_notifications,
)
from forkmark.realtime.events import FriendshipChangedEvent
from forkmark.realtime.publishing import publish_event
from forkmark.users.models import User

MAX_FRIEND_COUNT = 2000
RESEND_DELAY = timedelta(days=7)

_FRIENDSHIP = select(Friendship).where(is_friendship_of(VIEWER_ID, bindparam("other_id")))
_LOCKED_USER_IDS = (
    select(User.id)
    .where(col(User.id).in_([VIEWER_ID, bindparam("other_id")]))
    .order_by(col(User.id))
    .with_for_update(key_share=True)
)


async def find_friendship(session: Session, user_id: UUID, other_id: UUID) -> Friendship | None:
    params = {"viewer_id": user_id, "other_id": other_id}
    return (await session.exec(_FRIENDSHIP, params=params)).first()


async def lock_friendship(session: Session, user_id: UUID, other_id: UUID) -> Friendship | None:
    """Lock both users' rows, and return their friendship in any status.

    Locking in id order keeps two users who act on each other from deadlocking. The caller must
    not hold either lock yet, so these routes take a `SocialUser` and never a `WritingUser`.
    """
    await session.exec(_LOCKED_USER_IDS, params={"viewer_id": user_id, "other_id": other_id})
    return await find_friendship(session, user_id, other_id)


async def send_request(session: Session, user_id: UUID, addressee_id: UUID) -> None:
    """Ask to be friends, or accept at once if the addressee has already asked."""
    if addressee_id == user_id:
        raise InvalidInputError("own_handle", "You can’t add yourself as a friend.")
    friendship = await lock_friendship(session, user_id, addressee_id)
    # A block or an account deletion may have committed while this waited for the locks.
    await get_visible_user(session, user_id, col(User.id) == addressee_id)

    if friendship and _is_pending_from(friendship, addressee_id):
        await _accept_friendship(session, friendship)
        return
    if friendship:
        _reject_repeated_request(friendship, user_id)
        await session.delete(friendship)
    await _enforce_friend_limit(session, user_id, "You’ve reached")
    session.add(Friendship(requester_id=user_id, addressee_id=addressee_id))
    await create_notification(
        session,
        Notification(user_id=addressee_id, type=NotificationType.FRIEND_REQUEST, actor_id=user_id),
    )
    publish_friendship_change(session, user_id, addressee_id)


async def accept_request(session: Session, user_id: UUID, requester_id: UUID) -> None:
    friendship = await _lock_pending_request(session, requester_id, user_id)
    await _accept_friendship(session, friendship)


async def decline_request(session: Session, user_id: UUID, requester_id: UUID) -> None:
    """The requester gets no notification and no event. The row stays, for `RESEND_DELAY`."""
    friendship = await _lock_pending_request(session, requester_id, user_id)
    friendship.status = FriendshipStatus.DECLINED
    friendship.responded_at = get_current_time()
    await resolve_notifications(session, Resolution.DECLINED, _is_open_notification_of(friendship))
    publish_event(session, [user_id], FriendshipChangedEvent(user_id=requester_id))


async def cancel_request(session: Session, user_id: UUID, addressee_id: UUID) -> None:
    await end_friendship(session, await _lock_pending_request(session, user_id, addressee_id))


async def remove_friend(session: Session, user_id: UUID, friend_id: UUID) -> None:
    friendship = await lock_friendship(session, user_id, friend_id)
    if friendship is None or friendship.status != FriendshipStatus.ACCEPTED:
        raise NotFoundError("friend_not_found", "This person isn’t one of your friends.")
    await end_friendship(session, friendship)


async def end_friendship(session: Session, friendship: Friendship) -> None:
    """Delete a pending or accepted friendship. Cancelling, removing and blocking all end here."""
    await end_collaboration(session, friendship.requester_id, friendship.addressee_id)
    await delete_notifications(session, _is_open_notification_of(friendship))
    await session.delete(friendship)
    publish_friendship_change(session, friendship.requester_id, friendship.addressee_id)


def publish_friendship_change(session: Session, first_id: UUID, second_id: UUID) -> None:
    publish_event(session, [first_id], FriendshipChangedEvent(user_id=second_id))
    publish_event(session, [second_id], FriendshipChangedEvent(user_id=first_id))


async def _lock_pending_request(
    session: Session, requester_id: UUID, addressee_id: UUID
) -> Friendship:
    friendship = await lock_friendship(session, requester_id, addressee_id)
    if friendship is None or not _is_pending_from(friendship, requester_id):
        raise NotFoundError("friend_request_not_found", "This request is no longer open.")
    return friendship


def _is_pending_from(friendship: Friendship, requester_id: UUID) -> bool:
    return friendship.status == FriendshipStatus.PENDING and friendship.requester_id == requester_id


def _reject_repeated_request(friendship: Friendship, user_id: UUID) -> None:
    if friendship.status == FriendshipStatus.ACCEPTED:
        raise ConflictError("already_friends", "You’re already friends.")
    if friendship.requester_id != user_id:
        return
    # A recent decline gets the refusal of a pending request, so that the sender cannot detect it.
    declined_at = friendship.responded_at
    if declined_at is None or get_current_time() < declined_at + RESEND_DELAY:
        raise ConflictError("request_already_sent", "Request already sent")


async def _accept_friendship(session: Session, friendship: Friendship) -> None:
    requester_id, addressee_id = friendship.requester_id, friendship.addressee_id
    await _enforce_friend_limit(session, addressee_id, "You’ve reached")
    await _enforce_friend_limit(session, requester_id, "This person has reached")
    friendship.status = FriendshipStatus.ACCEPTED
    friendship.responded_at = get_current_time()
    await resolve_notifications(session, Resolution.ACCEPTED, _is_open_notification_of(friendship))
    await create_notification(
        session,
        Notification(
            user_id=requester_id, type=NotificationType.FRIEND_ACCEPTED, actor_id=addressee_id
        ),
    )
    publish_friendship_change(session, requester_id, addressee_id)


async def _enforce_friend_limit(session: Session, user_id: UUID, message_start: str) -> None:
    if await count_friends(session, user_id) >= MAX_FRIEND_COUNT:
        message = f"{message_start} the limit of {MAX_FRIEND_COUNT:,} friends."
        raise ForbiddenError("friend_limit_reached", message)


def _is_open_notification_of(request: Friendship) -> ColumnElement[bool]:
    return and_(
        Notification.type == NotificationType.FRIEND_REQUEST,
        Notification.user_id == request.addressee_id,
        Notification.actor_id == request.requester_id,
        col(Notification.resolution).is_(None),
    )
