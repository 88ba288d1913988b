"""In this package, `factory` and the users belong to an app with the real store verifiers."""

import json
from dataclasses import replace

import pytest

from dev.adapters import create_dev_adapters
from forkmark.entitlements.stores.app_store import AppStoreVerifier
from forkmark.entitlements.stores.play_store import PlayStoreVerifier
from tests.entitlements.certificates import encode_private_key
from tests.entitlements.store_server import BUNDLE_ID, StoreServer
from tests.servers import serve_app


@pytest.fixture(scope="package")
async def store_server():
    server = StoreServer()
    async with serve_app(server.app) as server.url:
        yield server


@pytest.fixture
def store(store_server):
    store_server.is_down = store_server.is_acknowledgement_down = False
    return store_server


@pytest.fixture(scope="package")
async def factory(factory, store_server):
    service_account_key = {
        "client_email": "forkmark@example.com",
        "private_key": encode_private_key(store_server.google_key),
        "token_uri": f"{store_server.url}/token",
    }
    adapters = replace(
        create_dev_adapters(),
        app_store=AppStoreVerifier(
            bundle_id=BUNDLE_ID,
            issuer_id="issuer",
            key_id="key",
            private_key=encode_private_key(store_server.apple_api_key),
            root_certificates=store_server.chain.root_pem,
            production_url=f"{store_server.url}/Production",
            sandbox_url=f"{store_server.url}/Sandbox",
        ),
        play_store=PlayStoreVerifier(BUNDLE_ID, json.dumps(service_account_key), store_server.url),
    )
    async with factory.start_variant(adapters) as variant:
        yield variant
