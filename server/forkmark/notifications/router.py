from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import AwareDatetime
from sqlmodel import col

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.notifications.history import count_unread_notifications, read_notification_page
from forkmark.notifications.models import Notification
from forkmark.notifications.schemas import NotificationPage, UnreadCountResponse
from forkmark.notifications.service import mark_notifications_read
from forkmark.pagination import PageQuery
from forkmark.sync.idempotency import WritingUser

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    page: Annotated[PageQuery, Query()], session: SessionDep, user: CurrentUser
) -> NotificationPage:
    """Newest first."""
    return await read_notification_page(session, user.id, page)


@router.get("/unread-count")
async def get_unread_count(session: SessionDep, user: CurrentUser) -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=await count_unread_notifications(session, user.id))


@router.post("/read", status_code=204)
async def mark_all_notifications_read(
    session: SessionDep, user: WritingUser, until: AwareDatetime | None = None
) -> None:
    """Leaves those created after `until` unread, for a request that was queued offline."""
    conditions = [] if until is None else [col(Notification.created_at) <= until]
    await mark_notifications_read(session, col(Notification.user_id) == user.id, *conditions)


@router.post("/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: UUID, session: SessionDep, user: WritingUser
) -> None:
    """Succeeds also if the notification was already read or has been withdrawn."""
    await mark_notifications_read(
        session, col(Notification.user_id) == user.id, col(Notification.id) == notification_id
    )
