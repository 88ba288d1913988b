"""Parses and matches an upload in steps, each one transaction under the import's row lock.

A step reads from PostgreSQL what remains, so a job that is lost, repeated or interrupted is safe.
"""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import case, col, delete, insert, select

from forkmark.clock import get_current_time
from forkmark.database import Session, open_transaction
from forkmark.imports.matching.service import RowMatcher
from forkmark.imports.models import Import, ImportFile, ImportRow, ImportStatus
from forkmark.imports.parsing.errors import UnreadableFileError
from forkmark.imports.parsing.files import parse_file
from forkmark.imports.records import SourceCollections, SourceRow
from forkmark.jobs.context import JobContext

BATCH_SIZE = 200
MAX_NOTICE_COUNT = 10
STALL_TIMEOUT = timedelta(seconds=45)
MAX_RESTART_COUNT = 5
# Both run from the last progress or confirmation.
FINISHED_IMPORT_LIFETIME = timedelta(days=1)
UNFINISHED_IMPORT_LIFETIME = timedelta(days=30)

# Bounds the worker's memory: parsing the largest archive takes about 220 MB.
_PARSER_POOL = ThreadPoolExecutor(max_workers=2)

IS_UNFINISHED = (col(Import.status) == ImportStatus.PROCESSING) | (
    col(Import.confirmed_row_count) < Import.row_count
)


def enqueue_import(session: Session, import_id: UUID) -> None:
    session.run_after_commit(
        lambda resources: resources.redis.enqueue_job(process_import.__name__, str(import_id))
    )


async def process_import(ctx: JobContext, import_id: str) -> None:
    matcher: RowMatcher | None = None
    while True:
        async with open_transaction(ctx["resources"]) as session:
            job = await session.get(Import, UUID(import_id), with_for_update=True)
            if job is None or job.status != ImportStatus.PROCESSING:
                return
            if upload := await session.get(ImportFile, job.id):
                await _parse_upload(session, job, upload)
            else:
                matcher = matcher or RowMatcher(job.user_id)
                await _match_next_batch(session, job, matcher)
            job.updated_at, job.restart_count = get_current_time(), 0


async def _parse_upload(session: Session, job: Import, upload: ImportFile) -> None:
    try:
        parsed = await asyncio.get_running_loop().run_in_executor(
            _PARSER_POOL, parse_file, job.file_name, upload.content
        )
    except UnreadableFileError as error:
        await _fail_import(session, job, str(error))
        return
    for start in range(0, len(parsed.rows), BATCH_SIZE):
        rows = _encode_rows(job.id, parsed.rows[start : start + BATCH_SIZE], start)
        await session.exec(insert(ImportRow), params=rows)
    await session.delete(upload)
    collections = SourceCollections(lists=parsed.lists, tags=parsed.tags)
    job.collections = collections.model_dump(mode="json")
    job.notices = _limit_notices(list(dict.fromkeys(parsed.notices)))
    job.row_count = len(parsed.rows)


def _limit_notices(notices: list[str]) -> list[str]:
    if len(notices) <= MAX_NOTICE_COUNT:
        return notices
    return [*notices[:MAX_NOTICE_COUNT], f"And {len(notices) - MAX_NOTICE_COUNT:,} more."]


def _encode_rows(import_id: UUID, rows: list[SourceRow], first_index: int) -> list[dict[str, Any]]:
    return [
        {
            "import_id": import_id,
            "index": index,
            "document": row.model_dump_json(exclude_defaults=True),
            "source_key": row.create_source_key(),
            "candidate_ids": [],
        }
        for index, row in enumerate(rows, first_index)
    ]


async def _match_next_batch(session: Session, job: Import, matcher: RowMatcher) -> None:
    first_index = job.processed_row_count
    result = await session.exec(
        select(ImportRow).where(
            ImportRow.import_id == job.id,
            col(ImportRow.index).between(first_index, first_index + BATCH_SIZE - 1),
        )
    )
    rows = result.all()
    await matcher.match_rows(session, rows)
    job.processed_row_count += len(rows)
    if job.processed_row_count == job.row_count:
        job.status = ImportStatus.READY


async def _fail_import(session: Session, job: Import, message: str) -> None:
    job.status, job.message = ImportStatus.FAILED, message
    job.row_count = job.processed_row_count = 0
    await session.exec(delete(ImportFile).where(col(ImportFile.import_id) == job.id))
    await session.exec(delete(ImportRow).where(col(ImportRow.import_id) == job.id))


async def sweep_imports(ctx: JobContext) -> None:
    """Enqueue the imports whose job was lost."""
    now = get_current_time()
    async with open_transaction(ctx["resources"]) as session:
        stalled = await session.exec(
            select(Import)
            .where(
                Import.status == ImportStatus.PROCESSING, Import.updated_at < now - STALL_TIMEOUT
            )
            .with_for_update(skip_locked=True)
        )
        for job in stalled.all():
            job.updated_at = now
            job.restart_count += 1
            if job.restart_count > MAX_RESTART_COUNT:
                await _fail_import(
                    session, job, "We couldn’t finish this import. Please try again."
                )
            else:
                enqueue_import(session, job.id)


async def delete_expired_imports(session: Session, now: datetime) -> None:
    """The import's rows and file are deleted by cascade. What was confirmed stays saved."""
    expiry_threshold = case(
        (IS_UNFINISHED, now - UNFINISHED_IMPORT_LIFETIME), else_=now - FINISHED_IMPORT_LIFETIME
    )
    await session.exec(delete(Import).where(col(Import.updated_at) < expiry_threshold))
