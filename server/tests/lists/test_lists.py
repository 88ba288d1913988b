from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import update

from forkmark.lists import service
from forkmark.lists.models import PlaceList
from tests.factories import format_time_ago
from tests.lists.factories import (
    add_item,
    create_list,
    create_rules,
    get_list,
    invite_users,
    post_list,
)


async def test_a_new_list_is_in_its_owners_snapshot(user):
    created = await post_list(user, name="  Lisbon  ", description="Three days.")

    assert await user.list_items("/lists") == [created.json()]
    assert (created.json()["name"], created.json()["role"]) == ("Lisbon", "owner")


@pytest.mark.parametrize("name", ["", "   ", "x" * 61, "a\0b"])
async def test_an_invalid_name_is_refused(user, name):
    assert (await post_list(user, name=name)).status_code == 422


async def test_creating_the_same_id_again_leaves_one_list(user, list_id):
    await post_list(user, id=list_id)

    assert len(await user.list_items("/lists")) == 1


async def test_another_users_list_id_is_refused(other_user, list_id):
    assert (await post_list(other_user, id=list_id)).json()["code"] == "id_in_use"


async def test_a_list_past_the_limit_is_refused(user, list_id, monkeypatch):
    monkeypatch.setattr(service, "MAX_LIST_COUNT", 1)

    assert (await post_list(user)).json()["code"] == "list_limit_reached"


async def test_a_patch_changes_only_the_given_fields(user):
    list_id = await create_list(user, description="Candles.", visibility="friends")

    patched = (await user.patch(f"/lists/{list_id}", json={"name": "Dates"})).json()

    fields = (patched["name"], patched["description"], patched["visibility"])
    assert fields == ("Dates", "Candles.", "friends")


async def test_an_older_patch_is_refused(user, list_id):
    patch = {"name": "Old", "updated_at": format_time_ago(hours=1)}

    assert (await user.patch(f"/lists/{list_id}", json=patch)).status_code == 409


async def test_a_queued_rename_does_not_lose_to_a_later_item(user, place):
    list_id = await create_list(user, [place], updated_at=format_time_ago(hours=2))

    patch = {"name": "Renamed", "updated_at": format_time_ago(hours=1)}
    await user.patch(f"/lists/{list_id}", json=patch)

    assert (await get_list(user, list_id))["name"] == "Renamed"


async def test_a_deleted_list_leaves_its_collaborators_snapshot(user, collaborator, list_id):
    await user.delete(f"/lists/{list_id}")

    assert await collaborator.list_items("/lists") == []


async def test_patching_a_missing_list_does_not_create_it(user):
    assert (await user.patch(f"/lists/{uuid4()}", json={"name": "New"})).status_code == 404


async def make_list_smart(factory, list_id):
    await factory.execute_statement(
        update(PlaceList)
        .where(PlaceList.id == list_id)
        .values(is_smart=True, smart_rules=create_rules())
    )


async def test_a_smart_list_takes_no_item_member_or_link(factory, user, friend, list_id, place):
    await factory.update_user(user, pro_source="lifetime")
    await make_list_smart(factory, list_id)

    responses = [
        await add_item(user, list_id, place),
        await invite_users(user, list_id, friend),
        await user.patch(f"/lists/{list_id}", json={"visibility": "link"}),
    ]

    assert [response.json()["code"] for response in responses] == ["smart_list"] * 3


async def test_the_database_refuses_a_smart_list_with_items(factory, user, place):
    list_id = await create_list(user, [place])

    with pytest.raises(IntegrityError):
        await make_list_smart(factory, list_id)


async def test_the_database_refuses_a_smart_list_that_is_not_private(factory, user):
    list_id = await create_list(user, visibility="friends")

    with pytest.raises(IntegrityError):
        await make_list_smart(factory, list_id)
