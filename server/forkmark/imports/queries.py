"""Look-ups that the review and the confirmation share."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, exists, select

from forkmark.conditions import is_any_of
from forkmark.database import Session
from forkmark.imports.models import ImportLink
from forkmark.places.models import Place
from forkmark.saved_places.models import SavedPlace


class Link(NamedTuple):
    place_id: UUID
    is_saved: bool
    is_own_place: bool


async def read_links(session: Session, user_id: UUID, keys: Iterable[UUID]) -> dict[UUID, Link]:
    """What earlier confirmations made of the rows with these source keys."""
    is_saved = exists().where(
        col(SavedPlace.user_id) == user_id, col(SavedPlace.place_id) == ImportLink.place_id
    )
    result = await session.exec(
        select(ImportLink.source_key, ImportLink.place_id, is_saved, Place.created_by)
        .join_from(ImportLink, Place)
        .where(ImportLink.user_id == user_id, is_any_of(ImportLink.source_key, keys))
    )
    return {
        key: Link(place_id, saved, is_own_place=creator_id == user_id)
        for key, place_id, saved, creator_id in result
    }
