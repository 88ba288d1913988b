"""Files in the layouts of real exports, against the starter places."""

import pytest

from tests.imports.helpers import SAMPLE_NAMES, create_archive, get_place_names, read_sample

WEEKEND = "Helsinki weekend.csv"


@pytest.mark.parametrize(
    ("name", "expected_names"),
    [
        (WEEKEND, ["Karl Fazer Café", "Finnjävel", "Frans & Amélie", None, None]),
        ("Favoriten.csv", ["Café Strindberg", None]),
        ("Saved Places.json", ["Kämp Brasserie & Bar", None, None]),
        ("Saved Places (old layout).json", ["Vltava", None]),
        ("Reviews.json", ["Rymy-Eetu"]),
        ("mapstr.csv", ["Théhuone", "Villi Wäinö"]),
        ("mapstr.geojson", ["Théhuone"]),
        ("spreadsheet.csv", ["Ravintola Teatteri", "hey poke"]),
    ],
)
async def test_sample_matches_its_places(importer, name, expected_names):
    assert get_place_names(await importer.review_sample(name)) == expected_names


@pytest.mark.parametrize("name", SAMPLE_NAMES)
async def test_importing_a_sample_twice_adds_nothing(pro_importer, name):
    await pro_importer.import_sample(name)
    account = await pro_importer.read_account()

    review = await pro_importer.review_sample(name)
    (await pro_importer.confirm_items(review)).raise_for_status()

    assert {item["group"] for item in review["items"]} == {"already_saved"}
    assert await pro_importer.read_account() == account


async def test_google_list_becomes_a_private_list_in_file_order(importer, user):
    await importer.import_sample(WEEKEND)

    [place_list] = await user.list_items("/lists")
    assert (place_list["name"], place_list["visibility"]) == ("Helsinki weekend", "private")
    assert place_list["description"] == "Places for the long weekend"
    assert [item["place"]["name"] for item in place_list["items"]] == [
        *("Karl Fazer Café", "Finnjävel", "Frans & Amélie", "Blue Door Supper Club", "Dropped pin")
    ]


async def test_notes_stay_intact(importer):
    await importer.import_sample(WEEKEND)

    saves = await importer.get_saves_by_name()
    assert saves["Karl Fazer Café"]["note"] == "Cinnamon bun, then the chocolate.\nGo before ten."
    assert saves["Frans & Amélie"]["note"] == "=ask for the window table"


async def test_row_that_is_not_found_becomes_an_own_place_without_a_pin(importer, user):
    await importer.import_sample(WEEKEND)

    save = (await importer.get_saves_by_name())["Blue Door Supper Club"]
    assert save["note"] == "Not in any dataset"
    assert save["place"]["lat"] is None
    assert save["place"] in await user.list_items("/custom-places")


@pytest.mark.parametrize(
    ("file_name", "place_name", "expected"),
    [
        (WEEKEND, "Dropped pin", (60.1675, 24.9485, "Helsinki")),
        ("Saved Places.json", "Dropped pin", (60.1702, 24.9521, "Helsinki")),
        ("Saved Places.json", "Old Harbour Soup Cart", (None, None, "")),
        ("Saved Places (old layout).json", "Bench by the park", (60.175, 24.95, "Helsinki")),
    ],
)
async def test_own_place_has_the_files_position(importer, file_name, place_name, expected):
    await importer.import_sample(file_name)

    place = (await importer.get_saves_by_name())[place_name]["place"]
    assert (place["lat"], place["lng"], place["city"]) == expected


async def test_chain_is_a_choice_of_nearby_branches(importer):
    item = (await importer.review_sample("Favoriten.csv"))["items"][1]

    assert item["group"] == "needs_choice"
    assert [place["address"] for place in item["candidates"]] == [
        *("Mannerheimintie 16", "Mannerheimintie 20", "Kluuvikatu 7", "Siltasaarenkatu 12")
    ]


async def test_save_keeps_its_date(importer):
    await importer.import_sample("Saved Places (old layout).json")

    assert (await importer.get_saves_by_name())["Vltava"]["created_at"].startswith("2019-05-04")


@pytest.mark.parametrize(
    ("file_name", "place_name", "visited_on", "note"),
    [
        ("Reviews.json", "Rymy-Eetu", "2024-02-10", "Loud and fun 👍🏼"),
        ("spreadsheet.csv", "Ravintola Teatteri", "2025-12-31", None),
    ],
)
async def test_rating_becomes_a_visit(importer, file_name, place_name, visited_on, note):
    await importer.import_sample(file_name)

    save = (await importer.get_saves_by_name())[place_name]
    assert (save["status"], save["current_rating"], save["rating_scale"]) == ("visited", 4, "five")
    assert [(visit["visited_on"], visit["note"]) for visit in save["visits"]] == [
        (visited_on, note)
    ]


@pytest.mark.parametrize("name", ["mapstr.csv", "mapstr.geojson"])
async def test_pro_user_keeps_tags(pro_importer, pro_user, name):
    await pro_importer.import_sample(name)

    tags = {tag["id"]: tag["name"] for tag in await pro_user.list_items("/tags")}
    save = (await pro_importer.get_saves_by_name())["Théhuone"]
    assert sorted(tags[tag_id] for tag_id in save["tag_ids"]) == ["Rainy day", "Tea"]


async def test_takeout_archive_gives_the_rows_of_all_its_files(importer):
    archive = create_archive(
        {
            "Takeout/archive_browser.html": "<html></html>",
            f"Takeout/Saved/{WEEKEND}": read_sample(WEEKEND),
            f"__MACOSX/Takeout/Saved/._{WEEKEND}": b"\0\5\x16\7",
            "Takeout/Maps (your places)/Reviews.json": read_sample("Reviews.json"),
            "Takeout/Maps/Commute routes.json": '{"trips": []}',
        }
    )

    review = await importer.review_file(archive, "takeout-001.zip")

    assert [item["list_names"] for item in review["items"]] == [["Helsinki weekend"]] * 5 + [[]]
    assert review["notices"] == ["We skipped “Commute routes.json”, which lists no places."]
