"""Splits CSV text into the lines above the header, the header and the records."""

import csv
import io
import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from forkmark.exports.csv_files import FORMULA_PREFIXES
from forkmark.imports.limits import MAX_ROW_COUNT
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


class Record(NamedTuple):
    line_number: int
    cells: dict[Column, str]

    def get_cell(self, column: Column) -> str:
        return self.cells.get(column, "")


class _Header(NamedTuple):
    line_index: int
    delimiter: str
    cells: list[str]
    columns: dict[Column, int]


@dataclass(frozen=True)
class CsvTable:
    preamble: str
    headers: dict[Column, str]
    ignored_headers: list[str]
    records: list[Record]

    def list_values(self, *columns: Column) -> list[str]:
        return [record.get_cell(column) for record in self.records for column in columns]


def read_table(text: str) -> CsvTable:
    # Universal newlines give a note the same line breaks in a CRLF file.
    lines = io.StringIO(text, newline=None)
    header = _find_header(list(islice(lines, MAX_PREAMBLE_LINE_COUNT)))
    lines.seek(0)
    *preamble_lines, _header_line = islice(lines, header.line_index + 1)
    rows = list(islice(_read_rows(lines, header), MAX_ROW_COUNT + 1))
    enforce_row_limit(len(rows))
    used_indexes = {index for _, cells in rows for index, cell in enumerate(cells) if cell}
    ignored_indexes = sorted(used_indexes - set(header.columns.values()))
    records = [Record(number, _map_cells_to_columns(cells, header)) for number, cells in rows]
    return CsvTable(
        preamble=_clean_preamble("".join(preamble_lines), header.delimiter),
        headers={column: header.cells[index] for column, index in header.columns.items()},
        ignored_headers=[header.cells[index] or f"No. {index + 1}" for index in ignored_indexes],
        records=[record for record in records if any(record.cells.values())],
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
            cells = list(map(_clean_cell, raw_cells))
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


def _clean_cell(cell: str) -> str:
    """Also removes the apostrophe with which exports keep a spreadsheet from running a formula."""
    cell = cell.strip()
    return cell[1:] if cell.startswith("'") and cell[1:].startswith(FORMULA_PREFIXES) else cell


def _map_cells_to_columns(cells: list[str], header: _Header) -> dict[Column, str]:
    return {column: cells[index] for column, index in header.columns.items() if index < len(cells)}


def _clean_preamble(text: str, delimiter: str) -> str:
    """Google writes the description as it is. A spreadsheet app quotes it and pads the line."""
    lines = _EXCEL_DELIMITER_HINT.sub("", text).splitlines()
    preamble = "\n".join(line.rstrip(delimiter) for line in lines).strip()
    with suppress(csv.Error, ValueError):
        rows = csv.reader(io.StringIO(preamble), delimiter=delimiter, strict=True)
        [preamble] = [cell for row in rows for cell in row if cell]
    return preamble
