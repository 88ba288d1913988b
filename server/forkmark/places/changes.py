from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from forkmark.database import Session
from forkmark.lists.changes import invalidate_lists_with_places
from forkmark.saved_places.models import SavedPlace
from forkmark.users.service import invalidate_saved_places_snapshots


async def announce_place_changes(session: Session, place_ids: Sequence[UUID]) -> None:
    """Invalidate every snapshot that contains a copy of one of these places.

    Locks users and then lists, each in id order, as ending a friendship does.
    """
    if place_ids:
        user_ids = select(SavedPlace.user_id).where(col(SavedPlace.place_id).in_(place_ids))
        await invalidate_saved_places_snapshots(session, user_ids)
        await invalidate_lists_with_places(session, place_ids)
