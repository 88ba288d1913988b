"""Transactions: one per request or job, with side effects deferred until the commit."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from forkmark.redis_errors import REDIS_ERRORS
from forkmark.resources import Resources, ResourcesDep

logger = structlog.get_logger()

AfterCommitCallback = Callable[[Resources], Awaitable[object]]


class Session(AsyncSession):
    def __init__(self, engine: AsyncEngine) -> None:
        super().__init__(engine, expire_on_commit=False)
        self.after_commit_callbacks: list[AfterCommitCallback] = []
        # The sign-in whose outbox sent this transaction's write, if one did.
        self.origin_sign_in_id: UUID | None = None

    def run_after_commit(self, callback: AfterCommitCallback) -> None:
        """Defer a socket event or a job. It is dropped on rollback, and if Redis is down."""
        self.after_commit_callbacks.append(callback)


@asynccontextmanager
async def open_transaction(resources: Resources) -> AsyncIterator[Session]:
    async with Session(resources.engine) as session:
        yield session
        await session.commit()
    try:
        for callback in session.after_commit_callbacks:
            await callback(resources)
    except REDIS_ERRORS as error:
        logger.warning("after_commit_callbacks_dropped", error=str(error))


async def get_session(resources: ResourcesDep) -> AsyncIterator[Session]:
    async with open_transaction(resources) as session:
        yield session


# The function scope commits before the response starts, so a failed commit is never acknowledged.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]
