"""Starting, finding and discarding imports."""

import unicodedata
from collections.abc import Sequence
from urllib.parse import unquote
from uuid import UUID

from fastapi import UploadFile
from sqlmodel import col, select

from forkmark.body_limit import MEGABYTE
from forkmark.database import Session
from forkmark.errors import NotFoundError, TooLargeError
from forkmark.imports.jobs import IS_UNFINISHED, enqueue_import
from forkmark.imports.limits import MAX_FILE_BYTES
from forkmark.imports.models import Import, ImportFile, ImportStatus
from forkmark.schemas import UNSTORABLE_CHARACTER_PATTERN
from forkmark.users.models import User

MAX_FILE_NAME_LENGTH = 255


async def start_import(session: Session, user: User, upload: UploadFile) -> Import:
    """The file is stored in PostgreSQL, so that it outlives the job queue and the worker."""
    content = await upload.read()
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError("too_large", f"The limit is {MAX_FILE_BYTES // MEGABYTE} MB.")
    job = Import(user_id=user.id, file_name=_clean_file_name(upload.filename or ""))
    session.add(job)
    await session.flush()
    session.add(ImportFile(import_id=job.id, content=content))
    enqueue_import(session, job.id)
    return job


def _clean_file_name(file_name: str) -> str:
    """React Native percent-encodes the name, and iOS decomposes its accents."""
    decoded = unicodedata.normalize("NFC", unquote(file_name))
    return UNSTORABLE_CHARACTER_PATTERN.sub("", decoded)[-MAX_FILE_NAME_LENGTH:]


async def list_unfinished_imports(session: Session, user: User) -> Sequence[Import]:
    has_failed = col(Import.status) == ImportStatus.FAILED
    query = select(Import).where(Import.user_id == user.id, IS_UNFINISHED | has_failed)
    return (await session.exec(query.order_by(col(Import.created_at).desc()))).all()


async def get_import(
    session: Session, user: User, import_id: UUID, *, with_lock: bool = False
) -> Import:
    query = select(Import).where(Import.id == import_id, Import.user_id == user.id)
    job = (await session.exec(query.with_for_update() if with_lock else query)).first()
    if job is None:
        raise NotFoundError("import_not_found", "This import no longer exists.")
    return job


async def discard_import(session: Session, user: User, import_id: UUID) -> None:
    """What was confirmed stays saved."""
    await session.delete(await get_import(session, user, import_id, with_lock=True))
