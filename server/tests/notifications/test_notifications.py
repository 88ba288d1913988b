import pytest

from forkmark.notifications.models import Notification
from tests.friends.factories import answer_request, get_unread_count, send_request


@pytest.fixture
async def request_notification(user, other_user):
    await send_request(other_user, user)
    [notification] = await user.list_items("/notifications")
    return notification


async def create_reminders(factory, user, place, count):
    reminders = [
        Notification(user_id=user.id, type="nearby", place_id=place.id) for _ in range(count)
    ]
    await factory.insert_rows(*reminders)
    return [str(reminder.id) for reminder in reminders]


async def test_request_arrives_unread_and_open(other_user, request_notification):
    assert request_notification["type"] == "friend_request"
    assert request_notification["actor"]["id"] == other_user.id
    assert (request_notification["read_at"], request_notification["resolution"]) == (None, None)


@pytest.mark.parametrize(("answer", "expected"), [("accept", "accepted"), ("decline", "declined")])
async def test_answering_resolves_and_reads_the_notification(
    user, other_user, request_notification, answer, expected
):
    await answer_request(user, other_user, answer)
    [notification] = await user.list_items("/notifications")
    assert notification["resolution"] == expected
    assert await get_unread_count(user) == 0


async def test_mutual_request_resolves_the_notification(user, other_user, request_notification):
    await send_request(user, other_user)
    [notification] = await user.list_items("/notifications")
    assert notification["resolution"] == "accepted"


async def test_requester_is_told_of_the_acceptance(user, other_user, request_notification):
    await answer_request(user, other_user, "accept")
    [notification] = await other_user.list_items("/notifications")
    assert (notification["type"], notification["ref_id"]) == ("friend_accepted", user.id)


async def test_cancelling_a_request_deletes_its_notification(
    user, other_user, request_notification
):
    await other_user.delete(f"/friends/requests/{user.id}")
    assert await user.list_items("/notifications") == []


async def test_reading_a_request_leaves_it_open(user, request_notification):
    await user.post(f"/notifications/{request_notification['id']}/read")
    [notification] = await user.list_items("/notifications")
    assert notification["read_at"] is not None
    assert notification["resolution"] is None


async def test_reading_one_notification_lowers_the_badge_by_one(factory, user, place):
    first_id, *_ = await create_reminders(factory, user, place, 3)
    await user.post(f"/notifications/{first_id}/read")
    assert await get_unread_count(user) == 2


async def test_mark_all_read_clears_only_the_callers_badge(factory, user, other_user, place):
    await create_reminders(factory, user, place, 3)
    await create_reminders(factory, other_user, place, 1)
    await user.post("/notifications/read")
    assert (await get_unread_count(user), await get_unread_count(other_user)) == (0, 1)


async def test_mark_all_read_leaves_notifications_after_until_unread(factory, user, place):
    await create_reminders(factory, user, place, 1)
    [seen] = await user.list_items("/notifications")
    await create_reminders(factory, user, place, 2)
    await user.post("/notifications/read", params={"until": seen["created_at"]})
    assert await get_unread_count(user) == 2


async def test_reminder_names_its_place(factory, user, place):
    await create_reminders(factory, user, place, 1)
    [notification] = await user.list_items("/notifications")
    assert notification["place"]["id"] == notification["ref_id"] == str(place.id)


async def test_new_notification_does_not_shift_the_next_page(factory, user, place):
    ids = await create_reminders(factory, user, place, 4)
    first_page = (await user.get("/notifications", params={"limit": 2})).json()
    await create_reminders(factory, user, place, 1)
    second_page = await user.list_items("/notifications", cursor=first_page["next_cursor"])
    assert [item["id"] for item in first_page["items"] + second_page] == ids[::-1]
