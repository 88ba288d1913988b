from datetime import timedelta

import pytest

from forkmark.clock import get_current_time


@pytest.mark.parametrize(("remaining_days", "expected_tier"), [(1, "pro"), (-1, "free")])
async def test_tier_follows_the_expiry(factory, remaining_days, expected_tier):
    expires_at = get_current_time() + timedelta(days=remaining_days)
    user = await factory.create_user(pro_source="monthly", pro_expires_at=expires_at)

    assert (await user.get("/me")).json()["tier"] == expected_tier
