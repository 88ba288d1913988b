from datetime import datetime

from forkmark.clock import get_current_time
from tests.factories import format_time_ago


async def test_older_patch_is_refused(user, place):
    await user.save_place(place, note="Newer")
    patch = {"note": "Older", "updated_at": format_time_ago(minutes=1)}

    response = await user.patch(f"/saved-places/{place.id}", json=patch)

    assert (response.status_code, response.json()["code"]) == (409, "stale_write")


async def test_action_time_is_stored_instead_of_arrival_time(user, place):
    response = await user.save_place(place, updated_at="2025-06-15T14:00:00+02:00")

    assert response.json()["updated_at"] == "2025-06-15T12:00:00+00:00"


async def test_future_action_time_is_clamped_to_now(user, place):
    response = await user.save_place(place, updated_at=format_time_ago(days=-1))

    assert datetime.fromisoformat(response.json()["updated_at"]) <= get_current_time()


async def test_action_time_without_a_zone_is_refused(user, place):
    assert (await user.save_place(place, updated_at="2025-06-15T14:00:00")).status_code == 422


async def test_late_edit_does_not_recreate_a_removed_place(user, place):
    await user.save_place(place)
    await user.delete(f"/saved-places/{place.id}")

    assert (await user.patch(f"/saved-places/{place.id}", json={"note": "Late"})).status_code == 404


async def test_late_visit_does_not_recreate_a_removed_place(user, place):
    await user.save_place(place)
    await user.delete(f"/saved-places/{place.id}")

    assert (await user.log_visit(place)).status_code == 404


async def test_visit_does_not_make_a_queued_edit_stale(user, place):
    await user.save_place(place, updated_at=format_time_ago(hours=2))
    await user.log_visit(place)
    patch = {"note": "Queued", "updated_at": format_time_ago(hours=1)}

    assert (await user.patch(f"/saved-places/{place.id}", json=patch)).status_code == 200


async def test_removal_older_than_a_visit_is_refused(user, place):
    await user.save_place(place, updated_at=format_time_ago(hours=2))
    await user.log_visit(place, note="Logged on another device")

    response = await user.delete(
        f"/saved-places/{place.id}", params={"updated_at": format_time_ago(hours=1)}
    )

    assert response.status_code == 409


async def test_removal_without_an_action_time_succeeds(user, place):
    await user.save_place(place)

    assert (await user.delete(f"/saved-places/{place.id}")).status_code == 204
