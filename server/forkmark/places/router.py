from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.errors import InvalidInputError
from forkmark.places import cities, nearby, user_places
from forkmark.places.geo import MAX_DISTANCE_M, Position, create_position
from forkmark.places.regions import format_region
from forkmark.places.schemas import (
    INCOMPLETE_POSITION_MESSAGE,
    AreaResponse,
    CityCollection,
    CityMatch,
    CityResponse,
    Latitude,
    Longitude,
    PlaceCollection,
    PlaceCreate,
    PlacePatch,
    PlaceResponse,
    QueryText,
)
from forkmark.places.search import service as search
from forkmark.places.visibility import get_visible_place
from forkmark.sync.idempotency import MULTI_USER_WRITE, REPEATED_WRITE_RESPONSES, WritingUser

router = APIRouter(prefix="/places", tags=["places"])


@router.get("/search")
async def search_places(
    q: QueryText,
    session: SessionDep,
    user: CurrentUser,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
    limit: Annotated[int, Query(ge=1, le=50)] = search.DEFAULT_LIMIT,
) -> PlaceCollection:
    """The dataset's places and the caller's own, best first. A position favours nearby ones."""
    if (lat is None) != (lng is None):
        raise InvalidInputError("invalid_input", INCOMPLETE_POSITION_MESSAGE)
    origin = create_position(lat, lng)
    places = await search.search_places(session, user.id, q, origin=origin, limit=limit)
    return PlaceCollection(items=places)


@router.get("/nearby")
async def list_nearby_places(
    lat: Latitude,
    lng: Longitude,
    session: SessionDep,
    _user: CurrentUser,
    radius_m: Annotated[float | None, Query(ge=0, allow_inf_nan=False)] = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> PlaceCollection:
    """The dataset's places, nearest first. Without `radius_m`, at any distance."""
    radius_m = MAX_DISTANCE_M if radius_m is None else radius_m
    places = await nearby.list_nearby_places(session, Position(lat, lng), radius_m, limit)
    return PlaceCollection(items=places)


@router.get("/area")
async def describe_area(
    lat: Latitude, lng: Longitude, session: SessionDep, _user: CurrentUser
) -> AreaResponse:
    """The city at a position, and whether the dataset covers its surroundings."""
    position = Position(lat, lng)
    city = await cities.find_city_at(session, position)
    return AreaResponse(
        city=CityResponse(name=city.name, country_code=city.country_code, **city.position._asdict())
        if city
        else None,
        has_places=await nearby.has_places_nearby(session, position),
    )


@router.get("/cities")
async def search_cities(q: QueryText, session: SessionDep, _user: CurrentUser) -> CityCollection:
    """The cities with a name, in any language, that starts with `q`."""
    return CityCollection(
        items=[
            CityMatch(
                name=city.name,
                country_code=city.country_code,
                lat=city.lat,
                lng=city.lng,
                region=format_region(city.country_code, city.region_code),
                population=city.population,
            )
            for city in await cities.search_cities(session, q)
        ]
    )


@router.post("", status_code=201, responses=REPEATED_WRITE_RESPONSES)
async def create_place(body: PlaceCreate, session: SessionDep, user: WritingUser) -> PlaceResponse:
    return PlaceResponse.model_validate(await user_places.create_user_place(session, user, body))


@router.get("/{place_id}")
async def get_place(place_id: UUID, session: SessionDep, user: CurrentUser) -> PlaceResponse:
    return PlaceResponse.model_validate(await get_visible_place(session, user.id, place_id))


@router.patch("/{place_id}", dependencies=MULTI_USER_WRITE, responses=REPEATED_WRITE_RESPONSES)
async def update_place(
    place_id: UUID, patch: PlacePatch, session: SessionDep, user: CurrentUser
) -> PlaceResponse:
    """Edit a place that the caller added. Null for both coordinates removes its position."""
    place = await user_places.update_user_place(session, user, place_id, patch)
    return PlaceResponse.model_validate(place)
