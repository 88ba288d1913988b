"""Asks the stores again, so that renewals and refunds apply while the app is closed."""

import asyncio
from collections.abc import Sequence

import structlog
from sqlmodel import col, select

from forkmark.clock import get_current_time
from forkmark.database import open_transaction
from forkmark.entitlements.models import Entitlement
from forkmark.entitlements.service import RETRY_INTERVAL, fetch_purchase, record_purchase
from forkmark.errors import ApiError
from forkmark.jobs.context import JobContext
from forkmark.resources import Resources

BATCH_SIZE = 200
MAX_CONCURRENT_CHECKS = 10

logger = structlog.get_logger()


async def recheck_due_entitlements(ctx: JobContext) -> None:
    resources: Resources = ctx["resources"]
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_CHECKS)

    async def recheck_with_semaphore(entitlement: Entitlement) -> None:
        async with semaphore:
            await recheck_entitlement(resources, entitlement)

    await asyncio.gather(*map(recheck_with_semaphore, await _lease_due_entitlements(resources)))


async def recheck_entitlement(resources: Resources, entitlement: Entitlement) -> None:
    """A failed check changes nothing, so neither an outage nor a wrong setting ends a purchase."""
    try:
        purchase = await fetch_purchase(resources, entitlement)
    except ApiError as error:
        logger.warning("entitlement_check_failed", id=str(entitlement.id), code=error.code)
        return
    async with open_transaction(resources) as session:
        # The account may have been deleted during the request.
        if await session.get(Entitlement, entitlement.id, with_for_update=True):
            await record_purchase(session, entitlement.user_id, entitlement.store, purchase)


async def _lease_due_entitlements(resources: Resources) -> Sequence[Entitlement]:
    """Postpone a batch by `RETRY_INTERVAL`, which hides it from other workers and retries it."""
    now = get_current_time()
    async with open_transaction(resources) as session:
        result = await session.exec(
            select(Entitlement)
            .where(col(Entitlement.next_check_at) <= now)
            .order_by(col(Entitlement.next_check_at))
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        entitlements = result.all()
        for entitlement in entitlements:
            entitlement.next_check_at = now + RETRY_INTERVAL
    return entitlements
