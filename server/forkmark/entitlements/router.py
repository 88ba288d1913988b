from fastapi import APIRouter

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.entitlements import plans, service
from forkmark.entitlements.schemas import EntitlementCollection, VerifyRequest
from forkmark.resources import ResourcesDep
from forkmark.users.schemas import CurrentUserResponse
from forkmark.users.service import lock_user

# Each verification counts against the app's API quota at the store.
VERIFY_RATE_LIMIT = "30/minute;300/day"

router = APIRouter(tags=["entitlements"])


@router.get("/entitlements")
async def list_entitlements(session: SessionDep, user: CurrentUser) -> EntitlementCollection:
    """The first item, if it is active, is the one that decides the user's plan."""
    entitlements = await plans.list_entitlements(session, user.id)
    return EntitlementCollection.model_validate({"items": entitlements})


@router.post("/entitlements/verify")
async def verify_entitlement(
    body: VerifyRequest, session: SessionDep, resources: ResourcesDep, user: CurrentUser
) -> CurrentUserResponse:
    """Also succeeds for a genuine purchase that has ended. The response's `tier` tells which."""
    await resources.rate_limiter.enforce_limit(VERIFY_RATE_LIMIT, "verify-purchase", user.id)
    # Returns the database connection to the pool while the store answers.
    await session.close()
    purchase = await service.verify_receipt(resources, body.store, body.receipt)
    await service.claim_purchase(session, user.id, body.store, purchase)
    return CurrentUserResponse.model_validate(await lock_user(session, user.id))
