"""Tells a spreadsheet's places from its other rows, and its text from its placeholders."""

import re

from forkmark.imports.parsing.columns import Column
from forkmark.imports.parsing.csv_table import CsvTable, Record
from forkmark.places.categories import find_category

AFFIRMATIVE_VALUES = {"yes", "y", "true", "x", "1", "✓", "✔", "visited", "been", "ja"}
NEGATIVE_VALUES = {"no", "n", "false", "0", "not yet", "nein", "wishlist", "want to go", "to try"}
MISSING_VALUES = {"-", "–", "—", "?", "n/a", "#n/a", "na", "null", "none", "nan"}
_SUMMARY_LABEL = re.compile(
    r"((grand |sub)?totals?|sum|average|count|summe|gesamt|totale|totaal|yhteensä|合計):?", re.I
)
# What a second header row says about its column, such as "(1–5)" or "[degrees]".
_UNIT = re.compile(r"[(\[].{1,12}[)\]]")
_LETTER = re.compile(r"[^\W\d_]")
_DIGIT = re.compile(r"\d")
_NUMERIC_DATE = re.compile(r"\d{1,4}([-./])\d{1,2}\1\d{1,4}")


def get_name(record: Record) -> str:
    return record.get_cell(Column.NAME) or record.get_cell(Column.TITLE)


def is_blank_record(record: Record) -> bool:
    """Whether the row has no name and only placeholders, units or unticked checkboxes."""
    # In an unknown column, a number or an error such as "#DIV/0!" is from a filled-down formula.
    extra_texts = [
        value for _, value in record.extra_cells if _LETTER.search(value) and value[0] != "#"
    ]
    return not get_name(record) and all(
        not value or value.lower() in MISSING_VALUES | NEGATIVE_VALUES or _UNIT.fullmatch(value)
        for value in [*record.cells.values(), *extra_texts]
    )


def is_summary_record(record: Record) -> bool:
    """Whether the row is a label such as "Total" and numbers, and not a place of that name."""
    values = record.list_values()
    texts = [value for value in values if _LETTER.search(value)]
    if len(texts) != 1 or not _SUMMARY_LABEL.fullmatch(texts[0]):
        return False
    if get_name(record) and (get_name(record) != texts[0] or _has_position_or_date(record)):
        return False
    return any(map(_DIGIT.search, values))


def _has_position_or_date(record: Record) -> bool:
    dates = [record.get_cell(Column.VISITED), record.get_cell(Column.SAVED)]
    return bool(record.get_cell(Column.LATITUDE)) or any(map(_NUMERIC_DATE.match, dates))


def format_extra_text(table: CsvTable, record: Record) -> str | None:
    """A "Header: value" line for each cell that no field of the place holds."""
    columns = []
    if record.get_cell(Column.TITLE) != get_name(record):
        columns.append(Column.TITLE)
    # Mapstr's icon is not text that the user typed.
    is_icon = table.headers.get(Column.CATEGORY) == "icon"
    if not is_icon and not find_category([record.get_cell(Column.CATEGORY)]):
        columns.append(Column.CATEGORY)
    if record.get_cell(Column.STATUS).lower() not in AFFIRMATIVE_VALUES | NEGATIVE_VALUES:
        columns.append(Column.STATUS)
    cells = [(table.headers.get(column, ""), record.get_cell(column)) for column in columns]
    lines = [
        f"{header}: {value}" if header else value
        for header, value in [*cells, *record.extra_cells]
        if value and value.lower() not in MISSING_VALUES
    ]
    return "\n".join(lines) or None
