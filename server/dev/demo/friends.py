"""The main demo account's friends, their activity, and its notifications."""

from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import col, update

from dev.demo.accounts import FRIEND_ACCOUNTS, REQUESTER_ACCOUNT, create_demo_user
from dev.demo.saves import add_demo_saves
from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.friends.service import accept_request, send_request
from forkmark.notifications.models import Notification
from forkmark.places.models import Place
from forkmark.users.models import ProSource, User

READ_AGE = timedelta(days=3)


async def add_demo_friends(
    session: Session, main_user: User, places: Sequence[Place]
) -> list[User]:
    """Return the friends. Their places overlap with the main user's and with each other's."""
    friends = []
    for index, account in enumerate(FRIEND_ACCOUNTS):
        friend = await create_demo_user(session, account)
        # Every other friend is Pro, so that both rating scales appear.
        if index % 2 == 0:
            friend.pro_source = ProSource.LIFETIME
        step = 3 + index % 3
        await add_demo_saves(session, friend, [*places[40 + index :: 7], *places[index:38:step]])
        await send_request(session, main_user.id, friend.id)
        await accept_request(session, friend.id, main_user.id)
        await _backdate_notification(session, main_user, friend, timedelta(days=2 + index * 9))
        friends.append(friend)

    requester = await create_demo_user(session, REQUESTER_ACCOUNT)
    await add_demo_saves(session, requester, places[1::8])
    await send_request(session, requester.id, main_user.id)
    await _backdate_notification(session, main_user, requester, timedelta(minutes=5))
    return friends


async def _backdate_notification(session: Session, user: User, actor: User, age: timedelta) -> None:
    created_at = get_current_time() - age
    await session.exec(
        update(Notification)
        .where(col(Notification.user_id) == user.id, col(Notification.actor_id) == actor.id)
        .values(created_at=created_at, read_at=created_at if age > READ_AGE else None)
    )
