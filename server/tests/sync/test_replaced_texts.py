from uuid import uuid4

import pytest

from tests.factories import format_time_ago


async def list_texts(user):
    return [item["text"] for item in await user.list_items("/replaced-texts")]


async def edit_note(user, place, note, base_note):
    patch = {"note": note, "base_texts": {"note": base_note}}
    (await user.patch(f"/saved-places/{place.id}", json=patch)).raise_for_status()


@pytest.fixture
async def replaced_text(user, place):
    await user.save_place(place, note="From the tablet")
    await edit_note(user, place, "From the phone", base_note=None)
    [item] = await user.list_items("/replaced-texts")
    return item


async def test_older_save_keeps_its_text(user, place):
    await user.save_place(place, note="Newer")

    await user.save_place(place, note="Older", updated_at=format_time_ago(hours=1))

    assert await list_texts(user) == ["Older"]


async def test_newer_save_keeps_the_stored_text(user, place):
    await user.save_place(place, source_note="Older", updated_at=format_time_ago(hours=1))

    await user.save_place(place, source_note="Newer", updated_at=format_time_ago(minutes=1))

    assert await list_texts(user) == ["Older"]


@pytest.mark.parametrize(("first", "second"), [("Same", "Same"), (None, "New"), ("Old", None)])
async def test_saves_without_a_conflict_keep_nothing(user, place, first, second):
    await user.save_place(place, note=first)

    await user.save_place(place, note=second)

    assert await list_texts(user) == []


async def test_edit_keeps_text_that_its_device_never_had(replaced_text, place):
    assert replaced_text == {
        "id": replaced_text["id"],
        "place_id": str(place.id),
        "visit_id": None,
        "field": "note",
        "text": "From the tablet",
    }


async def test_edit_of_text_that_its_device_had_keeps_nothing(user, place):
    await user.save_place(place, note="Seen\n")

    await edit_note(user, place, "New", base_note="Seen")

    assert await list_texts(user) == []


async def test_edit_without_a_base_keeps_nothing(user, place):
    await user.save_place(place, note="Old")

    await user.patch(f"/saved-places/{place.id}", json={"note": "New"})

    assert await list_texts(user) == []


async def test_visit_edit_keeps_text_that_its_device_never_had(user, place):
    visit_id = str(uuid4())
    await user.save_place(place)
    await user.log_visit(place, id=visit_id, note="Unseen")

    await user.patch(f"/visits/{visit_id}", json={"note": "New", "base_texts": {"note": None}})

    [item] = await user.list_items("/replaced-texts")
    assert (item["visit_id"], item["text"]) == (visit_id, "Unseen")


async def test_dismissal_deletes_the_text(user, replaced_text):
    await user.delete(f"/replaced-texts/{replaced_text['id']}")

    assert await list_texts(user) == []


async def test_dismissal_changes_the_etag(user, replaced_text):
    etag = (await user.get("/replaced-texts")).headers["ETag"]

    await user.delete(f"/replaced-texts/{replaced_text['id']}")

    assert (await user.get("/replaced-texts")).headers["ETag"] != etag


@pytest.mark.usefixtures("replaced_text")
async def test_another_user_cannot_list_the_text(other_user):
    assert await list_texts(other_user) == []


async def test_another_user_cannot_dismiss_the_text(user, other_user, replaced_text):
    response = await other_user.delete(f"/replaced-texts/{replaced_text['id']}")

    assert (response.status_code, await list_texts(user)) == (404, ["From the tablet"])
