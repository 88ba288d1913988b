from uuid import uuid4

import pytest

from tests.lists.factories import create_list, create_rules, get_list, post_list


@pytest.fixture
async def smart_list_id(pro_user):
    return await create_list(pro_user, smart_rules=create_rules(min_rating=8))


@pytest.fixture
async def tag_id(pro_user):
    return (await pro_user.create_tag("Brunch")).json()["id"]


async def get_rules(user, list_id):
    return (await get_list(user, list_id))["smart_rules"]


async def test_snapshot_has_every_rule(pro_user, tag_id):
    rules = create_rules(
        status="visited",
        tag_ids=[tag_id],
        cities=[{"name": "Lisbon", "country_code": "PT"}],
        categories=["ramen", "pizza"],
        min_rating=8,
        radius_m=2000,
    )
    await create_list(pro_user, smart_rules=rules)

    (smart_list,) = await pro_user.list_items("/lists")

    assert (smart_list["is_smart"], smart_list["smart_rules"]) == (True, rules)


@pytest.mark.parametrize(
    "rule",
    [
        {"status": "liked"},
        {"categories": ["spaceport"]},
        {"cities": [{"name": "\0", "country_code": "PT"}]},
        {"min_rating": 11},
        {"radius_m": 0},
        {"minimum_rating": 8},
    ],
)
async def test_invalid_rule_is_refused(pro_user, rule):
    assert (await post_list(pro_user, smart_rules=create_rules(**rule))).status_code == 422


async def test_free_user_cannot_create_one(user):
    assert (await post_list(user, smart_rules=create_rules())).json()["code"] == "pro_required"


@pytest.mark.parametrize("visibility", ["friends", "link"])
async def test_it_must_be_private(pro_user, visibility):
    response = await post_list(pro_user, smart_rules=create_rules(), visibility=visibility)

    assert response.json()["code"] == "smart_list"


async def test_patch_replaces_the_rules(pro_user, smart_list_id):
    rules = create_rules(status="wishlist")

    await pro_user.patch(f"/lists/{smart_list_id}", json={"smart_rules": rules})

    assert await get_rules(pro_user, smart_list_id) == rules


async def test_rename_keeps_the_rules(pro_user, smart_list_id):
    await pro_user.patch(f"/lists/{smart_list_id}", json={"name": "The best"})

    assert await get_rules(pro_user, smart_list_id) == create_rules(min_rating=8)


async def test_curated_list_takes_no_rules(pro_user):
    list_id = await create_list(pro_user)

    response = await pro_user.patch(f"/lists/{list_id}", json={"smart_rules": create_rules()})

    assert response.json()["code"] == "not_smart_list"


async def test_it_is_read_only_after_a_lapse(factory, pro_user, smart_list_id):
    await factory.update_user(pro_user, pro_source="none")

    responses = [
        await pro_user.patch(f"/lists/{smart_list_id}", json={"name": "Renamed"}),
        await pro_user.patch(f"/lists/{smart_list_id}", json={"smart_rules": create_rules()}),
        await pro_user.delete(f"/lists/{smart_list_id}"),
    ]

    assert [response.json()["code"] for response in responses] == ["pro_required"] * 3
    assert await get_rules(pro_user, smart_list_id) == create_rules(min_rating=8)


async def test_deleting_a_tag_keeps_its_rule(pro_user, tag_id):
    list_id = await create_list(pro_user, smart_rules=create_rules(tag_ids=[tag_id]))

    await pro_user.delete(f"/tags/{tag_id}")

    assert (await get_rules(pro_user, list_id))["tag_ids"] == [tag_id]


async def test_tag_that_was_deleted_before_the_write_stays_in_the_rule(pro_user, tag_id):
    await pro_user.delete(f"/tags/{tag_id}")

    list_id = await create_list(pro_user, smart_rules=create_rules(tag_ids=[tag_id]))

    assert (await get_rules(pro_user, list_id))["tag_ids"] == [tag_id]


async def test_another_users_tag_is_refused(factory, tag_id):
    second_user = await factory.create_user(pro_source="lifetime")

    response = await post_list(second_user, smart_rules=create_rules(tag_ids=[tag_id]))

    assert response.json()["code"] == "tag_not_found"


async def test_alias_is_stored_as_its_tag(pro_user, tag_id):
    alias_id = str(uuid4())
    await pro_user.create_tag("brunch", id=alias_id)

    list_id = await create_list(pro_user, smart_rules=create_rules(tag_ids=[alias_id, tag_id]))

    assert (await get_rules(pro_user, list_id))["tag_ids"] == [tag_id]
