from datetime import timedelta
from uuid import UUID

from sqlmodel import select, update

from forkmark.auth.access_tokens import encode_access_token
from forkmark.auth.models import SignInSession
from forkmark.clock import get_current_time
from forkmark.jobs.cleanup import delete_expired_rows


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refresh_token": refresh_token})


async def get_successor(client, refresh_token):
    return (await refresh_tokens(client, refresh_token)).json()["refresh_token"]


async def expire_sign_in(factory, user):
    statement = update(SignInSession).where(SignInSession.user_id == UUID(user.id))
    await factory.execute_statement(statement.values(expires_at=get_current_time()))


async def test_request_without_a_token_answers_401(client):
    assert (await client.get("/me")).status_code == 401


async def test_malformed_access_token_answers_401(client):
    assert (await client.get("/me", headers={"Authorization": "Bearer x"})).status_code == 401


async def test_expired_access_token_answers_401(factory, settings, user):
    query = select(SignInSession).where(SignInSession.user_id == UUID(user.id))
    sign_in = (await factory.execute_statement(query)).one()
    token = encode_access_token(settings, sign_in, lifetime=timedelta(seconds=-1))

    assert (await user.get("/me", headers={"Authorization": f"Bearer {token}"})).status_code == 401


async def test_access_token_that_was_accepted_earlier_still_expires(user, monkeypatch):
    await user.get("/me")
    later = get_current_time() + timedelta(hours=1)
    monkeypatch.setattr("forkmark.auth.access_tokens.get_current_time", lambda: later)

    assert (await user.get("/me")).status_code == 401


async def test_refresh_returns_a_new_refresh_token(client, user):
    assert await get_successor(client, user.refresh_token) != user.refresh_token


async def test_token_still_works_after_a_lost_refresh_response(client, user):
    await refresh_tokens(client, user.refresh_token)

    assert (await refresh_tokens(client, user.refresh_token)).status_code == 200


async def test_reuse_after_a_successor_was_used_revokes_the_family(client, user):
    newest_token = await get_successor(client, await get_successor(client, user.refresh_token))

    assert (await refresh_tokens(client, user.refresh_token)).status_code == 401
    assert (await refresh_tokens(client, newest_token)).status_code == 401


async def test_idle_sign_in_cannot_be_refreshed(factory, client, user):
    await expire_sign_in(factory, user)

    assert (await refresh_tokens(client, user.refresh_token)).status_code == 401


async def test_sign_out_revokes_the_access_token_at_once(client, user):
    await client.post("/auth/sign-out", json={"refresh_token": user.refresh_token})

    assert (await user.get("/me")).status_code == 401


async def test_cleanup_deletes_only_expired_sign_ins(factory, resources, user, other_user):
    await expire_sign_in(factory, user)

    await delete_expired_rows({"resources": resources})

    assert (await user.get("/me")).status_code == 401
    assert (await other_user.get("/me")).status_code == 200
