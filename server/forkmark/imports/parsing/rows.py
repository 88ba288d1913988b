"""The rules that the CSV and GeoJSON parsers share."""

from typing import Any

from forkmark.imports.parsing.google_urls import parse_maps_url
from forkmark.imports.records import SourceRow
from forkmark.places.geo import Position

PIN_NAME = "Dropped pin"
UNKNOWN_NAME = "Unnamed place"


def create_row(
    name: str, address: str, position: Position | None, url: str, **fields: Any
) -> SourceRow:
    """A row that takes what it lacks from `url`. Exports write 0,0 for an unknown position."""
    link = parse_maps_url(url)
    if position is None or position == (0, 0):
        position = link.position
    name = " ".join(name.split() or link.name.split())
    return SourceRow(
        name=name or address or (PIN_NAME if position else UNKNOWN_NAME),
        address=address,
        lat=position.lat if position else None,
        lng=position.lng if position else None,
        approximate_position=link.approximate_position,
        google_id=link.google_id,
        **fields,
    )


def join_paragraphs(*texts: str | None) -> str | None:
    return "\n\n".join(dict.fromkeys(filter(None, texts))) or None
