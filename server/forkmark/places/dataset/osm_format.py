"""Reads OpenStreetMap extracts."""

from collections.abc import Iterable, Iterator, Mapping
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from osmium.osm import Area, Location, Node, Way

from forkmark.places.categories import find_category
from forkmark.places.dataset.records import (
    ClosedPlace,
    DatasetError,
    ReaderItem,
    RejectedRow,
    SourceRow,
)
from forkmark.places.models import Category

# A place has one of these tags. With several, the first one decides its category.
_VALUES_BY_KEY = {
    "amenity": "restaurant cafe fast_food food_court ice_cream bar pub biergarten nightclub "
    "marketplace",
    "shop": "bakery pastry confectionery chocolate ice_cream",
    "craft": "brewery winery distillery",
    "tourism": "museum",
    "leisure": "park",
}
PLACE_TAGS = [(key, value) for key, values in _VALUES_BY_KEY.items() for value in values.split()]
CLOSED_PLACE_TAGS = [
    (f"{prefix}:{key}", value) for prefix in ("disused", "was") for key, value in PLACE_TAGS
]
# Only for these values does the `cuisine` tag override the category.
_VALUES_REFINED_BY_CUISINE = {"restaurant", "cafe", "fast_food"}
_COUNTRIES_WITH_NUMBER_FIRST = {"AU", "CA", "FR", "GB", "IE", "NZ", "US"}


def count_rows(_path: Path) -> None:
    """Counting would take as long as reading."""


def read_rows(path: Path) -> Iterator[ReaderItem]:
    tag_filter = osmium.filter.TagFilter(*PLACE_TAGS, *CLOSED_PLACE_TAGS)
    # Ways need the positions of all nodes. A file holds them, since a country's exceed memory.
    with TemporaryDirectory() as directory:
        try:
            processor = (
                osmium.FileProcessor(path)
                .with_locations(f"sparse_file_array,{directory}/nodes")
                .with_areas(tag_filter)
                .with_filter(tag_filter)
            )
            for element in processor:
                if isinstance(element, Node | Way | Area) and (item := _read_element(element)):
                    yield item
        except RuntimeError as error:
            raise DatasetError(f"not a valid OpenStreetMap file: {error}") from None


def _read_element(element: Node | Way | Area) -> ReaderItem | None:
    tags = dict(element.tags)
    if "name" not in tags:
        return None
    if isinstance(element, Node):
        return _create_item(f"osm:n{element.id}", tags, [element.location])
    if isinstance(element, Way):
        return _create_item(f"osm:w{element.id}", tags, (node.location for node in element.nodes))
    if element.from_way():
        return None
    outline = (node.location for ring in element.outer_rings() for node in ring)
    return _create_item(f"osm:r{element.orig_id()}", tags, outline)


def _create_item(
    provider_id: str, tags: Mapping[str, str], locations: Iterable[Location]
) -> ReaderItem:
    value = next((value for key, value in PLACE_TAGS if tags.get(key) == value), None)
    if value is None or tags.get("disused") == "yes" or tags.get("opening_hours") == "closed":
        return ClosedPlace(provider_id)
    valid_locations = [location for location in locations if location.valid()]
    if not valid_locations:
        return RejectedRow(provider_id, "has no position within this extract")
    fields: dict[str, object] = {
        "provider_id": provider_id,
        "name": tags["name"],
        "lat": _get_midpoint([location.lat for location in valid_locations]),
        "lng": _get_midpoint([location.lon for location in valid_locations]),
        "address": _format_address(tags),
        "city": tags.get("addr:city", ""),
        "country_code": tags.get("addr:country", ""),
        "category": _get_category(value, tags),
        "website": tags.get("website") or tags.get("contact:website", ""),
        "phone": tags.get("phone") or tags.get("contact:phone", ""),
    }
    return SourceRow(provider_id, fields)


def _get_midpoint(coordinates: list[float]) -> float:
    return round((min(coordinates) + max(coordinates)) / 2, 6)


def _get_category(value: str, tags: Mapping[str, str]) -> Category | None:
    cuisines = tags.get("cuisine", "").replace(",", ";").split(";")
    if value not in _VALUES_REFINED_BY_CUISINE:
        return find_category([value])
    if "only" in (tags.get("diet:vegetarian"), tags.get("diet:vegan")):
        cuisines.append("vegetarian")
    return find_category([*cuisines, value])


def _format_address(tags: Mapping[str, str]) -> str:
    if "addr:street" not in tags:
        return tags.get("addr:full", "")
    parts = [tags["addr:street"], tags.get("addr:housenumber", "")]
    if tags.get("addr:country") in _COUNTRIES_WITH_NUMBER_FIRST:
        parts.reverse()
    return " ".join(parts)
