"""Invitations and collaborators. Every function expects the acting user's row to be locked."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import and_, col, delete, func, or_, select

from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.errors import ForbiddenError, NotFoundError
from forkmark.friends.visibility import are_friends
from forkmark.lists.access import (
    has_member,
    lock_list,
    lock_owned_list,
    lock_visible_list,
    require_curated_list,
    require_owner,
)
from forkmark.lists.changes import announce_list_change
from forkmark.lists.models import ListMember, MemberStatus, PlaceList
from forkmark.lists.schemas import MAX_COLLABORATOR_COUNT
from forkmark.notifications.models import Notification, NotificationType, Resolution
from forkmark.notifications.service import (
    create_notification,
    delete_notifications,
    resolve_notifications,
)
from forkmark.users.models import User


async def invite_friends(
    session: Session, user: User, list_id: UUID, invitee_ids: Sequence[UUID]
) -> None:
    """Invite all of `invitee_ids` or none. One who is already invited or active is skipped."""
    place_list = await lock_owned_list(session, user, list_id)
    require_curated_list(place_list)
    # Ending a friendship locks `user`'s row too, so this result holds until the commit.
    friend_count = await session.exec(
        select(func.count()).where(
            col(User.id).in_(invitee_ids), are_friends(user.id, col(User.id))
        )
    )
    if friend_count.one() < len(set(invitee_ids)):
        raise ForbiddenError("not_friends", "You can only invite your friends to a list.")

    members = (await session.exec(select(ListMember).where(ListMember.list_id == list_id))).all()
    current_ids = {member.user_id for member in members if member.status != MemberStatus.DECLINED}
    new_ids = set(invitee_ids) - current_ids
    if len(current_ids | new_ids) > MAX_COLLABORATOR_COUNT:
        raise ForbiddenError(
            "collaborator_limit_reached",
            f"A list can have at most {MAX_COLLABORATOR_COUNT} collaborators.",
        )

    await session.exec(
        delete(ListMember).where(
            col(ListMember.list_id) == list_id, col(ListMember.user_id).in_(new_ids)
        )
    )
    for invitee_id in new_ids:
        await _create_invitation(session, place_list, invitee_id)
    await announce_list_change(session, place_list)


async def _create_invitation(session: Session, place_list: PlaceList, invitee_id: UUID) -> None:
    session.add(
        ListMember(
            list_id=place_list.id,
            user_id=invitee_id,
            status=MemberStatus.INVITED,
            created_at=get_current_time(),
        )
    )
    notification = Notification(
        user_id=invitee_id,
        type=NotificationType.LIST_INVITE,
        actor_id=place_list.owner_id,
        list_id=place_list.id,
    )
    await create_notification(session, notification)


async def answer_invitation(
    session: Session, user: User, list_id: UUID, resolution: Resolution
) -> None:
    """Giving the same answer again does nothing."""
    status = MemberStatus.ACTIVE if resolution == Resolution.ACCEPTED else MemberStatus.DECLINED
    place_list = await lock_list(session, list_id)
    member = await session.get(ListMember, (list_id, user.id))
    if place_list is None or member is None or member.status not in (MemberStatus.INVITED, status):
        raise NotFoundError("invitation_not_found", "This invitation is no longer open.")
    member.status = status
    await resolve_notifications(
        session,
        resolution,
        col(Notification.list_id) == list_id,
        col(Notification.user_id) == user.id,
    )
    await announce_list_change(session, place_list, other_recipient_ids=[user.id])


async def remove_member(session: Session, user: User, list_id: UUID, member_id: UUID) -> None:
    """The owner removes a collaborator or withdraws an invitation, or a collaborator leaves."""
    place_list = await lock_visible_list(session, user, list_id)
    if member_id != user.id:
        require_owner(user, place_list)
    elif place_list.owner_id == user.id:
        raise ForbiddenError("owner_cannot_leave", "You own this list. Delete it instead.")
    await _delete_member(session, place_list, member_id)


async def end_collaboration(session: Session, first_id: UUID, second_id: UUID) -> None:
    """Remove each of two users from the other's lists. The items that they added stay."""
    shared_lists = await session.exec(
        select(PlaceList)
        .where(
            or_(
                and_(PlaceList.owner_id == first_id, has_member(second_id, *MemberStatus)),
                and_(PlaceList.owner_id == second_id, has_member(first_id, *MemberStatus)),
            )
        )
        .order_by(col(PlaceList.id))
        .with_for_update(key_share=True)
    )
    for place_list in shared_lists.all():
        member_id = second_id if place_list.owner_id == first_id else first_id
        await _delete_member(session, place_list, member_id)


async def _delete_member(session: Session, place_list: PlaceList, member_id: UUID) -> None:
    member = await session.get(ListMember, (place_list.id, member_id))
    if member is None:
        return
    # Before the deletion, so that the member's devices get the event too.
    await announce_list_change(session, place_list)
    await session.delete(member)
    await delete_notifications(
        session,
        col(Notification.list_id) == place_list.id,
        col(Notification.user_id) == member_id,
        col(Notification.resolution).is_(None),
    )
