from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select

from forkmark.database import Session
from forkmark.tags.models import Tag, TagAlias


async def resolve_tag_ids(session: Session, user_id: UUID, tag_ids: Collection[UUID]) -> list[UUID]:
    """Replace each alias with the id of its tag. Keeps the order and drops duplicates."""
    query = (
        select(TagAlias.id, TagAlias.tag_id)
        .join(Tag)
        .where(Tag.user_id == user_id, col(TagAlias.id).in_(tag_ids))
    )
    tag_ids_by_alias = dict((await session.exec(query)).all())
    return list(dict.fromkeys(tag_ids_by_alias.get(tag_id, tag_id) for tag_id in tag_ids))
