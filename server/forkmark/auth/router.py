from fastapi import APIRouter, Depends, Request, Response

from forkmark.auth import codes, service
from forkmark.auth.schemas import (
    CodeRequest,
    CodeVerificationRequest,
    RefreshTokenRequest,
    TokensResponse,
)
from forkmark.database import SessionDep
from forkmark.errors import UnauthorizedError
from forkmark.resources import ResourcesDep
from forkmark.users.service import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


async def limit_client_rate(request: Request, resources: ResourcesDep) -> None:
    rates = resources.settings.sign_in_client_rate_limit
    client_host = request.client and request.client.host
    await resources.rate_limiter.enforce_limit(rates, request.scope["path"], client_host)


@router.post("/code/request", status_code=204, dependencies=[Depends(limit_client_rate)])
async def request_code(body: CodeRequest, resources: ResourcesDep) -> None:
    await codes.send_code(resources, body.email)


@router.post("/code/verify", dependencies=[Depends(limit_client_rate)])
async def verify_code(
    body: CodeVerificationRequest, session: SessionDep, resources: ResourcesDep
) -> TokensResponse:
    await codes.redeem_code(resources, session, body.email, body.code)
    user = await get_or_create_user(session, body.email)
    return await service.sign_in_user(session, resources.settings, user)


@router.post("/refresh", response_model=TokensResponse)
async def refresh_tokens(
    body: RefreshTokenRequest, session: SessionDep, resources: ResourcesDep
) -> TokensResponse | Response:
    tokens = await service.rotate_tokens(session, resources.settings, body.refresh_token)
    if tokens:
        return tokens
    code = await service.get_refusal_code(session, body.refresh_token)
    # Returned, not raised: raising would roll back the revocation of a reused token's sign-in.
    return UnauthorizedError(code).to_response()


@router.post("/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest, session: SessionDep) -> None:
    await service.sign_out_device(session, body.refresh_token)
