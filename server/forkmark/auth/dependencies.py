from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import bindparam, select
from sqlmodel.sql.expression import SelectOfScalar

from forkmark.auth.access_tokens import AccessClaims, decode_access_token
from forkmark.auth.models import SignInSession
from forkmark.database import Session, SessionDep
from forkmark.errors import UnauthorizedError
from forkmark.resources import ResourcesDep
from forkmark.users.models import User

_USER_BY_SIGN_IN = select(User).join(SignInSession).where(SignInSession.id == bindparam("id"))
# FOR NO KEY UPDATE, as in `lock_user`.
_LOCKED_USER_BY_SIGN_IN = _USER_BY_SIGN_IN.with_for_update(
    of=User, key_share=True
).execution_options(populate_existing=True)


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
    return await _get_user(session, _USER_BY_SIGN_IN, claims)


async def authenticate_and_lock_user(session: Session, claims: AccessClaims) -> User:
    """Also locks the user's row until the transaction ends, in the same statement."""
    return await _get_user(session, _LOCKED_USER_BY_SIGN_IN, claims)


async def _get_user(session: Session, query: SelectOfScalar[User], claims: AccessClaims) -> User:
    user = (await session.exec(query, params={"id": claims.sign_in_session_id})).first()
    if user is None:
        raise UnauthorizedError("invalid_access_token")
    return user


CurrentUser = Annotated[User, Depends(authenticate_user)]
