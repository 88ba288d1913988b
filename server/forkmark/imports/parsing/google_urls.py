"""Reads what a Google Maps URL says about its place."""

import re
from typing import NamedTuple
from urllib.parse import unquote_plus

import s2cell  # type: ignore[import-untyped]  # No py.typed.

from forkmark.places.geo import Position

_COORDINATES = r"(-?\d{1,3}(?:\.\d+)?)(?:,|%2C|!4d)(?:\+|%20)?(-?\d{1,3}(?:\.\d+)?)"
_MAPS_URL = re.compile(r"https?://(maps\.google\.|(www\.)?google\.[a-z.]+/maps)", re.IGNORECASE)
_PIN = re.compile(rf"(?:!3d|/search/|/place/|[?&](?:q|query)=){_COORDINATES}(?=$|[/?&!])")
_VIEWPORT_CENTER = re.compile(f"/@{_COORDINATES}")
_FEATURE_ID = re.compile(r"(?:!1s|ftid=)0x([0-9a-f]{1,16})(?::|%3A)0x([0-9a-f]{1,16})", re.I)
_CUSTOMER_ID = re.compile(r"[?&]cid=(\d{1,20})")
_NAME = re.compile(r"(?:/place/|[?&](?:q|query)=)([^/&?]+)")


class MapsLink(NamedTuple):
    name: str = ""
    position: Position | None = None
    approximate_position: Position | None = None
    google_id: str | None = None


def is_maps_url(url: str) -> bool:
    return _MAPS_URL.match(url) is not None


def parse_maps_url(url: str) -> MapsLink:
    if not is_maps_url(url):
        return MapsLink()
    approximate_position = _find_position(_VIEWPORT_CENTER, url)
    google_id = None
    if feature_id := _FEATURE_ID.search(url):
        cell_id, customer_id = (int(number, 16) for number in feature_id.groups())
        approximate_position = _decode_cell(cell_id) or approximate_position
        google_id = str(customer_id) if customer_id else None
    elif match := _CUSTOMER_ID.search(url):
        google_id = match[1]
    return MapsLink(_find_name(url), _find_position(_PIN, url), approximate_position, google_id)


def _find_name(url: str) -> str:
    match = _NAME.search(url)
    return unquote_plus(match[1]) if match and not re.fullmatch(_COORDINATES, match[1]) else ""


def _find_position(pattern: re.Pattern[str], url: str) -> Position | None:
    match = pattern.search(url)
    lat, lng = map(float, match.groups()) if match else (0, 0)
    return Position(lat, lng) if (lat or lng) and abs(lat) <= 90 and abs(lng) <= 180 else None


def _decode_cell(cell_id: int) -> Position | None:
    """The first half of a feature id is an S2 cell near the place. Google does not document it."""
    if not s2cell.cell_id_is_valid(cell_id):
        return None
    return Position(*s2cell.cell_id_to_lat_lon(cell_id))
