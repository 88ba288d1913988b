import json

import pytest

from forkmark.adapters import create_release_adapters
from tests.entitlements.certificates import CertificateChain, create_key, to_milliseconds
from tests.entitlements.helpers import get_plan, verify_purchase
from tests.entitlements.store_server import get_time_from_now

STAND_IN_RECEIPT = json.dumps({"product": "lifetime", "transaction_id": "abc"})


async def assert_receipt_is_refused(user, purchase, receipt=None):
    response = await verify_purchase(user, purchase, receipt)
    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")
    assert await get_plan(user) == "free"


@pytest.mark.parametrize("product", ["monthly", "yearly", "lifetime"])
async def test_purchase_grants_pro(store, user, product):
    profile = (await verify_purchase(user, store.add_apple_purchase(product))).json()

    assert (profile["tier"], profile["pro_source"]) == ("pro", product)


async def test_chain_from_another_root_is_refused(store, user):
    purchase = store.add_apple_purchase()

    receipt = CertificateChain().sign_payload(purchase.transaction)

    await assert_receipt_is_refused(user, purchase, receipt)


@pytest.mark.parametrize("missing_oid", ["signer_oid", "intermediate_oid"])
async def test_chain_without_apples_marker_is_refused(store, user, missing_oid):
    purchase = store.add_apple_purchase()
    chain = CertificateChain(store.chain.root_key, **{missing_oid: None})

    await assert_receipt_is_refused(user, purchase, chain.sign_payload(purchase.transaction))


async def test_second_chain_from_the_configured_root_is_accepted(store, user):
    purchase = store.add_apple_purchase()
    receipt = CertificateChain(store.chain.root_key).sign_payload(purchase.transaction)

    assert (await verify_purchase(user, purchase, receipt)).json()["tier"] == "pro"


async def test_signature_by_another_key_is_refused(store, user):
    purchase = store.add_apple_purchase()
    chain = CertificateChain(store.chain.root_key)
    chain.signer_key = create_key()

    await assert_receipt_is_refused(user, purchase, chain.sign_payload(purchase.transaction))


@pytest.mark.parametrize(
    "claims",
    [
        {"bundleId": "com.example.other"},
        {"productId": "app.forkmark.stickers"},
        {"environment": "Xcode"},
        {"environment": "Sandbox"},
        {"signedDate": to_milliseconds(get_time_from_now(days=60))},
        {"signedDate": "yesterday"},
        {"signedDate": 1e300},
    ],
    ids=lambda claims: next(iter(claims)),
)
async def test_transaction_with_a_wrong_claim_is_refused(store, user, claims):
    await assert_receipt_is_refused(user, store.add_apple_purchase(**claims))


@pytest.mark.parametrize("receipt", [STAND_IN_RECEIPT, "a.b.c", "e30.e30.", "é"])
async def test_text_that_is_not_a_signed_transaction_is_refused(store, user, receipt):
    await assert_receipt_is_refused(user, store.add_apple_purchase(), receipt)


async def test_sandbox_purchase_is_granted_where_the_setting_allows_it(factory, store):
    purchase = store.add_apple_purchase(environment="Sandbox")
    adapters = factory.resources.adapters

    async with factory.start_variant(adapters, accept_test_purchases=True) as variant:
        response = await verify_purchase(await variant.create_user(), purchase)

    assert response.json()["tier"] == "pro"


async def test_expired_subscription_is_verified_but_grants_nothing(store, user):
    purchase = store.add_apple_purchase()
    purchase.status = 2

    assert (await verify_purchase(user, purchase)).json()["tier"] == "free"


async def test_receipt_signed_before_a_refund_grants_nothing(store, user):
    purchase = store.add_apple_purchase("lifetime")
    purchase.transaction["revocationDate"] = to_milliseconds(get_time_from_now())

    assert (await verify_purchase(user, purchase)).json()["tier"] == "free"


async def test_outage_answers_503_so_that_the_app_retries(store, user):
    store.is_down = True

    response = await verify_purchase(user, store.add_apple_purchase())

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


@pytest.mark.parametrize("store_name", ["app_store", "play_store"])
async def test_release_server_without_store_settings_grants_nothing(factory, settings, store_name):
    body = {"store": store_name, "receipt": STAND_IN_RECEIPT}

    async with factory.start_variant(create_release_adapters(settings)) as release:
        response = await (await release.create_user()).post("/entitlements/verify", json=body)

    assert (response.status_code, response.json()["code"]) == (503, "store_not_configured")
