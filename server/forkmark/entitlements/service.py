"""Records what the stores say about purchases."""

from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from forkmark.database import Session
from forkmark.entitlements.models import Entitlement, Store
from forkmark.entitlements.plans import update_plan
from forkmark.entitlements.stores.base import (
    InvalidReceiptError,
    Purchase,
    PurchaseState,
    StoreVerifier,
)
from forkmark.errors import ApiError, ConflictError, UnavailableError
from forkmark.resources import Resources
from forkmark.users.models import User

CHECK_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(hours=1)

logger = structlog.get_logger()


def get_verifier(resources: Resources, store: Store) -> StoreVerifier:
    adapters = resources.adapters
    verifier = adapters.app_store if store == Store.APP_STORE else adapters.play_store
    if verifier is None:
        raise UnavailableError("store_not_configured", "Purchases aren’t set up on this server.")
    return verifier


async def verify_receipt(resources: Resources, store: Store, receipt: str) -> Purchase:
    purchase = await get_verifier(resources, store).verify_receipt(receipt)
    if purchase.is_test and not resources.settings.accept_test_purchases:
        raise InvalidReceiptError("test purchase while ACCEPT_TEST_PURCHASES is off")
    if purchase.state == PurchaseState.PENDING:
        raise ConflictError("purchase_pending", "The store hasn’t received your payment yet.")
    return purchase


async def fetch_purchase(resources: Resources, entitlement: Entitlement) -> Purchase:
    """The purchase's current state. A test purchase ends once ACCEPT_TEST_PURCHASES is off."""
    if entitlement.is_test and not resources.settings.accept_test_purchases:
        return Purchase(
            id=entitlement.purchase_id,
            product=entitlement.product,
            state=PurchaseState.ENDED,
            expires_at=entitlement.expires_at,
            is_test=True,
        )
    return await get_verifier(resources, entitlement.store).fetch_purchase(entitlement)


async def claim_purchase(session: Session, user_id: UUID, store: Store, purchase: Purchase) -> None:
    entitlement = await record_purchase(session, user_id, store, purchase)
    if entitlement.user_id != user_id:
        raise ConflictError(
            "purchase_in_use",
            "This purchase belongs to another Forkmark account. Sign in to that account to use it.",
        )


async def record_purchase(
    session: Session, user_id: UUID, store: Store, purchase: Purchase
) -> Entitlement:
    """Store `purchase`, and update its owner's plan.

    The owner is the buyer that the store names. If there is no such user, it is the current owner,
    and for a new purchase it is `user_id`.
    """
    latest = _create_entitlement(user_id, store, purchase)
    await session.exec(insert(Entitlement).values(latest.model_dump()).on_conflict_do_nothing())
    result = await session.exec(
        select(Entitlement)
        .where(Entitlement.store == store, Entitlement.purchase_id == purchase.id)
        .with_for_update()
    )
    entitlement = result.one()
    if purchase.checked_at < entitlement.checked_at:
        return entitlement

    previous_owner_id = entitlement.user_id
    entitlement.sqlmodel_update(latest.model_dump(exclude={"id", "user_id"}))
    # Apple keeps the purchase id when someone subscribes again from another Forkmark account.
    buyer = await session.get(User, purchase.buyer_id) if purchase.buyer_id else None
    if buyer:
        entitlement.user_id = buyer.id
    for owner_id in sorted({previous_owner_id, entitlement.user_id}):
        await update_plan(session, owner_id)
    if entitlement.active and purchase.needs_acknowledgement:
        session.run_after_commit(partial(_acknowledge_purchase, store, purchase))
    return entitlement


def _create_entitlement(user_id: UUID, store: Store, purchase: Purchase) -> Entitlement:
    return Entitlement(
        user_id=user_id,
        store=store,
        purchase_id=purchase.id,
        product=purchase.product,
        active=purchase.state == PurchaseState.ACTIVE,
        expires_at=purchase.expires_at,
        will_renew=purchase.will_renew,
        is_test=purchase.is_test,
        checked_at=purchase.checked_at,
        next_check_at=_get_next_check_time(purchase),
    )


def _get_next_check_time(purchase: Purchase) -> datetime | None:
    if purchase.state == PurchaseState.ENDED:
        return None
    if purchase.state != PurchaseState.ACTIVE:
        return purchase.checked_at + CHECK_INTERVAL
    interval = RETRY_INTERVAL if purchase.needs_acknowledgement else CHECK_INTERVAL
    if purchase.expires_at is None:
        return purchase.checked_at + interval
    if purchase.expires_at <= purchase.checked_at:
        # The store is still processing the renewal.
        return purchase.checked_at + RETRY_INTERVAL
    return min(purchase.expires_at, purchase.checked_at + interval)


async def _acknowledge_purchase(store: Store, purchase: Purchase, resources: Resources) -> None:
    """A failure is only logged: the purchase is granted, and its next check tries again."""
    try:
        await get_verifier(resources, store).acknowledge_purchase(purchase)
    except ApiError as error:
        logger.warning("purchase_acknowledgement_failed", code=error.code)
