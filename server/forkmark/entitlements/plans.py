"""Derives a user's plan from their entitlements."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import select

from forkmark.database import Session
from forkmark.entitlements.models import Entitlement
from forkmark.users.models import ProSource
from forkmark.users.service import lock_user

# How long past its expiry a renewing subscription lasts while the store cannot confirm the renewal.
OUTAGE_ALLOWANCE = timedelta(days=3)
NEVER = datetime.max.replace(tzinfo=UTC)


def get_access_end(entitlement: Entitlement) -> datetime | None:
    if entitlement.expires_at and entitlement.will_renew:
        return entitlement.expires_at + OUTAGE_ALLOWANCE
    return entitlement.expires_at


async def list_entitlements(session: Session, user_id: UUID) -> Sequence[Entitlement]:
    """Active entitlements first, and among those the one that lasts longest."""
    entitlements = await session.exec(select(Entitlement).where(Entitlement.user_id == user_id))
    return sorted(
        entitlements, key=lambda item: (item.active, get_access_end(item) or NEVER), reverse=True
    )


async def update_plan(session: Session, user_id: UUID) -> None:
    user = await lock_user(session, user_id)
    entitlements = await list_entitlements(session, user_id)
    best = next((entitlement for entitlement in entitlements if entitlement.active), None)
    user.pro_source = ProSource(best.product) if best else ProSource.NONE
    user.pro_expires_at = get_access_end(best) if best else None
