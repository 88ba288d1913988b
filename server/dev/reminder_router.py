"""Lets the dev panel and end-to-end tests skip a review reminder's delay."""

from fastapi import APIRouter
from sqlmodel import col, select, update

from forkmark.auth.dependencies import CurrentUser
from forkmark.clock import get_current_time
from forkmark.database import SessionDep
from forkmark.reminders.models import ReviewReminder
from forkmark.reminders.review import record_due_reminders
from forkmark.saved_places.models import SavedPlace
from forkmark.users.service import lock_user

router = APIRouter(prefix="/review-reminders")


@router.post("/deliver", status_code=204)
async def deliver_review_reminders(session: SessionDep, user: CurrentUser) -> None:
    await lock_user(session, user.id)
    saved_place_ids = select(SavedPlace.id).where(SavedPlace.user_id == user.id)
    await session.exec(
        update(ReviewReminder)
        .where(col(ReviewReminder.saved_place_id).in_(saved_place_ids))
        .values(due_at=get_current_time())
    )
    await record_due_reminders(session, user.id)
