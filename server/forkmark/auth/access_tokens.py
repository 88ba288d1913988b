from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt

from forkmark.auth.models import SignInSession
from forkmark.clock import get_current_time
from forkmark.config import Settings
from forkmark.errors import UnauthorizedError

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class AccessClaims:
    sign_in_session_id: UUID
    expires_at: datetime


@cache
def _load_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, ALGORITHM)


def encode_access_token(
    settings: Settings, sign_in: SignInSession, lifetime: timedelta = ACCESS_TOKEN_LIFETIME
) -> str:
    claims = {
        "sub": str(sign_in.user_id),
        "sid": str(sign_in.id),
        "exp": get_current_time() + lifetime,
    }
    return jwt.encode(claims, _load_key(settings.jwt_secret.get_secret_value()), ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    claims = _verify_token(settings.jwt_secret.get_secret_value(), token)
    # The result may be cached from before the token expired.
    if claims.expires_at <= get_current_time():
        raise UnauthorizedError("invalid_access_token")
    return claims


@lru_cache(maxsize=10_000)
def _verify_token(secret: str, token: str) -> AccessClaims:
    """Cached, because search sends the same token with every keystroke."""
    try:
        claims = jwt.decode(token, _load_key(secret), [ALGORITHM], {"require": ["exp", "sid"]})
    except jwt.InvalidTokenError:
        raise UnauthorizedError("invalid_access_token") from None
    return AccessClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))
