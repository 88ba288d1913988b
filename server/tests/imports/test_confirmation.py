import asyncio
import json
from types import SimpleNamespace

from tests.imports.helpers import create_numbered_csv
from tests.lists.factories import create_list

VLTAVA_CSV = "Name,City,Note\nVltava,Helsinki,Goulash"


async def save_vltava(user, **fields):
    [place, *_] = await user.list_items("/places/search", q="Vltava")
    await user.save_place(SimpleNamespace(id=place["id"]), **fields)


async def test_nothing_is_saved_before_the_confirmation(pro_importer):
    await pro_importer.review_sample("mapstr.geojson")

    assert await pro_importer.read_account() == [[], [], []]


async def test_concurrent_confirmations_save_each_row_once(importer):
    review = await importer.review_sample("Helsinki weekend.csv")

    responses = await asyncio.gather(*(importer.confirm_items(review) for _ in range(2)))

    assert sorted(response.json()["saved_place_count"] for response in responses) == [0, 5]


async def test_import_adds_no_feed_activity(importer, friend):
    await importer.import_sample("Reviews.json")

    assert await friend.list_items("/activity") == []


async def test_saved_place_keeps_its_note_and_gains_the_files(importer, user):
    await save_vltava(user, note="Terrace")

    await importer.import_file(VLTAVA_CSV)

    assert (await importer.get_saves_by_name())["Vltava"]["note"] == "Terrace\n\nGoulash"
    assert await user.list_items("/replaced-texts") == []


async def test_visited_place_stays_visited(importer, user):
    await save_vltava(user, status="visited")

    await importer.import_file(VLTAVA_CSV)

    assert (await importer.get_saves_by_name())["Vltava"]["status"] == "visited"


async def test_rows_of_one_place_become_one_save_with_the_latest_rating(importer):
    await importer.import_file("Name,Date,Rating\nZyx,2025-06-01,3\nZyx,2024-01-01,5")

    [save] = await importer.user.list_items("/saved-places")
    assert (len(save["visits"]), save["current_rating"]) == (2, 3)


async def test_current_rating_follows_the_visit_log_when_visits_tie(importer):
    features = [
        {"properties": {"name": f"Zyx {number}", "date": "2025-06-01", "star_rating": rating}}
        for number in range(20)
        for rating in (2, 5)
    ]

    await importer.import_file(json.dumps({"features": features}))

    saves = await importer.user.list_items("/saved-places")
    assert [save["current_rating"] for save in saves] == [
        save["visits"][0]["rating"] for save in saves
    ]


async def test_free_users_tags_go_into_the_note(importer, user):
    await importer.import_sample("mapstr.csv")

    note = (await importer.get_saves_by_name())["Théhuone"]["note"]
    assert (note, await user.list_items("/tags")) == ("Oolong\n\nTags: Tea, Rainy day", [])


async def test_free_users_ten_point_rating_becomes_stars_and_a_note(importer):
    await importer.import_file("Name,Rating\nZyx,7/10")

    [visit] = (await importer.get_saves_by_name())["Zyx"]["visits"]
    assert (visit["rating"], visit["rating_scale"], visit["note"]) == (4, "five", "Rated 7/10")


async def test_rows_past_the_free_limit_are_refused_together(importer):
    response = await importer.confirm_items(await importer.review_file(create_numbered_csv(51)))

    assert (response.status_code, response.json()["code"]) == (403, "save_limit_reached")
    assert await importer.get_saves_by_name() == {}


async def test_concurrent_imports_cannot_pass_the_free_limit(importer):
    first, second = [await importer.review_file(create_numbered_csv(60)) for _ in range(2)]

    await asyncio.gather(
        importer.confirm_items(first, first["items"][:30]),
        importer.confirm_items(second, second["items"][30:]),
    )

    assert len(await importer.get_saves_by_name()) == 30


async def test_remaining_rows_are_finished_after_an_upgrade(factory, importer, user):
    review = await importer.review_file(create_numbered_csv(60, "Title,Note,URL"))
    await importer.confirm_items(review, review["items"][:50])
    [unfinished] = await user.list_items("/imports")
    await factory.update_user(user, pro_source="lifetime")

    result = (await importer.confirm_items(await importer.get_review(unfinished["id"]))).json()

    assert (result["saved_place_count"], result["remaining_row_count"]) == (10, 0)
    assert [len(place_list["items"]) for place_list in await user.list_items("/lists")] == [60]
    assert await user.list_items("/imports") == []


async def test_overlong_list_continues_in_a_second_list(pro_importer, pro_user):
    await pro_importer.import_file(create_numbered_csv(1_001, "Title,Note,URL"))

    lists = await pro_user.list_items("/lists")
    assert sorted(len(place_list["items"]) for place_list in lists) == [1, 1_000]


async def test_shared_list_of_the_same_name_gains_no_places(importer, user):
    await create_list(user, name="Favoriten", visibility="friends")

    await importer.import_sample("Favoriten.csv")

    lists = await user.list_items("/lists")
    assert {item["visibility"]: len(item["items"]) for item in lists} == {
        "friends": 0,
        "private": 2,
    }


async def test_another_users_own_place_cannot_be_chosen(factory, importer, other_user):
    place = await factory.create_place(is_user_created=True, created_by=other_user.id)
    review = await importer.review_file(VLTAVA_CSV)

    response = await importer.confirm_items(review, [{"index": 0, "place": {"id": str(place.id)}}])

    assert response.status_code == 404
