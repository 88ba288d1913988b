"""A stand-in for both app stores. It accepts the receipts of the app's billing stand-in."""

from datetime import datetime, timedelta

from pydantic import BaseModel, ValidationError

from forkmark.clock import get_current_time
from forkmark.entitlements.models import Entitlement, Product
from forkmark.entitlements.stores.base import InvalidReceiptError, Purchase, PurchaseState

BILLING_PERIODS = {Product.MONTHLY: timedelta(days=30), Product.YEARLY: timedelta(days=365)}


class StandInReceipt(BaseModel):
    product: Product
    transaction_id: str


def create_purchase(purchase_id: str, product: Product, expires_at: datetime | None) -> Purchase:
    is_expired = expires_at is not None and expires_at <= get_current_time()
    return Purchase(
        id=purchase_id,
        product=product,
        state=PurchaseState.ENDED if is_expired else PurchaseState.ACTIVE,
        expires_at=expires_at,
        will_renew=expires_at is not None and not is_expired,
    )


class StandInStore:
    def __init__(self) -> None:
        # By purchase id. The dev routes change these to lapse and renew a subscription.
        self.expiry_times: dict[str, datetime] = {}

    async def verify_receipt(self, receipt: str) -> Purchase:
        try:
            parsed = StandInReceipt.model_validate_json(receipt)
        except ValidationError:
            raise InvalidReceiptError("not a stand-in receipt") from None
        if period := BILLING_PERIODS.get(parsed.product):
            self.expiry_times.setdefault(parsed.transaction_id, get_current_time() + period)
        expires_at = self.expiry_times.get(parsed.transaction_id)
        return create_purchase(parsed.transaction_id, parsed.product, expires_at)

    async def fetch_purchase(self, entitlement: Entitlement) -> Purchase:
        expires_at = self.expiry_times.get(entitlement.purchase_id, entitlement.expires_at)
        return create_purchase(entitlement.purchase_id, entitlement.product, expires_at)

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """No stand-in purchase needs acknowledgement."""
