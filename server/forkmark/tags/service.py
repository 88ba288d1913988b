"""Creating, editing and deleting tags. Every write expects `user`'s row to be locked.

Tags share the revision of the saved places, whose `tag_ids` refer to them.
"""

import unicodedata
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import func, select

from forkmark.database import Session
from forkmark.errors import ConflictError, ForbiddenError, NotFoundError
from forkmark.saved_places.service import mark_saved_places_changed
from forkmark.sync.conflicts import TimedWrite, reject_stale_write
from forkmark.tags.aliases import resolve_tag_ids
from forkmark.tags.assignments import require_tag_access
from forkmark.tags.models import Tag, TagAlias
from forkmark.tags.schemas import MAX_TAG_COUNT, TagCreate, TagPatch
from forkmark.users.models import User


def fold_tag_name(name: str) -> str:
    """The key by which a user's tag names are unique."""
    return unicodedata.normalize("NFC", name).lower()


async def list_tags(session: Session, user_id: UUID) -> Sequence[Tag]:
    query = select(Tag).where(Tag.user_id == user_id).order_by(Tag.folded_name)
    return (await session.exec(query)).all()


async def create_tag(session: Session, user: User, body: TagCreate) -> Tag:
    """If the name is taken, returns the tag that has it and makes `body.id` its alias."""
    [tag_id] = await resolve_tag_ids(session, user.id, [body.id])
    if existing := await session.get(Tag, tag_id):
        if existing.user_id != user.id:
            raise ConflictError("id_in_use", "This tag can’t be saved. Please create it again.")
        return existing

    require_tag_access(user)
    if existing := await _find_tag_by_name(session, user, body.name):
        session.add(TagAlias(tag_id=existing.id, id=body.id))
        return existing

    tag_count = (await session.exec(select(func.count()).where(Tag.user_id == user.id))).one()
    if tag_count >= MAX_TAG_COUNT:
        raise ForbiddenError("tag_limit_reached", f"You can have up to {MAX_TAG_COUNT} tags.")
    tag = Tag(
        **body.model_dump(),
        user_id=user.id,
        folded_name=fold_tag_name(body.name),
        created_at=body.updated_at,
    )
    session.add(tag)
    mark_saved_places_changed(session, user)
    return tag


async def update_tag(session: Session, user: User, tag_id: UUID, patch: TagPatch) -> Tag:
    [tag_id] = await resolve_tag_ids(session, user.id, [tag_id])
    tag = await _get_writable_tag(session, user, tag_id, patch)
    changes = patch.get_changes()
    if name := changes.get("name"):
        await _reject_taken_name(session, user, tag.id, name)
        changes["folded_name"] = fold_tag_name(name)
    tag.sqlmodel_update(changes)
    mark_saved_places_changed(session, user)
    return tag


async def delete_tag(session: Session, user: User, tag_id: UUID, removal: TimedWrite) -> None:
    """Smart List rules keep `tag_id`, which then matches nothing. Dropping it would widen them.

    An alias deletes nothing: its device has not seen the places that the tag is on.
    """
    await session.delete(await _get_writable_tag(session, user, tag_id, removal))
    mark_saved_places_changed(session, user)


async def _get_writable_tag(session: Session, user: User, tag_id: UUID, write: TimedWrite) -> Tag:
    tag = await session.get(Tag, tag_id)
    if tag is None or tag.user_id != user.id:
        raise NotFoundError("tag_not_found", "This tag no longer exists.")
    require_tag_access(user)
    reject_stale_write(write, tag.updated_at)
    return tag


async def _find_tag_by_name(session: Session, user: User, name: str) -> Tag | None:
    query = select(Tag).where(Tag.user_id == user.id, Tag.folded_name == fold_tag_name(name))
    return (await session.exec(query)).first()


async def _reject_taken_name(session: Session, user: User, tag_id: UUID, name: str) -> None:
    existing = await _find_tag_by_name(session, user, name)
    if existing and existing.id != tag_id:
        raise ConflictError("tag_name_taken", f"You already have a tag named “{existing.name}”.")
