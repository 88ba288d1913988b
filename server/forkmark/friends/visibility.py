"""Who is a friend of whom, and who is hidden from whom. Every social query builds on these."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, CompoundSelect
from sqlalchemy.orm import Mapped
from sqlmodel import Uuid, and_, bindparam, cast, col, exists, func, not_, select, union_all

from forkmark.database import Session
from forkmark.errors import NotFoundError
from forkmark.friends.models import Friendship, FriendshipStatus
from forkmark.moderation.models import Block
from forkmark.users.models import User

# A value, a parameter, or a column of the enclosing query.
UserId = UUID | Mapped[UUID] | BindParameter[UUID]

# For statements that are built once: building these conditions costs more than running them.
VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid)


def select_friend_ids(user_id: UserId) -> CompoundSelect[UUID]:
    """One column, `friend_id`. A block ends the friendship, so no blocked user is among them."""
    is_accepted = Friendship.status == FriendshipStatus.ACCEPTED
    return union_all(
        select(col(Friendship.addressee_id).label("friend_id")).where(
            Friendship.requester_id == user_id, is_accepted
        ),
        select(Friendship.requester_id).where(Friendship.addressee_id == user_id, is_accepted),
    )


def is_friendship_of(first_id: UserId, second_id: UserId) -> ColumnElement[bool]:
    """Matches the two users' `Friendship` row, in any status and either direction."""
    row_ids = (Friendship.requester_id, Friendship.addressee_id)
    ids = (cast(first_id, Uuid), cast(second_id, Uuid))
    return and_(
        func.least(*row_ids) == func.least(*ids),
        func.greatest(*row_ids) == func.greatest(*ids),
    )


def are_friends(first_id: UserId, second_id: UserId) -> ColumnElement[bool]:
    is_accepted = col(Friendship.status) == FriendshipStatus.ACCEPTED
    return (
        exists()
        .where(is_friendship_of(first_id, second_id), is_accepted)
        .correlate_except(Friendship)
    )


def is_blocked(first_id: UserId, second_id: UserId) -> ColumnElement[bool]:
    """True if either user has blocked the other."""
    blocker_id, blocked_id = col(Block.blocker_id), col(Block.blocked_id)
    first_blocked_second = (blocker_id == first_id) & (blocked_id == second_id)
    second_blocked_first = (blocker_id == second_id) & (blocked_id == first_id)
    return exists().where(first_blocked_second | second_blocked_first).correlate_except(Block)


def is_user_visible_to(viewer_id: UserId) -> ColumnElement[bool]:
    """Whether the viewer may see a user's summary: handle, display name and avatar."""
    return col(User.handle).is_not(None) & not_(is_blocked(viewer_id, col(User.id)))


_FRIEND_IDS = select(select_friend_ids(VIEWER_ID).subquery().c.friend_id)
_FRIEND_COUNT = select(func.count()).select_from(select_friend_ids(VIEWER_ID).subquery())
_VISIBLE_USERS = select(User).where(is_user_visible_to(VIEWER_ID))
_IS_VIEWERS_FRIEND = are_friends(VIEWER_ID, col(User.id))


async def list_friend_ids(session: Session, user_id: UUID) -> Sequence[UUID]:
    return (await session.exec(_FRIEND_IDS, params={"viewer_id": user_id})).all()


async def count_friends(session: Session, user_id: UUID) -> int:
    return (await session.exec(_FRIEND_COUNT, params={"viewer_id": user_id})).one()


async def get_visible_user(
    session: Session, viewer_id: UUID, condition: ColumnElement[bool]
) -> User:
    """The user who matches `condition`. Raises the same 404 for a missing and a hidden user."""
    query = _VISIBLE_USERS.where(condition)
    user = (await session.exec(query, params={"viewer_id": viewer_id})).first()
    if user is None:
        raise NotFoundError("user_not_found", "We couldn’t find that person.")
    return user


async def get_friend(session: Session, viewer_id: UUID, friend_id: UUID) -> User:
    """Raises 404 unless `friend_id` is a friend of the viewer."""
    condition = (col(User.id) == friend_id) & _IS_VIEWERS_FRIEND
    return await get_visible_user(session, viewer_id, condition)
