from forkmark.friends.models import Friendship, FriendshipStatus


async def create_friendship(factory, first_user, second_user):
    """Make two users friends, without a notification or an event."""
    await factory.insert_rows(
        Friendship(
            requester_id=first_user.id,
            addressee_id=second_user.id,
            status=FriendshipStatus.ACCEPTED,
        )
    )


async def create_friend(factory, user, **fields):
    friend = await factory.create_user(**fields)
    await create_friendship(factory, user, friend)
    return friend


async def send_request(sender, addressee):
    return await sender.post("/friends/requests", json={"handle": addressee.handle})


async def answer_request(addressee, requester, answer):
    """`answer` is "accept" or "decline"."""
    return await addressee.post(f"/friends/requests/{requester.id}/{answer}")


async def list_friend_ids(user):
    return [friend["id"] for friend in await user.list_items("/friends")]


async def get_unread_count(user):
    return (await user.get("/notifications/unread-count")).json()["unread_count"]


async def rate_place(user, place, rating, **visit_fields):
    """Save `place` and log a rated visit. Returns the visit's id."""
    (await user.save_place(place)).raise_for_status()
    response = await user.log_visit(place, rating=rating, **visit_fields)
    return response.raise_for_status().json()["visits"][0]["id"]
