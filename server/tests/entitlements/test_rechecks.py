from datetime import timedelta

import pytest

from forkmark.entitlements.jobs import recheck_due_entitlements
from tests.entitlements.certificates import to_milliseconds
from tests.entitlements.helpers import (
    get_entitlement,
    get_plan,
    run_scheduled_check,
    verify_purchase,
)
from tests.entitlements.store_server import get_time_from_now


@pytest.fixture
async def subscription(store, user):
    purchase = store.add_apple_purchase()
    await verify_purchase(user, purchase)
    return purchase


async def test_next_check_is_a_day_later(factory, user, subscription):
    entitlement = await get_entitlement(factory, user)

    assert entitlement.next_check_at - entitlement.checked_at == timedelta(days=1)


async def test_next_check_is_at_an_earlier_expiry(factory, user, subscription):
    expires_at = get_time_from_now(hours=5)
    subscription.set_expiry(expires_at)

    await run_scheduled_check(factory, user)

    assert (await get_entitlement(factory, user)).next_check_at == expires_at


async def test_job_leaves_a_purchase_that_is_not_due(factory, user, subscription):
    subscription.status = 2

    await recheck_due_entitlements({"resources": factory.resources})

    assert await get_plan(user) == "monthly"


async def test_renewal_extends_the_entitlement(factory, user, subscription):
    expires_at = get_time_from_now(days=60)
    subscription.set_expiry(expires_at)

    await run_scheduled_check(factory, user)

    assert (await get_entitlement(factory, user)).expires_at == expires_at


async def test_plan_change_in_the_store_changes_the_source(factory, user, subscription):
    subscription.transaction["productId"] = "app.forkmark.pro.yearly"

    await run_scheduled_check(factory, user)

    assert await get_plan(user) == "yearly"


@pytest.mark.parametrize("status", [2, 5], ids=["expired", "revoked"])
async def test_ended_subscription_ends_pro_and_its_checks(factory, user, subscription, status):
    subscription.status = status

    await run_scheduled_check(factory, user)

    assert await get_plan(user) == "free"
    assert (await get_entitlement(factory, user)).next_check_at is None


async def test_grace_period_keeps_pro(factory, user, subscription):
    subscription.status = 4
    subscription.set_expiry(get_time_from_now(days=-10))
    subscription.renewal["gracePeriodExpiresDate"] = to_milliseconds(get_time_from_now(days=6))

    await run_scheduled_check(factory, user)

    assert await get_plan(user) == "monthly"


async def test_pro_returns_when_a_retried_payment_succeeds(factory, user, subscription):
    subscription.status = 3
    await run_scheduled_check(factory, user)
    assert await get_plan(user) == "free"
    subscription.status = 1

    await run_scheduled_check(factory, user)

    assert await get_plan(user) == "monthly"


async def test_refund_ends_lifetime(factory, store, user):
    purchase = store.add_play_purchase("lifetime")
    await verify_purchase(user, purchase)
    purchase.resource["purchaseState"] = 1

    await run_scheduled_check(factory, user)

    assert await get_plan(user) == "free"


async def test_lifetime_outlasts_a_lapsed_subscription(factory, store, user, subscription):
    await verify_purchase(user, store.add_play_purchase("lifetime"))
    subscription.status = 2

    await run_scheduled_check(factory, user)

    assert await get_plan(user) == "lifetime"


@pytest.mark.parametrize(("outage_hours", "expected_plan"), [(71, "monthly"), (73, "free")])
async def test_outage_keeps_pro_for_three_days_past_the_expiry(
    factory, store, user, subscription, outage_hours, expected_plan
):
    subscription.set_expiry(get_time_from_now(hours=-outage_hours))
    await run_scheduled_check(factory, user)
    store.is_down = True

    await run_scheduled_check(factory, user)

    assert await get_plan(user) == expected_plan


async def test_check_is_repeated_after_an_outage(factory, store, user, subscription):
    store.is_down = True

    await run_scheduled_check(factory, user)

    next_check_at = (await get_entitlement(factory, user)).next_check_at
    assert get_time_from_now(minutes=50) < next_check_at < get_time_from_now(minutes=70)


async def test_cancelled_subscription_ends_exactly_at_its_expiry(factory, user, subscription):
    subscription.renewal["autoRenewStatus"] = 0
    subscription.set_expiry(get_time_from_now(seconds=-1))

    await run_scheduled_check(factory, user)

    assert await get_plan(user) == "free"


@pytest.mark.parametrize(("is_accepted", "expected_plan"), [(True, "lifetime"), (False, "free")])
async def test_sandbox_purchase_lasts_only_while_the_setting_allows_it(
    factory, store, is_accepted, expected_plan
):
    adapters = factory.resources.adapters
    async with factory.start_variant(adapters, accept_test_purchases=True) as variant:
        user = await variant.create_user()
        await verify_purchase(user, store.add_apple_purchase("lifetime", environment="Sandbox"))

        await run_scheduled_check(variant if is_accepted else factory, user)

        assert await get_plan(user) == expected_plan
