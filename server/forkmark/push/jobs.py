from datetime import timedelta

import structlog
from sqlmodel import col, delete, select

from forkmark.clock import get_current_time
from forkmark.database import Session, open_transaction
from forkmark.jobs.context import JobContext
from forkmark.notifications.models import Notification
from forkmark.push.apns import PushMessage, PushResult
from forkmark.push.messages import build_push_message
from forkmark.push.models import PushDelivery, PushDevice
from forkmark.resources import Resources

MAX_ATTEMPT_COUNT = 8
FIRST_RETRY_DELAY = timedelta(seconds=30)

logger = structlog.get_logger()


async def send_due_pushes(ctx: JobContext) -> None:
    """No transaction is open during a call to APNs, so a slow call blocks no request."""
    resources: Resources = ctx["resources"]
    sender = resources.adapters.push
    if sender is None:
        return
    while True:
        async with open_transaction(resources) as session:
            attempt = await _begin_attempt(session)
        if attempt is None:
            return
        delivery, message = attempt
        result = await sender.send_push(delivery.token, message) if message else PushResult.SENT
        async with open_transaction(resources) as session:
            await _end_attempt(session, delivery, result)


async def _begin_attempt(session: Session) -> tuple[PushDelivery, PushMessage | None] | None:
    """Postpone one due delivery, which hides it from other workers and schedules its retry."""
    now = get_current_time()
    result = await session.exec(
        select(PushDelivery, Notification)
        .join(Notification)
        .where(PushDelivery.next_attempt_at <= now)
        .order_by(col(PushDelivery.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True, of=PushDelivery)
    )
    if (row := result.first()) is None:
        return None
    delivery, notification = row
    delivery.next_attempt_at = now + FIRST_RETRY_DELAY * 2**delivery.attempt_count
    delivery.attempt_count += 1
    return delivery, await build_push_message(session, notification)


async def _end_attempt(session: Session, delivery: PushDelivery, result: PushResult) -> None:
    if result == PushResult.INVALID_TOKEN:
        await session.exec(delete(PushDevice).filter_by(token=delivery.token))
        return
    if result == PushResult.FAILED:
        if delivery.attempt_count < MAX_ATTEMPT_COUNT:
            return
        logger.error("push_abandoned", notification_id=str(delivery.notification_id))
    await session.exec(
        delete(PushDelivery).filter_by(
            notification_id=delivery.notification_id, token=delivery.token
        )
    )
