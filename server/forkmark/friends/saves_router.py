from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from forkmark.database import SessionDep
from forkmark.friends import saves
from forkmark.friends.dependencies import SocialUser
from forkmark.friends.schemas import (
    FriendContextCollection,
    FriendPlaceCollection,
    FriendRatingCollection,
    FriendSavedPlaceCollection,
    MapBounds,
)
from forkmark.friends.visibility import get_friend
from forkmark.sync.snapshots import create_collection_response

router = APIRouter(prefix="/friends", tags=["friends"])


@router.get("/ratings", response_model=FriendRatingCollection)
async def list_friend_ratings(place_id: UUID, session: SessionDep, user: SocialUser) -> Response:
    """Every friend who has saved the place, best rating first."""
    return create_collection_response(await saves.read_friend_ratings(session, user.id, place_id))


@router.get("/context", response_model=FriendContextCollection)
async def list_place_contexts(
    place_ids: Annotated[list[UUID], Query(max_length=100)], session: SessionDep, user: SocialUser
) -> Response:
    """One item for each of `place_ids` that a friend has saved."""
    return create_collection_response(await saves.read_place_contexts(session, user.id, place_ids))


@router.get("/places", response_model=FriendPlaceCollection)
async def list_friend_places(
    bounds: Annotated[MapBounds, Query()], session: SessionDep, user: SocialUser
) -> Response:
    """The 200 places in an area that the most friends have saved."""
    return create_collection_response(await saves.read_map_places(session, user.id, bounds))


@router.get("/{user_id}/saved-places", response_model=FriendSavedPlaceCollection)
async def list_friend_saved_places(
    user_id: UUID, session: SessionDep, user: SocialUser
) -> Response:
    friend = await get_friend(session, user.id, user_id)
    return create_collection_response(await saves.read_friend_saved_places(session, friend))
