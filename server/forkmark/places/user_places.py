"""Places that a user adds because the dataset lacks them."""

from uuid import UUID

from forkmark.database import Session
from forkmark.errors import ConflictError, ForbiddenError
from forkmark.places.changes import announce_place_changes
from forkmark.places.cities import find_city_at
from forkmark.places.models import USER_PROVIDER_PREFIX, Place
from forkmark.places.schemas import PlaceCreate, PlacePatch
from forkmark.places.visibility import get_visible_place
from forkmark.realtime.events import SavedPlacesChangedEvent
from forkmark.realtime.publishing import publish_event
from forkmark.sync.conflicts import reject_stale_write
from forkmark.users.models import User


async def _update_locality(session: Session, place: Place) -> None:
    city = await find_city_at(session, place.position) if place.position else None
    place.city, place.country_code = (city.name, city.country_code) if city else ("", "")


async def create_user_place(session: Session, user: User, body: PlaceCreate) -> Place:
    """Repeating the call with the same `body.id` returns the stored place unchanged."""
    if existing := await session.get(Place, body.id):
        if existing.created_by != user.id:
            raise ConflictError("id_in_use", "We couldn’t add this place. Please add it again.")
        return existing
    place = Place(
        **body.model_dump(),
        provider_id=f"{USER_PROVIDER_PREFIX}{body.id}",
        is_user_created=True,
        created_by=user.id,
    )
    await _update_locality(session, place)
    session.add(place)
    return place


async def update_user_place(
    session: Session, user: User, place_id: UUID, patch: PlacePatch
) -> Place:
    """Locks the place, then the users who saved it, so `user`'s row must not be locked yet."""
    place = await get_visible_place(session, user.id, place_id)
    if place.created_by != user.id:
        raise ForbiddenError("not_place_creator", "You can only edit places that you added.")
    await session.refresh(place, with_for_update={"key_share": True})
    if place.updated_at:
        reject_stale_write(patch, place.updated_at)
    previous_position = place.position
    place.sqlmodel_update(patch.get_changes())
    if place.position != previous_position:
        await _update_locality(session, place)
    await announce_place_changes(session, [place.id])
    publish_event(session, [user.id], SavedPlacesChangedEvent())
    return place
