import asyncio
from uuid import uuid4

from tests.entitlements.helpers import get_plan, verify_purchase


async def test_verifying_twice_keeps_one_entitlement(store, user):
    purchase = store.add_apple_purchase()

    await asyncio.gather(verify_purchase(user, purchase), verify_purchase(user, purchase))

    assert [item["active"] for item in await user.list_items("/entitlements")] == [True]


async def test_second_account_cannot_claim_a_purchase(store, user, other_user):
    purchase = store.add_apple_purchase()
    await verify_purchase(user, purchase)

    response = await verify_purchase(other_user, purchase)

    assert (response.status_code, response.json()["code"]) == (409, "purchase_in_use")
    assert (await get_plan(user), await get_plan(other_user)) == ("monthly", "free")


async def test_concurrent_claims_grant_one_account(factory, store):
    purchase = store.add_apple_purchase("lifetime")
    users = [await factory.create_user() for _ in range(5)]

    await asyncio.gather(*(verify_purchase(user, purchase) for user in users))

    assert sorted([await get_plan(user) for user in users]) == ["free"] * 4 + ["lifetime"]


async def test_purchase_is_reserved_for_the_buyer_that_the_store_names(store, user, other_user):
    purchase = store.add_apple_purchase(appAccountToken=user.id)

    assert (await verify_purchase(other_user, purchase)).json()["code"] == "purchase_in_use"


async def test_deleted_accounts_purchase_can_be_restored_to_a_new_one(store, user):
    purchase = store.add_apple_purchase("lifetime", appAccountToken=str(uuid4()))

    assert (await verify_purchase(user, purchase)).json()["tier"] == "pro"


async def test_subscribing_again_from_another_account_moves_the_purchase(store, user, other_user):
    purchase = store.add_apple_purchase(appAccountToken=user.id)
    await verify_purchase(user, purchase)
    purchase.transaction["appAccountToken"] = other_user.id

    await verify_purchase(other_user, purchase)

    assert (await get_plan(user), await get_plan(other_user)) == ("free", "monthly")
