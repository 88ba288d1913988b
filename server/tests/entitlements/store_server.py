"""A local server with the App Store Server API's and the Play Developer API's routes."""

import json
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Annotated
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter, Depends, FastAPI, Form, Header, HTTPException

from forkmark.clock import get_current_time
from tests.entitlements.certificates import CertificateChain, create_key, to_milliseconds

BUNDLE_ID = "app.forkmark"
GOOGLE_ACCESS_TOKEN = "google-access-token"


def get_time_from_now(**duration):
    return (get_current_time() + timedelta(**duration)).replace(microsecond=0)


@dataclass
class ApplePurchase:
    """Tests change these fields to play the store's part."""

    transaction: dict
    receipt: str
    status: int = 1
    renewal: dict = field(default_factory=lambda: {"autoRenewStatus": 1})
    store = "app_store"

    def set_expiry(self, time):
        self.transaction["expiresDate"] = to_milliseconds(time)


@dataclass
class PlayPurchase:
    product_id: str
    resource: dict
    token: str = field(default_factory=lambda: f"{uuid4().hex}.AO-J1_x")
    is_acknowledged: bool = False
    store = "play_store"

    @property
    def receipt(self):
        return json.dumps({"product_id": self.product_id, "purchase_token": self.token})


class StoreServer:
    def __init__(self):
        self.chain = CertificateChain()
        self.apple_api_key = create_key()
        self.google_key = rsa.generate_private_key(65537, 2048)
        self.purchases = {}
        self.is_down = False
        self.is_acknowledgement_down = False
        self.app = FastAPI(dependencies=[Depends(self.simulate_outage)])
        self.app.post("/token")(self.issue_google_token)
        self.app.include_router(self.create_apple_router())
        self.app.include_router(self.create_play_router())

    def add_apple_purchase(self, product="monthly", **claims):
        purchase_id = str(uuid4().int)[:16]
        transaction = {
            "originalTransactionId": purchase_id,
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": f"app.forkmark.pro.{product}",
        }
        if product != "lifetime":
            transaction["expiresDate"] = to_milliseconds(get_time_from_now(days=30))
        transaction |= claims
        self.purchases[purchase_id] = ApplePurchase(
            transaction, self.chain.sign_payload(transaction)
        )
        return self.purchases[purchase_id]

    def add_play_purchase(self, product="monthly", **fields):
        product_id = f"app.forkmark.pro.{product}"
        line_item = {
            "productId": product_id,
            "expiryTime": get_time_from_now(days=30).isoformat(),
            "autoRenewingPlan": {"autoRenewEnabled": True},
        }
        subscription = {"subscriptionState": "SUBSCRIPTION_STATE_ACTIVE", "lineItems": [line_item]}
        resource = {"purchaseState": 0} if product == "lifetime" else subscription
        purchase = PlayPurchase(product_id, resource | fields)
        self.purchases[purchase.token] = purchase
        return purchase

    def get_purchase(self, purchase_id, product_id=None):
        purchase = self.purchases.get(purchase_id)
        if purchase is None or (product_id and product_id != purchase.product_id):
            raise HTTPException(404)
        return purchase

    async def simulate_outage(self):
        if self.is_down:
            raise HTTPException(503)

    async def issue_google_token(self, assertion: Annotated[str, Form()]):
        key = jwt.Key.load(self.google_key.public_key(), "RS256")
        claims = jwt.decode(assertion, key, ["RS256"], {"verify_aud": False})
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return {"access_token": GOOGLE_ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    def create_apple_router(self):
        async def find_purchase(
            environment: str, purchase_id: str, authorization: Annotated[str, Header()]
        ):
            key = jwt.Key.load(self.apple_api_key.public_key(), "ES256")
            token = authorization.removeprefix("Bearer ")
            claims = jwt.decode(token, key, ["ES256"], audience="appstoreconnect-v1")
            purchase = self.get_purchase(purchase_id)
            if (claims["bid"], environment) != (BUNDLE_ID, purchase.transaction["environment"]):
                raise HTTPException(404)
            return purchase

        router = APIRouter(prefix="/{environment}/inApps/v1")

        @router.get("/transactions/{purchase_id}")
        async def get_transaction(purchase: Annotated[ApplePurchase, Depends(find_purchase)]):
            return {"signedTransactionInfo": self.chain.sign_payload(purchase.transaction)}

        @router.get("/subscriptions/{purchase_id}")
        async def get_statuses(purchase: Annotated[ApplePurchase, Depends(find_purchase)]):
            status = {
                "originalTransactionId": purchase.transaction["originalTransactionId"],
                "status": purchase.status,
                "signedTransactionInfo": self.chain.sign_payload(purchase.transaction),
                "signedRenewalInfo": self.chain.sign_payload(purchase.renewal),
            }
            return {"data": [{"lastTransactions": [status]}]}

        return router

    def create_play_router(self):
        async def authenticate_request(authorization: Annotated[str, Header()]):
            if authorization != f"Bearer {GOOGLE_ACCESS_TOKEN}":
                raise HTTPException(401)

        router = APIRouter(
            prefix=f"/androidpublisher/v3/applications/{BUNDLE_ID}/purchases",
            dependencies=[Depends(authenticate_request)],
        )

        @router.get("/subscriptionsv2/tokens/{token}")
        async def get_subscription(token: str):
            purchase = self.get_purchase(token)
            state = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
            return purchase.resource | {"acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{state}"}

        @router.get("/products/{product_id}/tokens/{token}")
        async def get_product(product_id: str, token: str):
            purchase = self.get_purchase(token, product_id)
            return purchase.resource | {"acknowledgementState": int(purchase.is_acknowledged)}

        @router.post("/products/{product_id}/tokens/{token}:acknowledge")
        @router.post("/subscriptions/{product_id}/tokens/{token}:acknowledge")
        async def acknowledge_purchase(product_id: str, token: str):
            if self.is_acknowledgement_down:
                raise HTTPException(503)
            self.get_purchase(token, product_id).is_acknowledged = True

        return router
