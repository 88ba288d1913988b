from sqlmodel import col, delete

from forkmark.auth.models import DeletedAccountToken, SignInCode, SignInSession
from forkmark.clock import get_current_time
from forkmark.database import open_transaction
from forkmark.imports.jobs import delete_expired_imports
from forkmark.jobs.context import JobContext
from forkmark.sync.models import IdempotencyRecord


async def delete_expired_rows(ctx: JobContext) -> None:
    now = get_current_time()
    async with open_transaction(ctx["resources"]) as session:
        for table in (SignInCode, SignInSession, DeletedAccountToken, IdempotencyRecord):
            await session.exec(delete(table).where(col(table.expires_at) < now))
        await delete_expired_imports(session, now)
