"""The SQL that finds and scores the matches of a query."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text

from forkmark.database import Session
from forkmark.places.geo import DISTANCE_SQL, Position
from forkmark.places.models import IS_LISTED_SQL
from forkmark.places.schemas import PLACE_COLUMNS_SQL, PlaceResponse
from forkmark.places.search.filters import TextFilters, restrict_to_circle

# How many rows a scan without a grid cell scores. More matches than this are all far away.
MAX_GLOBAL_CANDIDATE_COUNT = 500
MAX_NAMESAKE_COUNT = 20


class Ring(NamedTuple):
    """The points whose distance from the origin is at least the first radius, below the second."""

    inner_radius_m: float
    outer_radius_m: float


class Match(NamedTuple):
    place: PlaceResponse
    # Lower is better. An exact name costs ln(1 + kilometres), and each weaker match adds to that.
    cost: float
    is_exact: bool


@dataclass(frozen=True)
class Scope:
    viewer_id: UUID
    origin: Position | None
    radius_m: float
    limit: int


def _select_best(condition: str, candidate_limit: str, distance_range: str) -> str:
    return f"""
        SELECT {PLACE_COLUMNS_SQL}, is_exact, ln(1 + distance_m / 1000) + penalty AS cost
        FROM (
            SELECT {PLACE_COLUMNS_SQL},
                CASE WHEN lat + :lat IS NULL THEN 0 ELSE {DISTANCE_SQL} END AS distance_m,
                search_terms @@ CAST(:exact_name AS tsquery) AS is_exact,
                CASE
                    WHEN search_terms @@ CAST(:exact_name AS tsquery) THEN 0
                    WHEN starts_with(search_name, :phrase) THEN 0.3
                    WHEN strpos(search_name, :phrase) > 0 THEN 0.6
                    WHEN search_terms @@ CAST(:name AS tsquery) THEN 1.2
                    ELSE 1.8
                END AS penalty
            FROM places WHERE {condition} LIMIT {candidate_limit}
        ) AS candidate
        WHERE {distance_range}
        ORDER BY cost, length(name) LIMIT :limit
    """


_BEST_IN_RING = _select_best(
    f"{IS_LISTED_SQL} AND search_terms @@ ring.filter",
    "ring.candidate_limit",
    "distance_m >= ring.inner_radius_m AND distance_m < ring.outer_radius_m",
)
_BEST_NAMESAKES = _select_best(
    f"{IS_LISTED_SQL} AND search_terms @@ (SELECT CAST(:exact_name AS tsquery))",
    str(MAX_NAMESAKE_COUNT),
    "distance_m < :radius_m",
)
_BEST_OWN_PLACES = _select_best(
    "created_by = :viewer_id AND search_terms @@ CAST(:any_field AS tsquery)",
    "ALL",
    "distance_m < :radius_m",
)
# The rings are scanned in order, and the LIMIT skips those that are not needed.
_RINGS = f"""
    SELECT best.* FROM unnest(
        CAST(:ring_filters AS tsquery[]), CAST(:candidate_limits AS integer[]),
        CAST(:inner_radii_m AS float[]), CAST(:outer_radii_m AS float[])
    ) AS ring (filter, candidate_limit, inner_radius_m, outer_radius_m),
    LATERAL ({_BEST_IN_RING}) AS best
    LIMIT :limit
"""
_MATCHES = text(f"({_RINGS}) UNION ALL ({_BEST_NAMESAKES}) UNION ALL ({_BEST_OWN_PLACES})")


async def find_matches(
    session: Session, scope: Scope, phrase: str, filters: TextFilters, rings: Sequence[Ring]
) -> list[Match]:
    """The best matches in `rings`, the places named `phrase` anywhere, and the viewer's own."""
    ring_filters = [
        restrict_to_circle(filters.any_field, scope.origin, ring.outer_radius_m)
        if scope.origin
        else filters.any_field
        for ring in rings
    ]
    lat, lng = scope.origin or (None, None)
    connection = await session.connection()
    result = await connection.execute(
        _MATCHES,
        {
            "viewer_id": scope.viewer_id,
            "lat": lat,
            "lng": lng,
            "radius_m": scope.radius_m,
            "limit": scope.limit,
            "phrase": phrase,
            "any_field": filters.any_field,
            "name": filters.name,
            "exact_name": filters.exact_name,
            "ring_filters": ring_filters,
            "candidate_limits": [
                MAX_GLOBAL_CANDIDATE_COUNT if ring_filter == filters.any_field else None
                for ring_filter in ring_filters
            ],
            "inner_radii_m": [ring.inner_radius_m for ring in rings],
            "outer_radii_m": [ring.outer_radius_m for ring in rings],
        },
    )
    return [Match(PlaceResponse.model_validate(row), row.cost, row.is_exact) for row in result]
