from uuid import UUID

from fastapi import APIRouter, Response
from sqlmodel import col

from forkmark.database import SessionDep
from forkmark.friends import profiles, service
from forkmark.friends.dependencies import SocialUser
from forkmark.friends.schemas import (
    FriendRequestCollection,
    FriendRequestCreate,
    UserProfile,
    UserProfileCollection,
    UserSummaryCollection,
)
from forkmark.friends.visibility import get_visible_user
from forkmark.places.schemas import QueryText
from forkmark.resources import ResourcesDep
from forkmark.sync.idempotency import MULTI_USER_WRITE, REPEATED_WRITE_RESPONSES
from forkmark.sync.snapshots import SNAPSHOT_RESPONSES, IfNoneMatch, create_small_snapshot_response
from forkmark.users.models import User

REQUEST_RATE_LIMIT = "60/hour;200/day"
# Sending and cancelling in a loop would otherwise notify one user repeatedly.
REQUEST_TO_ONE_USER_RATE_LIMIT = "10/day"
SEARCH_RATE_LIMIT = "60/minute;2000/day"

router = APIRouter(tags=["friends"])


@router.get("/users/search")
async def search_users(
    q: QueryText, session: SessionDep, resources: ResourcesDep, user: SocialUser
) -> UserProfileCollection:
    """The users whose handle starts with `q`."""
    await resources.rate_limiter.enforce_limit(SEARCH_RATE_LIMIT, "user-search", user.id)
    return UserProfileCollection(items=await profiles.search_profiles(session, user.id, q))


@router.get("/users/{user_id}")
async def get_user_profile(user_id: UUID, session: SessionDep, user: SocialUser) -> UserProfile:
    return await profiles.get_profile(session, user.id, user_id)


@router.get("/friends", response_model=UserSummaryCollection, responses=SNAPSHOT_RESPONSES)
async def list_friends(
    session: SessionDep, user: SocialUser, if_none_match: IfNoneMatch = None
) -> Response:
    documents = await profiles.read_friend_documents(session, user.id)
    return await create_small_snapshot_response(documents, if_none_match)


@router.get("/friends/requests")
async def list_friend_requests(session: SessionDep, user: SocialUser) -> FriendRequestCollection:
    """Pending requests, sent and received."""
    return FriendRequestCollection(items=await profiles.list_pending_requests(session, user.id))


@router.post(
    "/friends/requests",
    status_code=201,
    dependencies=MULTI_USER_WRITE,
    responses=REPEATED_WRITE_RESPONSES,
)
async def send_friend_request(
    body: FriendRequestCreate, session: SessionDep, resources: ResourcesDep, user: SocialUser
) -> UserProfile:
    """The relationship is `friend` at once if the other user had already asked."""
    await resources.rate_limiter.enforce_limit(REQUEST_RATE_LIMIT, "friend-request", user.id)
    addressee = await get_visible_user(session, user.id, col(User.handle) == body.handle)
    await service.send_request(session, user.id, addressee.id)
    await resources.rate_limiter.enforce_limit(
        REQUEST_TO_ONE_USER_RATE_LIMIT, "friend-request-to-user", (user.id, addressee.id)
    )
    return await profiles.get_profile(session, user.id, addressee.id)


@router.post("/friends/requests/{user_id}/accept", status_code=204, dependencies=MULTI_USER_WRITE)
async def accept_friend_request(user_id: UUID, session: SessionDep, user: SocialUser) -> None:
    await service.accept_request(session, user.id, user_id)


@router.post("/friends/requests/{user_id}/decline", status_code=204, dependencies=MULTI_USER_WRITE)
async def decline_friend_request(user_id: UUID, session: SessionDep, user: SocialUser) -> None:
    await service.decline_request(session, user.id, user_id)


@router.delete("/friends/requests/{user_id}", status_code=204, dependencies=MULTI_USER_WRITE)
async def cancel_friend_request(user_id: UUID, session: SessionDep, user: SocialUser) -> None:
    await service.cancel_request(session, user.id, user_id)


@router.delete("/friends/{user_id}", status_code=204, dependencies=MULTI_USER_WRITE)
async def remove_friend(user_id: UUID, session: SessionDep, user: SocialUser) -> None:
    await service.remove_friend(session, user.id, user_id)
