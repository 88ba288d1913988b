"""OAuth 2.0 access tokens for a Google service account."""

from datetime import timedelta

import httpx
import jwt
from pydantic import BaseModel, ConfigDict

from forkmark.clock import get_current_time

ALGORITHM = "RS256"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
EXPIRY_MARGIN = timedelta(minutes=1)


class ServiceAccountKey(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: str
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


class ServiceAccount:
    def __init__(self, key_json: str, http: httpx.AsyncClient) -> None:
        self._key = ServiceAccountKey.model_validate_json(key_json)
        self._private_key = jwt.Key.load(self._key.private_key, ALGORITHM)
        self._http = http
        self._access_token = ""
        self._refresh_at = get_current_time()

    async def get_access_token(self) -> str:
        now = get_current_time()
        if now >= self._refresh_at:
            claims = {
                "iss": self._key.client_email,
                "scope": SCOPE,
                "aud": self._key.token_uri,
                "iat": now,
                "exp": now + ASSERTION_LIFETIME,
            }
            assertion = jwt.encode(claims, self._private_key, ALGORITHM)
            response = await self._http.post(
                self._key.token_uri, data={"grant_type": GRANT_TYPE, "assertion": assertion}
            )
            token = TokenResponse.model_validate_json(response.raise_for_status().content)
            self._access_token = token.access_token
            self._refresh_at = now + token.expires_in - EXPIRY_MARGIN
        return self._access_token
