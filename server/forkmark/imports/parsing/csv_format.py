"""Google's list files, Mapstr's CSV and plain spreadsheets."""

import re
from collections.abc import Sequence
from datetime import UTC, date, datetime, time
from pathlib import PurePosixPath

from forkmark.imports.parsing.columns import Column
from forkmark.imports.parsing.csv_records import (
    AFFIRMATIVE_VALUES,
    MISSING_VALUES,
    NEGATIVE_VALUES,
    format_extra_text,
    get_name,
    is_blank_record,
    is_summary_record,
)
from forkmark.imports.parsing.csv_table import CsvTable, Record, read_table
from forkmark.imports.parsing.dates import DateReader
from forkmark.imports.parsing.errors import UnreadableFileError, locate_errors, quote_value
from forkmark.imports.parsing.google_urls import is_maps_url
from forkmark.imports.parsing.ratings import RatingReader
from forkmark.imports.parsing.rows import create_row, join_paragraphs
from forkmark.imports.records import ParsedFile, SourceList, SourceListItem, SourceRow, SourceVisit
from forkmark.lists.schemas import MAX_LIST_NAME_LENGTH
from forkmark.places.categories import find_category
from forkmark.places.geo import Position
from forkmark.places.models import Category
from forkmark.saved_places.models import SavedPlaceStatus

DEFAULT_LIST_NAME = "Google Maps"
# Mapstr writes "#" between tags. One that precedes a digit is part of a name, as in "Top #1".
_TAG_SEPARATOR = re.compile(r"[,;|\n]|#(?=\D)")


def parse_csv(path: PurePosixPath, content: bytes) -> ParsedFile:
    table = read_table(content)
    parsed = ParsedFile()
    records = []
    for record in table.records:
        if is_summary_record(record):
            parsed.notices.append(f"We skipped the totals in line {record.line_number}.")
        elif not is_blank_record(record):
            records.append(record)
    converter = _RecordConverter(table, records)
    for record in records:
        with locate_errors(f"Line {record.line_number}"):
            parsed.rows.append(converter.convert_record(record))
    parsed.notices += _describe_extra_columns(table, records)
    if {Column.TITLE, Column.URL} <= table.headers.keys() and (parsed.rows or table.preamble):
        _add_google_list(parsed, path, table.preamble)
    return parsed


def _describe_extra_columns(table: CsvTable, records: Sequence[Record]) -> list[str]:
    headers = dict.fromkeys(header for record in records for header, _ in record.extra_cells)
    if not (names := ", ".join(map(quote_value, filter(None, headers)))):
        return []
    if table.is_forkmark_export:
        return [f"These columns aren’t imported: {names}. To bring everything, use forkmark.json."]
    return [f"These columns go into each place’s note: {names}."]


def _add_google_list(parsed: ParsedFile, path: PurePosixPath, description: str) -> None:
    name = path.stem.strip() or DEFAULT_LIST_NAME
    overlong_name = name if len(name) > MAX_LIST_NAME_LENGTH else None
    if overlong_name:
        parsed.notices.append(f"The full name of {quote_value(name)} is in its description.")
    with locate_errors("Above the header"):
        source_list = SourceList(
            key=str(path),
            name=name[:MAX_LIST_NAME_LENGTH],
            description=join_paragraphs(overlong_name, description),
            is_empty=not parsed.rows,
        )
    parsed.lists.append(source_list)
    for position, row in enumerate(parsed.rows):
        row.list_items.append(SourceListItem(list_key=source_list.key, position=position))


class _RecordConverter:
    """Reads each record with the date order and the rating scale of all of `records`."""

    def __init__(self, table: CsvTable, records: Sequence[Record]) -> None:
        self._table = table
        self._dates = DateReader(
            record.get_cell(column)
            for record in records
            for column in (Column.VISITED, Column.SAVED)
        )
        rating_header = table.headers.get(Column.RATING, "")
        self._ratings = RatingReader(rating_header, map(_get_rating_text, records))

    def convert_record(self, record: Record) -> SourceRow:
        url = record.get_cell(Column.URL)
        visit = self._read_visit(record)
        answers = {record.get_cell(column).lower() for column in (Column.VISITED, Column.STATUS)}
        is_visited = visit or answers & AFFIRMATIVE_VALUES
        saved_on = self._read_date(record, Column.SAVED)
        tag_names = _TAG_SEPARATOR.split(_get_value(record, Column.TAGS))
        imported_text = record.get_cell(Column.IMPORTED_TEXT)
        # An export's URL is the place's website, and its other columns are not a place's text.
        is_export = self._table.is_forkmark_export
        return create_row(
            get_name(record),
            _get_value(record, Column.ADDRESS),
            _read_position(record),
            url,
            city=_get_value(record, Column.CITY),
            country_code=record.get_cell(Column.COUNTRY_CODE).upper(),
            category=find_category([record.get_cell(Column.CATEGORY)]) or Category.OTHER,
            status=SavedPlaceStatus.VISITED if is_visited else SavedPlaceStatus.WISHLIST,
            note=join_paragraphs(record.get_cell(Column.NOTE), record.get_cell(Column.COMMENT)),
            source_note=join_paragraphs(
                record.get_cell(Column.SOURCE), None if is_export or is_maps_url(url) else url
            ),
            extra_text=None if is_export else format_extra_text(self._table, record),
            imported_texts=[imported_text] if imported_text else [],
            visits=[visit] if visit else [],
            tag_names=[name for name in tag_names if name.strip()],
            # Noon is the same calendar day in nearly every time zone.
            created_at=datetime.combine(saved_on, time(12), UTC) if saved_on else None,
        )

    def _read_date(self, record: Record, column: Column) -> date | None:
        value = _get_value(record, column)
        if not value or value.lower() in AFFIRMATIVE_VALUES | NEGATIVE_VALUES:
            return None
        return self._dates.parse_date(value)

    def _read_visit(self, record: Record) -> SourceVisit | None:
        visited_on = self._read_date(record, Column.VISITED)
        rating_text = _get_rating_text(record)
        rating = self._ratings.parse_rating(rating_text) if rating_text else None
        if rating is None:
            return SourceVisit(visited_on=visited_on) if visited_on else None
        return SourceVisit(
            visited_on=visited_on,
            rating=rating.rating,
            rating_scale=rating.scale,
            note=f"Rated {rating_text}" if rating.is_rounded else None,
        )


def _get_value(record: Record, column: Column) -> str:
    """The cell, or "" if it is a placeholder such as "n/a"."""
    cell = record.get_cell(column)
    return "" if cell.lower() in MISSING_VALUES else cell


def _get_rating_text(record: Record) -> str:
    rating, maximum = _get_value(record, Column.RATING), _get_value(record, Column.OUT_OF)
    return f"{rating}/{maximum}" if rating and maximum else rating


def _read_position(record: Record) -> Position | None:
    values = [_get_value(record, column) for column in (Column.LATITUDE, Column.LONGITUDE)]
    if not any(values):
        return None
    try:
        return Position(*(float(value.replace(",", ".").replace("−", "-")) for value in values))
    except ValueError:
        raise UnreadableFileError(
            f"We can’t read the position {quote_value(', '.join(values))}. "
            "Write the latitude and longitude like 60.1699 and 24.9384."
        ) from None
