"""The dataset's places around a point."""

import math

from sqlalchemy import text

from forkmark.database import Session
from forkmark.places.geo import DISTANCE_SQL, Position
from forkmark.places.models import IS_LISTED_SQL, create_map_point_sql
from forkmark.places.schemas import PLACE_COLUMNS_SQL, PlaceResponse

COVERAGE_RADIUS_M = 25_000

# The index is flat, so it is searched twice: the second centre is shifted by 360 degrees, to lie
# beside the places across the 180th meridian.
_NEAREST_PLACES = text(f"""
    SELECT DISTINCT {PLACE_COLUMNS_SQL}, {DISTANCE_SQL} AS distance_m
    FROM unnest(CAST(:center_lngs AS float[])) AS center_lng, LATERAL (
        SELECT {PLACE_COLUMNS_SQL} FROM places WHERE {IS_LISTED_SQL}
        ORDER BY {create_map_point_sql()} <-> {create_map_point_sql(":lat", "center_lng")}
        LIMIT :limit
    ) AS candidate
    WHERE {DISTANCE_SQL} <= :radius_m
    ORDER BY distance_m LIMIT :limit
""")


async def list_nearby_places(
    session: Session, center: Position, radius_m: float, limit: int
) -> list[PlaceResponse]:
    """The `limit` places that a map shows closest to `center`, nearest first."""
    center_lngs = [center.lng, center.lng - math.copysign(360, center.lng)]
    parameters = {"center_lngs": center_lngs, "radius_m": radius_m, "limit": limit}
    connection = await session.connection()
    rows = await connection.execute(_NEAREST_PLACES, center._asdict() | parameters)
    return [PlaceResponse.model_validate(row) for row in rows]


async def has_places_nearby(session: Session, center: Position) -> bool:
    return bool(await list_nearby_places(session, center, COVERAGE_RADIUS_M, limit=1))
