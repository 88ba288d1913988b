"""Sign-in sessions and refresh-token rotation."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select

from forkmark.auth.access_tokens import encode_access_token
from forkmark.auth.models import DeletedAccountToken, RefreshToken, SignInSession
from forkmark.auth.schemas import TokensResponse
from forkmark.clock import get_current_time
from forkmark.config import Settings
from forkmark.database import Session
from forkmark.realtime.publishing import close_revoked_sockets
from forkmark.users.models import User

IDLE_SIGN_IN_LIFETIME = timedelta(days=180)


async def sign_in_user(session: Session, settings: Settings, user: User) -> TokensResponse:
    sign_in = SignInSession(user_id=user.id, expires_at=get_current_time() + IDLE_SIGN_IN_LIFETIME)
    session.add(sign_in)
    await session.flush()
    return _issue_tokens(session, settings, sign_in)


async def rotate_tokens(
    session: Session, settings: Settings, refresh_token: str
) -> TokensResponse | None:
    """Exchange `refresh_token`, or return None if it is refused.

    A token stays valid until one of its successors is used, so a lost response signs nobody out.
    Presenting it after that means that two parties hold it, and revokes the whole sign-in.
    """
    result = await session.exec(
        select(SignInSession, RefreshToken.generation)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == _hash_token(refresh_token))
        .with_for_update(of=SignInSession, key_share=True)
    )
    row = result.first()
    if row is None:
        return None
    sign_in, generation = row
    now = get_current_time()
    if generation < sign_in.last_used_generation or sign_in.expires_at <= now:
        await session.delete(sign_in)
        close_revoked_sockets(session, sign_in.user_id)
        return None
    sign_in.last_used_generation = generation
    sign_in.expires_at = now + IDLE_SIGN_IN_LIFETIME
    return _issue_tokens(session, settings, sign_in)


async def sign_out_device(session: Session, refresh_token: str) -> None:
    sign_in_id = select(RefreshToken.sign_in_session_id).where(
        RefreshToken.token_hash == _hash_token(refresh_token)
    )
    result = await session.exec(
        delete(SignInSession)
        .where(col(SignInSession.id).in_(sign_in_id))
        .returning(col(SignInSession.user_id))
    )
    if user_id := result.scalar():
        close_revoked_sockets(session, user_id)


async def record_deleted_account_tokens(session: Session, user_id: UUID) -> None:
    """Keep the hashes of the refresh tokens that the devices of `user_id` may still present."""
    # Waits for a running rotation, whose new token the next statement must see.
    await session.exec(select(SignInSession.id).filter_by(user_id=user_id).with_for_update())
    token_hashes = await session.exec(
        select(RefreshToken.token_hash)
        .join(SignInSession)
        .where(
            SignInSession.user_id == user_id,
            RefreshToken.generation >= SignInSession.last_used_generation,
        )
    )
    expires_at = get_current_time() + IDLE_SIGN_IN_LIFETIME
    session.add_all(
        DeletedAccountToken(token_hash=token_hash, expires_at=expires_at)
        for token_hash in token_hashes
    )


async def get_refusal_code(session: Session, refresh_token: str) -> str:
    """Return why `refresh_token` was refused. The app erases its data on `account_deleted`."""
    is_deleted = await session.get(DeletedAccountToken, _hash_token(refresh_token)) is not None
    return "account_deleted" if is_deleted else "invalid_refresh_token"


def _issue_tokens(session: Session, settings: Settings, sign_in: SignInSession) -> TokensResponse:
    refresh_token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            token_hash=_hash_token(refresh_token),
            sign_in_session_id=sign_in.id,
            generation=sign_in.last_used_generation + 1,
        )
    )
    return TokensResponse(
        access_token=encode_access_token(settings, sign_in), refresh_token=refresh_token
    )


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
