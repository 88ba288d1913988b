"""What the server needs from an app store."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from enum import Enum, auto
from typing import Protocol
from uuid import UUID

import httpx
import structlog
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from forkmark.clock import get_current_time
from forkmark.entitlements.models import Entitlement, Product
from forkmark.errors import InvalidInputError, UnavailableError

TIMEOUT_SECONDS = 5

# The ids in App Store Connect and in the Play Console.
STORE_PRODUCT_IDS = {product: f"app.forkmark.pro.{product}" for product in Product}

logger = structlog.get_logger()


class PurchaseState(Enum):
    PENDING = auto()
    # Paid, or within the store's grace period.
    ACTIVE = auto()
    # Paused, or the store is retrying the payment. It can become active again.
    SUSPENDED = auto()
    # Expired, refunded or revoked.
    ENDED = auto()


@dataclass(frozen=True, kw_only=True)
class Purchase:
    id: str
    product: Product
    state: PurchaseState
    expires_at: datetime | None = None
    will_renew: bool = False
    # The user id that the app gave the store. A code redeemed in the store has none.
    buyer_id: UUID | None = None
    is_test: bool = False
    needs_acknowledgement: bool = False
    checked_at: datetime = field(default_factory=get_current_time)


class StoreVerifier(Protocol):
    """Each method raises `InvalidReceiptError` or `StoreUnavailableError`."""

    async def verify_receipt(self, receipt: str) -> Purchase:
        """The current state of the purchase, which may be newer than `receipt`."""

    async def fetch_purchase(self, entitlement: Entitlement) -> Purchase: ...

    async def acknowledge_purchase(self, purchase: Purchase) -> None: ...


class StorePayload(BaseModel):
    """Both stores name their JSON fields in camel case."""

    model_config = ConfigDict(alias_generator=to_camel)


class InvalidReceiptError(InvalidInputError):
    def __init__(self, reason: str) -> None:
        super().__init__("invalid_receipt", "The store couldn’t confirm this purchase.")
        logger.warning("receipt_rejected", reason=reason)


class StoreUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("store_unavailable", "We can’t reach the store right now.")


def parse_product(store_product_id: str) -> Product:
    for product, known_id in STORE_PRODUCT_IDS.items():
        if known_id == store_product_id:
            return product
    raise InvalidReceiptError("product id is not in STORE_PRODUCT_IDS")


@contextmanager
def translate_store_errors() -> Iterator[None]:
    """Report a failed request or an unreadable response as an outage."""
    try:
        yield
    except (httpx.HTTPError, ValidationError) as error:
        # The error's text is not logged, because it contains the purchase token.
        status = error.response.status_code if isinstance(error, httpx.HTTPStatusError) else None
        logger.error("store_request_failed", error=type(error).__name__, status=status)
        raise StoreUnavailableError from None
