from fastapi import APIRouter

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.resources import ResourcesDep
from forkmark.users import service
from forkmark.users.schemas import (
    CurrentUserPatch,
    CurrentUserResponse,
    Handle,
    HandleAvailabilityResponse,
    HandleRequest,
)

HANDLE_RATE_LIMIT = "120/minute"

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(user: CurrentUser) -> CurrentUserResponse:
    return CurrentUserResponse.model_validate(user)


@router.patch("/me")
async def update_current_user(patch: CurrentUserPatch, user: CurrentUser) -> CurrentUserResponse:
    user.display_name = patch.display_name
    return CurrentUserResponse.model_validate(user)


@router.put("/handle")
async def set_handle(
    body: HandleRequest, session: SessionDep, resources: ResourcesDep, user: CurrentUser
) -> CurrentUserResponse:
    await resources.rate_limiter.enforce_limit(HANDLE_RATE_LIMIT, "handle", user.id)
    await service.set_handle(session, user, body.handle)
    return CurrentUserResponse.model_validate(user)


@router.get("/handle/availability")
async def get_handle_availability(
    handle: Handle, session: SessionDep, resources: ResourcesDep, user: CurrentUser
) -> HandleAvailabilityResponse:
    await resources.rate_limiter.enforce_limit(HANDLE_RATE_LIMIT, "handle", user.id)
    is_available = await service.is_handle_available(session, user, handle)
    return HandleAvailabilityResponse(is_available=is_available)
