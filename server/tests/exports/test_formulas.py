import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkmark.exports.csv_files import format_csv_rows
from forkmark.exports.formulas import WORD_JOINER
from forkmark.imports.parsing.files import parse_file

FORMULA_PREFIXES = ("=", "+", "-", "@")


def import_note(content):
    return parse_file("saved_places.csv", content.encode()).rows[0].note


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
@given(st.text("=+-@;,\t\r\n\"' a", max_size=12))
def test_no_cell_is_a_formula_with_any_delimiter(delimiter, note):
    content = format_csv_rows([["Savoy", note, "Jon"]])

    rows = csv.reader(io.StringIO(content, newline=""), delimiter=delimiter)

    assert [
        cell for row in rows for cell in row if cell.lstrip().startswith(FORMULA_PREFIXES)
    ] == []


@given(st.text(f"=+-@;,\t\n\"' a{WORD_JOINER}", max_size=12).filter(str.strip))
def test_exported_note_is_imported_unchanged_but_trimmed(note):
    assert import_note(format_csv_rows([["name", "note"], ["Savoy", note]])) == note.strip()


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("'=1", "=1"),
        ("' =1", "=1"),
        ("''=1", "''=1"),
        ("a;=1", "a;=1"),
        ("a;'=1", "a;'=1"),
        ("'t Zusje", "'t Zusje"),
    ],
)
def test_export_that_escaped_only_the_start_of_a_cell_is_imported(cell, expected):
    assert import_note(f'"name","note"\r\n"Savoy","{cell}"\r\n') == expected
