"""Finds each row's candidate places. One query over the search index serves a whole batch."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, exists, select, text

from forkmark.database import Session
from forkmark.imports.models import ImportLink
from forkmark.imports.records import SourceRow
from forkmark.places.geo import Position, create_position
from forkmark.places.models import IS_LISTED_SQL, Place
from forkmark.places.search import terms
from forkmark.places.search.filters import ANY_CELL, build_cell_filter, build_word_filters
from forkmark.places.search.folding import fold_text, split_words
from forkmark.places.search.keywords import find_keyword
from forkmark.places.search.service import MAX_WORD_COUNT, STOP_WORDS

POSITION_SEARCH_RADIUS_M = 500
APPROXIMATE_SEARCH_RADIUS_M = 10_000
MAX_NEARBY_CANDIDATE_COUNT = 20
# Enough for the branches of a chain in one city, among which an address chooses.
MAX_CITY_CANDIDATE_COUNT = 500
MAX_CHOICE_COUNT = 5

# Distances in degrees are only good enough to decide which rows pass the limit.
_CANDIDATES = text(f"""
    SELECT probe.number - 1, place.* FROM unnest(
        CAST(:name_filters AS tsquery[]), CAST(:exact_filters AS tsquery[]),
        CAST(:area_filters AS tsquery[]), CAST(:lats AS float[]), CAST(:lngs AS float[]),
        CAST(:limits AS integer[])
    ) WITH ORDINALITY
        AS probe (name_filter, exact_filter, area_filter, lat, lng, max_count, number),
    LATERAL (
        SELECT id, name, address, city, country_code, places.lat, places.lng FROM places
        WHERE {IS_LISTED_SQL}
            AND search_terms @@ probe.name_filter AND search_terms @@ probe.area_filter
        ORDER BY search_terms @@ probe.exact_filter DESC,
            (places.lat - probe.lat) ^ 2 + ((places.lng - probe.lng) * cosd(probe.lat)) ^ 2, id
        LIMIT probe.max_count
    ) AS place
""")


class Candidate(NamedTuple):
    id: UUID
    name: str
    address: str
    city: str
    country_code: str
    lat: float | None
    lng: float | None

    @property
    def position(self) -> Position | None:
        return create_position(self.lat, self.lng)


class _Probe(NamedTuple):
    name_filter: str
    exact_filter: str
    area_filter: str
    lat: float | None
    lng: float | None
    max_count: int


def get_search_radius_m(row: SourceRow) -> float:
    return POSITION_SEARCH_RADIUS_M if row.position else APPROXIMATE_SEARCH_RADIUS_M


async def find_candidates(
    session: Session,
    user_id: UUID,
    rows: Sequence[SourceRow],
    city_names: Mapping[str, Sequence[str]],
) -> list[list[Candidate]]:
    """For each row, a superset of the places that `rules.choose_match` accepts."""
    probes = [_create_probe(row, city_names.get(row.city, [])) for row in rows]
    parameter_names = ("name_filters", "exact_filters", "area_filters", "lats", "lngs", "limits")
    parameters = dict(zip(parameter_names, map(list, zip(*probes, strict=True)), strict=True))
    own_places = await _find_own_places(session, user_id, rows)
    candidates = [list(own_places[fold_text(row.name)]) for row in rows]
    connection = await session.connection()
    for index, *columns in await connection.execute(_CANDIDATES, parameters):
        candidates[index].append(Candidate(*columns))
    return candidates


def _create_probe(row: SourceRow, city_names: Sequence[str]) -> _Probe:
    words = split_words(row.name)
    exact_filter = terms.create_exact_name_term(words)
    if origin := row.position or row.approximate_position:
        area_filter = build_cell_filter(origin, get_search_radius_m(row))
        name_filter = _build_name_filter(words)
        return _Probe(name_filter, exact_filter, area_filter, *origin, MAX_NEARBY_CANDIDATE_COUNT)
    if area_filter := _build_city_filter([row.city, *city_names] if row.city else [row.address]):
        name_filter = _build_name_filter(words)
        return _Probe(name_filter, exact_filter, area_filter, None, None, MAX_CITY_CANDIDATE_COUNT)
    return _Probe(exact_filter, exact_filter, ANY_CELL, None, None, MAX_CHOICE_COUNT + 1)


def _is_distinctive(words: Iterable[str]) -> bool:
    return any(
        len(word) > 1 and word not in STOP_WORDS and not find_keyword(word) for word in words
    )


def _build_name_filter(words: Sequence[str]) -> str:
    """The name itself, a longer name with its words, or a name that it starts or ends with."""
    filters = [terms.create_exact_name_term(words)]
    words = words[:MAX_WORD_COUNT]
    if _is_distinctive(words):
        filters.append(build_word_filters([w for w in words if w not in STOP_WORDS]).name)
    parts = [part for index in range(1, len(words)) for part in (words[:index], words[index:])]
    filters += map(terms.create_exact_name_term, filter(_is_distinctive, parts))
    return "|".join(filters)


def _build_city_filter(texts: Iterable[str]) -> str:
    """Matches the places in a city whose name has any word of `texts`."""
    words = {word for value in texts for word in split_words(value) if not word.isdigit()}
    return "|".join(
        terms.CITY + fragment for word in words for fragment in terms.list_required_fragments(word)
    )


async def _find_own_places(
    session: Session, user_id: UUID, rows: Sequence[SourceRow]
) -> defaultdict[str, list[Candidate]]:
    """The places that the user added manually, by folded name. Links find the imported ones."""
    places = await session.exec(
        select(Place).where(
            Place.created_by == user_id,
            col(Place.search_name).in_({fold_text(row.name) for row in rows}),
            ~exists().where(col(ImportLink.place_id) == Place.id),
        )
    )
    candidates = defaultdict(list)
    for place in places:
        columns = (getattr(place, name) for name in Candidate._fields)
        candidates[place.search_name].append(Candidate(*columns))
    return candidates
