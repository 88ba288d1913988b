import hashlib
import json
from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlmodel import text, update

from forkmark.auth.models import DeletedAccountToken
from forkmark.clock import get_current_time
from forkmark.jobs.cleanup import delete_expired_rows
from forkmark.realtime.hub import CloseCode
from tests.lists.factories import add_collaborator, add_item, create_list, get_item_names


async def delete_account(user):
    (await user.delete("/me", params={"handle": user.handle})).raise_for_status()


async def get_refusal_code(client, refresh_token):
    response = await client.post("/auth/refresh", json={"refresh_token": refresh_token})
    return response.json()["code"]


async def create_user_place(user, name="Grandma’s kitchen"):
    body = {"id": str(uuid4()), "name": name, "category": "other"}
    (await user.post("/places", json=body)).raise_for_status()
    return SimpleNamespace(id=body["id"])


async def find_tables_containing(factory, value):
    tables = await factory.execute_statement(
        text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    )
    matching_tables = set()
    for table in tables.scalars():
        query = text(f"SELECT 1 FROM {table} AS row WHERE strpos(row::text, :value) > 0")
        if (await factory.execute_statement(query.bindparams(value=value))).first():
            matching_tables.add(table)
    return matching_tables


@pytest.fixture
async def active_user(factory, user, friend, other_user, place):
    """`user`, with rows in every feature."""
    receipt = json.dumps({"product": "lifetime", "transaction_id": uuid4().hex})
    stranger = await factory.create_user()
    responses = [
        await user.post("/entitlements/verify", json={"store": "app_store", "receipt": receipt}),
        await user.post("/auth/code/request", json={"email": user.email}),
        await user.patch("/notification-settings", json={"review_enabled": True}),
        await user.put("/push-device", json={"device_token": user.id.replace("-", "") * 2}),
        await user.save_place(await factory.create_place(), status="visited"),
        await user.save_place(place, note=f"A note by {user.handle}"),
        await user.log_visit(place, rating=4, note=f"A visit by {user.handle}"),
        await user.save_place(await create_user_place(user, f"Home of {user.handle}")),
        await user.post("/friends/requests", json={"handle": other_user.handle}),
        await user.post("/reports", json={"user_id": stranger.id, "reason": "spam"}),
        await friend.post("/reports", json={"user_id": user.id, "reason": "spam"}),
        await user.put(f"/blocks/{stranger.id}"),
    ]
    for response in responses:
        response.raise_for_status()
    await user.create_tag(user.handle)
    await add_collaborator(user, await create_list(user, [place], name=user.handle), friend)
    friends_list_id = await create_list(friend)
    await add_collaborator(friend, friends_list_id, user)
    user.headers["Idempotency-Key"] = "add-item"
    (await add_item(user, friends_list_id, place)).raise_for_status()
    return user


@pytest.mark.parametrize("identifier", ["id", "handle", "email"])
async def test_no_table_keeps_the_identifier(factory, active_user, identifier):
    value = getattr(active_user, identifier)
    assert len(await find_tables_containing(factory, value)) > 1

    await delete_account(active_user)

    assert await find_tables_containing(factory, value) == set()


async def test_no_table_keeps_the_device_token(factory, active_user):
    token = active_user.id.replace("-", "") * 2
    assert await find_tables_containing(factory, token) == {"push_devices", "push_deliveries"}

    await delete_account(active_user)

    assert await find_tables_containing(factory, token) == set()


@pytest.mark.parametrize("query", [{}, {"handle": "someone_else"}])
async def test_deletion_needs_the_users_handle(user, query):
    assert (await user.delete("/me", params=query)).status_code == 422
    assert (await user.get("/me")).status_code == 200


async def test_both_tokens_stop_working_at_once(client, user):
    await delete_account(user)

    refresh = await client.post("/auth/refresh", json={"refresh_token": user.refresh_token})

    assert ((await user.get("/me")).status_code, refresh.status_code) == (401, 401)


async def test_refresh_says_that_the_account_was_deleted(client, user):
    await delete_account(user)

    assert await get_refusal_code(client, user.refresh_token) == "account_deleted"


async def test_device_that_lost_a_refresh_response_learns_of_the_deletion(client, user):
    await client.post("/auth/refresh", json={"refresh_token": user.refresh_token})

    await delete_account(user)

    assert await get_refusal_code(client, user.refresh_token) == "account_deleted"


async def test_another_users_ended_sign_in_is_not_reported_as_a_deletion(client, user, other_user):
    await delete_account(user)

    await client.post("/auth/sign-out", json={"refresh_token": other_user.refresh_token})

    assert await get_refusal_code(client, other_user.refresh_token) == "invalid_refresh_token"


async def test_cleanup_deletes_the_token_hashes_once_they_expire(client, factory, resources, user):
    await delete_account(user)
    token_hash = hashlib.sha256(user.refresh_token.encode()).hexdigest()
    statement = update(DeletedAccountToken).filter_by(token_hash=token_hash)
    await factory.execute_statement(statement.values(expires_at=get_current_time()))

    await delete_expired_rows({"resources": resources})

    assert await get_refusal_code(client, user.refresh_token) == "invalid_refresh_token"


async def test_friend_is_told_that_the_friendship_ended(open_socket, user, friend):
    socket = await open_socket(friend)

    await delete_account(user)

    assert "friendship.changed" in await socket.receive_event_types()


async def test_item_added_to_a_friends_list_stays(user, friend):
    list_id = await create_list(friend)
    await add_collaborator(friend, list_id, user)
    await add_item(user, list_id, await create_user_place(user, "Food truck"))

    await delete_account(user)

    assert await get_item_names(friend, list_id) == ["Food truck"]


async def test_friends_save_of_a_user_created_place_stays(user, friend):
    place = await create_user_place(user)
    await user.save_place(place)
    await friend.save_place(place, note="Mine")

    await delete_account(user)

    [saved_place] = await friend.list_items("/saved-places")
    assert (saved_place["note"], saved_place["place"]["id"]) == ("Mine", place.id)


async def test_user_created_place_that_stays_does_not_become_public(user, friend, other_user):
    place = await create_user_place(user)
    await user.save_place(place)
    await friend.save_place(place)

    await delete_account(user)

    assert (await other_user.get(f"/places/{place.id}")).status_code == 404


async def test_users_socket_closes(open_socket, user):
    socket = await open_socket(user)

    await delete_account(user)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED
