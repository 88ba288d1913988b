import pytest

from forkmark.apple_sign_in.jobs import revoke_apple_tokens


@pytest.fixture
async def deleted_accounts_token(apple, sign_in):
    credential = apple.create_credential()
    (await (await sign_in(credential)).delete("/me")).raise_for_status()
    return f"refresh-{credential['authorization_code']}"


async def test_deleted_accounts_token_is_revoked_once(apple, apple_factory, deleted_accounts_token):
    for _ in range(2):
        await revoke_apple_tokens({"resources": apple_factory.resources})

    assert apple.revoked_tokens == [deleted_accounts_token]


async def test_revocation_is_retried_after_an_outage(apple, apple_factory, deleted_accounts_token):
    apple.is_down = True
    await revoke_apple_tokens({"resources": apple_factory.resources})
    apple.is_down = False

    await revoke_apple_tokens({"resources": apple_factory.resources})

    assert apple.revoked_tokens == [deleted_accounts_token]
