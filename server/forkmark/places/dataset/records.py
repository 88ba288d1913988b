"""The rows of a dataset file, before and after validation."""

import re
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field, field_validator

from forkmark.places.geo import Position
from forkmark.places.models import USER_PROVIDER_PREFIX, Category
from forkmark.places.schemas import Address, Latitude, Longitude, PlaceName
from forkmark.schemas import Name, Text

_WEB_ADDRESS = re.compile(r"(https?://)?([\w-]+\.)+[\w-]+(:\d+)?([/?#]\S*)?", re.IGNORECASE)


class DatasetError(Exception):
    """The file as a whole is unreadable."""


class SourceRow(NamedTuple):
    # Where an operator finds the row, such as "line 12".
    location: str
    # The input of `PlaceRecord`.
    fields: dict[str, object]


class RejectedRow(NamedTuple):
    location: str
    reason: str


class ClosedPlace(NamedTuple):
    provider_id: str


ReaderItem = SourceRow | RejectedRow | ClosedPlace


def _collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def _get_first_value(values: str) -> str:
    """OpenStreetMap separates several values with semicolons."""
    return values.partition(";")[0].strip()


SingleLine = BeforeValidator(_collapse_whitespace)
FirstValue = Annotated[Text, SingleLine, AfterValidator(_get_first_value)]


class PlaceRecord(BaseModel):
    provider_id: Annotated[Name, Field(max_length=200)]
    name: Annotated[PlaceName, SingleLine]
    lat: Latitude
    lng: Longitude
    address: Annotated[Address, SingleLine] = ""
    city: Annotated[Text, Field(max_length=200), SingleLine] = ""
    country_code: str = ""
    category: Category
    website: FirstValue = ""
    phone: FirstValue = ""

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)

    @property
    def source(self) -> str:
        """The prefix of `provider_id`, such as "osm"."""
        return self.provider_id.rpartition(":")[0].partition(":")[0]

    @field_validator("provider_id")
    @classmethod
    def reject_reserved_prefix(cls, provider_id: str) -> str:
        if provider_id.startswith(USER_PROVIDER_PREFIX):
            raise ValueError(f"the prefix {USER_PROVIDER_PREFIX!r} is reserved")
        return provider_id

    @field_validator("country_code")
    @classmethod
    def normalize_country_code(cls, country_code: str) -> str:
        return country_code.strip().upper()

    @field_validator("website")
    @classmethod
    def normalize_website(cls, website: str) -> str:
        """The app opens this URL, so anything but a web address is dropped."""
        match = _WEB_ADDRESS.fullmatch(website)
        if match is None:
            return ""
        return website if match[1] else f"http://{website}"
