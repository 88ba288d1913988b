"""One process's Redis subscription, and its routing of messages to that process's sockets."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

import structlog
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio.client import PubSub

from forkmark.realtime.publishing import Envelope, SocketMessage, get_channel_name
from forkmark.redis_errors import REDIS_ERRORS
from forkmark.resources import REDIS_TIMEOUT_SECONDS, Resources

logger = structlog.get_logger()

MAX_QUEUED_MESSAGE_COUNT = 256
RESUBSCRIBE_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15


class CloseCode(IntEnum):
    # Events were or may have been lost. The app reconnects and refetches.
    TRY_AGAIN = 1013
    UNAUTHORIZED = 4401


class Subscriber:
    """One socket's queue. The hub never waits for a socket, so a slow client delays no other."""

    def __init__(self, sign_in_id: UUID) -> None:
        self.sign_in_id = sign_in_id
        self.messages = asyncio.Queue[SocketMessage](MAX_QUEUED_MESSAGE_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue_message(self, message: SocketMessage) -> None:
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class SocketHub:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._subscribers: dict[UUID, set[Subscriber]] = {}
        self.is_listening = asyncio.Event()

    @contextmanager
    def add_subscriber(self, user_id: UUID, sign_in_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber(sign_in_id)
        if not self.is_listening.is_set():
            subscriber.request_close(CloseCode.TRY_AGAIN)
        self._subscribers.setdefault(user_id, set()).add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers[user_id].remove(subscriber)
            if not self._subscribers[user_id]:
                del self._subscribers[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                async with self._resources.redis.pubsub() as pubsub:
                    await self._receive_messages(pubsub)
            except REDIS_ERRORS as error:
                if self.is_listening.is_set():
                    logger.warning("event_subscription_lost", error=str(error))
                self.is_listening.clear()
                for subscriber in set[Subscriber]().union(*self._subscribers.values()):
                    subscriber.request_close(CloseCode.TRY_AGAIN)
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _receive_messages(self, pubsub: PubSub) -> None:
        await pubsub.subscribe(get_channel_name(self._resources.settings))
        while True:
            message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                await pubsub.ping()
                message = await pubsub.get_message(timeout=REDIS_TIMEOUT_SECONDS)
            if message is None:
                raise RedisError("Redis did not answer PING on the event subscription.")
            if message["type"] == "subscribe":
                self.is_listening.set()
            elif message["type"] == "message":
                self._route_envelope(message["data"])

    def _route_envelope(self, data: bytes) -> None:
        try:
            envelope = Envelope.model_validate_json(data)
        except ValidationError:
            # During a deployment, a newer process may publish an event type that this one lacks.
            logger.warning("unknown_event_dropped")
            return
        for user_id in envelope.user_ids:
            for subscriber in self._subscribers.get(user_id, ()):
                if subscriber.sign_in_id != envelope.excluded_sign_in_id:
                    subscriber.enqueue_message(envelope.message)
