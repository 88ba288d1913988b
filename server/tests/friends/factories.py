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
