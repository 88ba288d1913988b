from fastapi import APIRouter, Response
from sqlmodel import col

from forkmark.auth.dependencies import CurrentUser
from forkmark.database import SessionDep
from forkmark.notifications.models import Notification
from forkmark.notifications.service import mark_notifications_read
from forkmark.reminders import nearby, review
from forkmark.reminders.schemas import (
    NearbyReminderReport,
    ReminderReadRequest,
    ReviewReminderCollection,
)
from forkmark.sync.idempotency import WritingUser
from forkmark.sync.snapshots import SNAPSHOT_RESPONSES, IfNoneMatch, create_small_snapshot_response

router = APIRouter(prefix="/reminders", tags=["reminders"])


@router.get("/review", response_model=ReviewReminderCollection, responses=SNAPSHOT_RESPONSES)
async def list_review_reminders(
    session: SessionDep, user: CurrentUser, if_none_match: IfNoneMatch = None
) -> Response:
    """The banners that a device should schedule, soonest first."""
    reminders = await review.list_review_reminders(session, user)
    documents = [reminder.model_dump_json() for reminder in reminders]
    return await create_small_snapshot_response(documents, if_none_match)


@router.post("/nearby", status_code=204)
async def record_nearby_reminder(
    report: NearbyReminderReport, session: SessionDep, user: WritingUser
) -> None:
    await nearby.record_nearby_reminder(session, user, report)


@router.post("/read", status_code=204)
async def mark_reminders_read(
    body: ReminderReadRequest, session: SessionDep, user: WritingUser
) -> None:
    """For a tap on a banner that the device raised, which has no notification id."""
    await mark_notifications_read(
        session, col(Notification.user_id) == user.id, col(Notification.place_id) == body.place_id
    )
