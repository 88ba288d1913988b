"""Puts concurrent transactions in a fixed order."""

import asyncio

from sqlmodel import text

LOCK_WAIT_TIMEOUT_SECONDS = 30

_WAITING_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_transactions(factory, expected_count):
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS):
        while (await factory.execute_statement(_WAITING_COUNT)).scalar() < expected_count:
            pass
