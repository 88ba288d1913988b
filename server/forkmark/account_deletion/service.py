"""Deletes an account. Foreign keys cascade from the user's row to everything that the user owns."""

from sqlmodel import col, delete, exists, or_, select

from forkmark.apple_sign_in.service import schedule_token_revocations
from forkmark.auth.models import SignInCode
from forkmark.auth.service import record_deleted_account_tokens
from forkmark.database import Session
from forkmark.errors import InvalidInputError
from forkmark.friends.visibility import list_friend_ids
from forkmark.lists.changes import announce_list_change
from forkmark.lists.models import ListItem, ListMember, PlaceList
from forkmark.notifications.models import Notification
from forkmark.notifications.service import delete_notifications
from forkmark.places.models import Place
from forkmark.realtime.events import FriendshipChangedEvent
from forkmark.realtime.publishing import close_revoked_sockets, publish_event
from forkmark.saved_places.models import SavedPlace
from forkmark.users.models import User
from forkmark.users.service import lock_user


async def delete_account(session: Session, user: User, confirmed_handle: str) -> None:
    await lock_user(session, user.id)
    if confirmed_handle != (user.handle or ""):
        raise InvalidInputError("handle_mismatch", "Type your handle to delete your account.")

    await _notify_other_users(session, user)
    await schedule_token_revocations(session, user)
    await session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await _delete_unshared_places(session, user)
    await record_deleted_account_tokens(session, user.id)
    await session.delete(user)
    close_revoked_sockets(session, user.id)


async def _notify_other_users(session: Session, user: User) -> None:
    friend_ids = await list_friend_ids(session, user.id)
    publish_event(session, friend_ids, FriendshipChangedEvent(user_id=user.id))

    affected_lists = await session.exec(
        select(PlaceList)
        .where(
            or_(
                PlaceList.owner_id == user.id,
                col(PlaceList.id).in_(select(ListMember.list_id).filter_by(user_id=user.id)),
                col(PlaceList.id).in_(select(ListItem.list_id).filter_by(added_by=user.id)),
            )
        )
        .order_by(col(PlaceList.id))
        .with_for_update(key_share=True)
    )
    for place_list in affected_lists.all():
        await announce_list_change(session, place_list)
    # After the lists, which is the order in which an answer to an invitation locks them.
    await delete_notifications(session, col(Notification.actor_id) == user.id)


async def _delete_unshared_places(session: Session, user: User) -> None:
    """A place that the user created stays, with no creator, if another user saved or listed it."""
    await session.exec(delete(SavedPlace).where(col(SavedPlace.user_id) == user.id))
    await session.exec(delete(PlaceList).where(col(PlaceList.owner_id) == user.id))
    await session.exec(
        delete(Place).where(
            col(Place.created_by) == user.id,
            ~exists().where(col(SavedPlace.place_id) == Place.id),
            ~exists().where(col(ListItem.place_id) == Place.id),
        )
    )
