"""Which tags a saved place has. Every function expects `user`'s row to be locked."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, delete, select

from forkmark.database import Session
from forkmark.saved_places.models import SavedPlace
from forkmark.tags.aliases import resolve_tag_ids
from forkmark.tags.models import SavedPlaceTag, Tag
from forkmark.users.models import User
from forkmark.users.service import require_pro


def require_tag_access(user: User) -> None:
    require_pro(user, "Tags come with Pro.")


async def add_tags(
    session: Session, user: User, saved_place: SavedPlace, tag_ids: Collection[UUID]
) -> None:
    if tag_ids:
        assigned_ids = await _read_assigned_ids(session, saved_place)
        await replace_tags(session, user, saved_place, assigned_ids.union(tag_ids))


async def replace_tags(
    session: Session, user: User, saved_place: SavedPlace, tag_ids: Collection[UUID]
) -> None:
    """Ignores ids that name no tag of `user`: another device may have deleted the tag."""
    tag_ids = await resolve_tag_ids(session, user.id, tag_ids)
    owned_tags = select(Tag.id).where(Tag.user_id == user.id, col(Tag.id).in_(tag_ids))
    requested_ids = set(await session.exec(owned_tags))
    assigned_ids = await _read_assigned_ids(session, saved_place)
    if requested_ids == assigned_ids:
        return
    require_tag_access(user)
    await session.exec(
        delete(SavedPlaceTag).where(
            col(SavedPlaceTag.saved_place_id) == saved_place.id,
            col(SavedPlaceTag.tag_id).in_(assigned_ids - requested_ids),
        )
    )
    session.add_all(
        SavedPlaceTag(saved_place_id=saved_place.id, tag_id=tag_id)
        for tag_id in requested_ids - assigned_ids
    )


async def _read_assigned_ids(session: Session, saved_place: SavedPlace) -> set[UUID]:
    query = select(SavedPlaceTag.tag_id).where(SavedPlaceTag.saved_place_id == saved_place.id)
    return set(await session.exec(query))
