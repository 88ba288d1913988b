"""Writes one batch of dataset rows."""

import json
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from sqlalchemy import text
from sqlmodel import col, update

from forkmark.database import Session
from forkmark.places.changes import announce_place_changes
from forkmark.places.dataset.gazetteer import Gazetteer, Locality
from forkmark.places.dataset.records import PlaceRecord
from forkmark.places.geo import METERS_PER_DEGREE
from forkmark.places.models import IS_LISTED_SQL, Place
from forkmark.places.search.folding import fold_text
from forkmark.places.search.terms import build_search_vector
from forkmark.places.search.typos import is_correctable

MAX_MERGE_DISTANCE_M = 25
_MERGE_DEGREES = MAX_MERGE_DISTANCE_M / METERS_PER_DEGREE

# What a later row may leave blank without erasing it, since another source may have supplied it.
_KEPT_VALUES = """
    coalesce(nullif(excluded.address, ''), places.address),
    coalesce(excluded.website, places.website), coalesce(excluded.phone, places.phone)
"""
_COLUMNS = "name, lat, lng, city, country_code, category, is_closed, search_name, search_terms"


def _qualify_columns(table: str) -> str:
    return ", ".join(f"{table}.{column}" for column in _COLUMNS.split(", "))


# A new row is merged when exactly one place of another source has its name and is beside it, and
# no other row of the batch matches it. A park, museum or market merges only within its category.
_WRITE_PLACES = text(f"""
    WITH incoming AS (
        SELECT * FROM json_populate_recordset(NULL::places, CAST(:rows AS json))
    ), candidates AS (
        SELECT incoming.provider_id, incoming.address, incoming.website, incoming.phone,
            duplicate.id,
            count(*) OVER (PARTITION BY incoming.provider_id) AS duplicate_count,
            count(*) OVER (PARTITION BY duplicate.id) AS incoming_count
        FROM incoming, LATERAL (
            SELECT id FROM places
            WHERE {IS_LISTED_SQL} AND search_name = incoming.search_name AND search_name != ''
                AND lat BETWEEN incoming.lat - {_MERGE_DEGREES} AND incoming.lat + {_MERGE_DEGREES}
                AND point((lng - incoming.lng) * cosd(lat), lat) <-> point(0, incoming.lat)
                    <= {_MERGE_DEGREES}
                AND :source != '' AND NOT starts_with(provider_id, :source || ':')
                AND (category = incoming.category OR NOT
                    ARRAY[category, incoming.category] && '{{park,museum,market,other}}')
                AND NOT EXISTS (SELECT FROM places WHERE provider_id = incoming.provider_id)
            LIMIT 2
        ) AS duplicate
    ), merged AS (
        SELECT * FROM candidates WHERE duplicate_count = 1 AND incoming_count = 1
    ), completed AS (
        UPDATE places SET
            address = coalesce(nullif(places.address, ''), merged.address),
            website = coalesce(places.website, merged.website),
            phone = coalesce(places.phone, merged.phone)
        FROM merged
        WHERE places.id = merged.id AND (
            places.address = '' AND merged.address != ''
            OR places.website IS NULL AND merged.website IS NOT NULL
            OR places.phone IS NULL AND merged.phone IS NOT NULL
        )
        RETURNING places.id
    ), written AS (
        INSERT INTO places (id, provider_id, is_user_created, address, website, phone, {_COLUMNS})
        SELECT gen_random_uuid(), provider_id, false, address, website, phone, {_COLUMNS}
        FROM incoming WHERE provider_id NOT IN (SELECT provider_id FROM merged)
        ON CONFLICT (provider_id) DO UPDATE
        SET (address, website, phone, {_COLUMNS}) = ({_KEPT_VALUES}, {_qualify_columns("excluded")})
        WHERE (places.address, places.website, places.phone, {_qualify_columns("places")})
            IS DISTINCT FROM ({_KEPT_VALUES}, {_qualify_columns("excluded")})
        RETURNING id, xmax = 0 AS is_added
    )
    SELECT
        (SELECT count(*) FROM written WHERE is_added) AS added_count,
        (SELECT count(*) FROM merged) AS merged_count,
        ARRAY(SELECT id FROM written WHERE NOT is_added) AS updated_ids,
        ARRAY(SELECT id FROM completed) AS completed_ids
""")
_ADD_WORDS = text("""
    INSERT INTO search_words (word) SELECT unnest(CAST(:words AS text[])) ON CONFLICT DO NOTHING
""")


class EncodedPlaces(NamedTuple):
    source: str
    rows_json: str
    words: list[str]


class WriteCounts(NamedTuple):
    added: int
    updated: int
    merged: int


def encode_places(
    source: str, records: Iterable[PlaceRecord], gazetteer: Gazetteer
) -> EncodedPlaces:
    rows = []
    words: set[str] = set()
    for record in records:
        locality = gazetteer.resolve_locality(
            record.position, Locality(record.city, record.country_code)
        )
        search_name = fold_text(record.name)
        words.update(search_name.split())
        search_terms = build_search_vector(
            record.name, {locality.city, record.city}, record.category, record.position
        )
        rows.append(
            record.model_dump()
            | locality._asdict()
            | {
                "website": record.website or None,
                "phone": record.phone or None,
                "is_closed": False,
                "search_name": search_name,
                "search_terms": search_terms,
            }
        )
    rows_json = json.dumps(rows, ensure_ascii=False)
    return EncodedPlaces(source, rows_json, sorted(filter(is_correctable, words)))


async def write_places(session: Session, places: EncodedPlaces) -> WriteCounts:
    connection = await session.connection()
    await connection.execute(_ADD_WORDS, {"words": places.words})
    parameters = {"rows": places.rows_json, "source": places.source}
    result = (await connection.execute(_WRITE_PLACES, parameters)).one()
    await announce_place_changes(session, result.updated_ids + result.completed_ids)
    return WriteCounts(result.added_count, len(result.updated_ids), result.merged_count)


async def close_places(session: Session, provider_ids: Sequence[str]) -> None:
    """Take places out of search and off the map. Saves and lists keep them."""
    if provider_ids:
        is_closing = col(Place.provider_id).in_(provider_ids) & ~col(Place.is_closed)
        await session.exec(update(Place).where(is_closing).values(is_closed=True))
