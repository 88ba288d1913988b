"""Runs `uvicorn forkmark.main:app` as a process, with its release adapters."""

import asyncio
import os
import re
import secrets
import socket
import sys
from contextlib import asynccontextmanager
from email import message_from_bytes
from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.factories import UserClient
from tests.friends.factories import rate_place

STARTUP_TIMEOUT_SECONDS = 120


@pytest.fixture
def environment(settings, smtp_server):
    return {
        "DATABASE_URL": str(settings.database_url),
        "REDIS_URL": str(settings.redis_url),
        "SMTP_URL": f"smtp://127.0.0.1:{smtp_server.port}",
        "JWT_SECRET": secrets.token_hex(32),
        # Optional. It lets the suite delete this process's rate-limit counters.
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
    }


@asynccontextmanager
async def start_release_api(environment):
    """Yield a client. Its first request waits in the listener's backlog until uvicorn is ready."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "forkmark.main:app", "--fd", str(listener.fileno())),
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
        )
    try:
        async with UserClient(
            base_url=url, timeout=STARTUP_TIMEOUT_SECONDS, trust_env=False
        ) as client:
            yield client
    finally:
        process.terminate()
        await process.wait()


async def sign_up(client, smtp_server):
    email = f"{uuid4().hex}@example.com"
    (await client.post("/auth/code/request", json={"email": email})).raise_for_status()
    [envelope] = smtp_server.handler.envelopes
    [code] = re.findall(r"\d{6}", message_from_bytes(envelope.content).get_payload())
    tokens = await client.post("/auth/code/verify", json={"email": email, "code": code})
    client.headers["Authorization"] = f"Bearer {tokens.raise_for_status().json()['access_token']}"
    (await client.put("/handle", json={"handle": uuid4().hex[:20]})).raise_for_status()


async def test_new_users_rated_save_outlasts_a_restart(factory, environment, smtp_server):
    word = uuid4().hex
    place = await factory.create_place(name=f"Karl {word} Café")
    async with start_release_api(environment) as client:
        await sign_up(client, smtp_server)
        [result] = await client.list_items("/places/search", q=word)
        await rate_place(client, SimpleNamespace(id=result["id"]), 4)

    async with start_release_api(environment) as restarted_client:
        restarted_client.headers = client.headers
        [save] = await restarted_client.list_items("/saved-places")

    assert (save["place"]["name"], save["status"]) == (place.name, "visited")
    assert (save["current_rating"], save["rating_scale"]) == (4, "five")
