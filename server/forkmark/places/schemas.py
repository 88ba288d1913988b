from uuid import UUID

from forkmark.places.models import Category
from forkmark.schemas import ResponseModel


class PlaceResponse(ResponseModel):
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
    created_by: UUID | None
