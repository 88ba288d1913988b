"""Adding, removing and moving a list's items.

An item never advances its list's `updated_at`: a queued rename would otherwise lose to it.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import case, col, insert, or_, select, update

from forkmark.database import Session
from forkmark.errors import ForbiddenError
from forkmark.lists.access import lock_editable_list, require_curated_list
from forkmark.lists.changes import announce_list_change
from forkmark.lists.models import ListItem, PlaceList
from forkmark.lists.schemas import ListItemCreate, ListItemMove
from forkmark.places.visibility import get_visible_place
from forkmark.realtime.events import ListItemAddedEvent, ListItemRemovedEvent
from forkmark.sync.conflicts import TimedWrite, reject_stale_write
from forkmark.users.models import User

MAX_ITEM_COUNT = 1000


async def add_item(session: Session, user: User, list_id: UUID, body: ListItemCreate) -> None:
    place_list = await lock_editable_list(session, user, list_id)
    await get_visible_place(session, user.id, body.place_id)
    await append_items(session, user, place_list, [body.place_id], body.updated_at)


async def append_items(
    session: Session,
    user: User,
    place_list: PlaceList,
    place_ids: Sequence[UUID],
    added_at: datetime,
) -> None:
    """Append the places that `place_list` lacks, in order.

    The caller has locked or just created `place_list`, and has checked that `user` sees the places.
    """
    require_curated_list(place_list)
    positions = await _read_positions(session, place_list.id)
    new_ids = [place_id for place_id in dict.fromkeys(place_ids) if place_id not in positions]
    if not new_ids:
        return
    if len(positions) + len(new_ids) > MAX_ITEM_COUNT:
        raise ForbiddenError("list_full", f"A list can hold at most {MAX_ITEM_COUNT:,} places.")
    first_position = max(positions.values(), default=0) + 1
    await session.exec(
        insert(ListItem).values(list_id=place_list.id, added_by=user.id, created_at=added_at),
        params=[
            {"place_id": place_id, "position": position}
            for position, place_id in enumerate(new_ids, first_position)
        ],
    )
    event = ListItemAddedEvent(list_id=place_list.id, place_id=new_ids[0])
    await announce_list_change(session, place_list, event if len(new_ids) == 1 else None)


async def remove_item(
    session: Session, user: User, list_id: UUID, place_id: UUID, removal: TimedWrite
) -> None:
    """Does nothing if another member has already removed the item."""
    place_list = await lock_editable_list(session, user, list_id)
    if item := await session.get(ListItem, (list_id, place_id)):
        reject_stale_write(removal, item.created_at)
        await session.delete(item)
        event = ListItemRemovedEvent(list_id=list_id, place_id=place_id)
        await announce_list_change(session, place_list, event)


async def move_item(
    session: Session, user: User, list_id: UUID, place_id: UUID, move: ListItemMove
) -> None:
    """Does nothing if another member has removed the item."""
    place_list = await lock_editable_list(session, user, list_id)
    positions = await _read_positions(session, list_id)
    if positions.pop(place_id, None) is None:
        return
    predecessor_position = next(
        (positions[other_id] for other_id in move.predecessor_ids if other_id in positions), 0
    )
    is_moved_item = col(ListItem.place_id) == place_id
    await session.exec(
        update(ListItem)
        .where(
            col(ListItem.list_id) == list_id,
            or_(is_moved_item, col(ListItem.position) > predecessor_position),
        )
        .values(
            position=case((is_moved_item, predecessor_position), else_=col(ListItem.position)) + 1
        )
        .execution_options(synchronize_session=False)
    )
    await announce_list_change(session, place_list)


async def _read_positions(session: Session, list_id: UUID) -> dict[UUID, int]:
    """Positions start at 1, and are keyed by place id."""
    query = select(ListItem.place_id, ListItem.position).where(ListItem.list_id == list_id)
    return dict((await session.exec(query)).all())
