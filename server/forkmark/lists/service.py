"""Creating, editing and deleting lists. Every function expects `user`'s row to be locked."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, not_, select

from forkmark.activity.models import Activity, ActivityType
from forkmark.activity.service import record_activity
from forkmark.database import Session
from forkmark.errors import ConflictError, ForbiddenError
from forkmark.friends.visibility import is_blocked, list_friend_ids
from forkmark.lists.access import lock_owned_list, require_curated_list
from forkmark.lists.changes import announce_list_change
from forkmark.lists.links import create_share_token, set_visibility
from forkmark.lists.models import ListLinkViewer, ListVisibility, PlaceList
from forkmark.lists.schemas import ListCreate, ListPatch
from forkmark.lists.smart_rules import SmartRules, build_stored_rules, require_smart_list_access
from forkmark.notifications.models import Notification
from forkmark.notifications.service import delete_notifications
from forkmark.sync.conflicts import TimedWrite, reject_stale_write
from forkmark.users.models import User

MAX_LIST_COUNT = 500


async def insert_list(session: Session, user: User, body: ListCreate) -> PlaceList:
    """Create a list without adding it to the friends' feeds, as an import does."""
    list_count = await session.exec(select(func.count()).where(PlaceList.owner_id == user.id))
    if list_count.one() >= MAX_LIST_COUNT:
        raise ForbiddenError("list_limit_reached", f"You can have at most {MAX_LIST_COUNT} lists.")
    place_list = PlaceList(
        **body.model_dump(exclude={"smart_rules"}),
        owner_id=user.id,
        share_token=create_share_token(body.visibility),
        created_at=body.updated_at,
    )
    if body.smart_rules is not None:
        place_list.is_smart = True
        place_list.smart_rules = await build_stored_rules(session, user, body.smart_rules)
    if body.visibility != ListVisibility.PRIVATE:
        require_curated_list(place_list)
    session.add(place_list)
    await announce_list_change(session, place_list)
    return place_list


async def create_list(session: Session, user: User, body: ListCreate) -> PlaceList:
    if existing := await session.get(PlaceList, body.id):
        if existing.owner_id != user.id:
            raise ConflictError("id_in_use", "This list can’t be saved. Please create it again.")
        return existing
    place_list = await insert_list(session, user, body)
    await _record_list_activity(session, place_list)
    return place_list


async def update_list(session: Session, user: User, list_id: UUID, patch: ListPatch) -> None:
    place_list = await _lock_writable_list(session, user, list_id, patch)
    changes = patch.get_changes()
    if isinstance(patch.smart_rules, SmartRules):
        if not place_list.is_smart:
            raise ForbiddenError("not_smart_list", "Only a Smart List has rules.")
        changes["smart_rules"] = await build_stored_rules(session, user, patch.smart_rules)
    visibility = changes.pop("visibility", place_list.visibility)
    if visibility != ListVisibility.PRIVATE:
        require_curated_list(place_list)
    # Read first: those who lose access with this change get the event too.
    viewer_ids = await _list_viewer_ids(session, place_list)
    place_list.sqlmodel_update(changes)
    if visibility != place_list.visibility:
        await set_visibility(session, place_list, visibility)
        await _record_list_activity(session, place_list)
    await announce_list_change(session, place_list, other_recipient_ids=viewer_ids)


async def delete_list(session: Session, user: User, list_id: UUID, removal: TimedWrite) -> None:
    place_list = await _lock_writable_list(session, user, list_id, removal)
    viewer_ids = await _list_viewer_ids(session, place_list)
    await announce_list_change(session, place_list, other_recipient_ids=viewer_ids)
    await delete_notifications(session, col(Notification.list_id) == list_id)
    await session.delete(place_list)


async def _lock_writable_list(
    session: Session, user: User, list_id: UUID, write: TimedWrite
) -> PlaceList:
    place_list = await lock_owned_list(session, user, list_id)
    if place_list.is_smart:
        require_smart_list_access(user)
    reject_stale_write(write, place_list.updated_at)
    return place_list


async def _list_viewer_ids(session: Session, place_list: PlaceList) -> Sequence[UUID]:
    """The users who may read the list without being members of it."""
    if place_list.visibility == ListVisibility.PRIVATE:
        return []
    link_viewer_ids = await session.exec(
        select(ListLinkViewer.user_id).where(
            ListLinkViewer.list_id == place_list.id,
            not_(is_blocked(place_list.owner_id, col(ListLinkViewer.user_id))),
        )
    )
    return [*link_viewer_ids, *await list_friend_ids(session, place_list.owner_id)]


async def _record_list_activity(session: Session, place_list: PlaceList) -> None:
    """A list enters the friends' feeds once, when it is first visible to them."""
    if place_list.visibility == ListVisibility.PRIVATE:
        return
    existing = await session.exec(select(Activity.id).where(Activity.list_id == place_list.id))
    if existing.first() is None:
        activity = Activity(
            actor_id=place_list.owner_id,
            type=ActivityType.LIST_CREATED,
            list_id=place_list.id,
            created_at=place_list.updated_at,
        )
        await record_activity(session, activity)
