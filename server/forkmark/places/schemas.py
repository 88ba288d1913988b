from typing import Annotated, Self
from uuid import UUID

from pydantic import MISSING, AfterValidator, BaseModel, Field, StringConstraints, model_validator

from forkmark.places.models import Category
from forkmark.schemas import Collection, Name, ResponseModel, Text
from forkmark.sync.conflicts import TimedWrite

MAX_QUERY_LENGTH = 200
INCOMPLETE_POSITION_MESSAGE = "A position needs both a latitude and a longitude."
# About 0.1 mm.
MIN_NONZERO_DEGREES = 1e-9


def _prevent_underflow(degrees: float) -> float:
    """PostgreSQL raises an error where a step of the distance formula underflows to zero."""
    return degrees if abs(degrees) >= MIN_NONZERO_DEGREES else 0.0


_NO_UNDERFLOW = AfterValidator(_prevent_underflow)

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False), _NO_UNDERFLOW]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False), _NO_UNDERFLOW]
PlaceName = Annotated[Name, StringConstraints(max_length=200)]
Address = Annotated[Text, StringConstraints(strip_whitespace=True, max_length=300)]
QueryText = Annotated[Text, StringConstraints(min_length=1, max_length=MAX_QUERY_LENGTH)]


class OptionalPosition(BaseModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        is_supplied = ("lat" in self.model_fields_set, "lng" in self.model_fields_set)
        if (self.lat is None) != (self.lng is None) or is_supplied[0] != is_supplied[1]:
            raise ValueError(INCOMPLETE_POSITION_MESSAGE)
        return self


class PlaceCreate(TimedWrite, OptionalPosition):
    id: UUID
    name: PlaceName
    category: Category
    address: Address = ""


class PlacePatch(TimedWrite, OptionalPosition):
    name: PlaceName | MISSING = MISSING
    category: Category | MISSING = MISSING
    address: Address | MISSING = MISSING


class PlaceResponse(ResponseModel):
    """Omits the creator: a user-created place can reach people who may not see that user."""

    id: UUID
    provider_id: str
    name: str
    lat: float | None
    lng: float | None
    address: str
    city: str
    country_code: str
    category: Category
    website: str | None
    phone: str | None


PLACE_COLUMNS_SQL = ", ".join(PlaceResponse.model_fields)


class PlaceCollection(Collection[PlaceResponse]):
    pass


class CityResponse(ResponseModel):
    name: str
    country_code: str
    lat: float
    lng: float


class CityMatch(CityResponse):
    region: str = Field(description="The country, after the state in the US.")
    population: int


class CityCollection(Collection[CityMatch]):
    pass


class AreaResponse(ResponseModel):
    city: CityResponse | None
    has_places: bool = Field(description="Whether the dataset has a place within 25 km.")
