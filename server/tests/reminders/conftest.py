import pytest


@pytest.fixture
async def user(pro_user):
    """A Pro user with both reminders enabled, and a review delay of 2 days."""
    settings = {"nearby_enabled": True, "review_enabled": True, "review_delay_days": 2}
    (await pro_user.patch("/notification-settings", json=settings)).raise_for_status()
    return pro_user
