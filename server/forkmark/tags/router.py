from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.sync.conflicts import TimedWrite
from forkmark.sync.idempotency import REPEATED_WRITE_RESPONSES, WritingUser
from forkmark.sync.snapshots import SNAPSHOT_RESPONSES, IfNoneMatch, create_snapshot_response
from forkmark.tags import service
from forkmark.tags.schemas import TagCollection, TagCreate, TagPatch, TagResponse

router = APIRouter(tags=["tags"])


@router.get("/tags", response_model=TagCollection, responses=SNAPSHOT_RESPONSES)
async def list_tags(
    session: SessionDep, user: CurrentUser, if_none_match: IfNoneMatch = None
) -> Response:
    async def read_documents() -> list[str]:
        tags = await service.list_tags(session, user.id)
        return [TagResponse.model_validate(tag).model_dump_json() for tag in tags]

    return await create_snapshot_response(user.snapshot_revision, if_none_match, read_documents)


@router.post("/tags", status_code=201, responses=REPEATED_WRITE_RESPONSES)
async def create_tag(body: TagCreate, session: SessionDep, user: WritingUser) -> TagResponse:
    return TagResponse.model_validate(await service.create_tag(session, user, body))


@router.patch("/tags/{tag_id}", responses=REPEATED_WRITE_RESPONSES)
async def update_tag(
    tag_id: UUID, patch: TagPatch, session: SessionDep, user: WritingUser
) -> TagResponse:
    return TagResponse.model_validate(await service.update_tag(session, user, tag_id, patch))


@router.delete("/tags/{tag_id}", status_code=204)
async def delete_tag(
    tag_id: UUID, removal: Annotated[TimedWrite, Query()], session: SessionDep, user: WritingUser
) -> None:
    await service.delete_tag(session, user, tag_id, removal)
