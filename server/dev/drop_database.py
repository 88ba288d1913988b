"""`python -m dev.drop_database` drops the throwaway database that DATABASE_URL names."""

import asyncio

from dev.databases import drop_database
from forkmark.config import DatabaseSettings

if __name__ == "__main__":
    asyncio.run(drop_database(DatabaseSettings()))
