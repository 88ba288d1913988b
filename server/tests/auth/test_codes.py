import asyncio
import re
from uuid import uuid4

import pytest
from pwdlib import PasswordHash
from sqlmodel import select, update

from forkmark.auth.models import SignInCode
from forkmark.clock import get_current_time


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


@pytest.fixture
def request_code(client, resources):
    async def request_code(email):
        (await client.post("/auth/code/request", json={"email": email})).raise_for_status()
        return re.search(r"\b\d{6}\b", resources.adapters.mailer.emails[-1].body)[0]

    return request_code


async def verify_code(client, email, code):
    return await client.post("/auth/code/verify", json={"email": email, "code": code})


async def get_signed_in_user(client, verification_response):
    headers = {"Authorization": f"Bearer {verification_response.json()['access_token']}"}
    return (await client.get("/me", headers=headers)).json()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def test_first_sign_in_creates_a_free_account_without_a_handle(client, email, request_code):
    response = await verify_code(client, email, await request_code(email))

    user = await get_signed_in_user(client, response)

    assert (user["email"], user["handle"], user["tier"]) == (email, None, "free")


async def test_address_case_and_spaces_name_the_same_account(client, user, request_code):
    code = await request_code(f"{user.email.upper()} ")

    response = await verify_code(client, user.email, code)

    assert (await get_signed_in_user(client, response))["id"] == user.id


async def test_only_an_argon2_hash_is_stored(factory, email, request_code):
    await request_code(email)

    result = await factory.execute_statement(select(SignInCode).where(SignInCode.email == email))

    assert result.one().code_hash.startswith("$argon2id$")


async def test_stored_hash_does_not_confirm_a_guessed_code(factory, email, request_code):
    code = await request_code(email)

    result = await factory.execute_statement(select(SignInCode).where(SignInCode.email == email))

    assert not PasswordHash.recommended().verify(code, result.one().code_hash)


async def test_code_works_once_under_concurrency(client, email, request_code):
    code = await request_code(email)

    responses = await asyncio.gather(*(verify_code(client, email, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_expired_code_is_refused(factory, client, email, request_code):
    code = await request_code(email)
    await factory.execute_statement(
        update(SignInCode).where(SignInCode.email == email).values(expires_at=get_current_time())
    )

    assert (await verify_code(client, email, code)).json()["code"] == "code_expired"


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(
    client, email, request_code, wrong_guess_count, expected_status
):
    code = await request_code(email)
    for _ in range(wrong_guess_count):
        await verify_code(client, email, get_wrong_code(code))

    assert (await verify_code(client, email, code)).status_code == expected_status


async def test_only_five_of_many_concurrent_guesses_are_checked(client, email, request_code):
    wrong_code = get_wrong_code(await request_code(email))

    responses = await asyncio.gather(*(verify_code(client, email, wrong_code) for _ in range(30)))

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 5


async def test_request_does_not_reveal_whether_an_account_exists(client, user, email):
    known = await client.post("/auth/code/request", json={"email": user.email})
    unknown = await client.post("/auth/code/request", json={"email": email})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_sixth_request_for_one_address_is_limited(factory, email, request_code):
    for _ in range(5):
        await request_code(email)

    response = await factory.create_client().post("/auth/code/request", json={"email": email})

    assert response.status_code == 429
    assert response.json()["message"] == (
        "Too many tries. The limit is 5 in 10 minutes. Please try again in 10 minutes."
    )


async def test_requests_from_one_client_are_limited(factory):
    async with factory.start_variant(sign_in_client_rate_limit="2/hour") as variant:
        client = variant.create_client()
        responses = [
            await client.post("/auth/code/request", json={"email": f"{uuid4().hex}@example.com"})
            for _ in range(3)
        ]

    assert [response.status_code for response in responses] == [204, 204, 429]


@pytest.mark.parametrize("address", ["ann", "ann@", "a@example.com\r\nBcc: b@example.com"])
async def test_malformed_address_is_refused(client, address):
    response = await client.post("/auth/code/request", json={"email": address})

    assert response.json()["message"] == "Enter a valid e-mail address."
