from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.saved_places import service, visits
from forkmark.saved_places.documents import read_saved_place_document, read_saved_place_documents
from forkmark.saved_places.schemas import (
    SavedPlaceCollection,
    SavedPlaceCreate,
    SavedPlacePatch,
    SavedPlaceResponse,
    VisitCreate,
    VisitPatch,
)
from forkmark.sync.conflicts import TimedWrite
from forkmark.sync.idempotency import REPEATED_WRITE_RESPONSES, WritingUser
from forkmark.sync.snapshots import (
    SNAPSHOT_RESPONSES,
    IfNoneMatch,
    create_json_response,
    create_snapshot_response,
)

router = APIRouter(tags=["saved places"])


@router.get("/saved-places", response_model=SavedPlaceCollection, responses=SNAPSHOT_RESPONSES)
async def list_saved_places(
    session: SessionDep, user: CurrentUser, if_none_match: IfNoneMatch = None
) -> Response:
    return await create_snapshot_response(
        user.snapshot_revision,
        if_none_match,
        lambda: read_saved_place_documents(session, user.id),
    )


@router.post(
    "/saved-places",
    status_code=201,
    response_model=SavedPlaceResponse,
    responses={
        200: {"model": SavedPlaceResponse, "description": "The place was already saved."},
        **REPEATED_WRITE_RESPONSES,
    },
)
async def save_place(body: SavedPlaceCreate, session: SessionDep, user: WritingUser) -> Response:
    saved_place, is_created = await service.save_place(session, user, body)
    document = await read_saved_place_document(session, saved_place)
    return create_json_response(document, 201 if is_created else 200)


@router.patch(
    "/saved-places/{place_id}",
    response_model=SavedPlaceResponse,
    responses=REPEATED_WRITE_RESPONSES,
)
async def update_saved_place(
    place_id: UUID, patch: SavedPlacePatch, session: SessionDep, user: WritingUser
) -> Response:
    saved_place = await service.update_saved_place(session, user, place_id, patch)
    return create_json_response(await read_saved_place_document(session, saved_place))


@router.delete("/saved-places/{place_id}", status_code=204)
async def remove_saved_place(
    place_id: UUID, removal: Annotated[TimedWrite, Query()], session: SessionDep, user: WritingUser
) -> None:
    await service.remove_saved_place(session, user, place_id, removal)


@router.post(
    "/visits",
    status_code=201,
    response_model=SavedPlaceResponse,
    responses=REPEATED_WRITE_RESPONSES,
)
async def log_visit(body: VisitCreate, session: SessionDep, user: WritingUser) -> Response:
    saved_place = await visits.log_visit(session, user, body)
    return create_json_response(await read_saved_place_document(session, saved_place), 201)


@router.patch(
    "/visits/{visit_id}", response_model=SavedPlaceResponse, responses=REPEATED_WRITE_RESPONSES
)
async def update_visit(
    visit_id: UUID, patch: VisitPatch, session: SessionDep, user: WritingUser
) -> Response:
    saved_place = await visits.update_visit(session, user, visit_id, patch)
    return create_json_response(await read_saved_place_document(session, saved_place))


@router.delete(
    "/visits/{visit_id}", response_model=SavedPlaceResponse, responses=REPEATED_WRITE_RESPONSES
)
async def delete_visit(
    visit_id: UUID, removal: Annotated[TimedWrite, Query()], session: SessionDep, user: WritingUser
) -> Response:
    saved_place = await visits.delete_visit(session, user, visit_id, removal)
    return create_json_response(await read_saved_place_document(session, saved_place))
