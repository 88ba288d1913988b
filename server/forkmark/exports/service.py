"""Writes an export to a temporary file, so that a slow download holds no database connection."""

from collections.abc import AsyncIterator

from aiofiles.threadpool.binary import AsyncBufferedReader

from forkmark.database import Session
from forkmark.exports.csv_files import generate_csv_chunks
from forkmark.exports.json_file import generate_json_chunks
from forkmark.exports.schemas import ExportFileName
from forkmark.users.models import User
from forkmark.users.service import require_pro

READ_SIZE_BYTES = 128 * 1024


async def write_export(
    session: Session, user: User, file_name: ExportFileName, output: AsyncBufferedReader
) -> None:
    require_pro(user, "Export comes with Pro.")
    # A new transaction, in which the JSON file's queries all see the same snapshot.
    await session.close()
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    chunks = (
        generate_json_chunks(session, user.id)
        if file_name == ExportFileName.JSON
        else generate_csv_chunks(session, user.id, file_name)
    )
    async for chunk in chunks:
        await output.write(chunk.encode())


async def read_export(file: AsyncBufferedReader) -> AsyncIterator[bytes]:
    await file.seek(0)
    while chunk := await file.read(READ_SIZE_BYTES):
        yield chunk
