from uuid import uuid4

import pytest

from tests.factories import format_time_ago


async def list_tag_names(user):
    return [tag["name"] for tag in await user.list_items("/tags")]


@pytest.fixture
async def tag_id(pro_user):
    return (await pro_user.create_tag("Café", updated_at=format_time_ago(hours=1))).json()["id"]


async def test_tags_are_listed_by_name_regardless_of_case(pro_user):
    for name in ["Work", "brunch", "Date night"]:
        await pro_user.create_tag(name)

    assert await list_tag_names(pro_user) == ["brunch", "Date night", "Work"]


async def test_creating_the_same_id_again_adds_no_tag(pro_user, tag_id):
    response = await pro_user.create_tag("Café", id=tag_id)

    assert (response.status_code, await list_tag_names(pro_user)) == (201, ["Café"])


@pytest.mark.parametrize("name", ["CAFÉ", " café ", "Cafe\u0301"])
async def test_name_is_unique_regardless_of_case(pro_user, tag_id, name):
    response = await pro_user.create_tag(name)

    assert (response.json()["id"], await list_tag_names(pro_user)) == (tag_id, ["Café"])


@pytest.fixture
async def alias_id(pro_user, tag_id):
    """The id under which a second device created the tag."""
    alias_id = str(uuid4())
    await pro_user.create_tag("café", id=alias_id)
    return alias_id


async def test_creating_the_same_alias_again_returns_its_tag(pro_user, tag_id, alias_id):
    assert (await pro_user.create_tag("café", id=alias_id)).json()["id"] == tag_id


async def test_alias_assigns_its_tag(pro_user, place, tag_id, alias_id):
    assert (await pro_user.save_place(place, tag_ids=[alias_id])).json()["tag_ids"] == [tag_id]


async def test_alias_edits_its_tag(pro_user, tag_id, alias_id):
    tag = (await pro_user.patch(f"/tags/{alias_id}", json={"color": "teal"})).json()

    assert (tag["id"], tag["color"]) == (tag_id, "teal")


async def test_alias_does_not_delete_its_tag(pro_user, alias_id):
    await pro_user.delete(f"/tags/{alias_id}")

    assert await list_tag_names(pro_user) == ["Café"]


async def test_two_users_can_use_the_same_name(factory, tag_id):
    second_user = await factory.create_user(pro_source="lifetime")

    assert (await second_user.create_tag("Café")).status_code == 201


@pytest.mark.parametrize("fields", [{"name": " "}, {"name": "x" * 31}, {"color": "#ff0000"}])
async def test_invalid_field_is_refused(pro_user, fields):
    assert (await pro_user.create_tag(**fields)).status_code == 422


async def test_tag_past_the_limit_is_refused(monkeypatch, pro_user, tag_id):
    monkeypatch.setattr("forkmark.tags.service.MAX_TAG_COUNT", 1)

    assert (await pro_user.create_tag()).json()["code"] == "tag_limit_reached"


async def test_rename_can_change_only_the_case(pro_user, tag_id):
    await pro_user.patch(f"/tags/{tag_id}", json={"name": "CAFÉ"})

    assert await list_tag_names(pro_user) == ["CAFÉ"]


async def test_rename_to_another_tags_name_is_refused(pro_user, tag_id):
    await pro_user.create_tag("Brunch")

    response = await pro_user.patch(f"/tags/{tag_id}", json={"name": "brunch"})

    assert response.json()["code"] == "tag_name_taken"


async def test_changing_the_color_keeps_the_name(pro_user, tag_id):
    tag = (await pro_user.patch(f"/tags/{tag_id}", json={"color": "teal"})).json()

    assert (tag["name"], tag["color"]) == ("Café", "teal")


async def test_older_patch_is_refused(pro_user, tag_id):
    patch = {"name": "Old", "updated_at": format_time_ago(hours=2)}

    assert (await pro_user.patch(f"/tags/{tag_id}", json=patch)).json()["code"] == "stale_write"


async def test_change_invalidates_the_snapshot(pro_user, tag_id):
    etag = (await pro_user.get("/tags")).headers["ETag"]
    await pro_user.patch(f"/tags/{tag_id}", json={"color": "teal"})

    assert (await pro_user.get("/tags", headers={"If-None-Match": etag})).status_code == 200


async def test_another_users_tag_cannot_be_deleted(factory, tag_id):
    second_user = await factory.create_user(pro_source="lifetime")

    assert (await second_user.delete(f"/tags/{tag_id}")).status_code == 404


async def test_tags_are_read_only_after_a_lapse(factory, pro_user, tag_id):
    await factory.update_user(pro_user, pro_source="none")

    responses = [
        await pro_user.create_tag("New"),
        await pro_user.patch(f"/tags/{tag_id}", json={"name": "Renamed"}),
        await pro_user.delete(f"/tags/{tag_id}"),
    ]

    assert [response.json()["code"] for response in responses] == ["pro_required"] * 3
    assert await list_tag_names(pro_user) == ["Café"]


async def test_save_assigns_its_tags(pro_user, place, tag_id):
    assert (await pro_user.save_place(place, tag_ids=[tag_id])).json()["tag_ids"] == [tag_id]


async def test_saving_again_keeps_earlier_tags(pro_user, place, tag_id):
    second_id = (await pro_user.create_tag()).json()["id"]
    await pro_user.save_place(place, tag_ids=[tag_id])

    response = await pro_user.save_place(place, tag_ids=[second_id])

    assert set(response.json()["tag_ids"]) == {tag_id, second_id}


async def test_patch_replaces_the_tags(pro_user, place, tag_id):
    second_id = (await pro_user.create_tag()).json()["id"]
    await pro_user.save_place(place, tag_ids=[tag_id])

    response = await pro_user.patch(f"/saved-places/{place.id}", json={"tag_ids": [second_id]})

    assert response.json()["tag_ids"] == [second_id]


async def test_save_ignores_unknown_and_foreign_tags(factory, place, tag_id):
    second_user = await factory.create_user(pro_source="lifetime")

    response = await second_user.save_place(place, tag_ids=[tag_id, str(uuid4())])

    assert response.json()["tag_ids"] == []


async def test_deleted_tag_leaves_its_saved_places(pro_user, place, tag_id):
    await pro_user.save_place(place, tag_ids=[tag_id])

    await pro_user.delete(f"/tags/{tag_id}")

    assert (await pro_user.list_items("/saved-places"))[0]["tag_ids"] == []


async def test_assignment_cannot_change_after_a_lapse(factory, pro_user, place, tag_id):
    await pro_user.save_place(place, tag_ids=[tag_id])
    await factory.update_user(pro_user, pro_source="none")

    response = await pro_user.patch(f"/saved-places/{place.id}", json={"tag_ids": []})

    assert response.json()["code"] == "pro_required"


async def test_patch_that_repeats_the_tags_succeeds_after_a_lapse(factory, pro_user, place, tag_id):
    await pro_user.save_place(place, tag_ids=[tag_id])
    await factory.update_user(pro_user, pro_source="none")

    patch = {"note": "Edited", "tag_ids": [tag_id]}
    saved_place = (await pro_user.patch(f"/saved-places/{place.id}", json=patch)).json()

    assert (saved_place["note"], saved_place["tag_ids"]) == ("Edited", [tag_id])
