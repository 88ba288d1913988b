from fastapi import APIRouter, Response
from sqlalchemy import Text, cast
from sqlmodel import col, select

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.places.models import Place
from forkmark.places.schemas import PlaceCollection, PlaceResponse
from forkmark.sync.snapshots import (
    SNAPSHOT_RESPONSES,
    IfNoneMatch,
    build_json_object,
    create_small_snapshot_response,
)

router = APIRouter(tags=["places"])

_DOCUMENT = cast(build_json_object(PlaceResponse, Place), Text)


@router.get("/custom-places", response_model=PlaceCollection, responses=SNAPSHOT_RESPONSES)
async def list_custom_places(
    session: SessionDep, user: CurrentUser, if_none_match: IfNoneMatch = None
) -> Response:
    """The places that the caller added, saved or not, which the app searches while offline."""
    statement = select(_DOCUMENT).where(Place.created_by == user.id).order_by(col(Place.id))
    documents = (await session.exec(statement)).all()
    return await create_small_snapshot_response(documents, if_none_match)
