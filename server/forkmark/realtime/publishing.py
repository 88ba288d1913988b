"""Sends messages to users' sockets in every process, through one Redis channel."""

from collections.abc import Iterable
from functools import partial
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict

from forkmark.config import Settings
from forkmark.database import Session
from forkmark.realtime.events import Event
from forkmark.resources import Resources

# Not forwarded to the app: each socket checks that its sign-in still exists, or closes.
REAUTHENTICATE: Literal["reauthenticate"] = "reauthenticate"

SocketMessage = Event | Literal["reauthenticate"]


class Envelope(BaseModel):
    model_config = ConfigDict(frozen=True)

    user_ids: frozenset[UUID]
    message: SocketMessage
    excluded_sign_in_id: UUID | None = None


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:events"


def publish_event(
    session: Session, user_ids: Iterable[UUID], event: Event, *, exclude_origin: bool = False
) -> None:
    """Send `event` to every socket of `user_ids` after the commit, once per transaction.

    With `exclude_origin`, skip the device whose outbox sent this write: it merges the response.
    """
    envelope = Envelope(
        user_ids=frozenset(user_ids),
        message=event,
        excluded_sign_in_id=session.origin_sign_in_id if exclude_origin else None,
    )
    _publish_after_commit(session, envelope)


def close_revoked_sockets(session: Session, user_id: UUID) -> None:
    """Call in the transaction that deletes a user, or one of the user's sign-ins."""
    _publish_after_commit(session, Envelope(user_ids=frozenset([user_id]), message=REAUTHENTICATE))


def _publish_after_commit(session: Session, envelope: Envelope) -> None:
    if not envelope.user_ids:
        return
    envelopes: list[Envelope] = session.info.setdefault("scheduled_envelopes", [])
    if not envelopes:
        session.run_after_commit(partial(_publish_envelopes, envelopes))
    envelopes.append(envelope)


async def _publish_envelopes(envelopes: list[Envelope], resources: Resources) -> None:
    """Publish each distinct envelope in order, in one round trip."""
    async with resources.redis.pipeline(transaction=False) as pipeline:
        for envelope in dict.fromkeys(envelopes):
            pipeline.publish(get_channel_name(resources.settings), envelope.model_dump_json())
        await pipeline.execute()
