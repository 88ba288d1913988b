from sqlmodel import col, delete

from forkmark.auth.models import SignInCode, SignInSession
from forkmark.clock import get_current_time
from forkmark.database import open_transaction
from forkmark.jobs.context import JobContext
from forkmark.sync.models import IdempotencyRecord


async def delete_expired_rows(ctx: JobContext) -> None:
    now = get_current_time()
    async with open_transaction(ctx["resources"]) as session:
        await session.exec(delete(SignInCode).where(col(SignInCode.expires_at) < now))
        await session.exec(delete(SignInSession).where(col(SignInSession.expires_at) < now))
        await session.exec(delete(IdempotencyRecord).where(col(IdempotencyRecord.expires_at) < now))
