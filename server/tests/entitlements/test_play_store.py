import json

import pytest

from tests.entitlements.helpers import get_plan, run_scheduled_check, verify_purchase


@pytest.mark.parametrize("product", ["monthly", "yearly", "lifetime"])
async def test_purchase_is_granted_and_acknowledged(store, user, product):
    purchase = store.add_play_purchase(product)

    await verify_purchase(user, purchase)

    assert (await get_plan(user), purchase.is_acknowledged) == (product, True)


@pytest.mark.parametrize(
    ("product", "fields"),
    [
        ("lifetime", {"purchaseState": 2}),
        (
            "monthly",
            {
                "subscriptionState": "SUBSCRIPTION_STATE_PENDING",
                "lineItems": [{"productId": "app.forkmark.pro.monthly"}],
            },
        ),
    ],
)
async def test_pending_purchase_is_neither_granted_nor_acknowledged(store, user, product, fields):
    purchase = store.add_play_purchase(product, **fields)

    response = await verify_purchase(user, purchase)

    assert response.json()["code"] == "purchase_pending"
    assert (await get_plan(user), purchase.is_acknowledged) == ("free", False)


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [
        ("IN_GRACE_PERIOD", "monthly"),
        ("CANCELED", "monthly"),
        ("ON_HOLD", "free"),
        ("PAUSED", "free"),
        ("EXPIRED", "free"),
    ],
)
async def test_subscription_state_decides_the_plan(store, user, state, expected_plan):
    purchase = store.add_play_purchase(subscriptionState=f"SUBSCRIPTION_STATE_{state}")

    (await verify_purchase(user, purchase)).raise_for_status()

    assert await get_plan(user) == expected_plan


async def test_refunded_lifetime_purchase_grants_nothing(store, user):
    response = await verify_purchase(user, store.add_play_purchase("lifetime", purchaseState=1))

    assert response.json()["tier"] == "free"


async def test_product_comes_from_the_store_and_not_from_the_receipt(store, user):
    purchase = store.add_play_purchase("monthly")

    await verify_purchase(user, purchase, purchase.receipt.replace("monthly", "yearly"))

    assert await get_plan(user) == "monthly"


@pytest.mark.parametrize(
    "receipt",
    [
        {"product_id": "app.forkmark.pro.lifetime", "purchase_token": "unknown"},
        {"product_id": "app.forkmark.pro.monthly", "purchase_token": "../../orders"},
        {"product_id": "app.forkmark.stickers", "purchase_token": "abc"},
        {"product": "lifetime", "transaction_id": "from-the-stand-in"},
    ],
)
async def test_invalid_receipt_is_refused(store, user, receipt):
    response = await verify_purchase(user, store.add_play_purchase(), json.dumps(receipt))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    ("product", "fields"), [("lifetime", {"purchaseType": 0}), ("monthly", {"testPurchase": {}})]
)
async def test_licence_testers_purchase_is_refused_by_default(store, user, product, fields):
    response = await verify_purchase(user, store.add_play_purchase(product, **fields))

    assert response.json()["code"] == "invalid_receipt"


async def test_failed_acknowledgement_is_repeated_by_the_next_check(factory, store, user):
    purchase = store.add_play_purchase()
    store.is_acknowledgement_down = True
    assert (await verify_purchase(user, purchase)).json()["tier"] == "pro"
    store.is_acknowledgement_down = False

    await run_scheduled_check(factory, user)

    assert purchase.is_acknowledged


async def test_another_buyers_purchase_is_not_acknowledged(store, user, other_user):
    purchase = store.add_play_purchase("lifetime", obfuscatedExternalAccountId=other_user.id)

    response = await verify_purchase(user, purchase)

    assert (response.json()["code"], purchase.is_acknowledged) == ("purchase_in_use", False)
