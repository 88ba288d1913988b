"""Routes for the dev panel and the end-to-end tests."""

from typing import cast

from fastapi import APIRouter
from pydantic import BaseModel

from dev.demo.accounts import DEMO_ACCOUNTS, DemoAccount
from dev.mailer import RecordedEmail, RecordingMailer
from dev.reminder_router import router as reminder_router
from dev.subscription_router import router as subscription_router
from forkmark.auth.dependencies import CurrentUser
from forkmark.auth.schemas import Email, TokensResponse
from forkmark.auth.service import sign_in_user
from forkmark.database import SessionDep
from forkmark.resources import ResourcesDep
from forkmark.schemas import Collection
from forkmark.users.models import ProSource, Tier
from forkmark.users.schemas import CurrentUserResponse, Handle
from forkmark.users.service import get_or_create_user, set_handle

router = APIRouter(prefix="/dev", include_in_schema=False)
router.include_router(reminder_router)
router.include_router(subscription_router)


class SignInRequest(BaseModel):
    email: Email
    handle: Handle | None = None


class TierRequest(BaseModel):
    tier: Tier


@router.get("/accounts")
async def list_demo_accounts() -> Collection[DemoAccount]:
    return Collection(items=DEMO_ACCOUNTS)


@router.get("/emails")
async def list_emails(resources: ResourcesDep) -> Collection[RecordedEmail]:
    """Newest first."""
    return Collection(items=cast(RecordingMailer, resources.adapters.mailer).emails[::-1])


@router.post("/sign-in")
async def sign_in_without_code(
    body: SignInRequest, session: SessionDep, resources: ResourcesDep
) -> TokensResponse:
    user = await get_or_create_user(session, body.email)
    if body.handle:
        await set_handle(session, user, body.handle)
    return await sign_in_user(session, resources.settings, user)


@router.put("/tier")
async def set_tier(body: TierRequest, user: CurrentUser) -> CurrentUserResponse:
    user.pro_source = ProSource.LIFETIME if body.tier == Tier.PRO else ProSource.NONE
    user.pro_expires_at = None
    return CurrentUserResponse.model_validate(user)
