from typing import Annotated

from fastapi import APIRouter, Query

from forkmark.database import SessionDep
from forkmark.friends.dependencies import SocialUser
from forkmark.recommendations import service
from forkmark.recommendations.schemas import RecommendationCollection, RecommendationQuery

router = APIRouter(tags=["recommendations"])


@router.get("/recommendations")
async def list_recommendations(
    query: Annotated[RecommendationQuery, Query()], session: SessionDep, user: SocialUser
) -> RecommendationCollection:
    return await service.recommend_places(session, user, query)
