"""Reads the places theme of Overture Maps from GeoParquet."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import duckdb

from forkmark.places.categories import find_category
from forkmark.places.dataset.records import ClosedPlace, DatasetError, ReaderItem, SourceRow
from forkmark.places.models import Category

IMPORTED_BRANCHES = [
    "food_and_drink",
    "patisserie_cake_shop",
    "dance_club",
    "market",
    "museum",
    "park",
]
FETCH_SIZE = 2_000

# The position comes from `bbox`, because reading `geometry` needs an extension from the network.
_PLACES = """
    SELECT
        coalesce('overture:' || id, '') AS provider_id,
        coalesce(names."primary", '') AS name,
        round((bbox.ymin::DOUBLE + bbox.ymax) / 2, 6) AS lat,
        round((bbox.xmin::DOUBLE + bbox.xmax) / 2, 6) AS lng,
        coalesce(addresses[1].freeform, '') AS address,
        coalesce(addresses[1].locality, '') AS city,
        coalesce(addresses[1].country, '') AS country_code,
        coalesce(websites[1], '') AS website,
        coalesce(phones[1], '') AS phone,
        list_reverse(taxonomy.hierarchy) AS labels,
        operating_status
    FROM read_parquet($path)
    WHERE list_has_any(taxonomy.hierarchy, $branches)
"""


@contextmanager
def _run_query(query: str, path: Path) -> Iterator[duckdb.DuckDBPyConnection]:
    config: dict[str, str | bool | int | float | list[str]] = {
        "memory_limit": "160MB",
        "threads": 1,
        "autoinstall_known_extensions": False,
    }
    try:
        with duckdb.connect(config=config) as connection:
            yield connection.execute(query, {"path": str(path), "branches": IMPORTED_BRANCHES})
    except duckdb.Error as error:
        reason = str(error).splitlines()[0]
        raise DatasetError(f"not an Overture places file with `taxonomy`: {reason}") from None


def count_rows(path: Path) -> int:
    with _run_query(f"SELECT count(*) FROM ({_PLACES})", path) as result:
        return int(result.fetchall()[0][0])


def read_rows(path: Path) -> Iterator[ReaderItem]:
    with _run_query(_PLACES, path) as result:
        columns = [description[0] for description in result.description]
        while rows := result.fetchmany(FETCH_SIZE):
            for row in rows:
                fields = dict(zip(columns, row, strict=True))
                if fields["operating_status"] == "permanently_closed":
                    yield ClosedPlace(fields["provider_id"])
                else:
                    fields["category"] = find_category(fields["labels"]) or Category.OTHER
                    yield SourceRow(fields["provider_id"], fields)
