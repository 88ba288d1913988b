import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlmodel import delete, select
from websockets.exceptions import InvalidStatus

from dev.socket_auth import SubprotocolBearerMiddleware
from forkmark.auth.access_tokens import encode_access_token
from forkmark.auth.models import SignInSession
from forkmark.database import open_transaction
from forkmark.realtime.events import NotificationReadEvent
from forkmark.realtime.hub import MAX_QUEUED_MESSAGE_COUNT, CloseCode
from forkmark.realtime.publishing import (
    Envelope,
    close_revoked_sockets,
    get_channel_name,
    publish_event,
)
from forkmark.users.models import User
from tests.ports import find_free_port
from tests.realtime.sockets import connect_socket, open_event_socket
from tests.servers import serve_app


def get_access_token(user):
    return user.headers["Authorization"].removeprefix("Bearer ")


async def get_refusal_status(server_url, headers, **options):
    with pytest.raises(InvalidStatus) as refusal:
        await connect_socket(server_url, headers, **options)
    return refusal.value.response.status_code


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_handshake_without_a_valid_token_is_refused(server_url, headers):
    assert await get_refusal_status(server_url, headers) == 401


async def test_token_in_the_url_is_refused(server_url, user):
    path = f"/ws?token={get_access_token(user)}"
    assert await get_refusal_status(server_url, {}, path=path) == 401


async def test_only_the_dev_middleware_takes_a_token_as_a_subprotocol(app, server_url, user):
    subprotocols = ["bearer", get_access_token(user)]
    assert await get_refusal_status(server_url, {}, subprotocols=subprotocols) == 401
    async with (
        serve_app(SubprotocolBearerMiddleware(app)) as dev_url,
        connect_socket(dev_url, {}, subprotocols=subprotocols) as connection,
    ):
        assert connection.subprotocol == "bearer"


async def test_socket_closes_when_its_token_expires(factory, settings, open_socket, user):
    query = select(SignInSession).where(SignInSession.user_id == user.id)
    sign_in = (await factory.execute_statement(query)).one()
    token = encode_access_token(settings, sign_in, lifetime=timedelta(seconds=3))
    user.headers["Authorization"] = f"Bearer {token}"
    socket = await open_socket(user)
    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_socket_closes_on_sign_out(open_socket, user):
    socket = await open_socket(user)
    await user.post("/auth/sign-out", json={"refresh_token": user.refresh_token})
    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_socket_closes_when_its_account_is_deleted(resources, open_socket, user):
    socket = await open_socket(user)
    async with open_transaction(resources) as session:
        await session.exec(delete(User).where(User.id == user.id))
        close_revoked_sockets(session, user.id)
    assert await socket.wait_for_close_code() == CloseCode.UNAUTHORIZED


async def test_socket_survives_the_revocation_of_another_sign_in(resources, open_socket, user):
    socket = await open_socket(user)
    async with open_transaction(resources) as session:
        close_revoked_sockets(session, user.id)
    assert await socket.receive_events() == []


async def test_open_socket_holds_no_database_connection(resources, open_socket, user):
    await open_socket(user)
    assert resources.engine.pool.checkedout() == 0


async def test_stalled_subscriber_is_dropped_and_delays_nobody(app, resources, open_socket, user):
    socket = await open_socket(user)
    event_count = MAX_QUEUED_MESSAGE_COUNT + 1
    with app.state.socket_hub.add_subscriber(UUID(user.id), uuid4()) as stalled_subscriber:
        for _ in range(event_count):
            async with open_transaction(resources) as session:
                publish_event(session, [user.id], NotificationReadEvent())
        assert len(await socket.receive_events()) == event_count
    assert stalled_subscriber.close_code.result() == CloseCode.TRY_AGAIN


async def test_unknown_event_type_is_skipped(resources, open_socket, user):
    socket = await open_socket(user)
    envelope = Envelope(user_ids=[user.id], message=NotificationReadEvent())
    newer_envelope = envelope.model_dump_json().replace("notification.read", "future.event")
    await resources.redis.publish(get_channel_name(resources.settings), newer_envelope)
    assert await socket.receive_events() == []


async def test_handshake_is_refused_while_redis_is_down(factory, user):
    async with (
        factory.start_variant(redis_url=f"redis://127.0.0.1:{find_free_port()}") as variant,
        serve_app(variant.app) as url,
    ):
        headers = {"Authorization": user.headers["Authorization"]}
        assert await get_refusal_status(url, headers) == 503


async def test_lost_subscription_closes_sockets_and_then_recovers(factory, user):
    async with factory.start_variant() as variant, serve_app(variant.app) as url:
        async with open_event_socket(url, variant.resources, user) as socket:
            await variant.resources.redis.connection_pool.disconnect()
            assert await socket.wait_for_close_code() == CloseCode.TRY_AGAIN

        await asyncio.wait_for(variant.app.state.socket_hub.is_listening.wait(), 10)
        async with open_event_socket(url, variant.resources, user) as socket:
            assert await socket.receive_events() == []
