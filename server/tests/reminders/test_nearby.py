import pytest

from tests.factories import format_time_ago
from tests.friends.factories import get_unread_count


@pytest.fixture
async def wishlist_place(user, place):
    await user.save_place(place)
    return place


async def report_arrival(user, place, **fields):
    return await user.post("/reminders/nearby", json={"place_id": str(place.id), **fields})


async def test_arrival_is_kept_in_the_history(user, wishlist_place):
    await report_arrival(user, wishlist_place)

    [notification] = await user.list_items("/notifications")
    assert (notification["type"], notification["ref_id"]) == ("nearby", str(wishlist_place.id))


@pytest.mark.parametrize(("day_count", "expected_status"), [(6.9, 409), (7.1, 204)])
async def test_place_reminds_once_in_seven_days(user, wishlist_place, day_count, expected_status):
    await report_arrival(user, wishlist_place, updated_at=format_time_ago(days=day_count))

    assert (await report_arrival(user, wishlist_place)).status_code == expected_status


async def test_arrival_is_refused_after_a_lapse(factory, user, wishlist_place):
    await factory.update_user(user, pro_source="none")

    assert (await report_arrival(user, wishlist_place)).json()["code"] == "pro_required"


async def test_arrival_is_refused_while_disabled(user, wishlist_place):
    await user.patch("/notification-settings", json={"nearby_enabled": False})

    assert (await report_arrival(user, wishlist_place)).json()["code"] == "nearby_disabled"


async def test_arrival_at_a_visited_place_is_refused(user, wishlist_place):
    await user.log_visit(wishlist_place)

    assert (await report_arrival(user, wishlist_place)).json()["code"] == "not_on_wishlist"


async def test_tap_marks_only_that_places_reminder_read(factory, user, wishlist_place):
    other_place = await factory.create_place()
    await user.save_place(other_place)
    await report_arrival(user, wishlist_place)
    await report_arrival(user, other_place)

    await user.post("/reminders/read", json={"place_id": str(wishlist_place.id)})

    assert await get_unread_count(user) == 1
