"""The SQL that finds and scores the matches of a query."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Boolean, Float, String, TextualSelect, text

from forkmark.database import Session
from forkmark.places.geo import DISTANCE_SQL, Position
from forkmark.places.models import IS_LISTED_SQL
from forkmark.places.schemas import PLACE_COLUMNS_SQL
from forkmark.places.search.filters import ANY_CELL, TextFilters, build_cell_filter
from forkmark.places.search.folding import is_unspaced

# How many rows a scan without grid cells scores. Any more matches than this are all far away.
MAX_GLOBAL_CANDIDATE_COUNT = 5_000
MAX_EXACT_MATCH_COUNT = 20


class Ring(NamedTuple):
    """The points whose distance from the origin is at least the first radius, below the second."""

    inner_radius_m: float
    outer_radius_m: float


class Match(NamedTuple):
    # The JSON of a `PlaceResponse`, which is parsed only if the match is among the results.
    document: str
    # Lower is better: ln(1 + kilometres), plus a penalty that grows as the match gets weaker.
    cost: float
    is_exact: bool


@dataclass(frozen=True)
class SearchScope:
    viewer_id: UUID
    origin: Position | None
    limit: int


def _select_best_matches(condition: str, candidate_limit: str, distance_range: str = "true") -> str:
    # A script without spaces has no word starts to prefer.
    # The distance counts as 0 if the query or a user's place has no position.
    return f"""
        SELECT {PLACE_COLUMNS_SQL}, is_exact, ln(1 + distance_m / 1000) + CASE
            WHEN is_exact THEN 0
            WHEN :is_unspaced AND strpos(search_name, :phrase) > 0 THEN 0.2
            WHEN strpos(' ' || search_name || ' ', ' ' || :phrase || ' ') > 0 THEN 0.2
            WHEN starts_with(search_name, :phrase) THEN 0.3
            WHEN strpos(search_name, :phrase) > 0 THEN 0.6
            WHEN search_terms @@ CAST(:name AS tsquery) THEN 1.2
            ELSE 1.8
        END AS cost
        FROM (
            SELECT {PLACE_COLUMNS_SQL}, search_name, search_terms,
                search_terms @@ CAST(:exact_name AS tsquery) AS is_exact,
                CASE WHEN lat + :lat IS NULL THEN 0 ELSE {DISTANCE_SQL} END AS distance_m
            FROM places WHERE {condition} LIMIT {candidate_limit}
        ) AS candidate
        WHERE {distance_range}
        ORDER BY cost, length(name) LIMIT :limit
    """


def _select_matches(*selects: str) -> TextualSelect:
    return text(f"""
        SELECT CAST((SELECT to_json(place) FROM (SELECT {PLACE_COLUMNS_SQL}) AS place) AS text)
            AS document, cost, is_exact
        FROM (({") UNION ALL (".join(selects)})) AS match
    """).columns(document=String, cost=Float, is_exact=Boolean)


# The subqueries hide their values from the planner. It then reuses one plan for every query, and
# does not take a small limit as a reason to read a large table sequentially.
# Text and cells are separate conditions, so that GIN can skip ahead in each by the other.
_BEST_IN_RING = _select_best_matches(
    f"{IS_LISTED_SQL} AND search_terms @@ (SELECT CAST(:any_field AS tsquery))"
    " AND search_terms @@ ring.cell_filter",
    "ring.candidate_limit",
    "distance_m >= ring.inner_radius_m AND distance_m < ring.outer_radius_m",
)
# The rings are scanned in order, and the LIMIT skips those that are not needed.
_BEST_IN_RINGS = f"""
    SELECT best.* FROM unnest(
        CAST(:cell_filters AS tsquery[]), CAST(:candidate_limits AS integer[]),
        CAST(:inner_radii_m AS float[]), CAST(:outer_radii_m AS float[])
    ) AS ring (cell_filter, candidate_limit, inner_radius_m, outer_radius_m),
    LATERAL ({_BEST_IN_RING}) AS best
    LIMIT :limit
"""
_BEST_EXACT_MATCHES = _select_best_matches(
    f"{IS_LISTED_SQL} AND search_terms @@ (SELECT CAST(:exact_name AS tsquery))",
    f"(SELECT {MAX_EXACT_MATCH_COUNT})",
)
_BEST_OWN_PLACES = _select_best_matches(
    "created_by = :viewer_id AND search_terms @@ CAST(:any_field AS tsquery)",
    "ALL",
)

# Besides the rings, the first scan finds exact names anywhere and the viewer's own places.
FIRST_SCAN = _select_matches(_BEST_IN_RINGS, _BEST_EXACT_MATCHES, _BEST_OWN_PLACES)
WIDER_SCAN = _select_matches(_BEST_IN_RINGS)


async def run_scan(
    session: Session,
    scan: TextualSelect,
    scope: SearchScope,
    filters: TextFilters,
    rings: Sequence[Ring],
) -> list[Match]:
    cell_filters = [build_cell_filter(scope.origin, ring.outer_radius_m) for ring in rings]
    lat, lng = scope.origin or (None, None)
    parameters = {
        **filters._asdict(),
        "is_unspaced": is_unspaced(filters.phrase),
        "viewer_id": scope.viewer_id,
        "lat": lat,
        "lng": lng,
        "limit": scope.limit,
        "cell_filters": cell_filters,
        "candidate_limits": [
            MAX_GLOBAL_CANDIDATE_COUNT if cell_filter == ANY_CELL else None
            for cell_filter in cell_filters
        ],
        "inner_radii_m": [ring.inner_radius_m for ring in rings],
        "outer_radii_m": [ring.outer_radius_m for ring in rings],
    }
    connection = await session.connection()
    result = await connection.execute(scan, parameters)
    return list(map(Match._make, result.all()))
