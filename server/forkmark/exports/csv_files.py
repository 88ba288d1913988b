"""Renders the CSV files. A query's column labels are its file's header."""

import csv
import io
from collections.abc import AsyncIterator, Callable, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import Text, case, cast, col, func

from forkmark.database import Session
from forkmark.exports.formulas import escape_formulas
from forkmark.exports.schemas import ExportFileName
from forkmark.lists.access import is_in_lists_of
from forkmark.lists.models import ListItem, PlaceList
from forkmark.places.models import Place
from forkmark.replaced_texts.service import IMPORTED_TEXTS
from forkmark.saved_places.models import RatingScale, SavedPlace, Visit
from forkmark.tags.models import SavedPlaceTag, Tag

BATCH_SIZE = 200
# Without it, Excel reads the file in the computer's legacy code page.
BYTE_ORDER_MARK = "\ufeff"

CsvQuery = Select[*tuple[Any, ...]]

_PLACE_COLUMNS: tuple[SQLColumnExpression[Any], ...] = (
    col(Place.name),
    cast(Place.category, Text).label("category"),
    col(Place.address),
    col(Place.city),
    col(Place.country_code),
    col(Place.lat).label("latitude"),
    col(Place.lng).label("longitude"),
)
_PLACE_ID = cast(Place.id, Text).label("place_id")


async def generate_csv_chunks(
    session: Session, user_id: UUID, file_name: ExportFileName
) -> AsyncIterator[str]:
    result = await session.stream(_QUERY_BUILDERS[file_name](user_id))
    yield BYTE_ORDER_MARK + format_csv_rows([result.keys()])
    async for rows in result.partitions(BATCH_SIZE):
        yield format_csv_rows(rows)


def format_csv_rows(rows: Iterable[Iterable[object]]) -> str:
    output = io.StringIO()
    # All text is quoted: Excel splits unquoted text at semicolons in locales with a decimal comma.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows(map(_escape_cell, row) for row in rows)
    return output.getvalue()


def _escape_cell(cell: object) -> object:
    return escape_formulas(cell) if isinstance(cell, str) else cell


def _format_time(column: Any, label: str) -> ColumnElement[str]:
    """Excel does not read a time that has a zone. Connections use UTC."""
    return func.to_char(column, "YYYY-MM-DD HH24:MI:SS").label(f"{label}_utc")


def _build_scale_maximum(scale: Any) -> ColumnElement[int]:
    return case((scale == RatingScale.FIVE, 5), (scale == RatingScale.TEN, 10)).label("out_of")


def _select_saved_places(user_id: UUID) -> CsvQuery:
    last_visit = select(func.max(Visit.visited_on)).where(
        col(Visit.saved_place_id) == SavedPlace.id
    )
    tag_names = (
        select(
            func.array_to_string(
                func.array_agg(aggregate_order_by(col(Tag.name), col(Tag.folded_name))), ", "
            )
        )
        .join_from(SavedPlaceTag, Tag)
        .where(col(SavedPlaceTag.saved_place_id) == SavedPlace.id)
    )
    return (
        select(
            *_PLACE_COLUMNS,
            col(SavedPlace.status),
            col(SavedPlace.current_rating).label("rating"),
            _build_scale_maximum(SavedPlace.rating_scale),
            last_visit.label("last_visited_on"),
            tag_names.label("tags"),
            col(SavedPlace.note),
            col(SavedPlace.source_note),
            func.array_to_string(IMPORTED_TEXTS, "\n\n").label("imported_text"),
            col(Place.website),
            col(Place.phone),
            _format_time(SavedPlace.created_at, "saved_at"),
            _PLACE_ID,
        )
        .join_from(SavedPlace, Place)
        .where(col(SavedPlace.user_id) == user_id)
        .order_by(col(SavedPlace.created_at), col(SavedPlace.id))
    )


def _select_visits(user_id: UUID) -> CsvQuery:
    return (
        select(
            *_PLACE_COLUMNS,
            col(Visit.visited_on),
            col(Visit.rating),
            _build_scale_maximum(Visit.rating_scale),
            col(Visit.note),
            _format_time(Visit.created_at, "logged_at"),
            _PLACE_ID,
        )
        .join_from(Visit, SavedPlace)
        .join(Place)
        .where(col(SavedPlace.user_id) == user_id)
        .order_by(col(Visit.visited_on), col(Visit.created_at))
    )


def _select_tags(user_id: UUID) -> CsvQuery:
    place_count = select(func.count()).where(col(SavedPlaceTag.tag_id) == Tag.id)
    return (
        select(
            col(Tag.name),
            col(Tag.color),
            place_count.label("place_count"),
            _format_time(Tag.created_at, "created_at"),
        )
        .where(col(Tag.user_id) == user_id)
        .order_by(Tag.folded_name)
    )


def _select_lists(user_id: UUID) -> CsvQuery:
    """One row for each item, and one row without a place for a list that has no items."""
    row_number = func.row_number().over(
        partition_by=col(PlaceList.id), order_by=col(ListItem.position)
    )
    return (
        select(
            col(PlaceList.name).label("list"),
            col(PlaceList.description).label("list_description"),
            col(PlaceList.visibility),
            case((col(PlaceList.owner_id) == user_id, "owner"), else_="collaborator").label("role"),
            cast(PlaceList.smart_rules, Text).label("smart_rules"),
            case((col(ListItem.place_id).is_not(None), row_number)).label("position"),
            *_PLACE_COLUMNS,
            _format_time(ListItem.created_at, "added_at"),
            _PLACE_ID,
        )
        .outerjoin_from(PlaceList, ListItem)
        .outerjoin(Place, col(ListItem.place_id) == Place.id)
        .where(is_in_lists_of(user_id))
        .order_by(col(PlaceList.created_at), col(PlaceList.id), col(ListItem.position))
    )


_QUERY_BUILDERS: dict[ExportFileName, Callable[[UUID], CsvQuery]] = {
    ExportFileName.SAVED_PLACES: _select_saved_places,
    ExportFileName.VISITS: _select_visits,
    ExportFileName.TAGS: _select_tags,
    ExportFileName.LISTS: _select_lists,
}
