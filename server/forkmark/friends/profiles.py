"""Reads other users, each with their relationship to the viewer."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Text, cast, col, func, select

from forkmark.database import Session
from forkmark.friends.models import Friendship, FriendshipStatus
from forkmark.friends.schemas import FriendRequestResponse, Relationship, UserProfile
from forkmark.friends.service import MAX_FRIEND_COUNT, find_friendship
from forkmark.friends.visibility import (
    VIEWER_ID,
    get_visible_user,
    is_friendship_of,
    is_user_visible_to,
    select_friend_ids,
)
from forkmark.sync.snapshots import build_json_object
from forkmark.users.models import User
from forkmark.users.schemas import UserSummary

SEARCH_RESULT_COUNT = 20

_FRIEND_DOCUMENTS = (
    select(cast(build_json_object(UserSummary, User), Text))
    .where(col(User.id).in_(select_friend_ids(VIEWER_ID)))
    .order_by(func.lower(User.display_name), col(User.handle))
)


async def read_friend_documents(session: Session, viewer_id: UUID) -> Sequence[str]:
    return (await session.exec(_FRIEND_DOCUMENTS, params={"viewer_id": viewer_id})).all()


async def list_pending_requests(session: Session, viewer_id: UUID) -> list[FriendRequestResponse]:
    """Requests in both directions, newest first."""
    requester_id, addressee_id = col(Friendship.requester_id), col(Friendship.addressee_id)
    other_id = func.coalesce(func.nullif(requester_id, viewer_id), addressee_id)
    rows = await session.exec(
        select(User, Friendship)
        .join(Friendship, other_id == User.id)
        .where((requester_id == viewer_id) | (addressee_id == viewer_id))
        .where(Friendship.status == FriendshipStatus.PENDING)
        .order_by(col(Friendship.created_at).desc())
        .limit(MAX_FRIEND_COUNT)
    )
    return [
        FriendRequestResponse(user=_create_profile(user, request), created_at=request.created_at)
        for user, request in rows
    ]


async def get_profile(session: Session, viewer_id: UUID, user_id: UUID) -> UserProfile:
    user = await get_visible_user(session, viewer_id, col(User.id) == user_id)
    return _create_profile(user, await find_friendship(session, viewer_id, user_id))


async def search_profiles(session: Session, viewer_id: UUID, text: str) -> list[UserProfile]:
    """The users whose handle starts with `text`. Shortest first, so an exact match leads."""
    prefix = text.strip().removeprefix("@").lower()
    if not prefix:
        return []
    # A range in byte order uses the prefix index also in a prepared statement, unlike LIKE.
    handle = col(User.handle)
    has_prefix = handle.bool_op("~>=~")(prefix) & handle.bool_op("~<~")(f"{prefix}~")
    rows = await session.exec(
        select(User, Friendship)
        .outerjoin(Friendship, is_friendship_of(viewer_id, col(User.id)))
        .where(has_prefix, User.id != viewer_id, is_user_visible_to(viewer_id))
        .order_by(func.length(handle), handle)
        .limit(SEARCH_RESULT_COUNT)
    )
    return [_create_profile(user, friendship) for user, friendship in rows]


def _create_profile(user: User, friendship: Friendship | None) -> UserProfile:
    summary = UserSummary.model_validate(user)
    return UserProfile(**dict(summary), relationship=_get_relationship(user.id, friendship))


def _get_relationship(other_id: UUID, friendship: Friendship | None) -> Relationship:
    if friendship is None or friendship.status == FriendshipStatus.DECLINED:
        return Relationship.NONE
    if friendship.status == FriendshipStatus.ACCEPTED:
        return Relationship.FRIEND
    if friendship.requester_id == other_id:
        return Relationship.REQUEST_RECEIVED
    return Relationship.REQUEST_SENT
