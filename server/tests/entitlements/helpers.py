from sqlmodel import select, update

from forkmark.clock import get_current_time
from forkmark.entitlements.jobs import recheck_due_entitlements
from forkmark.entitlements.models import Entitlement


async def verify_purchase(user, purchase, receipt=None):
    body = {"store": purchase.store, "receipt": receipt or purchase.receipt}
    return await user.post("/entitlements/verify", json=body)


async def get_plan(user):
    """The product that gives `user` Pro, or "free"."""
    profile = (await user.get("/me")).json()
    return profile["pro_source"] if profile["tier"] == "pro" else "free"


async def get_entitlement(factory, user):
    query = select(Entitlement).where(Entitlement.user_id == user.id)
    return (await factory.execute_statement(query)).one()


async def run_scheduled_check(factory, user):
    """Make `user`'s scheduled checks due, and run the job."""
    await factory.execute_statement(
        update(Entitlement)
        .where(Entitlement.user_id == user.id, Entitlement.next_check_at.is_not(None))
        .values(next_check_at=get_current_time())
    )
    await recheck_due_entitlements({"resources": factory.resources})
