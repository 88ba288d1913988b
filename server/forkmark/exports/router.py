from collections.abc import AsyncIterator
from typing import Annotated

import aiofiles.tempfile
from aiofiles.threadpool.binary import AsyncBufferedReader
from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.exports import service
from forkmark.exports.schemas import ExportFileName
from forkmark.resources import ResourcesDep

EXPORT_RATE_LIMIT = "60/minute;500/day"

router = APIRouter(tags=["export"])


async def open_temporary_file() -> AsyncIterator[AsyncBufferedReader]:
    """The file has no name, so it is gone when the response ends or the process does."""
    async with aiofiles.tempfile.TemporaryFile("w+b") as file:
        yield file


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/json": {}, "text/csv": {}}}},
)
async def download_export(
    session: SessionDep,
    resources: ResourcesDep,
    user: CurrentUser,
    output: Annotated[AsyncBufferedReader, Depends(open_temporary_file)],
    file: ExportFileName = ExportFileName.JSON,
) -> StreamingResponse:
    """One file of the caller's own data."""
    await resources.rate_limiter.enforce_limit(EXPORT_RATE_LIMIT, "export", user.id)
    await service.write_export(session, user, file, output)
    return StreamingResponse(
        service.read_export(output),
        media_type="application/json" if file == ExportFileName.JSON else "text/csv",
        headers={
            "Content-Disposition": f'attachment; filename="{file}"',
            "Content-Length": str(await output.tell()),
        },
    )
