"""An import keeps all of the user's text, or refuses before it saves anything."""

import pytest

from forkmark.imports.limits import MAX_IMPORTED_TEXT_LENGTH
from forkmark.schemas import MAX_NOTE_LENGTH
from tests.imports.helpers import create_archive, create_long_text, create_review_json
from tests.lists.factories import create_list

MAX_TEXT_LENGTH = MAX_NOTE_LENGTH + MAX_IMPORTED_TEXT_LENGTH


def create_note_csv(note):
    return f"Name,Note\nZyx,{note}"


def create_long_review(text):
    return create_review_json("Zyx", review_text_published=text)


@pytest.mark.parametrize("length", [1_500, 4_500, MAX_TEXT_LENGTH])
@pytest.mark.parametrize("create_file", [create_note_csv, create_long_review])
async def test_long_text_is_kept_whole(importer, create_file, length):
    text = create_long_text(length)

    await importer.import_file(create_file(text))

    assert await importer.read_texts("Zyx") == text


@pytest.mark.parametrize("text", [create_long_text(4_500), "美味しい" * 1_100], ids=["en", "ja"])
@pytest.mark.parametrize("create_file", [create_note_csv, create_long_review])
async def test_importing_long_text_again_adds_nothing(importer, create_file, text):
    await importer.import_file(create_file(text))
    expected = await importer.read_texts("Zyx")

    await importer.import_file(create_file(text))

    assert await importer.read_texts("Zyx") == expected


async def test_long_text_stays_in_order_after_an_existing_note(importer):
    text = create_long_text(2_100)
    await importer.import_file(create_note_csv("Terrace"))

    await importer.import_file(create_note_csv(text))

    assert await importer.read_texts("Zyx") == f"Terrace {text}"


async def test_long_note_does_not_continue_in_the_source_note(importer):
    await importer.import_file(create_note_csv(create_long_text(1_500)))

    assert (await importer.get_saves_by_name())["Zyx"]["source_note"] is None


async def test_note_that_continues_in_the_source_note_gains_only_its_end(importer):
    text = create_long_text(2_500)
    await importer.import_file(f"Name,Note,Source\nZyx,{text[:1_000]},{text[1_000:2_000]}")

    await importer.import_file(create_note_csv(text))

    assert await importer.read_texts("Zyx") == text


async def test_review_that_was_saved_without_its_end_gains_it(importer):
    await importer.import_file(create_long_review(create_long_text(3_000)))

    await importer.import_file(create_long_review(create_long_text(4_000)))

    assert await importer.read_texts("Zyx") == create_long_text(4_000)


async def test_text_over_the_limit_is_refused_before_anything_is_saved(importer):
    review = await importer.review_file(create_note_csv(create_long_text(MAX_TEXT_LENGTH + 10)))

    response = await importer.confirm_items(review)

    assert "“Zyx” has more than 30,000 characters" in response.json()["message"]
    assert await importer.get_saves_by_name() == {}


async def test_review_carries_only_the_start_of_a_note(importer):
    review = await importer.review_file(create_note_csv("x" * 5_000))

    assert review["items"][0]["note"] == "x" * 200


async def test_note_that_is_part_of_a_stored_word_is_added(importer):
    await importer.import_file("Name,Note\nZyx,steak\nZyx,tea")

    assert await importer.read_texts("Zyx") == "steak\n\ntea"


async def test_unknown_column_goes_into_the_note(importer):
    await importer.import_file("Name,Note,Order\nZyx,Terrace,Goulash")

    assert await importer.read_texts("Zyx") == "Terrace\n\nOrder: Goulash"


async def test_ratings_that_round_to_the_same_stars_are_two_visits(pro_importer):
    result = await pro_importer.import_file("Name,Rating\nZyx,7/10\nZyx,8/10")

    assert result["visit_count"] == 2


@pytest.mark.parametrize(
    ("stored_description", "expected"),
    [("Mine", ["Mine\n\nBest first"]), ("x" * 1_000, ["Best first", "x" * 1_000])],
    ids=["appended", "in a second list"],
)
async def test_description_is_kept_when_the_list_exists(
    importer, user, stored_description, expected
):
    await create_list(user, name="Trip", description=stored_description, visibility="private")

    await importer.import_file("Best first\nTitle,Note,URL\nZyx,,", "Trip.csv")

    assert sorted(item["description"] for item in await user.list_items("/lists")) == expected


async def test_description_of_an_empty_list_is_kept_when_the_list_exists(importer, user):
    await create_list(user, name="Trip", description="Mine", visibility="private")
    files = {"Trip.csv": "Best first\nTitle,Note,URL\n", "Other.csv": "Name\nZyx"}

    await importer.import_file(create_archive(files), "takeout.zip")

    [place_list] = await user.list_items("/lists")
    assert place_list["description"] == "Mine\n\nBest first"
