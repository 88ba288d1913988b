"""Opens a dataset file in the format that its name indicates, and validates its rows."""

import importlib
from collections.abc import Iterator
from pathlib import Path
from typing import Protocol, cast

from pydantic import ValidationError

from forkmark.places.dataset.records import (
    ClosedPlace,
    DatasetError,
    PlaceRecord,
    ReaderItem,
    RejectedRow,
    SourceRow,
)

STARTER_FILE = Path(__file__).with_name("starter_places.csv")

_MODULE_BY_SUFFIX = {
    ".csv": "csv_format",
    ".csv.gz": "csv_format",
    ".pbf": "osm_format",
    ".parquet": "overture_format",
    ".geoparquet": "overture_format",
}

DatasetItem = PlaceRecord | RejectedRow | ClosedPlace


class DatasetFormat(Protocol):
    def count_rows(self, path: Path) -> int | None: ...

    def read_rows(self, path: Path) -> Iterator[ReaderItem]: ...


def _load_format(path: Path) -> DatasetFormat:
    """Imported on demand, so that a process holds only the library that its file needs."""
    for suffix, module_name in _MODULE_BY_SUFFIX.items():
        if path.name.lower().endswith(suffix):
            return cast(DatasetFormat, importlib.import_module(f"{__package__}.{module_name}"))
    raise DatasetError(f"the file name must end in one of {', '.join(_MODULE_BY_SUFFIX)}")


def count_dataset_rows(path: Path) -> int | None:
    return _load_format(path).count_rows(path)


def read_dataset(path: Path) -> Iterator[DatasetItem]:
    for item in _load_format(path).read_rows(path):
        yield _validate_row(item) if isinstance(item, SourceRow) else item


def _validate_row(row: SourceRow) -> PlaceRecord | RejectedRow:
    try:
        record = PlaceRecord.model_validate(row.fields)
    except ValidationError as error:
        detail = error.errors()[0]
        reason = f"{detail['loc'][0]} {detail['input']!r:.60}: {detail['msg']}"
        return RejectedRow(row.location, reason)
    if record.position == (0, 0):
        return RejectedRow(row.location, "lat and lng are both 0, which marks an unknown position")
    return record
