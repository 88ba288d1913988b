"""Finds or creates the tags that an import names."""

from collections.abc import Sequence
from typing import Self
from uuid import UUID

from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.imports.records import SourceTag
from forkmark.tags.models import Tag, TagColor
from forkmark.tags.schemas import MAX_TAG_COUNT, MAX_TAG_NAME_LENGTH
from forkmark.tags.service import fold_tag_name, list_tags
from forkmark.users.models import Tier, User

COLORS = list(TagColor)


class TagWriter:
    def __init__(
        self, session: Session, user: User, tags: Sequence[Tag], sources: Sequence[SourceTag]
    ) -> None:
        self._session = session
        self._user = user
        self._tag_ids = {tag.folded_name: tag.id for tag in tags}
        self._sources = {fold_tag_name(source.name): source for source in sources}
        self.tag_count = 0

    @classmethod
    async def load(cls, session: Session, user: User, sources: Sequence[SourceTag]) -> Self:
        return cls(session, user, await list_tags(session, user.id), sources)

    def get_or_create_id(self, name: str) -> UUID | None:
        """None if the user cannot have this tag: on the free tier, or past a limit."""
        if self._user.tier != Tier.PRO or len(name) > MAX_TAG_NAME_LENGTH:
            return None
        folded_name = fold_tag_name(name)
        if folded_name not in self._tag_ids and len(self._tag_ids) < MAX_TAG_COUNT:
            self._add_tag(name, folded_name)
        return self._tag_ids.get(folded_name)

    def resolve_exported_ids(self) -> dict[UUID, UUID]:
        """Maps the tag ids of a Forkmark export to the user's, and creates its unused tags."""
        return {
            source.exported_id: tag_id
            for source in self._sources.values()
            if source.exported_id and (tag_id := self.get_or_create_id(source.name))
        }

    def _add_tag(self, name: str, folded_name: str) -> None:
        default_color = COLORS[len(self._tag_ids) % len(COLORS)]
        source = self._sources.get(folded_name) or SourceTag(name=name, color=default_color)
        now = get_current_time()
        tag = Tag(
            user_id=self._user.id,
            name=name,
            folded_name=folded_name,
            color=source.color,
            created_at=source.created_at or now,
            updated_at=source.updated_at or now,
        )
        self._session.add(tag)
        self._tag_ids[folded_name] = tag.id
        self.tag_count += 1
