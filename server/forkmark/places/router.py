from uuid import UUID

from fastapi import APIRouter

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.places.schemas import PlaceResponse
from forkmark.places.visibility import get_visible_place

router = APIRouter(prefix="/places", tags=["places"])


@router.get("/{place_id}")
async def get_place(place_id: UUID, session: SessionDep, user: CurrentUser) -> PlaceResponse:
    return PlaceResponse.model_validate(await get_visible_place(session, user.id, place_id))
