"""Records what friends see in their feed."""

from sqlmodel import select

from forkmark.activity.models import Activity, ActivityType
from forkmark.database import Session
from forkmark.friends.visibility import list_friend_ids
from forkmark.realtime.events import ActivityCreatedEvent
from forkmark.realtime.publishing import publish_event
from forkmark.saved_places.models import SavedPlace, Visit


async def record_activity(session: Session, activity: Activity) -> None:
    """Store `activity` and tell the actor's friends. Call it only for what they may see."""
    # This query also flushes the activity's subject, which its foreign key needs.
    friend_ids = await list_friend_ids(session, activity.actor_id)
    session.add(activity)
    publish_event(session, friend_ids, ActivityCreatedEvent(actor_id=activity.actor_id))


async def record_save_activity(session: Session, saved_place: SavedPlace) -> None:
    activity = Activity(
        actor_id=saved_place.user_id,
        type=ActivityType.SAVED,
        saved_place_id=saved_place.id,
        created_at=saved_place.created_at,
    )
    await record_activity(session, activity)


async def record_rating_activity(session: Session, saved_place: SavedPlace, visit: Visit) -> None:
    activity = Activity(
        actor_id=saved_place.user_id,
        type=ActivityType.RATED,
        saved_place_id=saved_place.id,
        visit_id=visit.id,
        created_at=visit.updated_at,
    )
    await record_activity(session, activity)


async def update_rating_activity(session: Session, saved_place: SavedPlace, visit: Visit) -> None:
    """Keep one activity for a visit while it has a rating, and none otherwise."""
    existing = (await session.exec(select(Activity).where(Activity.visit_id == visit.id))).first()
    if existing and visit.rating is None:
        await session.delete(existing)
    elif not existing and visit.rating is not None:
        await record_rating_activity(session, saved_place, visit)
