from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.imports import service
from forkmark.imports.limits import MAX_FILE_BYTES
from forkmark.imports.review import render_import
from forkmark.imports.saving.confirmation import confirm_rows
from forkmark.imports.schemas import (
    ImportConfirmation,
    ImportResponse,
    ImportResult,
    ImportSummary,
    ImportSummaryCollection,
)
from forkmark.resources import ResourcesDep
from forkmark.sync.idempotency import REPEATED_WRITE_RESPONSES, WritingUser
from forkmark.sync.snapshots import create_json_response

UPLOAD_RATE_LIMIT = "60/minute;500/day"
MULTIPART_OVERHEAD_BYTES = 16_384

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("", status_code=202, max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
async def start_import(
    session: SessionDep, resources: ResourcesDep, user: CurrentUser, file: UploadFile
) -> ImportSummary:
    """Store the file for the worker. Nothing is saved until rows are confirmed."""
    await resources.rate_limiter.enforce_limit(UPLOAD_RATE_LIMIT, "import", user.id)
    return ImportSummary.model_validate(await service.start_import(session, user, file))


@router.get("")
async def list_imports(session: SessionDep, user: CurrentUser) -> ImportSummaryCollection:
    """The imports that are being processed, have unconfirmed rows or failed, newest first."""
    imports = await service.list_unfinished_imports(session, user)
    return ImportSummaryCollection.model_validate({"items": imports})


@router.get("/{import_id}", response_model=ImportResponse)
async def get_import(session: SessionDep, user: CurrentUser, import_id: UUID) -> Response:
    job = await service.get_import(session, user, import_id)
    return create_json_response(await render_import(session, job))


@router.post("/{import_id}/confirm", responses=REPEATED_WRITE_RESPONSES)
async def confirm_import(
    session: SessionDep, user: WritingUser, import_id: UUID, body: ImportConfirmation
) -> ImportResult:
    """Save all of these rows or none. Confirmed rows are skipped; the others stay for later."""
    job = await service.get_import(session, user, import_id, with_lock=True)
    return await confirm_rows(session, user, job, body.rows)


@router.delete("/{import_id}", status_code=204)
async def discard_import(session: SessionDep, user: CurrentUser, import_id: UUID) -> None:
    await service.discard_import(session, user, import_id)
