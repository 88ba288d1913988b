"""Creates an import's lists, or adds to those that an earlier confirmation created."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from sqlmodel import col, insert, select

from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.imports.parsing.errors import quote_value
from forkmark.imports.records import SourceList, SourceListItem
from forkmark.imports.saving.notes import append_to_field, contains_text
from forkmark.imports.saving.places import ResolvedRow
from forkmark.lists.changes import announce_list_change
from forkmark.lists.items import MAX_ITEM_COUNT
from forkmark.lists.models import ListItem, ListMember, PlaceList
from forkmark.lists.schemas import ListCreate
from forkmark.lists.service import insert_list
from forkmark.lists.smart_rules import SmartRules
from forkmark.users.models import Tier, User


class ListWriter:
    def __init__(self, session: Session, user: User, sources: Sequence[SourceList]) -> None:
        self._session = session
        self._user = user
        self._sources = sources
        self._now = get_current_time()
        self._items: defaultdict[str, dict[UUID, SourceListItem]] = defaultdict(dict)
        self.list_count = 0
        self.notices: list[str] = []

    def collect_items(self, rows: Sequence[ResolvedRow]) -> None:
        for row in rows:
            for item in row.source.list_items:
                self._items[item.list_key].setdefault(row.place_id, item)

    async def write_lists(self, tag_ids: Mapping[UUID, UUID]) -> None:
        """`tag_ids` maps the ids in an export's Smart List rules to the user's tags."""
        for source in self._sources:
            if source.smart_rules is not None:
                # A deleted tag stays in the rules, where it matches nothing.
                rule_tag_ids = [tag_ids.get(key, uuid4()) for key in source.smart_rules.tag_ids]
                rules = source.smart_rules.model_copy(update={"tag_ids": rule_tag_ids})
                await self._write_smart_list(source, rules)
            elif source.is_empty and not await self._merge_description(source):
                await self._add_list(source)
            elif self._items[source.key]:
                await self._write_items(source, self._items[source.key])

    async def _lock_matching_lists(self, source: SourceList) -> Sequence[PlaceList]:
        """An export may hold several lists of one name, which their creation times tell apart."""
        query = select(PlaceList).where(
            PlaceList.owner_id == self._user.id,
            PlaceList.name == source.name,
            PlaceList.is_smart == (source.smart_rules is not None),
        )
        if source.created_at:
            query = query.where(PlaceList.created_at == source.created_at)
        query = query.order_by(col(PlaceList.id)).with_for_update(key_share=True)
        return (await self._session.exec(query)).all()

    async def _add_list(self, source: SourceList, rules: SmartRules | None = None) -> PlaceList:
        body = ListCreate(
            **source.model_dump(include={"name", "description", "visibility"}),
            id=uuid4(),
            smart_rules=rules,
            updated_at=source.updated_at or self._now,
        )
        place_list = await insert_list(self._session, self._user, body)
        place_list.created_at = source.created_at or self._now
        self.list_count += 1
        return place_list

    async def _write_smart_list(self, source: SourceList, rules: SmartRules) -> None:
        if await self._lock_matching_lists(source):
            return
        if self._user.tier != Tier.PRO:
            self.notices.append(
                f"The Smart List {quote_value(source.name)} needs Pro. "
                "Import the file again after you upgrade."
            )
            return
        await self._add_list(source, rules)

    async def _merge_description(self, source: SourceList) -> list[PlaceList]:
        """Append `source.description` to the matching lists, and return those that now hold it."""
        description = source.description or ""
        merged_lists = []
        for place_list in await self._lock_matching_lists(source):
            if contains_text(place_list.description, description):
                merged_lists.append(place_list)
            elif await self._has_same_viewers(place_list, source) and append_to_field(
                place_list, "description", description
            ):
                place_list.updated_at = self._now
                await announce_list_change(self._session, place_list)
                merged_lists.append(place_list)
        return merged_lists

    async def _write_items(self, source: SourceList, items: dict[UUID, SourceListItem]) -> None:
        """Fill the matching lists that have the same viewers, then create lists for the rest."""
        open_lists = []
        for place_list in await self._merge_description(source):
            query = select(ListItem.place_id, ListItem.position).filter_by(list_id=place_list.id)
            positions = dict((await self._session.exec(query)).all())
            items = {key: item for key, item in items.items() if key not in positions}
            if await self._has_same_viewers(place_list, source):
                open_lists.append((place_list, list(positions.values())))
        pending_items = sorted(items.items(), key=lambda entry: entry[1].position)
        while pending_items:
            place_list, used_positions = (
                open_lists.pop() if open_lists else (await self._add_list(source), [])
            )
            free_count = MAX_ITEM_COUNT - len(used_positions)
            if free_count > 0:
                await self._insert_items(
                    place_list, pending_items[:free_count], max(used_positions, default=0) + 1
                )
                pending_items = pending_items[free_count:]

    async def _has_same_viewers(self, place_list: PlaceList, source: SourceList) -> bool:
        if place_list.visibility != source.visibility:
            return False
        query = select(ListMember.user_id).filter_by(list_id=place_list.id)
        return (await self._session.exec(query)).first() is None

    async def _insert_items(
        self,
        place_list: PlaceList,
        entries: Sequence[tuple[UUID, SourceListItem]],
        first_position: int,
    ) -> None:
        await self._session.exec(
            insert(ListItem).values(list_id=place_list.id, added_by=self._user.id),
            params=[
                {"place_id": key, "position": position, "created_at": item.created_at or self._now}
                for position, (key, item) in enumerate(entries, first_position)
            ],
        )
        await announce_list_change(self._session, place_list)
