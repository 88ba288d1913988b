"""Who may read and change a list. Each condition applies to the enclosing query's `PlaceList`."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, bindparam, col, exists, not_, or_, select, union_all

from forkmark.database import Session
from forkmark.errors import ForbiddenError, NotFoundError
from forkmark.friends.visibility import VIEWER_ID, UserId, are_friends, is_blocked
from forkmark.lists.models import (
    ListLinkViewer,
    ListMember,
    ListVisibility,
    MemberStatus,
    PlaceList,
)
from forkmark.users.models import User

CURRENT_MEMBER_STATUSES = (MemberStatus.INVITED, MemberStatus.ACTIVE)


def has_member(user_id: UserId, *statuses: MemberStatus) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            col(ListMember.list_id) == PlaceList.id,
            col(ListMember.user_id) == user_id,
            col(ListMember.status).in_(statuses),
        )
        .correlate_except(ListMember)
    )


def is_list_editable_by(user_id: UserId) -> ColumnElement[bool]:
    return or_(col(PlaceList.owner_id) == user_id, has_member(user_id, MemberStatus.ACTIVE))


def is_in_lists_of(user_id: UserId) -> ColumnElement[bool]:
    """The same lists as `is_list_editable_by`, in a form that is answered from two indexes."""
    return col(PlaceList.id).in_(
        union_all(
            select(PlaceList.id).where(PlaceList.owner_id == user_id).correlate(None),
            select(ListMember.list_id).where(
                ListMember.user_id == user_id, ListMember.status == MemberStatus.ACTIVE
            ),
        )
    )


def is_list_visible_to(viewer_id: UserId) -> ColumnElement[bool]:
    owner_id = col(PlaceList.owner_id)
    has_opened_link = (
        exists()
        .where(
            col(ListLinkViewer.list_id) == PlaceList.id, col(ListLinkViewer.user_id) == viewer_id
        )
        .correlate_except(ListLinkViewer)
    )
    return or_(
        owner_id == viewer_id,
        has_member(viewer_id, *CURRENT_MEMBER_STATUSES),
        and_(PlaceList.visibility != ListVisibility.PRIVATE, are_friends(viewer_id, owner_id)),
        and_(has_opened_link, not_(is_blocked(viewer_id, owner_id))),
    )


_LIST = select(PlaceList).where(PlaceList.id == bindparam("list_id"))
_LOCKED_LIST = _LIST.with_for_update(key_share=True).execution_options(populate_existing=True)
_VISIBLE_LIST = _LIST.where(is_list_visible_to(VIEWER_ID))
_EDITABLE_LIST = _LIST.where(is_list_editable_by(VIEWER_ID))


def create_list_not_found_error() -> NotFoundError:
    return NotFoundError("list_not_found", "This list was deleted, or isn’t shared with you.")


async def get_visible_list(session: Session, viewer_id: UUID, list_id: UUID) -> PlaceList:
    params = {"viewer_id": viewer_id, "list_id": list_id}
    place_list = (await session.exec(_VISIBLE_LIST, params=params)).first()
    if place_list is None:
        raise create_list_not_found_error()
    return place_list


async def lock_list(session: Session, list_id: UUID) -> PlaceList | None:
    """Serialize the writes to one list until the transaction ends."""
    return (await session.exec(_LOCKED_LIST, params={"list_id": list_id})).first()


async def lock_visible_list(session: Session, user: User, list_id: UUID) -> PlaceList:
    place_list = await lock_list(session, list_id)
    if place_list is not None and place_list.owner_id == user.id:
        return place_list
    # A second statement, so that it sees a removal which committed during the wait for the lock.
    return await get_visible_list(session, user.id, list_id)


async def lock_editable_list(session: Session, user: User, list_id: UUID) -> PlaceList:
    place_list = await lock_visible_list(session, user, list_id)
    if place_list.owner_id == user.id:
        return place_list
    params = {"viewer_id": user.id, "list_id": list_id}
    if (await session.exec(_EDITABLE_LIST, params=params)).first() is None:
        raise ForbiddenError("not_list_member", "Only this list’s members can change it.")
    return place_list


async def lock_owned_list(session: Session, user: User, list_id: UUID) -> PlaceList:
    place_list = await lock_visible_list(session, user, list_id)
    require_owner(user, place_list)
    return place_list


def require_owner(user: User, place_list: PlaceList) -> None:
    if place_list.owner_id != user.id:
        raise ForbiddenError("not_list_owner", "Only the list’s owner can do that.")


def require_curated_list(place_list: PlaceList) -> None:
    if place_list.is_smart:
        raise ForbiddenError("smart_list", "A Smart List is private, and picks its own places.")
