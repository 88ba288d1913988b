from dataclasses import replace

import pytest

from dev.adapters import create_dev_adapters
from forkmark.apple_sign_in.client import AppleIdClient
from tests.apple_sign_in.apple_server import BUNDLE_ID, TEAM_ID, AppleServer
from tests.servers import serve_app


@pytest.fixture
def apple():
    return AppleServer()


@pytest.fixture
async def apple_factory(factory, apple):
    """The factory of an app whose real Apple client talks to `apple`."""
    async with serve_app(apple.app) as url:
        private_key = apple.developer_key.as_pem(private=True).decode()
        apple_id = AppleIdClient(BUNDLE_ID, TEAM_ID, "KEY1234567", private_key, url)
        async with factory.start_variant(
            replace(create_dev_adapters(), apple_id=apple_id)
        ) as variant:
            yield variant


@pytest.fixture
def post_credential(apple_factory):
    return lambda credential: apple_factory.create_client().post("/auth/apple", json=credential)


@pytest.fixture
def sign_in(apple_factory, post_credential):
    async def sign_in(credential):
        tokens = (await post_credential(credential)).raise_for_status().json()
        client = apple_factory.create_client()
        client.headers["Authorization"] = f"Bearer {tokens['access_token']}"
        return client

    return sign_in
