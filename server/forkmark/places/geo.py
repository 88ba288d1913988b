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


class Bounds(NamedTuple):
    """`east` is less than `west` if the area crosses the 180th meridian."""

    south: float
    north: float
    west: float
    east: float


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


def get_degree_spans(center: Position, radius_m: float) -> tuple[float, float]:
    """How many degrees of latitude and of longitude a circle extends from `center`."""
    lat_span = min(180, radius_m / METERS_PER_DEGREE)
    contains_pole = abs(center.lat) + lat_span >= 90
    if contains_pole:
        return lat_span, 180
    sine = math.sin(radius_m / EARTH_RADIUS_M) / math.cos(math.radians(center.lat))
    return lat_span, math.degrees(math.asin(min(1, sine)))


def get_circle_bounds(center: Position, radius_m: float) -> Bounds:
    lat_span, lng_span = get_degree_spans(center, radius_m)
    south, north = center.lat - lat_span, center.lat + lat_span
    if lng_span == 180:
        return Bounds(south, north, -180, 180)
    west = math.remainder(center.lng - lng_span, 360)
    east = math.remainder(center.lng + lng_span, 360)
    return Bounds(south, north, west, east)
