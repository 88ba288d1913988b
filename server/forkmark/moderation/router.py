from uuid import UUID

from fastapi import APIRouter

from forkmark.database import SessionDep
from forkmark.friends.dependencies import SocialUser
from forkmark.friends.schemas import UserSummaryCollection
from forkmark.moderation import blocks, reports
from forkmark.moderation.schemas import ReportCreate
from forkmark.resources import ResourcesDep
from forkmark.sync.idempotency import MULTI_USER_WRITE

REPORT_RATE_LIMIT = "10/hour;30/day"

router = APIRouter(tags=["moderation"])


@router.get("/blocks")
async def list_blocked_users(session: SessionDep, user: SocialUser) -> UserSummaryCollection:
    blocked_users = await blocks.list_blocked_users(session, user.id)
    return UserSummaryCollection.model_validate({"items": blocked_users})


@router.put("/blocks/{user_id}", status_code=204, dependencies=MULTI_USER_WRITE)
async def block_user(user_id: UUID, session: SessionDep, user: SocialUser) -> None:
    await blocks.block_user(session, user.id, user_id)


@router.delete("/blocks/{user_id}", status_code=204, dependencies=MULTI_USER_WRITE)
async def unblock_user(user_id: UUID, session: SessionDep, user: SocialUser) -> None:
    await blocks.unblock_user(session, user.id, user_id)


@router.post("/reports", status_code=204)
async def create_report(
    body: ReportCreate, session: SessionDep, resources: ResourcesDep, user: SocialUser
) -> None:
    await resources.rate_limiter.enforce_limit(REPORT_RATE_LIMIT, "report", user.id)
    await reports.create_report(session, user.id, body)
