"""Google's Saved Places.json and Reviews.json, in both layouts, and Mapstr's GeoJSON."""

import colorsys
import re
from datetime import UTC, datetime
from typing import Any

from pydantic import AliasChoices, AliasPath, BaseModel, Field

from forkmark.imports.parsing.errors import enforce_row_limit, locate_errors
from forkmark.imports.parsing.rows import create_row, join_paragraphs
from forkmark.imports.records import ParsedFile, SourceRow, SourceTag, SourceVisit
from forkmark.places.categories import find_category
from forkmark.places.geo import Position, create_position
from forkmark.places.models import Category
from forkmark.saved_places.models import RatingScale, SavedPlaceStatus
from forkmark.tags.models import TagColor

# Deep enough for properties.location.geo_coordinates.
MAX_KEY_DEPTH = 4
HUE_DEGREES = {
    0: TagColor.RED,
    30: TagColor.ORANGE,
    55: TagColor.YELLOW,
    120: TagColor.GREEN,
    175: TagColor.TEAL,
    225: TagColor.BLUE,
    280: TagColor.PURPLE,
    325: TagColor.PINK,
    360: TagColor.RED,
}


def _read_property(*paths: str, default: object = None) -> Any:
    """A field that takes the first of the dotted `paths` that the feature's properties have."""
    choices = [AliasPath("properties", *path.split(".")) for path in paths]
    return Field(default, validation_alias=AliasChoices(*choices))


class _Tag(BaseModel):
    name: str
    color: str | None = None


class _Feature(BaseModel, str_strip_whitespace=True, coerce_numbers_to_str=True):
    coordinates: list[float] = Field([], validation_alias=AliasPath("geometry", "coordinates"))
    name: str = _read_property(
        "location.name", "location.businessname", "title", "name", default=""
    )
    address: str = _read_property("location.address", "address", default="")
    country_code: str = _read_property("location.countrycode", default="")
    latitude: float | None = _read_property("location.geocoordinates.latitude", "location.latitude")
    longitude: float | None = _read_property(
        "location.geocoordinates.longitude", "location.longitude"
    )
    url: str = _read_property("googlemapsurl", default="")
    date: datetime | None = _read_property("date", "published")
    comment: str | None = _read_property("usercomment")
    note: str | None = _read_property("note")
    description: str | None = _read_property("description")
    icon: str = _read_property("icon", "category", default="")
    tags: list[_Tag | str] = _read_property("tags", default=[])
    rating: int | None = _read_property("fivestarratingpublished", "starrating")
    review: str | None = _read_property("reviewtextpublished", "reviewcomment")

    def get_position(self) -> Position | None:
        match self.coordinates:
            case [lng, lat, *_] if lat or lng:
                return Position(lat, lng)
        return create_position(self.latitude, self.longitude)

    def list_tags(self) -> list[_Tag]:
        tags = [_Tag(name=tag) if isinstance(tag, str) else tag for tag in self.tags]
        return [tag for tag in tags if tag.name.strip()]


def parse_geojson(features: list[Any]) -> ParsedFile:
    enforce_row_limit(len(features))
    rows, tags = [], {}
    for number, value in enumerate(features, 1):
        with locate_errors(f"Place {number}"):
            feature = _Feature.model_validate(_normalize_keys(value, MAX_KEY_DEPTH))
            rows.append(_convert_feature(feature))
            for tag in feature.list_tags():
                if color := _find_tag_color(tag.color or ""):
                    tags[tag.name] = SourceTag(name=tag.name, color=color)
    return ParsedFile(rows, tags=list(tags.values()))


def _normalize_keys(value: object, depth: int) -> object:
    """Gives "Google Maps URL" and "google_maps_url" one spelling, and leaves out nulls."""
    if not isinstance(value, dict) or depth == 0:
        return value
    return {
        re.sub("[ _]", "", key).lower(): _normalize_keys(child, depth - 1)
        for key, child in value.items()
        if child not in (None, "")
    }


def _convert_feature(feature: _Feature) -> SourceRow:
    timestamp = feature.date and feature.date.replace(tzinfo=feature.date.tzinfo or UTC)
    visits = []
    if feature.rating is not None or feature.review:
        visit = SourceVisit(
            visited_on=timestamp.date() if timestamp else None,
            rating=feature.rating or None,
            rating_scale=RatingScale.FIVE if feature.rating else None,
            note=feature.review,
            created_at=timestamp,
        )
        visits.append(visit)
    return create_row(
        feature.name,
        feature.address,
        feature.get_position(),
        feature.url,
        country_code=feature.country_code.upper(),
        category=find_category([feature.icon]) or Category.OTHER,
        status=SavedPlaceStatus.VISITED if visits else SavedPlaceStatus.WISHLIST,
        note=join_paragraphs(feature.comment, feature.note, feature.description),
        visits=visits,
        tag_names=[tag.name for tag in feature.list_tags()],
        created_at=timestamp,
    )


def _find_tag_color(hex_color: str) -> TagColor | None:
    if not re.fullmatch("#[0-9a-fA-F]{6}", hex_color):
        return None
    hue, _saturation, _value = colorsys.rgb_to_hsv(*bytes.fromhex(hex_color[1:]))
    return HUE_DEGREES[min(HUE_DEGREES, key=lambda degrees: abs(degrees - 360 * hue))]
