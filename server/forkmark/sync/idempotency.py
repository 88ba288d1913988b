"""Applies a write at most once per `Idempotency-Key`."""

from datetime import timedelta
from typing import Annotated, Any

from fastapi import Depends, Header, Request, Response
from sqlalchemy.dialects.postgresql import insert

from forkmark.auth.dependencies import CurrentClaims, CurrentUser, authenticate_and_lock_user
from forkmark.clock import get_current_time
from forkmark.database import Session, SessionDep
from forkmark.schemas import Name
from forkmark.sync.models import IdempotencyRecord
from forkmark.users.models import User

RECORD_LIFETIME = timedelta(days=180)

IdempotencyKey = Annotated[Name | None, Header(max_length=128)]

_INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing()

# Pass as `responses=` to every route that records the key and returns a body.
REPEATED_WRITE_RESPONSES: dict[int | str, dict[str, Any]] = {
    204: {"description": "A write with this Idempotency-Key was already applied."}
}


class AlreadyAppliedError(Exception):
    pass


async def answer_repeated_write(_request: Request, _error: Exception) -> Response:
    return Response(status_code=204)


async def _record_key(session: Session, user: User, key: str) -> None:
    """Record `key` in the write's own transaction, or raise `AlreadyAppliedError`.

    A concurrent repeat waits for the first request. It then finds the record if that one committed,
    or applies the write itself if that one rolled back.
    """
    record = {"user_id": user.id, "key": key, "expires_at": get_current_time() + RECORD_LIFETIME}
    connection = await session.connection()
    result = await connection.execute(_INSERT_RECORD, record)
    if result.rowcount == 0:
        raise AlreadyAppliedError


async def begin_write(
    session: SessionDep, claims: CurrentClaims, idempotency_key: IdempotencyKey = None
) -> User:
    """Serialize the user's writes by locking their row, and record the key."""
    user = await authenticate_and_lock_user(session, claims)
    if idempotency_key is not None:
        session.origin_sign_in_id = claims.sign_in_session_id
        await _record_key(session, user, idempotency_key)
    return user


async def begin_multi_user_write(
    session: SessionDep, user: CurrentUser, idempotency_key: IdempotencyKey = None
) -> None:
    """Record the key of a write that locks several users' rows in id order, so none before it."""
    if idempotency_key is not None:
        await _record_key(session, user, idempotency_key)


WritingUser = Annotated[User, Depends(begin_write)]

# Pass as `dependencies=` to a route that cannot take a `WritingUser`.
MULTI_USER_WRITE = [Depends(begin_multi_user_write)]
