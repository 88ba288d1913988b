from uuid import UUID

from fastapi import APIRouter, Response

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.replaced_texts import service
from forkmark.replaced_texts.schemas import ReplacedTextCollection
from forkmark.saved_places.service import mark_saved_places_changed
from forkmark.sync.idempotency import WritingUser
from forkmark.sync.snapshots import SNAPSHOT_RESPONSES, IfNoneMatch, create_snapshot_response

router = APIRouter(prefix="/replaced-texts", tags=["replaced texts"])


@router.get("", response_model=ReplacedTextCollection, responses=SNAPSHOT_RESPONSES)
async def list_replaced_texts(
    session: SessionDep, user: CurrentUser, if_none_match: IfNoneMatch = None
) -> Response:
    # Every write that adds or deletes a replaced text advances this revision.
    return await create_snapshot_response(
        user.snapshot_revision,
        if_none_match,
        lambda: service.read_replaced_text_documents(session, user.id),
    )


@router.delete("/{replaced_text_id}", status_code=204)
async def dismiss_replaced_text(
    replaced_text_id: UUID, session: SessionDep, user: WritingUser
) -> None:
    await service.dismiss_replaced_text(session, user.id, replaced_text_id)
    mark_saved_places_changed(session, user)
