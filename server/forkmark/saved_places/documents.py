"""Reads saved places as JSON documents in the shape of `SavedPlaceResponse`."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import Text, bindparam, cast, col, func, select

from forkmark.database import Session
from forkmark.places.models import Place
from forkmark.places.schemas import PlaceResponse
from forkmark.saved_places.models import SavedPlace, Visit
from forkmark.saved_places.ratings import NEWEST_VISIT_FIRST
from forkmark.saved_places.schemas import SavedPlaceResponse, VisitResponse
from forkmark.sync.snapshots import build_json_array, build_json_object
from forkmark.tags.models import SavedPlaceTag

TAG_IDS = func.array(
    select(SavedPlaceTag.tag_id)
    .where(SavedPlaceTag.saved_place_id == SavedPlace.id)
    .order_by(col(SavedPlaceTag.tag_id))
    .scalar_subquery()
)


def build_visits_array(schema: type[BaseModel]) -> ColumnElement[Any]:
    """The visits of the enclosing query's `SavedPlace`, newest first, with `schema`'s fields."""
    visits = build_json_array(build_json_object(schema, Visit), *NEWEST_VISIT_FIRST)
    return select(visits).where(Visit.saved_place_id == SavedPlace.id).scalar_subquery()


_JSON_OBJECT = build_json_object(
    SavedPlaceResponse,
    SavedPlace,
    place=build_json_object(PlaceResponse, Place),
    visits=build_visits_array(VisitResponse),
    tag_ids=TAG_IDS,
)
_DOCUMENT = cast(_JSON_OBJECT, Text)
_DOCUMENT_BY_ID = (
    select(_DOCUMENT).select_from(SavedPlace).join(Place).where(SavedPlace.id == bindparam("id"))
)
# One array, because receiving thousands of rows would occupy the event loop five times as long.
_DOCUMENTS_BY_USER = (
    select(func.array_agg(aggregate_order_by(_DOCUMENT, col(SavedPlace.created_at).desc())))
    .select_from(SavedPlace)
    .join(Place)
    .where(SavedPlace.user_id == bindparam("user_id"))
)


async def read_saved_place_documents(session: Session, user_id: UUID) -> Sequence[str]:
    """Newest first."""
    return (await session.exec(_DOCUMENTS_BY_USER, params={"user_id": user_id})).one() or []


async def read_saved_place_document(session: Session, saved_place: SavedPlace) -> str:
    return (await session.exec(_DOCUMENT_BY_ID, params={"id": saved_place.id})).one()
