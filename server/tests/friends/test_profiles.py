from uuid import uuid4

import pytest

from tests.friends.factories import create_friend


@pytest.fixture
def prefix():
    return f"p{uuid4().hex[:10]}"


async def search_handles(user, text):
    return [profile["handle"] for profile in await user.list_items("/users/search", q=text)]


async def test_search_puts_the_exact_handle_first(factory, user, prefix):
    await factory.create_user(handle=f"{prefix}_2")
    await factory.create_user(handle=prefix)
    assert await search_handles(user, prefix) == [prefix, f"{prefix}_2"]


async def test_search_ignores_case_and_a_leading_at_sign(user, other_user):
    assert await search_handles(user, f" @{other_user.handle.upper()}") == [other_user.handle]


@pytest.mark.parametrize("text", ["%", "_%", "@", "\\"])
async def test_search_has_no_wildcards(user, other_user, text):
    assert await search_handles(user, text) == []


async def test_search_leaves_out_the_caller(user):
    assert await search_handles(user, user.handle) == []


async def test_search_reports_the_relationship(user, friend):
    [profile] = await user.list_items("/users/search", q=friend.handle)
    assert profile["relationship"] == "friend"


async def test_user_without_a_handle_has_no_profile(factory, user):
    newcomer = await factory.create_user(handle=None)
    assert (await user.get(f"/users/{newcomer.id}")).status_code == 404


async def test_friends_are_listed_by_name(factory, user):
    for name in ["Maya", "jon", "Ada"]:
        await create_friend(factory, user, display_name=name)
    friends = await user.list_items("/friends")
    assert [friend["display_name"] for friend in friends] == ["Ada", "jon", "Maya"]


async def test_friends_see_an_edited_display_name_on_one_line(user, friend):
    await friend.patch("/me", json={"display_name": " Maya\n  Okafor "})
    assert (await user.get(f"/users/{friend.id}")).json()["display_name"] == "Maya Okafor"


@pytest.mark.parametrize("name", ["", "   ", "\x1f", "x" * 51])
async def test_blank_or_long_display_name_is_refused(user, name):
    assert (await user.patch("/me", json={"display_name": name})).status_code == 422
