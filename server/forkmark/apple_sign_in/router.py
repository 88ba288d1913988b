from fastapi import APIRouter, Depends

from forkmark.apple_sign_in.schemas import AppleSignInRequest
from forkmark.apple_sign_in.service import resolve_apple_user
from forkmark.auth.router import limit_client_rate
from forkmark.auth.schemas import TokensResponse
from forkmark.auth.service import sign_in_user
from forkmark.database import SessionDep
from forkmark.resources import ResourcesDep

router = APIRouter(tags=["auth"])


@router.post("/auth/apple", dependencies=[Depends(limit_client_rate)])
async def sign_in_with_apple(
    body: AppleSignInRequest, session: SessionDep, resources: ResourcesDep
) -> TokensResponse:
    user = await resolve_apple_user(session, resources.adapters.apple_id, body)
    return await sign_in_user(session, resources.settings, user)
