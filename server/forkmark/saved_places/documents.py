"""Reads saved places as JSON documents in the shape of `SavedPlaceResponse`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import Text, cast, col, func, literal_column, select

from forkmark.database import Session
from forkmark.places.models import Place
from forkmark.places.schemas import PlaceResponse
from forkmark.saved_places.models import SavedPlace, Visit
from forkmark.saved_places.ratings import NEWEST_VISIT_FIRST
from forkmark.saved_places.schemas import SavedPlaceResponse, VisitResponse
from forkmark.sync.snapshots import build_json_object
from forkmark.tags.models import SavedPlaceTag

_VISITS = (
    select(
        func.json_agg(
            aggregate_order_by(build_json_object(VisitResponse, Visit), *NEWEST_VISIT_FIRST)
        )
    )
    .where(Visit.saved_place_id == SavedPlace.id)
    .scalar_subquery()
)
_TAG_IDS = (
    select(SavedPlaceTag.tag_id)
    .where(SavedPlaceTag.saved_place_id == SavedPlace.id)
    .order_by(col(SavedPlaceTag.tag_id))
    .scalar_subquery()
)
_DOCUMENT = build_json_object(
    SavedPlaceResponse,
    SavedPlace,
    place=build_json_object(PlaceResponse, Place),
    visits=func.coalesce(_VISITS, literal_column("'[]'::json")),
    tag_ids=func.array(_TAG_IDS),
)
_DOCUMENTS = select(cast(_DOCUMENT, Text)).select_from(SavedPlace).join(Place)


async def read_saved_place_documents(session: Session, user_id: UUID) -> Sequence[str]:
    query = _DOCUMENTS.where(SavedPlace.user_id == user_id)
    return (await session.exec(query.order_by(col(SavedPlace.created_at).desc()))).all()


async def read_saved_place_document(session: Session, saved_place: SavedPlace) -> str:
    return (await session.exec(_DOCUMENTS.where(SavedPlace.id == saved_place.id))).one()
