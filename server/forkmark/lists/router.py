from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.lists import items, links, members, page, previews, service
from forkmark.lists.documents import ListReader
from forkmark.lists.schemas import (
    ListCollection,
    ListCreate,
    ListInvitationCreate,
    ListItemCreate,
    ListItemMove,
    ListPatch,
    ListPreviewCollection,
    ListResponse,
    ShareLinkRequest,
)
from forkmark.notifications.models import Resolution
from forkmark.pages.rendering import PublicUrl
from forkmark.sync.conflicts import TimedWrite
from forkmark.sync.idempotency import REPEATED_WRITE_RESPONSES, WritingUser
from forkmark.sync.snapshots import (
    SNAPSHOT_RESPONSES,
    IfNoneMatch,
    create_json_response,
    create_snapshot_response,
)

# The route options of every write that answers with the whole list.
LIST_WRITE: dict[str, Any] = {"response_model": ListResponse, "responses": REPEATED_WRITE_RESPONSES}

router = APIRouter(tags=["lists"])
router.include_router(page.router)


async def create_list_reader(
    session: SessionDep, user: CurrentUser, public_url: PublicUrl
) -> ListReader:
    return ListReader(session, user.id, public_url)


async def create_write_reader(
    session: SessionDep, user: WritingUser, public_url: PublicUrl
) -> ListReader:
    """Shares the route's `WritingUser`. `CurrentUser` would read the user a second time."""
    return ListReader(session, user.id, public_url)


Reader = Annotated[ListReader, Depends(create_list_reader, scope="function")]
WriteReader = Annotated[ListReader, Depends(create_write_reader, scope="function")]
Removal = Annotated[TimedWrite, Query()]


@router.get("/lists", response_model=ListCollection, responses=SNAPSHOT_RESPONSES)
async def list_lists(reader: Reader, if_none_match: IfNoneMatch = None) -> Response:
    revision = await reader.read_snapshot_revision()
    return await create_snapshot_response(revision, if_none_match, reader.read_snapshot_documents)


@router.post("/lists", status_code=201, **LIST_WRITE)
async def create_list(
    body: ListCreate, session: SessionDep, user: WritingUser, reader: WriteReader
) -> Response:
    await service.create_list(session, user, body)
    return create_json_response(await reader.read_document(body.id), 201)


@router.get("/lists/{list_id}", response_model=ListResponse)
async def get_list(list_id: UUID, reader: Reader) -> Response:
    return create_json_response(await reader.read_document(list_id))


@router.patch("/lists/{list_id}", **LIST_WRITE)
async def update_list(
    list_id: UUID, patch: ListPatch, session: SessionDep, user: WritingUser, reader: WriteReader
) -> Response:
    await service.update_list(session, user, list_id, patch)
    return create_json_response(await reader.read_document(list_id))


@router.delete("/lists/{list_id}", status_code=204)
async def delete_list(
    list_id: UUID, removal: Removal, session: SessionDep, user: WritingUser
) -> None:
    await service.delete_list(session, user, list_id, removal)


@router.post("/lists/{list_id}/items", status_code=201, **LIST_WRITE)
async def add_list_item(
    list_id: UUID, body: ListItemCreate, session: SessionDep, user: WritingUser, reader: WriteReader
) -> Response:
    await items.add_item(session, user, list_id, body)
    return create_json_response(await reader.read_document(list_id), 201)


@router.delete("/lists/{list_id}/items/{place_id}", **LIST_WRITE)
async def remove_list_item(
    list_id: UUID,
    place_id: UUID,
    removal: Removal,
    session: SessionDep,
    user: WritingUser,
    reader: WriteReader,
) -> Response:
    await items.remove_item(session, user, list_id, place_id, removal)
    return create_json_response(await reader.read_document(list_id))


@router.put("/lists/{list_id}/items/{place_id}/position", **LIST_WRITE)
async def move_list_item(
    list_id: UUID,
    place_id: UUID,
    move: ListItemMove,
    session: SessionDep,
    user: WritingUser,
    reader: WriteReader,
) -> Response:
    await items.move_item(session, user, list_id, place_id, move)
    return create_json_response(await reader.read_document(list_id))


@router.post("/lists/{list_id}/members", **LIST_WRITE)
async def invite_list_members(
    list_id: UUID,
    body: ListInvitationCreate,
    session: SessionDep,
    user: WritingUser,
    reader: WriteReader,
) -> Response:
    await members.invite_friends(session, user, list_id, body.user_ids)
    return create_json_response(await reader.read_document(list_id))


@router.delete("/lists/{list_id}/members/{user_id}", status_code=204)
async def remove_list_member(
    list_id: UUID, user_id: UUID, session: SessionDep, user: WritingUser
) -> None:
    await members.remove_member(session, user, list_id, user_id)


@router.post("/lists/{list_id}/invitation/accept", **LIST_WRITE)
async def accept_list_invitation(
    list_id: UUID, session: SessionDep, user: WritingUser, reader: WriteReader
) -> Response:
    await members.answer_invitation(session, user, list_id, Resolution.ACCEPTED)
    return create_json_response(await reader.read_document(list_id))


@router.post("/lists/{list_id}/invitation/decline", status_code=204)
async def decline_list_invitation(list_id: UUID, session: SessionDep, user: WritingUser) -> None:
    await members.answer_invitation(session, user, list_id, Resolution.DECLINED)


@router.get("/friends/{user_id}/lists")
async def list_friend_lists(
    user_id: UUID, session: SessionDep, user: CurrentUser
) -> ListPreviewCollection:
    return ListPreviewCollection(items=await previews.list_friend_lists(session, user.id, user_id))


@router.post("/list-links/open", response_model=ListResponse)
async def open_share_link(
    body: ShareLinkRequest, session: SessionDep, user: CurrentUser, reader: Reader
) -> Response:
    place_list = await links.open_share_link(session, user, body.token)
    return create_json_response(await reader.read_document(place_list.id))
