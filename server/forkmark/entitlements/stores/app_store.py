"""StoreKit 2 transactions, checked against the App Store Server API."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

import httpx
import jwt
from cryptography import x509
from pydantic import ValidationError

from forkmark.clock import get_current_time
from forkmark.config import Settings
from forkmark.entitlements.models import Entitlement, Product
from forkmark.entitlements.stores.apple_jws import ALGORITHM, decode_signed_payload
from forkmark.entitlements.stores.base import (
    TIMEOUT_SECONDS,
    InvalidReceiptError,
    Purchase,
    PurchaseState,
    StorePayload,
    parse_product,
    translate_store_errors,
)

PRODUCTION_URL = "https://api.storekit.apple.com"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com"
API_TOKEN_LIFETIME = timedelta(minutes=5)

GRACE_PERIOD_STATUS = 4
STATES_BY_STATUS = {
    1: PurchaseState.ACTIVE,
    3: PurchaseState.SUSPENDED,
    GRACE_PERIOD_STATUS: PurchaseState.ACTIVE,
}


class Transaction(StorePayload):
    original_transaction_id: str
    bundle_id: str
    environment: Literal["Production", "Sandbox"]
    product_id: str
    app_account_token: UUID | None = None
    expires_date: datetime | None = None
    revocation_date: datetime | None = None


class RenewalInfo(StorePayload):
    auto_renew_status: bool
    grace_period_expires_date: datetime | None = None


class TransactionInfo(StorePayload):
    signed_transaction_info: str


class SubscriptionStatus(TransactionInfo):
    original_transaction_id: str
    status: int
    signed_renewal_info: str


class SubscriptionGroup(StorePayload):
    last_transactions: list[SubscriptionStatus]


class StatusResponse(StorePayload):
    data: list[SubscriptionGroup]


class AppStoreVerifier:
    def __init__(
        self,
        *,
        bundle_id: str,
        issuer_id: str,
        key_id: str,
        private_key: str,
        root_certificates: str,
        production_url: str = PRODUCTION_URL,
        sandbox_url: str = SANDBOX_URL,
    ) -> None:
        self._bundle_id = bundle_id
        self._issuer_id = issuer_id
        self._key_id = key_id
        self._private_key = jwt.Key.load(private_key, ALGORITHM)
        self._roots = x509.load_pem_x509_certificates(root_certificates.encode())
        self._production_url = production_url
        self._sandbox_url = sandbox_url
        self._http = httpx.AsyncClient(timeout=TIMEOUT_SECONDS)

    async def verify_receipt(self, receipt: str) -> Purchase:
        # A receipt that was signed before a refund stays valid, so its state is not trusted.
        transaction = self._decode_transaction(receipt)
        return await self._fetch_purchase(
            transaction.original_transaction_id,
            parse_product(transaction.product_id),
            is_test=transaction.environment == "Sandbox",
        )

    async def fetch_purchase(self, entitlement: Entitlement) -> Purchase:
        return await self._fetch_purchase(
            entitlement.purchase_id, entitlement.product, is_test=entitlement.is_test
        )

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """The App Store has no acknowledgement: the app finishes the transaction."""

    async def _fetch_purchase(self, purchase_id: str, product: Product, is_test: bool) -> Purchase:
        api_url = f"{self._sandbox_url if is_test else self._production_url}/inApps/v1"
        with translate_store_errors():
            if product == Product.LIFETIME:
                body = await self._get_body(f"{api_url}/transactions/{purchase_id}")
                info = TransactionInfo.model_validate_json(body)
                return self._create_purchase(info, PurchaseState.ACTIVE)
            body = await self._get_body(f"{api_url}/subscriptions/{purchase_id}")
            return self._read_subscription(StatusResponse.model_validate_json(body), purchase_id)

    def _read_subscription(self, response: StatusResponse, purchase_id: str) -> Purchase:
        for group in response.data:
            for subscription in group.last_transactions:
                if subscription.original_transaction_id == purchase_id:
                    return self._convert_subscription(subscription)
        raise InvalidReceiptError("originalTransactionId is not in the subscription statuses")

    def _convert_subscription(self, subscription: SubscriptionStatus) -> Purchase:
        renewal = RenewalInfo.model_validate(
            decode_signed_payload(subscription.signed_renewal_info, self._roots)
        )
        is_in_grace_period = subscription.status == GRACE_PERIOD_STATUS
        return self._create_purchase(
            subscription,
            STATES_BY_STATUS.get(subscription.status, PurchaseState.ENDED),
            will_renew=renewal.auto_renew_status,
            grace_period_end=renewal.grace_period_expires_date if is_in_grace_period else None,
        )

    def _create_purchase(
        self,
        info: TransactionInfo,
        state: PurchaseState,
        will_renew: bool = False,
        grace_period_end: datetime | None = None,
    ) -> Purchase:
        transaction = self._decode_transaction(info.signed_transaction_info)
        return Purchase(
            id=transaction.original_transaction_id,
            product=parse_product(transaction.product_id),
            state=PurchaseState.ENDED if transaction.revocation_date else state,
            expires_at=grace_period_end or transaction.expires_date,
            will_renew=will_renew,
            buyer_id=transaction.app_account_token,
            is_test=transaction.environment == "Sandbox",
        )

    def _decode_transaction(self, token: str) -> Transaction:
        try:
            transaction = Transaction.model_validate(decode_signed_payload(token, self._roots))
        except ValidationError:
            raise InvalidReceiptError("the payload is not a store transaction") from None
        if transaction.bundle_id != self._bundle_id:
            raise InvalidReceiptError("bundleId differs from BUNDLE_ID")
        return transaction

    async def _get_body(self, url: str) -> bytes:
        now = get_current_time()
        claims = {
            "iss": self._issuer_id,
            "bid": self._bundle_id,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
        }
        token = jwt.encode(claims, self._private_key, ALGORITHM, {"kid": self._key_id})
        response = await self._http.get(url, headers={"Authorization": f"Bearer {token}"})
        # Apple signed the transaction, so a 404 only means that its API does not list it yet.
        return response.raise_for_status().content


def create_app_store_verifier(settings: Settings) -> AppStoreVerifier | None:
    issuer_id, key_id = settings.app_store_issuer_id, settings.app_store_key_id
    private_key, roots = settings.app_store_private_key, settings.app_store_root_certificates
    if not (issuer_id and key_id and private_key and roots):
        return None
    return AppStoreVerifier(
        bundle_id=settings.bundle_id,
        issuer_id=issuer_id,
        key_id=key_id,
        private_key=private_key.get_secret_value(),
        root_certificates=roots,
    )
