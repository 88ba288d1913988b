import httpx
import structlog
from sqlmodel import select

from forkmark.apple_sign_in.models import AppleTokenRevocation
from forkmark.database import open_transaction
from forkmark.jobs.context import JobContext
from forkmark.resources import Resources

BATCH_SIZE = 25

logger = structlog.get_logger()


async def revoke_apple_tokens(ctx: JobContext) -> None:
    """A token that Apple fails to revoke stays in its table for the next run."""
    resources: Resources = ctx["resources"]
    apple_id = resources.adapters.apple_id
    if apple_id is None:
        return
    async with open_transaction(resources) as session:
        query = select(AppleTokenRevocation).limit(BATCH_SIZE).with_for_update(skip_locked=True)
        for revocation in (await session.exec(query)).all():
            try:
                await apple_id.revoke_token(revocation.refresh_token)
            except httpx.HTTPError as error:
                logger.error("apple_token_not_revoked", error=str(error))
            else:
                await session.delete(revocation)
