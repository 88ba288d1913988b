from dataclasses import replace
from uuid import uuid4

import pytest

from tests.friends.factories import send_request


async def register_device(user, token):
    return await user.put("/push-device", json={"device_token": token})


async def test_sign_out_unregisters_the_device(apns, run_worker, user, other_user, token):
    await user.post("/auth/sign-out", json={"refresh_token": user.refresh_token})

    await send_request(other_user, user)
    await run_worker()

    assert apns.list_requests(token) == []


async def test_token_moves_to_its_latest_owner(apns, run_worker, factory, user, other_user, token):
    sender = await factory.create_user()
    await send_request(sender, user)

    await register_device(other_user, token)
    await send_request(sender, other_user)
    await run_worker()

    [request] = apns.list_requests(token)
    [notification] = await other_user.list_items("/notifications")
    assert request.payload["notification_id"] == notification["id"]


async def test_new_token_replaces_the_previous_one(apns, run_worker, user, other_user, token):
    new_token = uuid4().hex * 2
    await register_device(user, new_token)

    await send_request(other_user, user)
    await run_worker()

    assert (len(apns.list_requests(token)), len(apns.list_requests(new_token))) == (0, 1)


async def test_repeated_registration_keeps_queued_pushes(apns, run_worker, user, other_user, token):
    await send_request(other_user, user)

    await register_device(user, token)
    await run_worker()

    assert len(apns.list_requests(token)) == 1


@pytest.mark.parametrize("malformed_token", ["", "ab", "z" * 64, "a" * 64 + "/x", "a" * 401])
async def test_malformed_token_is_refused(user, malformed_token):
    assert (await register_device(user, malformed_token)).status_code == 422


async def test_registration_is_unavailable_without_apns_settings(factory, resources):
    async with factory.start_variant(replace(resources.adapters, push=None)) as variant:
        response = await register_device(await variant.create_user(), "a" * 64)

    assert response.status_code == 503
