"""Play Billing purchases, checked against the Google Play Developer API."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

import httpx
from pydantic import BaseModel, Field, ValidationError

from forkmark.config import Settings
from forkmark.entitlements.models import Entitlement, Product
from forkmark.entitlements.stores.base import (
    STORE_PRODUCT_IDS,
    TIMEOUT_SECONDS,
    InvalidReceiptError,
    Purchase,
    PurchaseState,
    StorePayload,
    parse_product,
    translate_store_errors,
)
from forkmark.entitlements.stores.google_auth import ServiceAccount

API_URL = "https://androidpublisher.googleapis.com"
UNKNOWN_TOKEN_STATUSES = {400, 404, 410}
TEST_PURCHASE_TYPE = 0

PRODUCT_STATES = {0: PurchaseState.ACTIVE, 2: PurchaseState.PENDING}
SUBSCRIPTION_STATES = {
    "SUBSCRIPTION_STATE_PENDING": PurchaseState.PENDING,
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseState.ACTIVE,
    # Renewal is off, but the paid period has not ended.
    "SUBSCRIPTION_STATE_CANCELED": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_ON_HOLD": PurchaseState.SUSPENDED,
    "SUBSCRIPTION_STATE_PAUSED": PurchaseState.SUSPENDED,
}


class Receipt(BaseModel):
    product_id: str
    # The token becomes a path segment of an authenticated request.
    purchase_token: Annotated[
        str, Field(pattern=r"^[A-Za-z0-9_-][A-Za-z0-9_.-]*$", max_length=1000)
    ]


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: UUID | None = None


class ProductPurchase(AccountIdentifiers):
    purchase_state: int
    acknowledgement_state: bool
    purchase_type: int | None = None


class AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class LineItem(StorePayload):
    product_id: str
    # Absent until the first payment.
    expiry_time: datetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    acknowledgement_state: str
    line_items: Annotated[list[LineItem], Field(min_length=1)]
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    test_purchase: dict[str, object] | None = None


class PlayStoreVerifier:
    def __init__(self, package_name: str, service_account_key: str, url: str = API_URL) -> None:
        self._purchases_url = f"{url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._http = httpx.AsyncClient(timeout=TIMEOUT_SECONDS)
        self._service_account = ServiceAccount(service_account_key, self._http)

    async def verify_receipt(self, receipt: str) -> Purchase:
        try:
            parsed = Receipt.model_validate_json(receipt)
        except ValidationError:
            raise InvalidReceiptError("no valid product_id and purchase_token") from None
        return await self._fetch_purchase(parsed.purchase_token, parse_product(parsed.product_id))

    async def fetch_purchase(self, entitlement: Entitlement) -> Purchase:
        return await self._fetch_purchase(entitlement.purchase_id, entitlement.product)

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Play refunds a purchase that is not acknowledged within three days."""
        collection = "products" if purchase.product == Product.LIFETIME else "subscriptions"
        path = f"{collection}/{STORE_PRODUCT_IDS[purchase.product]}/tokens/{purchase.id}"
        with translate_store_errors():
            await self._send_request("POST", f"{path}:acknowledge", body={})

    async def _fetch_purchase(self, token: str, product: Product) -> Purchase:
        with translate_store_errors():
            if product == Product.LIFETIME:
                return await self._fetch_lifetime_purchase(token)
            return await self._fetch_subscription(token)

    async def _fetch_lifetime_purchase(self, token: str) -> Purchase:
        path = f"products/{STORE_PRODUCT_IDS[Product.LIFETIME]}/tokens/{token}"
        purchase = ProductPurchase.model_validate_json(await self._send_request("GET", path))
        return Purchase(
            id=token,
            product=Product.LIFETIME,
            state=PRODUCT_STATES.get(purchase.purchase_state, PurchaseState.ENDED),
            buyer_id=purchase.obfuscated_external_account_id,
            is_test=purchase.purchase_type == TEST_PURCHASE_TYPE,
            needs_acknowledgement=not purchase.acknowledgement_state,
        )

    async def _fetch_subscription(self, token: str) -> Purchase:
        body = await self._send_request("GET", f"subscriptionsv2/tokens/{token}")
        purchase = SubscriptionPurchase.model_validate_json(body)
        # The product comes from Play, because the receipt's `product_id` is only the app's claim.
        item = purchase.line_items[0]
        state = SUBSCRIPTION_STATES.get(purchase.subscription_state, PurchaseState.ENDED)
        if item.expiry_time is None and state != PurchaseState.PENDING:
            raise InvalidReceiptError("the subscription was never paid")
        return Purchase(
            id=token,
            product=parse_product(item.product_id),
            state=state,
            expires_at=item.expiry_time,
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            buyer_id=purchase.external_account_identifiers.obfuscated_external_account_id,
            is_test=purchase.test_purchase is not None,
            needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        )

    async def _send_request(self, method: str, path: str, body: object = None) -> bytes:
        headers = {"Authorization": f"Bearer {await self._service_account.get_access_token()}"}
        url = f"{self._purchases_url}/{path}"
        response = await self._http.request(method, url, headers=headers, json=body)
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Play answered {response.status_code}")
        return response.raise_for_status().content


def create_play_store_verifier(settings: Settings) -> PlayStoreVerifier | None:
    key = settings.play_service_account_key
    return PlayStoreVerifier(settings.bundle_id, key.get_secret_value()) if key else None
