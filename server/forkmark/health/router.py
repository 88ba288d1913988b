from fastapi import APIRouter
from sqlmodel import select

from forkmark.database import SessionDep
from forkmark.redis_errors import REDIS_ERRORS
from forkmark.resources import ResourcesDep
from forkmark.schemas import ResponseModel

router = APIRouter(tags=["health"])


class ReadinessResponse(ResponseModel):
    is_redis_available: bool


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Succeeds while the process is running."""


@router.get("/ready")
async def check_readiness(session: SessionDep, resources: ResourcesDep) -> ReadinessResponse:
    """Fails without PostgreSQL. Redis is only reported, since reads and writes work without it."""
    await session.exec(select(1))
    try:
        await resources.redis.ping()
    except REDIS_ERRORS:
        return ReadinessResponse(is_redis_available=False)
    return ReadinessResponse(is_redis_available=True)
