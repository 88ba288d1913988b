"""Renders `ExportDocument`. PostgreSQL builds each record, which keeps the event loop free."""

from collections.abc import AsyncIterator
from uuid import UUID

from sqlalchemy import Select
from sqlmodel import Text, cast, col, select

from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.exports.schemas import (
    ExportedList,
    ExportedListItem,
    ExportedPlace,
    ExportedSavedPlace,
    ExportedTag,
    ExportedVisit,
    ExportHeader,
)
from forkmark.lists.access import is_in_lists_of
from forkmark.lists.models import ListItem, PlaceList
from forkmark.places.models import Place
from forkmark.replaced_texts.service import IMPORTED_TEXTS
from forkmark.saved_places.documents import TAG_IDS, build_visits_array
from forkmark.saved_places.models import SavedPlace
from forkmark.sync.snapshots import build_json_array, build_json_object
from forkmark.tags.models import Tag

BATCH_SIZE = 100

_PLACE = build_json_object(ExportedPlace, Place)


async def generate_json_chunks(session: Session, user_id: UUID) -> AsyncIterator[str]:
    header = ExportHeader(format="forkmark", format_version=1, exported_at=get_current_time())
    collections = {
        "tags": _select_tags(user_id),
        "saved_places": _select_saved_places(user_id),
        "lists": _select_lists(user_id),
    }
    yield header.model_dump_json().removesuffix("}")
    for name, query in collections.items():
        yield f',\n"{name}":['
        separator = "\n"
        async for documents in (await session.stream_scalars(query)).partitions(BATCH_SIZE):
            yield separator + ",\n".join(documents)
            separator = ",\n"
        yield "]"
    yield "}\n"


def _select_tags(user_id: UUID) -> Select[str]:
    return (
        select(cast(build_json_object(ExportedTag, Tag), Text))
        .where(Tag.user_id == user_id)
        .order_by(col(Tag.created_at), col(Tag.id))
    )


def _select_saved_places(user_id: UUID) -> Select[str]:
    document = build_json_object(
        ExportedSavedPlace,
        SavedPlace,
        place=_PLACE,
        imported_texts=IMPORTED_TEXTS,
        tag_ids=TAG_IDS,
        visits=build_visits_array(ExportedVisit),
    )
    return (
        select(cast(document, Text))
        .join_from(SavedPlace, Place)
        .where(SavedPlace.user_id == user_id)
        .order_by(col(SavedPlace.created_at), col(SavedPlace.id))
    )


def _select_lists(user_id: UUID) -> Select[str]:
    item = build_json_object(ExportedListItem, ListItem, place=_PLACE)
    items = (
        select(build_json_array(item, ListItem.position))
        .join_from(ListItem, Place)
        .where(ListItem.list_id == PlaceList.id)
        .scalar_subquery()
    )
    document = build_json_object(
        ExportedList, PlaceList, is_owned=col(PlaceList.owner_id) == user_id, items=items
    )
    return (
        select(cast(document, Text))
        .where(is_in_lists_of(user_id))
        .order_by(col(PlaceList.created_at), col(PlaceList.id))
    )
