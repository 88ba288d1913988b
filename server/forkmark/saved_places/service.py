"""Saving, editing and removing places. Every function expects `user`'s row to be locked."""

from uuid import UUID

from sqlmodel import bindparam, func, select

from forkmark.activity.service import record_save_activity
from forkmark.database import Session
from forkmark.errors import ForbiddenError, NotFoundError
from forkmark.places.visibility import get_visible_place
from forkmark.realtime.events import SavedPlacesChangedEvent
from forkmark.realtime.publishing import publish_event
from forkmark.reminders.review import schedule_review_reminder
from forkmark.replaced_texts.models import TextField
from forkmark.replaced_texts.service import keep_losing_text, keep_unseen_texts
from forkmark.saved_places.models import SavedPlace, SavedPlaceStatus, Visit
from forkmark.saved_places.schemas import SavedPlaceCreate, SavedPlacePatch
from forkmark.sync.conflicts import TimedWrite, reject_stale_write
from forkmark.sync.revisions import get_next_revision
from forkmark.tags.assignments import add_tags, replace_tags
from forkmark.users.models import User

_SAVED_PLACE = select(SavedPlace).where(
    SavedPlace.user_id == bindparam("user_id"), SavedPlace.place_id == bindparam("place_id")
)


def mark_saved_places_changed(session: Session, user: User) -> None:
    """Call after any change to what `GET /saved-places` returns for `user`."""
    user.saved_places_revision = get_next_revision(user.saved_places_revision)
    session.add(user)
    publish_event(session, [user.id], SavedPlacesChangedEvent(), exclude_origin=True)


async def find_saved_place(session: Session, user: User, place_id: UUID) -> SavedPlace | None:
    params = {"user_id": user.id, "place_id": place_id}
    return (await session.exec(_SAVED_PLACE, params=params)).first()


async def get_saved_place(session: Session, user: User, place_id: UUID) -> SavedPlace:
    saved_place = await find_saved_place(session, user, place_id)
    if saved_place is None:
        raise NotFoundError("saved_place_not_found", "This place isn’t in your saved places.")
    return saved_place


async def count_saved_places(session: Session, user: User) -> int:
    return (await session.exec(select(func.count()).where(SavedPlace.user_id == user.id))).one()


async def save_place(
    session: Session, user: User, body: SavedPlaceCreate
) -> tuple[SavedPlace, bool]:
    """Return the user's one record of the place, and whether this call created it."""
    mark_saved_places_changed(session, user)
    if existing := await find_saved_place(session, user, body.place_id):
        was_on_wishlist = existing.status == SavedPlaceStatus.WISHLIST
        _merge_repeated_save(session, existing, body)
        if was_on_wishlist:
            await schedule_review_reminder(session, user, existing, body.updated_at)
        await add_tags(session, user, existing, body.tag_ids)
        return existing, False

    await get_visible_place(session, user.id, body.place_id)
    limit = user.saved_place_limit
    if limit is not None and await count_saved_places(session, user) >= limit:
        raise ForbiddenError("save_limit_reached", f"You’ve filled your {limit} free places.")
    saved_place = SavedPlace(
        **body.model_dump(exclude={"tag_ids"}), user_id=user.id, created_at=body.updated_at
    )
    session.add(saved_place)
    await record_save_activity(session, saved_place)
    await add_tags(session, user, saved_place, body.tag_ids)
    await schedule_review_reminder(session, user, saved_place, body.updated_at)
    return saved_place, True


def _merge_repeated_save(session: Session, saved_place: SavedPlace, body: SavedPlaceCreate) -> None:
    """Fill blank text and never demote a visited place.

    Stored text is replaced only by a save that states a later `updated_at`.
    """
    is_newer = "updated_at" in body.model_fields_set and body.updated_at > saved_place.updated_at
    for field in (TextField.NOTE, TextField.SOURCE_NOTE):
        stored_text, sent_text = getattr(saved_place, field), getattr(body, field)
        if sent_text and (is_newer or not stored_text):
            keep_losing_text(session, saved_place, field, stored_text, sent_text)
            setattr(saved_place, field.value, sent_text)
        else:
            keep_losing_text(session, saved_place, field, sent_text, stored_text)
    if body.status == SavedPlaceStatus.VISITED:
        saved_place.status = body.status
    if is_newer:
        saved_place.updated_at = body.updated_at


async def update_saved_place(
    session: Session, user: User, place_id: UUID, patch: SavedPlacePatch
) -> SavedPlace:
    saved_place = await get_saved_place(session, user, place_id)
    reject_stale_write(patch, saved_place.updated_at)
    keep_unseen_texts(session, saved_place, patch)
    changes = patch.get_changes()
    if "tag_ids" in changes:
        await replace_tags(session, user, saved_place, changes.pop("tag_ids"))
    was_on_wishlist = saved_place.status == SavedPlaceStatus.WISHLIST
    saved_place.sqlmodel_update(changes)
    if was_on_wishlist:
        await schedule_review_reminder(session, user, saved_place, patch.updated_at)
    mark_saved_places_changed(session, user)
    return saved_place


async def remove_saved_place(
    session: Session, user: User, place_id: UUID, removal: TimedWrite
) -> None:
    saved_place = await get_saved_place(session, user, place_id)
    # The removal deletes the visits too, so a visit that changed later also makes it stale.
    latest_change = select(func.greatest(func.max(Visit.updated_at), saved_place.updated_at))
    result = await session.exec(latest_change.where(Visit.saved_place_id == saved_place.id))
    reject_stale_write(removal, result.one())
    await session.delete(saved_place)
    mark_saved_places_changed(session, user)
