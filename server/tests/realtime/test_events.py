from tests.friends.factories import answer_request, rate_place, send_request
from tests.realtime.sockets import open_event_socket
from tests.servers import serve_app


async def test_request_reaches_its_addressee(open_socket, user, other_user):
    socket = await open_socket(user)
    await send_request(other_user, user)
    assert await socket.receive_event_types() == {"notification.created", "friendship.changed"}


async def test_answer_reaches_every_device_of_the_addressee(open_socket, user, other_user):
    await send_request(other_user, user)
    sockets = [await open_socket(user), await open_socket(user)]
    await answer_request(user, other_user, "accept")
    for socket in sockets:
        assert await socket.receive_event_types() >= {"notification.read", "friendship.changed"}


async def test_decline_sends_the_requester_nothing(open_socket, user, other_user):
    await send_request(other_user, user)
    socket = await open_socket(other_user)
    await answer_request(user, other_user, "decline")
    assert await socket.receive_events() == []


async def test_block_sends_a_stranger_nothing(open_socket, user, other_user):
    socket = await open_socket(other_user)
    await user.put(f"/blocks/{other_user.id}")
    assert await socket.receive_events() == []


async def test_rating_reaches_a_friend(open_socket, user, friend, place):
    socket = await open_socket(user)
    await rate_place(friend, place, 5)
    assert (
        await socket.receive_events() == [{"type": "activity.created", "actor_id": friend.id}] * 2
    )


async def test_save_reaches_the_users_sockets(open_socket, user, place):
    socket = await open_socket(user)
    await user.save_place(place)
    assert await socket.receive_events() == [{"type": "saved_places.changed"}]


async def test_outbox_write_is_not_echoed_to_its_own_device(open_socket, user, place):
    socket = await open_socket(user)
    user.headers["Idempotency-Key"] = "operation-1"
    await user.save_place(place)
    assert await socket.receive_events() == []


async def test_refused_write_publishes_nothing(factory, open_socket, user, friend):
    socket = await open_socket(user)
    hidden_place = await factory.create_place(is_user_created=True, created_by=friend.id)
    assert (await user.save_place(hidden_place)).status_code == 404
    assert await socket.receive_events() == []


async def test_event_reaches_a_socket_on_another_server(factory, user, friend, place):
    async with (
        factory.start_variant() as second,
        serve_app(second.app) as second_url,
        open_event_socket(second_url, second.resources, user) as socket,
    ):
        await friend.save_place(place)
        assert await socket.receive_event_types() == {"activity.created"}
