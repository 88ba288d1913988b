from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import bindparam, select

from forkmark.auth.access_tokens import AccessClaims, decode_access_token
from forkmark.auth.models import SignInSession
from forkmark.database import SessionDep
from forkmark.errors import UnauthorizedError
from forkmark.resources import ResourcesDep
from forkmark.users.models import User

_USER_BY_SIGN_IN = select(User).join(SignInSession).where(SignInSession.id == bindparam("id"))


async def read_access_claims(
    resources: ResourcesDep,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> AccessClaims:
    if bearer is None:
        raise UnauthorizedError("invalid_access_token")
    return decode_access_token(resources.settings, bearer.credentials)


CurrentClaims = Annotated[AccessClaims, Depends(read_access_claims)]


async def authenticate_user(session: SessionDep, claims: CurrentClaims) -> User:
    """Reads the sign-in on every request, so that sign-out and account deletion apply at once."""
    result = await session.exec(_USER_BY_SIGN_IN, params={"id": claims.sign_in_session_id})
    user = result.first()
    if user is None:
        raise UnauthorizedError("invalid_access_token")
    return user


CurrentUser = Annotated[User, Depends(authenticate_user)]
