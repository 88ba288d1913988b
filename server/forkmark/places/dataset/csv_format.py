"""Reads and writes the CSV format, plain or compressed with gzip."""

import csv
import gzip
import zlib
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Literal, TextIO

from forkmark.places.categories import find_category
from forkmark.places.dataset.records import (
    DatasetError,
    PlaceRecord,
    ReaderItem,
    RejectedRow,
    SourceRow,
)
from forkmark.places.models import Category

OPTIONAL_COLUMNS = ("website", "phone")
REQUIRED_COLUMNS = [name for name in PlaceRecord.model_fields if name not in OPTIONAL_COLUMNS]

_READ_ERRORS = (csv.Error, UnicodeDecodeError, gzip.BadGzipFile, EOFError, zlib.error)


def _open_text(path: Path, mode: Literal["rt", "wt"], encoding: str) -> TextIO:
    if path.suffix.lower() == ".gz":
        return gzip.open(path, mode, encoding=encoding, newline="")
    return path.open(mode, encoding=encoding, newline="")


def count_rows(path: Path) -> int:
    """Reads the whole file, so that a damaged one is refused before anything is imported."""
    return sum(1 for _ in _read_cells(path)) - 1


def _read_cells(path: Path) -> Iterator[tuple[int, list[str]]]:
    """Each row that is not blank, with the number of its last line."""
    line_number = 0
    try:
        with _open_text(path, "rt", "utf-8-sig") as file:
            delimiter = max(",;\t|", key=file.readline().count)
            file.seek(0)
            reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
            for cells in reader:
                line_number = reader.line_num
                if "".join(cells).strip():
                    yield line_number, cells
    except _READ_ERRORS as error:
        raise DatasetError(f"not valid UTF-8 CSV after line {line_number}: {error}") from None


def read_rows(path: Path) -> Iterator[ReaderItem]:
    rows = _read_cells(path)
    _, header = next(rows, (0, []))
    columns = ["_".join(cell.lower().split()) for cell in header]
    if unusable_columns := [name for name in REQUIRED_COLUMNS if columns.count(name) != 1]:
        raise DatasetError(f"the first row must name each of {', '.join(unusable_columns)} once")
    for line_number, cells in rows:
        location = f"line {line_number}"
        if len(cells) != len(columns):
            yield RejectedRow(location, f"has {len(cells)} values, expected {len(columns)}")
            continue
        values = dict(zip(columns, cells, strict=True))
        # A coordinate has no thousands, so its comma is a decimal separator.
        position = {name: values[name].replace(",", ".") for name in ("lat", "lng")}
        category = find_category([values["category"]]) or Category.OTHER
        yield SourceRow(location, {**values, **position, "category": category})


def write_records(path: Path, records: Iterable[PlaceRecord]) -> None:
    with _open_text(path, "wt", "utf-8") as file:
        writer = csv.DictWriter(file, PlaceRecord.model_fields, lineterminator="\n")
        writer.writeheader()
        writer.writerows(record.model_dump() for record in records)
