import pytest

from forkmark.saved_places.schemas import SavedPlaceCollection


async def get_conditional_headers(user):
    return {"If-None-Match": (await user.get("/saved-places")).headers["ETag"]}


async def test_snapshot_matches_its_schema(user, place):
    await user.save_place(place)
    await user.log_visit(place, rating=4)

    snapshot = SavedPlaceCollection.model_validate_json((await user.get("/saved-places")).content)

    assert snapshot.items[0].visits[0].rating == 4


async def test_unchanged_snapshot_answers_304(user):
    headers = await get_conditional_headers(user)

    assert (await user.get("/saved-places", headers=headers)).status_code == 304


async def test_etag_of_another_user_does_not_match(user, other_user):
    headers = await get_conditional_headers(other_user)

    assert (await user.get("/saved-places", headers=headers)).status_code == 200


@pytest.mark.parametrize(
    "send_write",
    [
        lambda user, place: user.log_visit(place),
        lambda user, place: user.patch(f"/saved-places/{place.id}", json={"note": "New"}),
        lambda user, place: user.delete(f"/saved-places/{place.id}"),
    ],
    ids=["visit", "edit", "removal"],
)
async def test_write_changes_the_etag(user, place, send_write):
    await user.save_place(place)
    headers = await get_conditional_headers(user)

    await send_write(user, place)

    assert (await user.get("/saved-places", headers=headers)).status_code == 200


async def test_large_snapshot_is_compressed(user, place):
    await user.save_place(place)
    for _ in range(20):
        await user.log_visit(place, note="x" * 1000)

    assert (await user.get("/saved-places")).headers["Content-Encoding"] == "gzip"


async def test_write_after_a_restore_does_not_repeat_an_earlier_etag(factory, user, place):
    await user.save_place(place)
    headers = await get_conditional_headers(user)
    await factory.update_user(user, saved_places_revision=0)

    await user.patch(f"/saved-places/{place.id}", json={"note": "After the restore"})

    assert (await user.get("/saved-places", headers=headers)).status_code == 200
