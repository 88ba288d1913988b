from sqlalchemy.dialects.postgresql import insert
from sqlmodel import func, select

from forkmark.apple_sign_in.client import AppleIdProvider
from forkmark.apple_sign_in.models import AppleIdentity, AppleTokenRevocation
from forkmark.apple_sign_in.schemas import AppleSignInRequest
from forkmark.database import Session
from forkmark.errors import UnavailableError
from forkmark.users.models import MAX_DISPLAY_NAME_LENGTH, User
from forkmark.users.service import get_or_create_user


async def resolve_apple_user(
    session: Session, apple_id: AppleIdProvider | None, request: AppleSignInRequest
) -> User:
    """The account of this Apple ID, or else of its verified address, or else a new account."""
    if apple_id is None:
        message = "Sign in with Apple isn’t set up on this server. Continue with e-mail instead."
        raise UnavailableError("not_configured", message)
    authorization = await apple_id.authorize_user(request)

    # There may be no row to lock yet, and two first sign-ins must not create two accounts.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(authorization.subject))))
    if identity := await session.get(AppleIdentity, authorization.subject):
        user = await session.get_one(User, identity.user_id)
    elif authorization.verified_email:
        user = await get_or_create_user(session, authorization.verified_email)
    else:
        user = User()
        session.add(user)

    if request.full_name and user.display_name in ("", user.handle):
        user.display_name = request.full_name.strip()[:MAX_DISPLAY_NAME_LENGTH] or user.display_name
    await session.merge(
        AppleIdentity(
            subject=authorization.subject,
            user_id=user.id,
            refresh_token=authorization.refresh_token,
        )
    )
    return user


async def schedule_token_revocations(session: Session, user: User) -> None:
    tokens = select(AppleIdentity.refresh_token).where(AppleIdentity.user_id == user.id)
    await session.exec(insert(AppleTokenRevocation).from_select(["refresh_token"], tokens))
