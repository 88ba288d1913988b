"""Writes of different features that meet on the same rows."""

import asyncio

from sqlmodel import delete

from forkmark.database import open_transaction
from forkmark.lists.access import lock_list
from forkmark.notifications.models import Notification, Resolution
from forkmark.notifications.service import resolve_notifications
from forkmark.users.models import User
from forkmark.users.service import lock_user
from tests.lists.factories import create_list, invite_users
from tests.locks import LOCK_WAIT_TIMEOUT_SECONDS, wait_for_blocked_transactions


async def test_write_whose_target_is_deleted_meanwhile_can_be_retried(factory, user, other_user):
    async with open_transaction(factory.resources) as deletion:
        await deletion.exec(delete(User).filter_by(id=other_user.id))
        body = {"user_id": other_user.id, "reason": "spam"}
        report = asyncio.create_task(user.post("/reports", json=body))
        await wait_for_blocked_transactions(factory, 1)

    response = await report

    assert (response.status_code, response.json()["code"]) == (503, "concurrent_write")


async def test_edit_of_a_shared_place_does_not_deadlock_with_a_friendship_change(
    factory, user, friend
):
    saver, creator = sorted([user, friend], key=lambda client: client.id)
    place = await factory.create_place(is_user_created=True, created_by=creator.id)
    await creator.save_place(place)
    await saver.save_place(place)

    async with open_transaction(factory.resources) as friendship_change:
        await lock_user(friendship_change, saver.id)
        edit = asyncio.create_task(creator.patch(f"/places/{place.id}", json={"name": "Renamed"}))
        await wait_for_blocked_transactions(factory, 1)
        await lock_user(friendship_change, creator.id)

    assert (await edit).status_code == 200


async def test_account_deletion_does_not_wait_for_a_saver_of_the_users_place(factory, user, friend):
    place = await factory.create_place(is_user_created=True, created_by=user.id)
    await user.save_place(place)
    await friend.save_place(place)

    async with open_transaction(factory.resources) as savers_write:
        await lock_user(savers_write, friend.id)
        response = await asyncio.wait_for(
            user.delete("/me", params={"handle": user.handle}), LOCK_WAIT_TIMEOUT_SECONDS
        )

    assert response.status_code == 204


async def test_account_deletion_does_not_deadlock_with_an_answer_to_its_invitation(
    factory, user, friend
):
    list_id = await create_list(user)
    await invite_users(user, list_id, friend)

    async with open_transaction(factory.resources) as answer:
        await lock_list(answer, list_id)
        deletion = asyncio.create_task(user.delete("/me", params={"handle": user.handle}))
        await wait_for_blocked_transactions(factory, 1)
        await resolve_notifications(answer, Resolution.ACCEPTED, Notification.list_id == list_id)

    assert (await deletion).status_code == 204
