import zipfile
from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkmark.imports.parsing.errors import UnreadableFileError
from forkmark.imports.parsing.files import parse_file
from tests.imports.helpers import (
    SAMPLE_NAMES,
    create_archive,
    create_numbered_csv,
    create_review_json,
    read_sample,
)

LIST_NAME = "Favoriten.csv"
LIST_HEADER = "Titel,Notiz,URL,Tags,Kommentar"


def parse_rows(text, name="places.csv"):
    return parse_file(name, text.encode()).rows


def parse_visits(column, *values):
    lines = [f"Name;{column}", *(f"Savoy;{value}" for value in values)]
    return [next(iter(row.visits), None) for row in parse_rows("\n".join(lines))]


@pytest.mark.parametrize(
    "rewrite",
    [
        pytest.param(lambda text: f"\ufeff{text}", id="BOM"),
        pytest.param(lambda text: text.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(lambda text: text.replace("\n", "\r"), id="CR"),
        pytest.param(lambda text: text.replace(",", ";"), id="semicolons"),
        pytest.param(lambda text: text.replace(",", "\t"), id="tabs"),
        pytest.param(lambda text: text.replace(",", ", "), id="spaces after commas"),
        pytest.param(lambda text: "sep=;\n" + text.replace(",", ";"), id="Excel's hint"),
        pytest.param(lambda text: text.replace("\n", "\n\n,,,,\n"), id="empty rows"),
        pytest.param(lambda text: f"```csv\n{text}```\n", id="code fence"),
        pytest.param(lambda text: f"My places, 2025\n\n{text}", id="description"),
        pytest.param(lambda text: f"Restaurant\n{text}", id="title that is a column name"),
        pytest.param(lambda text: text.replace(LIST_HEADER, LIST_HEADER.upper()), id="upper case"),
        pytest.param(
            lambda text: text.replace(LIST_HEADER, "Başlık,Not,URL,Etiketler,Yorum"),
            id="language without known headers",
        ),
    ],
)
def test_saved_variant_gives_the_clean_files_rows(rewrite):
    text = read_sample(LIST_NAME).decode()
    assert parse_rows(rewrite(text), LIST_NAME) == parse_rows(text, LIST_NAME)


def test_crlf_file_gives_the_same_two_line_note():
    assert parse_rows('Name,Note\r\nSavoy,"One\r\nTwo"\r\n')[0].note == "One\nTwo"


def test_single_column_keeps_commas_and_apostrophes():
    rows = parse_rows("Name\n't Zusje\nEat, Drink\n")
    assert [row.name for row in rows] == ["'t Zusje", "Eat, Drink"]


def test_row_without_a_name_is_kept():
    assert parse_rows("Name,Note\n,The one by the river")[0].name == "Unnamed place"


def test_list_row_takes_its_position_from_another_file_of_the_archive():
    url = "https://www.google.com/maps/place/K/data=!4m2!3m1!1s0x0:0xde0b6b3a7640001"
    members = {"Want.csv": f"Title,Note,URL\nK,,{url}", "S.json": read_sample("Saved Places.json")}
    assert parse_file("takeout.zip", create_archive(members)).rows[0].position == (60.1679, 24.9473)


@pytest.mark.parametrize(
    "values",
    [
        ["2025-04-03"],
        ["2025/4/3 19:30"],
        ["3.4.2025"],
        ["3rd April 2025"],
        ["Apr 3, 2025"],
        ["03/04/2025", "31/12/2024"],
        ["4/3/25", "12/31/24"],
    ],
    ids=str,
)
def test_unambiguous_date_is_read(values):
    assert parse_visits("Visited", *values)[0].visited_on == date(2025, 4, 3)


@pytest.mark.parametrize(
    ("header", "values", "expected"),
    [
        ("Rating", ["4,0"], (4, "five", None)),
        ("Rating", ["★★★★☆"], (4, "five", None)),
        ("Rating", ["4.5"], (9, "ten", None)),
        ("Rating", ["4/10"], (4, "ten", None)),
        ("Rating", ["4", "9"], (4, "ten", None)),
        ("Rating (1-10)", ["4"], (4, "ten", None)),
        ("Rating", ["8.5"], (9, "ten", "Rated 8.5")),
    ],
    ids=str,
)
def test_rating_is_read_in_its_scale(header, values, expected):
    visit = parse_visits(header, *values)[0]
    assert (visit.rating, visit.rating_scale, visit.note) == expected


def test_rating_of_zero_means_unrated():
    assert parse_visits("Rating", "0") == [None]


REFUSALS = {
    "Line 2: The date “03/04/2025” is ambiguous": b"Name,Visited\nSavoy,03/04/2025",
    "Line 4: We can’t read the date “31.2.2025”": b'Name,Visited\n"A\nB",\nSavoy,31.2.2025',
    "Line 2: A visit can’t be in the future": b"Name,Visited\nSavoy,2999-01-01",
    "Line 2: We can’t read the rating “great”": b"Name,Rating\nSavoy,great",
    "Line 2: Lat must be at most 90": b"Name,Lat,Lng\nSavoy,91,25",
    "Line 2: Name can have at most 200 characters": b"Name\n" + b"x" * 201,
    "Line 2 has a misplaced quotation mark": b'Name,Note\nSavoy,"open\nKappeli,x',
    "Line 2 has more columns than the header": b"Name,Note\nSavoy,soup, bread",
    "Description can have at most 1,000 characters": b"x" * 1001 + b"\nTitle,Note,URL\nSavoy,,",
    "UTF-8 encoding": "Name\nCafé".encode("cp1252"),
    "isn’t text in the UTF-8": "Name\nSavoy".encode("utf-16-le"),
    "don’t recognize this file’s format": b"Dear diary,\ntoday I ate soup.",
    "JSON file is damaged at line 1": b'{"features": [',
    "Place 1: The rating doesn’t fit": create_review_json("Savoy", star_rating=7).encode(),
    "a version of Forkmark": b'{"format": "forkmark", "format_version": 2}',
    "Forkmark export is damaged": b'{"format": "forkmark", "format_version": 1}',
    "no places": b"Name,Note\n,\n",
    "more than 10,000 rows": create_numbered_csv(10_001).encode(),
    "more than 2,000,000 lines": b"Name\nSavoy" + b"\n" * 2_000_001,
    "The limit is 10,000 places": b'{"features": [' + b"{}," * 1_000_000,
    "zip file is damaged": create_archive({"a.csv": "Name\nSavoy"})[:-10],
    "this kind of zip": create_archive({"a.csv": "Name\nSavoy"}, zipfile.ZIP_BZIP2),
    "In “a.csv”: Line 2": create_archive({"a.csv": "Name,Rating\nSavoy,great"}),
}


@pytest.mark.parametrize("expected_message", REFUSALS)
def test_refusal_names_the_cause(expected_message):
    with pytest.raises(UnreadableFileError, match=expected_message):
        parse_file("places", REFUSALS[expected_message])


def test_archive_over_the_unpacked_limit_is_refused():
    with pytest.raises(UnreadableFileError, match="more than 100 MB"):
        parse_file("takeout.zip", create_archive({"a.csv": bytes(101 * 1024 * 1024)}))


def test_archive_at_the_unpacked_limit_is_read():
    places = "Name\nSavoy"
    members = {"a.csv": places, "photo.jpg": bytes(100 * 1024 * 1024 - len(places))}
    assert len(parse_file("takeout.zip", create_archive(members)).rows) == 1


def test_unrelated_json_in_an_archive_is_skipped_without_parsing():
    members = {"Records.json": '{"locations": [', "a.csv": "Name\nSavoy"}
    notices = parse_file("takeout.zip", create_archive(members)).notices
    assert notices == ["We skipped “Records.json”, which lists no places."]


def test_invalid_utf_8_late_in_a_file_is_refused():
    with pytest.raises(UnreadableFileError, match="UTF-8 encoding"):
        parse_file("places.csv", f"{create_numbered_csv(5_000)}\nCafé".encode("cp1252"))


def test_row_limit_applies_to_an_archive_as_a_whole():
    members = dict.fromkeys(["a.csv", "b.csv"], create_numbered_csv(5_001))
    with pytest.raises(UnreadableFileError, match="more than 10,000 rows"):
        parse_file("takeout.zip", create_archive(members))


@given(st.sampled_from(SAMPLE_NAMES), st.integers(0, 1200), st.integers(0, 20), st.text(max_size=8))
def test_damaged_sample_is_read_or_refused(name, start, length, replacement):
    content = read_sample(name)
    with suppress(UnreadableFileError):
        damaged = content[:start] + replacement.encode() + content[start + length :]
        assert parse_file(name, damaged).rows


@given(
    st.text(st.characters(codec="utf-8", exclude_characters="\0"), min_size=1).map("a{}z".format)
)
def test_review_text_is_unchanged(text):
    document = create_review_json("Savoy", review_text_published=text)
    assert parse_rows(document)[0].visits[0].note == text


def test_coordinates_written_as_text_are_read():
    document = '{"features": [{"geometry": {"coordinates": ["24.9", "60.1"]}}]}'
    assert parse_rows(document)[0].position == (60.1, 24.9)


def test_home_address_in_a_takeout_archive_is_skipped():
    members = {
        "Takeout/Maps/Labeled places.json": '{"features": [{"properties": {"name": "Home"}}]}',
        "Takeout/Maps (your places)/Reviews.json": read_sample("Reviews.json"),
    }
    rows = parse_file("takeout.zip", create_archive(members)).rows
    assert [row.name for row in rows] == ["Rymy-Eetu"]


def test_json_in_a_code_fence_is_read():
    assert parse_rows(f"```json\n{create_review_json('Savoy')}\n```")[0].name == "Savoy"


def test_each_text_property_of_a_feature_is_kept():
    document = create_review_json("Savoy", note="Window seat", description="Since 1937")
    assert parse_rows(document)[0].note == "Window seat\n\nSince 1937"


def test_overlong_list_name_is_kept_in_the_description():
    name = "Everything that we ate on the long trip around the Baltic Sea in 2024"
    [source_list] = parse_file(f"{name}.csv", b"Best first\nTitle,Note,URL\nSavoy,,").lists
    assert (source_list.name, source_list.description) == (name[:60], f"{name}\n\nBest first")


def test_empty_list_with_a_description_is_kept():
    members = {"Later.csv": "For Oslo\nTitle,Note,URL\n", "places.csv": "Name\nSavoy"}
    [source_list] = parse_file("takeout.zip", create_archive(members)).lists
    assert (source_list.description, source_list.is_empty) == ("For Oslo", True)
