"""Registers devices, and queues what the worker sends to them."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from forkmark.auth.models import SignInSession
from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.notifications.models import Notification
from forkmark.push.models import PushDelivery, PushDevice

SEND_JOB_NAME = "send_due_pushes"


async def register_device(session: Session, sign_in_session_id: UUID, token: str) -> None:
    """Replace the sign-in's previous token, and take `token` from any other sign-in.

    Deleting the previous owner's row also drops the pushes that were queued for that owner.
    """
    has_token = col(PushDevice.token) == token
    has_sign_in = col(PushDevice.sign_in_session_id) == sign_in_session_id
    await session.exec(
        delete(PushDevice).where((has_token & ~has_sign_in) | (has_sign_in & ~has_token))
    )
    await session.exec(
        insert(PushDevice)
        .values(token=token, sign_in_session_id=sign_in_session_id)
        .on_conflict_do_nothing()
    )


async def queue_pushes(session: Session, notification: Notification) -> None:
    """The job only shortens the wait: if Redis loses it, the worker's cron job sends the rows."""
    result = await session.exec(
        select(PushDevice.token)
        .join(SignInSession)
        .where(SignInSession.user_id == notification.user_id)
        # A device that is unregistered before the commit would fail the foreign key.
        .with_for_update(read=True, key_share=True, of=PushDevice)
    )
    if tokens := result.all():
        now = get_current_time()
        session.add_all(
            PushDelivery(notification_id=notification.id, token=token, next_attempt_at=now)
            for token in tokens
        )
        session.run_after_commit(lambda resources: resources.redis.enqueue_job(SEND_JOB_NAME))
