"""Request counters, shared between processes through Redis."""

import hashlib
import math
import time

import limits
import structlog
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import ConnectionPool

from forkmark.errors import RateLimitedError
from forkmark.redis_errors import REDIS_ERRORS

logger = structlog.get_logger()


class RateLimiter:
    def __init__(self, redis_pool: ConnectionPool, key_prefix: str) -> None:
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            key_prefix=key_prefix,
            connection_pool=redis_pool,  # type: ignore[arg-type]  # Documented, but not annotated.
        )
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._process_limiter = FixedWindowRateLimiter(MemoryStorage())

    async def enforce_limit(self, rates: str, action: str, subject: object) -> None:
        """Count one `action` by `subject`, and raise if it exceeds any of `rates`.

        `rates` uses the notation of `limits`, such as "5/minute;20/day". While Redis is down, each
        process counts on its own.
        """
        # The subject may be an e-mail address, which must not outlive its account in Redis.
        key = (action, hashlib.sha256(str(subject).encode()).hexdigest())
        try:
            await _count_request(self._shared_limiter, rates, key)
        except REDIS_ERRORS as error:
            logger.warning("shared_rate_limiter_unavailable", error=str(error))
            await _count_request(self._process_limiter, rates, key)


async def _count_request(limiter: FixedWindowRateLimiter, rates: str, key: tuple[str, str]) -> None:
    for rate in limits.parse_many(rates):
        if not await limiter.hit(rate, *key):
            window = await limiter.get_window_stats(rate, *key)
            delay_seconds = max(1, math.ceil(window.reset_time - time.time()))
            limit = f"{rate.amount:,} in {_describe_duration(rate.get_expiry())}"
            raise RateLimitedError(
                "rate_limited",
                f"Too many tries. The limit is {limit}. "
                f"Please try again in {_describe_duration(delay_seconds)}.",
                {"Retry-After": str(delay_seconds)},
            )


def _describe_duration(seconds: int) -> str:
    minutes = math.ceil(seconds / 60)
    if minutes == 1:
        return "a minute"
    return f"{minutes} minutes" if minutes <= 60 else f"{math.ceil(minutes / 60)} hours"
