"""Logging, editing and deleting visits. Every function expects `user`'s row to be locked.

A visit never advances its saved place's `updated_at`: a queued edit of the place would otherwise
lose to a visit from the same device.
"""

from uuid import UUID

from sqlmodel import select

from forkmark.activity.service import record_rating_activity, update_rating_activity
from forkmark.database import Session
from forkmark.errors import ConflictError, NotFoundError
from forkmark.reminders.review import schedule_review_reminder
from forkmark.replaced_texts.service import keep_unseen_texts
from forkmark.saved_places.models import SavedPlace, SavedPlaceStatus, Visit
from forkmark.saved_places.ratings import resolve_rating_scale, update_current_ratings
from forkmark.saved_places.schemas import VisitCreate, VisitPatch
from forkmark.saved_places.service import get_saved_place, mark_saved_places_changed
from forkmark.sync.conflicts import TimedWrite, reject_stale_write
from forkmark.users.models import User


async def log_visit(session: Session, user: User, body: VisitCreate) -> SavedPlace:
    saved_place = await get_saved_place(session, user, body.place_id)
    if existing := await session.get(Visit, body.id):
        if existing.saved_place_id != saved_place.id:
            raise ConflictError("id_in_use", "This visit can’t be saved. Please log it again.")
        return saved_place

    visit = Visit(
        **body.model_dump(exclude={"place_id", "rating_scale"}),
        rating_scale=resolve_rating_scale(user, body.rating, body.rating_scale),
        saved_place_id=saved_place.id,
        created_at=body.updated_at,
    )
    session.add(visit)
    if visit.rating is not None:
        await record_rating_activity(session, saved_place, visit)
    await _apply_visit_change(session, user, saved_place)
    # After the queries above, so that it is flushed in one UPDATE with the current rating.
    saved_place.status = SavedPlaceStatus.VISITED
    await schedule_review_reminder(session, user, saved_place, body.updated_at)
    return saved_place


async def update_visit(
    session: Session, user: User, visit_id: UUID, patch: VisitPatch
) -> SavedPlace:
    visit, saved_place = await _get_visit(session, user, visit_id)
    reject_stale_write(patch, visit.updated_at)
    keep_unseen_texts(session, visit, patch)
    changes = patch.get_changes()
    changes["rating_scale"] = (
        resolve_rating_scale(user, patch.rating, patch.rating_scale)
        if "rating" in changes
        else visit.rating_scale
    )
    visit.sqlmodel_update(changes)
    await update_rating_activity(session, saved_place, visit)
    await _apply_visit_change(session, user, saved_place)
    return saved_place


async def delete_visit(
    session: Session, user: User, visit_id: UUID, removal: TimedWrite
) -> SavedPlace:
    visit, saved_place = await _get_visit(session, user, visit_id)
    reject_stale_write(removal, visit.updated_at)
    await session.delete(visit)
    await _apply_visit_change(session, user, saved_place)
    return saved_place


async def _get_visit(session: Session, user: User, visit_id: UUID) -> tuple[Visit, SavedPlace]:
    result = await session.exec(
        select(Visit, SavedPlace)
        .join(SavedPlace)
        .where(Visit.id == visit_id, SavedPlace.user_id == user.id)
    )
    row = result.first()
    if row is None:
        raise NotFoundError("visit_not_found", "This visit no longer exists.")
    return row


async def _apply_visit_change(session: Session, user: User, saved_place: SavedPlace) -> None:
    await update_current_ratings(session, [saved_place])
    mark_saved_places_changed(session, user)
