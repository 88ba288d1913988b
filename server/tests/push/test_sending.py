import asyncio

import pytest
from joserfc import jwt

from forkmark.push.jobs import MAX_ATTEMPT_COUNT
from forkmark.push.service import SEND_JOB_NAME
from tests.friends.factories import answer_request, send_request
from tests.lists.factories import create_list, invite_users


@pytest.fixture
async def friend_request(user, other_user, token):
    await send_request(other_user, user)


async def test_push_names_the_sender_and_the_target(
    apns, run_worker, user, other_user, token, friend_request
):
    await run_worker()

    [notification] = await user.list_items("/notifications")
    [request] = apns.list_requests(token)
    alert = {"body": f"{other_user.handle} wants to be friends."}
    assert request.payload == {
        "aps": {"alert": alert, "sound": "default", "badge": 1},
        "notification_id": notification["id"],
        "type": "friend_request",
        "ref_id": other_user.id,
    }


async def test_request_is_signed_with_the_teams_key(apns, run_worker, token, friend_request):
    await run_worker()

    [request] = apns.list_requests(token)
    encoded_token = request.headers["authorization"].removeprefix("bearer ")
    provider_token = jwt.decode(encoded_token, apns.developer_key, ["ES256"])
    identifiers = provider_token.header["kid"], provider_token.claims["iss"]
    assert (*identifiers, request.headers["apns-topic"]) == (
        "KEY1234567",
        "TEAM123456",
        "app.forkmark",
    )


@pytest.mark.parametrize(
    ("refusal", "expected_count"), [((503, "Shutdown"), 1), ((403, "ExpiredProviderToken"), 2)]
)
async def test_provider_token_is_reused_until_it_expires(
    apns, run_worker, token, friend_request, refusal, expected_count
):
    apns.refusals[token] = refusal

    await run_worker()
    await run_worker(skip_delay=True)

    provider_tokens = {request.headers["authorization"] for request in apns.list_requests(token)}
    assert len(provider_tokens) == expected_count


async def test_new_notification_queues_a_job(resources, user, other_user, token):
    await resources.redis.delete(resources.redis.default_queue_name)

    await send_request(other_user, user)

    jobs = await resources.redis.queued_jobs()
    assert [job.function for job in jobs] == [SEND_JOB_NAME]


async def test_invitation_names_the_list(apns, run_worker, user, friend, token):
    await invite_users(friend, await create_list(friend, name="Date night"), user)

    await run_worker()

    [request] = apns.list_requests(token)
    assert request.payload["aps"]["alert"] == {
        "body": f"{friend.handle} invited you to Date night."
    }


@pytest.mark.parametrize("field", ["friend_requests_enabled", "list_invitations_enabled"])
async def test_disabled_type_sets_only_the_badge(
    apns, run_worker, user, other_user, friend, token, field
):
    await user.patch("/notification-settings", json={field: False})
    await send_request(user, other_user)
    await answer_request(other_user, user, "accept")
    await invite_users(friend, await create_list(friend), user)

    await run_worker()

    payloads = [request.payload for request in apns.list_requests(token)]
    silent_types = [payload["type"] for payload in payloads if payload["aps"] == {"badge": 2}]
    is_friend_field = field == "friend_requests_enabled"
    assert silent_types == ["friend_accepted" if is_friend_field else "list_invite"]


async def test_reminder_sets_only_the_badge(apns, run_worker, factory, user, place, token):
    await factory.update_user(user, pro_source="lifetime")
    await user.patch("/notification-settings", json={"nearby_enabled": True})
    await user.save_place(place, note="A private note")
    await user.post("/reminders/nearby", json={"place_id": str(place.id)})

    await run_worker()

    assert [request.payload["aps"] for request in apns.list_requests(token)] == [{"badge": 1}]


async def test_read_notification_is_not_sent(apns, run_worker, user, token, friend_request):
    await user.post("/notifications/read")

    await run_worker()

    assert apns.list_requests(token) == []


async def test_concurrent_workers_send_once(apns, run_worker, token, friend_request):
    await asyncio.gather(run_worker(), run_worker(), run_worker())
    await run_worker(skip_delay=True)

    assert len(apns.list_requests(token)) == 1


@pytest.mark.parametrize("refusal", [(429, "TooManyRequests"), (503, None), None])
async def test_failed_push_is_retried(apns, run_worker, token, friend_request, refusal):
    apns.refusals[token] = refusal
    await run_worker()
    del apns.refusals[token]

    await run_worker(skip_delay=True)
    await run_worker(skip_delay=True)

    assert len(apns.list_requests(token)) == 2


async def test_push_is_abandoned_after_the_last_attempt(apns, run_worker, token, friend_request):
    apns.refusals[token] = (500, "InternalServerError")

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        await run_worker(skip_delay=True)

    assert len(apns.list_requests(token)) == MAX_ATTEMPT_COUNT


@pytest.mark.parametrize("refusal", [(410, "Unregistered"), (400, "BadDeviceToken")])
async def test_invalid_token_is_deleted(
    apns, run_worker, factory, user, token, friend_request, refusal
):
    apns.refusals[token] = refusal
    await run_worker()

    await send_request(await factory.create_user(), user)
    await run_worker(skip_delay=True)

    assert len(apns.list_requests(token)) == 1
