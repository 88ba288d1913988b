"""Reads lists as JSON documents in the shape of `ListResponse`, as one viewer may see them."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import (
    Text,
    and_,
    bindparam,
    case,
    cast,
    col,
    func,
    not_,
    select,
    union,
)

from forkmark.database import Session
from forkmark.friends.visibility import VIEWER_ID, is_blocked
from forkmark.lists.access import (
    CURRENT_MEMBER_STATUSES,
    create_list_not_found_error,
    has_member,
    is_in_lists_of,
    is_list_editable_by,
    is_list_visible_to,
)
from forkmark.lists.models import ListItem, ListMember, MemberStatus, PlaceList
from forkmark.lists.schemas import ListItemResponse, ListMemberResponse, ListResponse, ListRole
from forkmark.places.models import Place
from forkmark.places.schemas import PlaceResponse
from forkmark.sync.snapshots import build_json_array, build_json_object
from forkmark.users.models import User
from forkmark.users.schemas import UserSummary

_PUBLIC_URL = bindparam("public_url", type_=Text)
_SHARE_URL = _PUBLIC_URL + "/l/" + col(PlaceList.share_token)
_USER_SUMMARY = build_json_object(UserSummary, User, handle=func.coalesce(User.handle, ""))

_ROLE = case(
    (col(PlaceList.owner_id) == VIEWER_ID, ListRole.OWNER),
    (has_member(VIEWER_ID, MemberStatus.ACTIVE), ListRole.COLLABORATOR),
    (has_member(VIEWER_ID, MemberStatus.INVITED), ListRole.INVITEE),
    else_=ListRole.VIEWER,
)
_OWNER = select(_USER_SUMMARY).where(User.id == PlaceList.owner_id).scalar_subquery()
_IS_SHOWN_MEMBER = and_(
    col(ListMember.list_id) == PlaceList.id,
    col(ListMember.status).in_(CURRENT_MEMBER_STATUSES),
    not_(is_blocked(VIEWER_ID, col(ListMember.user_id))),
)
_MEMBERS = (
    select(
        build_json_array(
            build_json_object(ListMemberResponse, ListMember, user=_USER_SUMMARY),
            ListMember.created_at,
            ListMember.user_id,
        )
    )
    .select_from(ListMember)
    .join(User)
    .where(_IS_SHOWN_MEMBER, _ROLE != ListRole.VIEWER)
    .scalar_subquery()
)
_ADDED_BY = case(
    (_ROLE == ListRole.VIEWER, None),
    (col(ListItem.added_by) == PlaceList.owner_id, col(ListItem.added_by)),
    else_=select(ListMember.user_id)
    .where(_IS_SHOWN_MEMBER, ListMember.user_id == ListItem.added_by)
    .correlate_except(ListMember)
    .scalar_subquery(),
)
_ITEM = build_json_object(
    ListItemResponse, ListItem, place=build_json_object(PlaceResponse, Place), added_by=_ADDED_BY
)
_ITEMS = (
    select(build_json_array(_ITEM, ListItem.position))
    .select_from(ListItem)
    .join(Place)
    .where(ListItem.list_id == PlaceList.id)
    .scalar_subquery()
)
_DOCUMENT = build_json_object(
    ListResponse,
    PlaceList,
    share_url=case((is_list_editable_by(VIEWER_ID), _SHARE_URL)),
    role=_ROLE,
    owner=_OWNER,
    members=_MEMBERS,
    items=_ITEMS,
)
_DOCUMENTS = select(cast(_DOCUMENT, Text)).select_from(PlaceList)

_IS_IN_SNAPSHOT = is_in_lists_of(VIEWER_ID)
# `revision` stands for a list's own fields, items and memberships. People are hashed as they are
# shown, so that a new name, a block or a deleted account needs no invalidation.
_LISTS = select(PlaceList.id, PlaceList.revision, PlaceList.owner_id).where(_IS_IN_SNAPSHOT).cte()
_USER_IDS = union(
    select(_LISTS.c.owner_id),
    select(ListMember.user_id).join(_LISTS, _LISTS.c.id == ListMember.list_id),
)
_SNAPSHOT_STATE = func.concat(
    _PUBLIC_URL,
    select(
        build_json_array(func.concat(_LISTS.c.id, _LISTS.c.revision), _LISTS.c.id)
    ).scalar_subquery(),
    select(build_json_array(_USER_SUMMARY, User.id))
    .where(col(User.id).in_(_USER_IDS), not_(is_blocked(VIEWER_ID, col(User.id))))
    .scalar_subquery(),
)

_SNAPSHOT_REVISION_QUERY = select(func.md5(_SNAPSHOT_STATE))
_SNAPSHOT_QUERY = _DOCUMENTS.where(_IS_IN_SNAPSHOT).order_by(col(PlaceList.created_at).desc())
_DOCUMENT_QUERY = _DOCUMENTS.where(
    PlaceList.id == bindparam("list_id"), is_list_visible_to(VIEWER_ID)
)


class ListReader:
    def __init__(self, session: Session, viewer_id: UUID, public_url: str) -> None:
        self._session = session
        self._params = {"viewer_id": viewer_id, "public_url": public_url}

    async def read_snapshot_revision(self) -> str:
        """Reads no item, so its cost depends only on the numbers of lists and members."""
        result = await self._session.exec(_SNAPSHOT_REVISION_QUERY, params=self._params)
        return f"{self._params['viewer_id']}-{result.one()}"

    async def read_snapshot_documents(self) -> Sequence[str]:
        return (await self._session.exec(_SNAPSHOT_QUERY, params=self._params)).all()

    async def read_document(self, list_id: UUID) -> str:
        """Raises unless the viewer may see the list."""
        params = {**self._params, "list_id": list_id}
        document = (await self._session.exec(_DOCUMENT_QUERY, params=params)).first()
        if document is None:
            raise create_list_not_found_error()
        return document
