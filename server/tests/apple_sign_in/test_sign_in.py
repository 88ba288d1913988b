import asyncio
from uuid import uuid4

import pytest
from joserfc.jwk import RSAKey

from forkmark.adapters import create_release_adapters
from forkmark.apple_sign_in import client as apple_client
from tests.apple_sign_in.apple_server import generate_signing_key


@pytest.fixture
def read_account(sign_in):
    async def read_account(credential):
        return (await (await sign_in(credential)).get("/me")).json()

    return read_account


async def test_name_from_the_first_sign_in_is_kept(apple, read_account):
    subject = uuid4().hex
    await read_account(apple.create_credential(sub=subject) | {"full_name": "Ann Lee"})

    assert (await read_account(apple.create_credential(sub=subject)))["display_name"] == "Ann Lee"


async def test_concurrent_first_sign_ins_make_one_account(apple, read_account):
    subject = uuid4().hex

    accounts = await asyncio.gather(
        *(read_account(apple.create_credential(sub=subject)) for _ in range(4))
    )

    assert len({account["id"] for account in accounts}) == 1


@pytest.mark.parametrize(
    ("email_verified", "is_joined"),
    [(True, True), ("true", True), (False, False), ("false", False)],
)
async def test_only_a_verified_address_joins_an_account(
    apple, read_account, user, email_verified, is_joined
):
    credential = apple.create_credential(email=user.email.upper(), email_verified=email_verified)

    assert ((await read_account(credential))["id"] == user.id) is is_joined


@pytest.mark.parametrize(
    "claims",
    [{"iss": "https://example.com"}, {"aud": "other.app"}, {"exp": 1}, {"nonce": "other"}],
    ids=["issuer", "audience", "expiry", "nonce"],
)
async def test_token_with_a_wrong_claim_is_refused(apple, post_credential, claims):
    response = await post_credential(apple.create_credential(**claims))

    assert response.json()["code"] == "invalid_apple_credential"


async def test_token_signed_with_another_key_is_refused(apple, post_credential):
    other_key = RSAKey.generate_key(parameters={"kid": apple.signing_key.kid})

    assert (await post_credential(apple.create_credential(other_key))).status_code == 400


async def test_malformed_token_is_refused(apple, post_credential):
    credential = apple.create_credential() | {"identity_token": "a.b.c"}

    assert (await post_credential(credential)).status_code == 400


async def test_credential_works_once(apple, post_credential):
    credential = apple.create_credential()
    await post_credential(credential)

    assert (await post_credential(credential)).status_code == 400


async def test_code_of_another_apple_id_is_refused(apple, post_credential):
    other_code = apple.create_credential()["authorization_code"]

    response = await post_credential(apple.create_credential() | {"authorization_code": other_code})

    assert response.status_code == 400


async def test_keys_are_cached(apple, sign_in):
    await sign_in(apple.create_credential())
    await sign_in(apple.create_credential())

    assert apple.key_request_count == 1


async def test_unknown_key_id_refetches_the_keys(apple, sign_in, post_credential, monkeypatch):
    monkeypatch.setattr(apple_client, "MIN_KEY_REFETCH_SECONDS", 0)
    await sign_in(apple.create_credential())
    apple.signing_key = generate_signing_key()

    assert (await post_credential(apple.create_credential())).status_code == 200


async def test_apple_outage_answers_503(apple, post_credential):
    apple.is_down = True

    assert (await post_credential(apple.create_credential())).json()["code"] == "apple_unavailable"


async def test_missing_settings_answer_503(apple, factory, settings):
    async with factory.start_variant(create_release_adapters(settings)) as variant:
        response = await variant.create_client().post("/auth/apple", json=apple.create_credential())

    assert (response.status_code, response.json()["code"]) == (503, "not_configured")
