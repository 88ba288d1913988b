"""Imports a dataset in batches, each in its own transaction."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

from sqlalchemy import text
from sqlmodel import select

from forkmark.database import Session
from forkmark.places.cities import create_city_term
from forkmark.places.dataset.files import DatasetItem, read_dataset
from forkmark.places.dataset.gazetteer import Gazetteer, GeoName, load_gazetteer
from forkmark.places.dataset.records import ClosedPlace, PlaceRecord, RejectedRow
from forkmark.places.dataset.writer import EncodedPlaces, close_places, encode_places, write_places
from forkmark.places.models import City

BATCH_SIZE = 5_000

_ADD_CITIES = text("""
    INSERT INTO cities SELECT * FROM json_populate_recordset(NULL::cities, CAST(:rows AS json))
    ON CONFLICT DO NOTHING
""")


@dataclass
class ImportSummary:
    row_count: int = 0
    added_count: int = 0
    updated_count: int = 0
    merged_count: int = 0
    closed_count: int = 0
    rejected_count: int = 0

    @property
    def unchanged_count(self) -> int:
        written_count = self.added_count + self.updated_count + self.merged_count
        return self.row_count - written_count - self.closed_count - self.rejected_count


@dataclass
class _Batch:
    row_count: int = 0
    places: list[EncodedPlaces] = field(default_factory=list)
    closed_provider_ids: list[str] = field(default_factory=list)
    rejected_rows: list[RejectedRow] = field(default_factory=list)


ProgressCallback = Callable[[ImportSummary, list[RejectedRow]], None]


def _read_batch(items: Iterator[DatasetItem], gazetteer: Gazetteer) -> _Batch:
    batch = _Batch()
    # Each source is written apart, so that it can be merged with those written before it.
    records_by_source: defaultdict[str, dict[str, PlaceRecord]] = defaultdict(dict)
    for item in islice(items, BATCH_SIZE):
        batch.row_count += 1
        if isinstance(item, RejectedRow):
            batch.rejected_rows.append(item)
        elif isinstance(item, ClosedPlace):
            batch.closed_provider_ids.append(item.provider_id)
        else:
            records_by_source[item.source][item.provider_id] = item
    for source, records in records_by_source.items():
        batch.places.append(encode_places(source, records.values(), gazetteer))
    return batch


async def _write_batch(session: Session, batch: _Batch, summary: ImportSummary) -> None:
    for places in batch.places:
        counts = await write_places(session, places)
        summary.added_count += counts.added
        summary.updated_count += counts.updated
        summary.merged_count += counts.merged
    await close_places(session, batch.closed_provider_ids)
    await session.commit()
    summary.row_count += batch.row_count
    summary.closed_count += len(batch.closed_provider_ids)
    summary.rejected_count += len(batch.rejected_rows)


async def import_file(
    session: Session, path: Path, report_progress: ProgressCallback | None = None
) -> ImportSummary:
    gazetteer = load_gazetteer()
    await import_cities(session, gazetteer)
    return await import_places(session, read_dataset(path), gazetteer, report_progress)


async def import_places(
    session: Session,
    items: Iterator[DatasetItem],
    gazetteer: Gazetteer,
    report_progress: ProgressCallback | None = None,
) -> ImportSummary:
    """Add or update the places of `items`. Commits after each batch, and deletes nothing."""
    summary = ImportSummary()
    batch = _read_batch(items, gazetteer)
    while batch.row_count:
        # The next batch is prepared while PostgreSQL writes this one.
        next_batch = asyncio.create_task(asyncio.to_thread(_read_batch, items, gazetteer))
        await _write_batch(session, batch, summary)
        if report_progress:
            report_progress(summary, batch.rejected_rows)
        batch = await next_batch
    await _finish_bulk_load(session, "places")
    return summary


async def import_cities(session: Session, geonames: Iterable[GeoName]) -> None:
    """Fill the table of cities, unless an earlier import did."""
    if (await session.exec(select(City.id).limit(1))).first() is not None:
        return
    connection = await session.connection()
    rows = map(_encode_city, geonames)
    while batch := list(islice(rows, BATCH_SIZE)):
        await connection.execute(_ADD_CITIES, {"rows": json.dumps(batch)})
    await _finish_bulk_load(session, "cities")


def _encode_city(geoname: GeoName) -> dict[str, object]:
    entry = geoname.entry
    return {
        **entry._asdict(),
        **entry.position._asdict(),
        "id": geoname.id,
        "search_name": create_city_term(entry.name),
        "search_terms": " ".join(geoname.list_terms()),
    }


async def _finish_bulk_load(session: Session, table_name: str) -> None:
    """Searches are slow until the GIN index's pending entries are merged and statistics exist."""
    connection = await session.connection()
    await connection.execute(text(f"SELECT gin_clean_pending_list('ix_{table_name}_search_terms')"))
    await connection.execute(text(f"ANALYZE {table_name}"))
    await session.commit()
