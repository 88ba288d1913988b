"""The connections and adapters that one API or worker process shares."""

from dataclasses import dataclass
from typing import Annotated

from arq import ArqRedis
from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import BlockingConnectionPool
from sqlalchemy.ext.asyncio import AsyncEngine

from forkmark.adapters import Adapters
from forkmark.config import Settings
from forkmark.engine import create_database_engine
from forkmark.jobs.serialization import deserialize_job, serialize_job
from forkmark.rate_limits import RateLimiter

REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class Resources:
    settings: Settings
    adapters: Adapters
    engine: AsyncEngine
    redis: ArqRedis
    rate_limiter: RateLimiter

    async def close(self) -> None:
        await self.engine.dispose()
        await self.redis.connection_pool.disconnect()


def create_resources(settings: Settings, adapters: Adapters) -> Resources:
    """Connections open on first use, so a process starts while PostgreSQL or Redis is down."""
    redis_pool = BlockingConnectionPool.from_url(
        str(settings.redis_url),
        timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return Resources(
        settings=settings,
        adapters=adapters,
        engine=create_database_engine(settings),
        redis=ArqRedis(
            redis_pool,
            job_serializer=serialize_job,
            job_deserializer=deserialize_job,
            default_queue_name=f"{settings.redis_key_prefix}:jobs",
        ),
        rate_limiter=RateLimiter(redis_pool, f"{settings.redis_key_prefix}:rate-limits"),
    )


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]
