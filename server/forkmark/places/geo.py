"""Positions and great-circle distances, in Python and in SQL."""

import math
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_000
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)
MAX_DISTANCE_M = math.pi * EARTH_RADIUS_M

# `get_distance_m` from the parameters :lat and :lng to a row's `lat` and `lng` columns.
DISTANCE_SQL = f"""
    {2 * EARTH_RADIUS_M} * asin(sqrt(least(1,
        sin(radians(lat - :lat) / 2) ^ 2
        + cos(radians(lat)) * cos(radians(:lat)) * sin(radians(lng - :lng) / 2) ^ 2
    )))
"""


class Position(NamedTuple):
    lat: float
    lng: float


def create_position(lat: float | None, lng: float | None) -> Position | None:
    return None if lat is None or lng is None else Position(lat, lng)


def get_distance_m(start: Position, end: Position) -> float:
    haversine = (
        math.sin(math.radians(end.lat - start.lat) / 2) ** 2
        + math.cos(math.radians(start.lat))
        * math.cos(math.radians(end.lat))
        * math.sin(math.radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(1, haversine)))
