from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select

from forkmark.database import Session
from forkmark.errors import InvalidInputError
from forkmark.friends.models import FriendshipStatus
from forkmark.friends.service import end_friendship, lock_friendship
from forkmark.friends.visibility import get_visible_user
from forkmark.moderation.models import Block
from forkmark.notifications.models import Notification
from forkmark.notifications.service import delete_notifications
from forkmark.realtime.events import FriendshipChangedEvent
from forkmark.realtime.publishing import publish_event
from forkmark.users.models import User


async def block_user(session: Session, user_id: UUID, blocked_id: UUID) -> None:
    """End any friendship or request, and remove each user from the other's notifications."""
    if blocked_id == user_id:
        raise InvalidInputError("own_account", "You can’t block yourself.")
    friendship = await lock_friendship(session, user_id, blocked_id)
    if await session.get(Block, (user_id, blocked_id)):
        return
    await get_visible_user(session, user_id, col(User.id) == blocked_id)
    session.add(Block(blocker_id=user_id, blocked_id=blocked_id))

    # A declined request stays, or blocking and unblocking would skip its resend delay.
    if friendship and friendship.status != FriendshipStatus.DECLINED:
        await end_friendship(session, friendship)
    for recipient_id, actor_id in [(user_id, blocked_id), (blocked_id, user_id)]:
        await delete_notifications(
            session,
            col(Notification.user_id) == recipient_id,
            col(Notification.actor_id) == actor_id,
        )
    publish_event(session, [user_id], FriendshipChangedEvent(user_id=blocked_id))


async def unblock_user(session: Session, user_id: UUID, blocked_id: UUID) -> None:
    """The friendship does not come back."""
    await session.exec(
        delete(Block).where(col(Block.blocker_id) == user_id, col(Block.blocked_id) == blocked_id)
    )
    publish_event(session, [user_id], FriendshipChangedEvent(user_id=blocked_id))


async def list_blocked_users(session: Session, user_id: UUID) -> Sequence[User]:
    result = await session.exec(
        select(User)
        .join(Block, col(Block.blocked_id) == User.id)
        .where(Block.blocker_id == user_id)
        .order_by(col(Block.created_at).desc())
    )
    return result.all()
