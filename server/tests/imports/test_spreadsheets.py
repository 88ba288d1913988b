"""The rows and cells of a spreadsheet that are not simply a place and its fields."""

import pytest

from forkmark.imports.parsing.files import parse_file

HEADER = "No.,Name,City,Rating,Visited"


def parse_lines(*lines):
    return parse_file("places.csv", "\n".join(lines).encode())


@pytest.mark.parametrize(
    "line",
    [",,,-,", ",,,(1-5),[yyyy-mm-dd]", "2,,,,", "2,,,,FALSE", ",Total,,12.5,", "Average:,,,4,"],
)
def test_row_without_a_place_is_skipped(line):
    assert [row.name for row in parse_lines(HEADER, "1,Savoy,,4,", line).rows] == ["Savoy"]


@pytest.mark.parametrize("result", ["€0.00", "#DIV/0!"])
def test_row_with_only_a_formula_result_is_skipped(result):
    assert len(parse_lines("Name,Cost", "Savoy,€90", f",{result}").rows) == 1


def test_skipped_totals_are_reported():
    notices = parse_lines(HEADER, "1,Savoy,,4,", ",Total,,4,").notices
    assert notices == ["We skipped the totals in line 3."]


def test_totals_do_not_change_the_rating_scale():
    [row] = parse_lines(HEADER, "1,Savoy,,4,", ",Total,,9,").rows
    assert row.visits[0].rating_scale == "five"


@pytest.mark.parametrize("line", [",Total,Paris,4,", ",Total,,,", "1,Total,,,"])
def test_place_named_total_is_kept(line):
    assert parse_lines(HEADER, line).rows[0].name == "Total"


@pytest.mark.parametrize(
    ("header", "line"),
    [
        ("Name,Lat,Lng", "Total,48.8566,2.3522"),
        ("Name,Rating,Visited", "Total,4,2025-03-14"),
        ("Name,Added", "Total,14.3.2025"),
        ("Name,URL", "Total,https://maps.google.com/?cid=1"),
    ],
)
def test_place_named_total_is_kept_with_a_position_date_or_link(header, line):
    assert [row.name for row in parse_lines(header, line).rows] == ["Total"]


@pytest.mark.parametrize(
    ("header", "line", "expected"),
    [
        ("Name,Price,Order", "Savoy,high,Vorschmack", "Price: high\nOrder: Vorschmack"),
        ("Name,Notes,Description", "Savoy,,Top floor", "Description: Top floor"),
        ("Name,Title", "Savoy,Birthday", "Title: Birthday"),
        ("Name,Cuisine", "Savoy,Karelian", "Cuisine: Karelian"),
        ("Name,Status", "Savoy,Booked", "Status: Booked"),
        ("Name,", "Savoy,Top floor", "Top floor"),
        ("Price,Name", "90,Savoy", "Price: 90"),
        ("#,Name", "1,Savoy", None),
        (",Name", "0,Savoy", None),
        ("Name,Order", ",Vorschmack", "Order: Vorschmack"),
        ("No.,Name,Cuisine,Status,Price", "1,Savoy,Pizza,visited,n/a", None),
        ("name,icon", "Savoy,generic", None),
    ],
)
def test_cell_without_a_field_is_kept_as_text(header, line, expected):
    assert parse_lines(header, line).rows[0].extra_text == expected


def test_unknown_column_is_reported():
    notices = parse_lines("Name,Price,Unused", "Savoy,high,").notices
    assert notices == ["These columns go into each place’s note: “Price”."]
