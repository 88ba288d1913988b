"""Sends pushes to the Apple Push Notification service, over HTTP/2 with token authentication."""

import math
import time
from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Any, Protocol

import httpx
import structlog
from joserfc import jwt
from joserfc.jwk import ECKey

from forkmark.config import Settings

PRODUCTION_URL = "https://api.push.apple.com"
SANDBOX_URL = "https://api.sandbox.push.apple.com"
# APNs refuses a provider token that is older than 60 minutes, or replaced within 20.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
TIMEOUT_SECONDS = 5
INVALID_TOKEN_REASONS = {"BadDeviceToken", "ExpiredToken", "Unregistered"}

logger = structlog.get_logger()


@dataclass(frozen=True)
class PushMessage:
    # A repeated message with this id replaces the first one on the device.
    collapse_id: str
    badge_count: int
    # None sets only the badge.
    text: str | None = None
    data: dict[str, str] = field(default_factory=dict)


class PushResult(Enum):
    SENT = auto()
    INVALID_TOKEN = auto()
    FAILED = auto()


class PushSender(Protocol):
    async def send_push(self, token: str, message: PushMessage) -> PushResult: ...


class ApnsClient:
    def __init__(
        self, bundle_id: str, team_id: str, key_id: str, private_key: str, url: str
    ) -> None:
        self._bundle_id = bundle_id
        self._team_id = team_id
        self._key_id = key_id
        self._private_key = ECKey.import_key(private_key)
        # APNs expects one connection to stay open, and supports only HTTP/2.
        self._http = httpx.AsyncClient(
            base_url=url,
            http1=False,
            http2=True,
            timeout=TIMEOUT_SECONDS,
            limits=httpx.Limits(keepalive_expiry=PROVIDER_TOKEN_LIFETIME_SECONDS),
        )
        self._provider_token = ""
        self._provider_token_issued_at = -math.inf

    async def send_push(self, token: str, message: PushMessage) -> PushResult:
        headers = {
            "authorization": f"bearer {self._get_provider_token()}",
            "apns-topic": self._bundle_id,
            "apns-push-type": "alert",
            "apns-collapse-id": message.collapse_id,
        }
        try:
            response = await self._http.post(
                f"/3/device/{token}", json=_build_payload(message), headers=headers
            )
            if response.is_success:
                return PushResult.SENT
            reason = response.json().get("reason")
        except (httpx.HTTPError, ValueError) as error:
            # The error's message can contain the URL, and so the device token.
            logger.warning("apns_request_failed", error=type(error).__name__)
            return PushResult.FAILED
        if reason in INVALID_TOKEN_REASONS:
            return PushResult.INVALID_TOKEN
        if reason == "ExpiredProviderToken":
            self._provider_token_issued_at = -math.inf
        logger.warning("apns_push_refused", status=response.status_code, reason=reason)
        return PushResult.FAILED

    def _get_provider_token(self) -> str:
        now = time.time()
        if now - self._provider_token_issued_at > PROVIDER_TOKEN_LIFETIME_SECONDS:
            self._provider_token = jwt.encode(
                {"alg": "ES256", "kid": self._key_id},
                {"iss": self._team_id, "iat": int(now)},
                self._private_key,
            )
            self._provider_token_issued_at = now
        return self._provider_token


def _build_payload(message: PushMessage) -> dict[str, Any]:
    alert = {"alert": {"body": message.text}, "sound": "default"} if message.text else {}
    return {"aps": {**alert, "badge": message.badge_count}, **message.data}


def create_apns_client(settings: Settings) -> ApnsClient | None:
    team_id, key_id = settings.apple_team_id, settings.apns_key_id
    private_key = settings.apns_private_key
    if not (team_id and key_id and private_key):
        return None
    url = SANDBOX_URL if settings.apns_use_sandbox else PRODUCTION_URL
    return ApnsClient(settings.bundle_id, team_id, key_id, private_key.get_secret_value(), url)
