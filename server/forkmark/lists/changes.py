"""Advances list revisions, and publishes the matching events."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlmodel import bindparam, col, select, update

from forkmark.database import Session
from forkmark.lists.access import CURRENT_MEMBER_STATUSES
from forkmark.lists.models import ListItem, ListMember, PlaceList
from forkmark.locks import select_locked_ids
from forkmark.realtime.events import ListItemAddedEvent, ListItemRemovedEvent, ListUpdatedEvent
from forkmark.realtime.publishing import publish_event
from forkmark.sync.revisions import build_next_revision, get_next_revision

_MEMBER_IDS = select(ListMember.user_id).where(
    ListMember.list_id == bindparam("list_id"), col(ListMember.status).in_(CURRENT_MEMBER_STATUSES)
)


async def announce_list_change(
    session: Session,
    place_list: PlaceList,
    event: ListItemAddedEvent | ListItemRemovedEvent | None = None,
    other_recipient_ids: Iterable[UUID] = (),
) -> None:
    """Call after any change to a locked list, its items or its members.

    `event`, which defaults to `list.updated`, goes to those who are members at this moment.
    """
    place_list.revision = get_next_revision(place_list.revision)
    member_ids = await session.exec(_MEMBER_IDS, params={"list_id": place_list.id})
    publish_event(
        session,
        [place_list.owner_id, *member_ids, *other_recipient_ids],
        event or ListUpdatedEvent(list_id=place_list.id),
        exclude_origin=True,
    )


async def invalidate_lists_with_places(session: Session, place_ids: Sequence[UUID]) -> None:
    """Change the ETag of every snapshot whose lists contain one of these places."""
    list_ids = select(ListItem.list_id).where(col(ListItem.place_id).in_(place_ids))
    locked_ids = select_locked_ids(col(PlaceList.id), list_ids)
    await session.exec(
        update(PlaceList)
        .where(col(PlaceList.id).in_(locked_ids))
        .values(revision=build_next_revision(col(PlaceList.revision)))
        .execution_options(synchronize_session=False)
    )
