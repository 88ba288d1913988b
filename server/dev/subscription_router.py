"""Routes that end or renew the signed-in user's subscriptions in the stand-in store."""

from typing import cast

from fastapi import APIRouter

from dev.store import BILLING_PERIODS, StandInStore
from forkmark.auth.dependencies import CurrentUser
from forkmark.clock import get_current_time
from forkmark.database import SessionDep
from forkmark.entitlements.jobs import recheck_entitlement
from forkmark.entitlements.models import Entitlement
from forkmark.entitlements.plans import list_entitlements
from forkmark.entitlements.service import get_verifier
from forkmark.errors import NotFoundError
from forkmark.resources import ResourcesDep

router = APIRouter(prefix="/subscription")


async def _list_subscriptions(session: SessionDep, user: CurrentUser) -> list[Entitlement]:
    entitlements = await list_entitlements(session, user.id)
    if subscriptions := [item for item in entitlements if item.product in BILLING_PERIODS]:
        return subscriptions
    raise NotFoundError("subscription_not_found", "Buy the monthly or yearly plan first.")


@router.post("/lapse", status_code=204)
async def lapse_subscription(
    session: SessionDep, resources: ResourcesDep, user: CurrentUser
) -> None:
    for subscription in await _list_subscriptions(session, user):
        store = cast(StandInStore, get_verifier(resources, subscription.store))
        store.expiry_times[subscription.purchase_id] = get_current_time()
        await recheck_entitlement(resources, subscription)


@router.post("/renew", status_code=204)
async def renew_subscription(
    session: SessionDep, resources: ResourcesDep, user: CurrentUser, store_only: bool = False
) -> None:
    """With `store_only`, the server learns of the renewal only from Restore purchases."""
    for subscription in await _list_subscriptions(session, user):
        store = cast(StandInStore, get_verifier(resources, subscription.store))
        period = BILLING_PERIODS[subscription.product]
        store.expiry_times[subscription.purchase_id] = get_current_time() + period
        if not store_only:
            await recheck_entitlement(resources, subscription)
