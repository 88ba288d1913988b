"""Share links: creating, revoking and opening them."""

import re
import secrets

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from forkmark.database import Session
from forkmark.lists.access import create_list_not_found_error, get_visible_list
from forkmark.lists.models import ListLinkViewer, ListVisibility, PlaceList
from forkmark.users.models import User

TOKEN_BYTE_COUNT = 18
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{24}")


def create_share_token(visibility: ListVisibility) -> str | None:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT) if visibility == ListVisibility.LINK else None


async def set_visibility(
    session: Session, place_list: PlaceList, visibility: ListVisibility
) -> None:
    """Revokes the current token, and the access of everyone who opened it."""
    place_list.visibility = visibility
    place_list.share_token = create_share_token(visibility)
    await session.exec(delete(ListLinkViewer).where(col(ListLinkViewer.list_id) == place_list.id))


async def find_list_by_token(
    session: Session, token: str, *, with_lock: bool = False
) -> PlaceList | None:
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    query = select(PlaceList).where(PlaceList.share_token == token)
    return (await session.exec(query.with_for_update(read=True) if with_lock else query)).first()


async def open_share_link(session: Session, user: User, token: str) -> PlaceList:
    """Let `user` read the list, and its user-created places, until `token` is revoked."""
    # The lock orders this insertion before or after the deletion in `set_visibility`.
    place_list = await find_list_by_token(session, token, with_lock=True)
    if place_list is None:
        raise create_list_not_found_error()
    await session.exec(
        insert(ListLinkViewer)
        .values(list_id=place_list.id, user_id=user.id)
        .on_conflict_do_nothing()
    )
    return await get_visible_list(session, user.id, place_list.id)
