"""Splits CSV text into the lines above the header, the header and the records."""

import csv
import io
import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from forkmark.exports.formulas import unescape_formulas
from forkmark.imports.limits import MAX_CSV_LINE_COUNT, MAX_ROW_COUNT
from forkmark.imports.parsing.columns import Column, find_columns
from forkmark.imports.parsing.errors import (
    UnknownFormatError,
    UnreadableFileError,
    enforce_row_limit,
)

DELIMITERS = ",;\t|"
MAX_PREAMBLE_LINE_COUNT = 50
MAX_HEADER_LINE_LENGTH = 2_000
_EXCEL_DELIMITER_HINT = re.compile(r"\A\"?sep=.\"?\n", re.IGNORECASE)
# pandas and R write no header above their row numbers.
_ROW_NUMBER_HEADER = re.compile(r"(#|№|no?|nr|num|number|row|index|id)?\.?", re.IGNORECASE)


class Record(NamedTuple):
    line_number: int
    cells: dict[Column, str]
    # The header and value of each filled cell in an unknown column.
    extra_cells: list[tuple[str, str]]

    def get_cell(self, column: Column) -> str:
        return self.cells.get(column, "")

    def list_values(self) -> list[str]:
        return [*self.cells.values(), *(value for _, value in self.extra_cells)]


class _Header(NamedTuple):
    line_index: int
    delimiter: str
    cells: list[str]
    columns: dict[Column, int]


@dataclass(frozen=True)
class CsvTable:
    preamble: str
    headers: dict[Column, str]
    is_forkmark_export: bool
    records: list[Record]


def read_table(content: bytes) -> CsvTable:
    """Raises `UnicodeDecodeError` unless `content` is UTF-8."""
    # Universal newlines give a note the same line breaks in a CRLF file.
    lines = io.TextIOWrapper(io.BytesIO(content), encoding="utf-8", newline=None)
    header = _find_header(list(islice(lines, MAX_PREAMBLE_LINE_COUNT)))
    lines.seek(0)
    *preamble_lines, _header_line = islice(lines, header.line_index + 1)
    rows = list(islice(_read_rows(lines, header), MAX_ROW_COUNT + 1))
    enforce_row_limit(len(rows))
    return CsvTable(
        preamble=_clean_preamble("".join(preamble_lines), header.delimiter),
        headers={column: header.cells[index] for column, index in header.columns.items()},
        is_forkmark_export=",".join(header.cells).endswith("_at_utc,place_id"),
        records=[_create_record(line_number, cells, header) for line_number, cells in rows],
    )


def _find_header(lines: list[str]) -> _Header:
    """The line and delimiter that give the most known columns. A title may also be a known word."""
    candidates = []
    for index, line in enumerate(lines):
        for delimiter in DELIMITERS:
            reader = csv.reader(
                [line[:MAX_HEADER_LINE_LENGTH]], delimiter=delimiter, skipinitialspace=True
            )
            cells = [cell.strip() for cell in next(reader)]
            if columns := find_columns(cells):
                candidates.append(_Header(index, delimiter, cells, columns))
    if not candidates:
        raise UnknownFormatError
    return max(candidates, key=lambda header: (len(header.columns), len(header.cells)))


def _read_rows(lines: Iterator[str], header: _Header) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = first_line_number = header.line_index + 2
    try:
        for raw_cells in reader:
            if line_number > MAX_CSV_LINE_COUNT:
                raise UnreadableFileError(
                    f"This file has more than {MAX_CSV_LINE_COUNT:,} lines, which is the limit."
                )
            cells = [cell and unescape_formulas(cell).strip() for cell in raw_cells]
            if len(header.cells) == 1:
                cells = [f"{header.delimiter} ".join(filter(None, cells))]
            if any(cells[len(header.cells) :]):
                raise UnreadableFileError(
                    f"Line {line_number} has more columns than the header. "
                    f"Put quotes around text that contains “{header.delimiter}”."
                )
            if any(cells) and cells != header.cells:
                yield line_number, cells
            line_number = first_line_number + reader.line_num
    except csv.Error:
        raise UnreadableFileError(
            f"Line {line_number} has a misplaced quotation mark or an overlong cell."
        ) from None


def _create_record(line_number: int, cells: list[str], header: _Header) -> Record:
    values = {index: cell for index, cell in enumerate(cells) if cell}
    known_cells = {column: values.pop(index, "") for column, index in header.columns.items()}
    if values.get(0, "").isdigit() and _ROW_NUMBER_HEADER.fullmatch(header.cells[0]):
        del values[0]
    extra_cells = [(header.cells[index], value) for index, value in values.items()]
    return Record(line_number, known_cells, extra_cells)


def _clean_preamble(text: str, delimiter: str) -> str:
    """Google writes the description as it is. A spreadsheet app quotes it and pads the line."""
    lines = _EXCEL_DELIMITER_HINT.sub("", text).splitlines()
    preamble = "\n".join(line.rstrip(delimiter) for line in lines).strip()
    with suppress(csv.Error, ValueError):
        rows = csv.reader(io.StringIO(preamble), delimiter=delimiter, strict=True)
        [preamble] = [cell for row in rows for cell in row if cell]
    return preamble
