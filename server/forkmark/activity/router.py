from typing import Annotated

from fastapi import APIRouter, Query

from forkmark.activity.feed import read_feed_page
from forkmark.activity.schemas import ActivityPage
from forkmark.database import SessionDep
from forkmark.friends.dependencies import SocialUser
from forkmark.pagination import PageQuery

router = APIRouter(tags=["activity"])


@router.get("/activity")
async def list_activity(
    page: Annotated[PageQuery, Query()], session: SessionDep, user: SocialUser
) -> ActivityPage:
    """Friends' saves, ratings and new lists, newest first."""
    return await read_feed_page(session, user.id, page)
