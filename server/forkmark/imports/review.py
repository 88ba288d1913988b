"""Describes an import's rows as they stand now: the user may have saved a place since matching."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlmodel import col

from forkmark.conditions import is_any_of
from forkmark.database import Session
from forkmark.imports.models import Import, ImportRow, ImportStatus
from forkmark.imports.queries import Link, read_links
from forkmark.imports.records import SourceCollections, SourceRow
from forkmark.imports.schemas import ImportGroup, ImportItem, ImportResponse, ImportSummary
from forkmark.places.models import Place
from forkmark.places.schemas import PlaceResponse
from forkmark.places.visibility import is_place_visible_to
from forkmark.saved_places.models import SavedPlace

NOTE_PREVIEW_LENGTH = 200

PlainRow = Row[*tuple[Any, ...]]

_ROW_COLUMNS = [getattr(ImportRow, name) for name in ImportRow.model_fields]
_PLACE_COLUMNS = [getattr(Place, name) for name in PlaceResponse.model_fields]


@dataclass(frozen=True)
class _Review:
    job: Import
    rows: Sequence[PlainRow]
    links: dict[UUID, Link]
    places: dict[UUID, PlainRow]
    saved_place_ids: set[UUID]

    def render_json(self) -> str:
        lists = SourceCollections.model_validate(self.job.collections).lists
        list_names = {source_list.key: source_list.name for source_list in lists}
        items = [self._create_item(row, list_names) for row in self.rows]
        summary = ImportSummary.model_validate(self.job)
        return ImportResponse(**dict(summary), items=items).model_dump_json()

    def _create_item(self, row: PlainRow, list_names: dict[str, str]) -> ImportItem:
        source = SourceRow.model_validate_json(row.document)
        # The review shows only the start of a text. The confirmation saves all of it.
        source.note = _create_preview(source.note)
        for visit in source.visits:
            visit.note = _create_preview(visit.note)
        link = self.links.get(row.source_key)
        place = self.places.get(link.place_id if link and link.is_saved else row.place_id)
        candidates = [self.places[key] for key in row.candidate_ids if key in self.places]
        if place is None:
            group = ImportGroup.NEEDS_CHOICE if candidates else ImportGroup.NOT_FOUND
        elif place.id in self.saved_place_ids:
            group = ImportGroup.ALREADY_SAVED
        else:
            group = ImportGroup.MATCHED
        return ImportItem.model_validate(
            dict(source)
            | row._asdict()
            | {
                "group": group,
                "place": place,
                "candidates": [candidate for candidate in candidates if candidate is not place],
                "list_names": [list_names[item.list_key] for item in source.list_items],
            }
        )


def _create_preview(note: str | None) -> str | None:
    return note and note[:NOTE_PREVIEW_LENGTH]


async def render_import(session: Session, job: Import) -> str:
    """The JSON of an `ImportResponse`. Its up to 10,000 items are built outside the event loop."""
    if job.status != ImportStatus.READY:
        return _Review(job, [], {}, {}, set()).render_json()
    connection = await session.connection()
    row_query = select(*_ROW_COLUMNS).filter_by(import_id=job.id).order_by(col(ImportRow.index))
    rows = (await connection.execute(row_query)).all()
    links = await read_links(session, job.user_id, (row.source_key for row in rows))
    place_ids = {key for row in rows for key in (row.place_id, *row.candidate_ids) if key}
    place_ids.update(link.place_id for link in links.values())
    places = await connection.execute(
        select(*_PLACE_COLUMNS).where(
            is_any_of(Place.id, place_ids), is_place_visible_to(job.user_id)
        )
    )
    saved_place_ids = await connection.scalars(
        select(col(SavedPlace.place_id)).filter_by(user_id=job.user_id)
    )
    review = _Review(job, rows, links, {place.id: place for place in places}, set(saved_place_ids))
    return await asyncio.to_thread(review.render_json)
