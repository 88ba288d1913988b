import asyncio
from datetime import datetime, timedelta

import pytest

from forkmark.reminders.jobs import sweep_review_reminders
from tests.factories import format_time_ago


@pytest.fixture
def sweep_history(resources, user):
    """Runs the sweep, and returns the type and place id of each of `user`'s notifications."""

    async def sweep_history():
        await sweep_review_reminders({"resources": resources})
        return [(item["type"], item["ref_id"]) for item in await user.list_items("/notifications")]

    return sweep_history


@pytest.fixture
async def due_place(user, place):
    await user.save_place(place, status="visited", updated_at=format_time_ago(days=3))
    return place


@pytest.mark.parametrize(
    "mark_visited",
    [
        lambda user, place, **fields: user.log_visit(place, **fields),
        lambda user, place, **fields: user.save_place(place, status="visited", **fields),
        lambda user, place, **fields: user.patch(
            f"/saved-places/{place.id}", json={"status": "visited", **fields}
        ),
    ],
    ids=["visit", "repeated save", "status change"],
)
async def test_reminder_is_due_the_delay_after_the_users_action(user, place, mark_visited):
    await user.save_place(place, updated_at=format_time_ago(days=9))
    marked_at = format_time_ago(hours=5)

    await mark_visited(user, place, updated_at=marked_at)

    [reminder] = await user.list_items("/reminders/review")
    delay = datetime.fromisoformat(reminder["due_at"]) - datetime.fromisoformat(marked_at)
    assert delay == timedelta(days=2)


async def test_reminder_is_not_recorded_early(user, place, sweep_history):
    await user.save_place(place, status="visited", updated_at=format_time_ago(days=1))

    assert await sweep_history() == []


async def test_concurrent_sweeps_record_one_notification(due_place, sweep_history):
    await asyncio.gather(sweep_history(), sweep_history(), sweep_history())

    assert await sweep_history() == [("review_reminder", str(due_place.id))]


async def test_editing_the_note_does_not_repeat_the_reminder(user, due_place, sweep_history):
    await sweep_history()

    await user.patch(f"/saved-places/{due_place.id}", json={"note": "Ask for the terrace"})

    assert await user.list_items("/reminders/review") == []


async def test_reminder_survives_an_emptied_redis(resources, due_place, sweep_history):
    async for key in resources.redis.scan_iter(f"{resources.settings.redis_key_prefix}:*"):
        await resources.redis.delete(key)

    assert await sweep_history() == [("review_reminder", str(due_place.id))]


CANCELLATIONS = {
    "rating": lambda user, place, _: user.log_visit(place, rating=8),
    "removal": lambda user, place, _: user.delete(f"/saved-places/{place.id}"),
    "move to wishlist": lambda user, place, _: user.patch(
        f"/saved-places/{place.id}", json={"status": "wishlist"}
    ),
    "toggle": lambda user, *_: user.patch("/notification-settings", json={"review_enabled": False}),
    "lapse": lambda user, _, factory: factory.update_user(user, pro_source="none"),
}


@pytest.mark.parametrize("cause", CANCELLATIONS)
async def test_reminder_is_cancelled(factory, user, due_place, sweep_history, cause):
    await CANCELLATIONS[cause](user, due_place, factory)

    assert await user.list_items("/reminders/review") == []
    assert await sweep_history() == []


async def test_place_marked_before_enabling_gets_no_reminder(user, place):
    await user.patch("/notification-settings", json={"review_enabled": False})
    await user.save_place(place, status="visited")

    await user.patch("/notification-settings", json={"review_enabled": True})

    assert await user.list_items("/reminders/review") == []


async def test_other_user_sees_none_of_the_reminders(factory, due_place):
    other_user = await factory.create_user(pro_source="lifetime")
    await other_user.patch("/notification-settings", json={"review_enabled": True})

    assert await other_user.list_items("/reminders/review") == []
