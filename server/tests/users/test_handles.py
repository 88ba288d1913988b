import asyncio
from uuid import uuid4

import pytest


@pytest.fixture
def handle():
    return f"h_{uuid4().hex[:18]}"


async def is_available(user, handle):
    response = await user.get("/handle/availability", params={"handle": handle})
    return response.json()["is_available"]


async def test_first_handle_is_also_the_display_name(factory, handle):
    user = await factory.create_user(handle=None)

    body = (await user.put("/handle", json={"handle": handle})).json()

    assert (body["handle"], body["display_name"]) == (handle, handle)


@pytest.mark.parametrize("invalid_handle", ["Ann", "ab", "a" * 21, "a b c", "änn", "ann\n", "a\0b"])
async def test_invalid_handle_is_refused_with_the_rule(user, invalid_handle):
    response = await user.put("/handle", json={"handle": invalid_handle})

    assert response.json()["message"] == "Use 3–20 lowercase letters, digits or underscores."


async def test_one_of_two_concurrent_claims_gets_the_handle(user, other_user, handle):
    responses = await asyncio.gather(
        *(client.put("/handle", json={"handle": handle}) for client in (user, other_user))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_unused_handle_is_available(user, handle):
    assert await is_available(user, handle)


async def test_another_users_handle_is_not_available(user, other_user):
    assert not await is_available(user, other_user.handle)
