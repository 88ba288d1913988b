"""Calls to the Sign in with Apple REST API."""

import hashlib
import math
import time
from dataclasses import dataclass
from typing import Any, Protocol

import httpx
import structlog
from authlib.oidc.core import IDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import ECKey, KeySet
from pydantic import BaseModel

from forkmark.apple_sign_in.schemas import AppleSignInRequest
from forkmark.auth.schemas import Email
from forkmark.config import Settings
from forkmark.errors import ApiError, UnavailableError

APPLE_ISSUER = "https://appleid.apple.com"
KEY_CACHE_SECONDS = 24 * 3600
# Tokens with unknown key ids must not cause one request to Apple each.
MIN_KEY_REFETCH_SECONDS = 10
CLOCK_LEEWAY_SECONDS = 60
CLIENT_SECRET_LIFETIME_SECONDS = 300
TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class IdentityClaims(BaseModel):
    sub: str
    email: Email | None = None
    # Apple sends either a boolean or the string "true" or "false".
    email_verified: bool = False


@dataclass(frozen=True)
class AppleAuthorization:
    subject: str
    verified_email: str | None
    refresh_token: str


class AppleIdProvider(Protocol):
    async def authorize_user(self, request: AppleSignInRequest) -> AppleAuthorization: ...

    async def revoke_token(self, refresh_token: str) -> None: ...


class InvalidCredentialError(ApiError):
    def __init__(self) -> None:
        super().__init__("invalid_apple_credential", "Apple sign-in didn’t work. Please try again.")


class AppleUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("apple_unavailable", "We can’t reach Apple right now. Please try again.")


class AppleIdClient:
    def __init__(
        self, bundle_id: str, team_id: str, key_id: str, private_key: str, url: str = APPLE_ISSUER
    ) -> None:
        self._bundle_id = bundle_id
        self._team_id = team_id
        self._key_id = key_id
        self._private_key = ECKey.import_key(private_key)
        self._http = httpx.AsyncClient(base_url=url, timeout=TIMEOUT_SECONDS)
        self._public_keys: KeySet | None = None
        self._keys_fetched_at = -math.inf

    async def authorize_user(self, request: AppleSignInRequest) -> AppleAuthorization:
        """Check the identity token, and exchange the single-use code for a revocable token."""
        nonce_digest = hashlib.sha256(request.nonce.encode()).hexdigest()
        try:
            claims = await self._verify_token(request.identity_token, nonce_digest)
            tokens = await self._exchange_code(request.authorization_code)
            if (await self._verify_token(tokens["id_token"], nonce=None)).sub != claims.sub:
                raise InvalidCredentialError
        except httpx.HTTPError as error:
            logger.error("apple_request_failed", error=str(error))
            raise AppleUnavailableError from None
        verified_email = claims.email if claims.email_verified else None
        return AppleAuthorization(claims.sub, verified_email, tokens["refresh_token"])

    async def revoke_token(self, refresh_token: str) -> None:
        """Apple also answers 200 for a token that is already invalid."""
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        (await self._post_form("/auth/revoke", form)).raise_for_status()

    async def _verify_token(self, encoded_token: str, nonce: str | None) -> IdentityClaims:
        try:
            token = await self._decode_token(encoded_token)
            IDToken(
                token.claims,
                token.header,
                options={"iss": {"essential": True, "value": APPLE_ISSUER}},
                params={"client_id": self._bundle_id, "nonce": nonce},
            ).validate(leeway=CLOCK_LEEWAY_SECONDS)
            return IdentityClaims.model_validate(token.claims)
        except (JoseError, ValueError):
            raise InvalidCredentialError from None

    async def _decode_token(self, encoded_token: str) -> jwt.Token:
        try:
            return jwt.decode(encoded_token, await self._get_keys(KEY_CACHE_SECONDS), ["RS256"])
        except InvalidKeyIdError:
            keys = await self._get_keys(MIN_KEY_REFETCH_SECONDS)
            return jwt.decode(encoded_token, keys, ["RS256"])

    async def _get_keys(self, max_age_seconds: float) -> KeySet:
        if self._public_keys is None or time.monotonic() - self._keys_fetched_at > max_age_seconds:
            response = await self._http.get("/auth/keys")
            self._public_keys = KeySet.import_key_set(response.raise_for_status().json())
            self._keys_fetched_at = time.monotonic()
        return self._public_keys

    async def _exchange_code(self, code: str) -> dict[str, Any]:
        form = {"grant_type": "authorization_code", "code": code}
        response = await self._post_form("/auth/token", form)
        if response.status_code == 400 and response.json()["error"] == "invalid_grant":
            raise InvalidCredentialError
        tokens: dict[str, Any] = response.raise_for_status().json()
        return tokens

    async def _post_form(self, path: str, form: dict[str, str]) -> httpx.Response:
        now = int(time.time())
        secret_claims = {
            "iss": self._team_id,
            "sub": self._bundle_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        secret = jwt.encode({"alg": "ES256", "kid": self._key_id}, secret_claims, self._private_key)
        credentials = {"client_id": self._bundle_id, "client_secret": secret}
        return await self._http.post(path, data=credentials | form)


def create_apple_id_client(settings: Settings) -> AppleIdClient | None:
    team_id, key_id = settings.apple_team_id, settings.apple_sign_in_key_id
    private_key = settings.apple_sign_in_private_key
    if not (team_id and key_id and private_key):
        return None
    return AppleIdClient(settings.bundle_id, team_id, key_id, private_key.get_secret_value())
