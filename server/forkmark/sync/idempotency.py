"""Applies a write at most once per `Idempotency-Key`."""

from datetime import timedelta
from typing import Annotated, Any

from fastapi import Depends, Header, Request, Response
from sqlalchemy.dialects.postgresql import insert

from forkmark.auth.dependencies import CurrentClaims, authenticate_and_lock_user
from forkmark.clock import get_current_time
from forkmark.database import SessionDep
from forkmark.schemas import Name
from forkmark.sync.models import IdempotencyRecord
from forkmark.users.models import User

RECORD_LIFETIME = timedelta(days=180)

_INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing()

# Pass as `responses=` to every route that takes a `WritingUser` and returns a body.
REPEATED_WRITE_RESPONSES: dict[int | str, dict[str, Any]] = {
    204: {"description": "A write with this Idempotency-Key was already applied."}
}


class AlreadyAppliedError(Exception):
    pass


async def answer_repeated_write(_request: Request, _error: Exception) -> Response:
    return Response(status_code=204)


async def begin_write(
    session: SessionDep,
    claims: CurrentClaims,
    idempotency_key: Annotated[Name | None, Header(max_length=128)] = None,
) -> User:
    """Serialize the user's writes, and record the key in the write's own transaction.

    A concurrent repeat waits for the lock. It then finds the record if the first request committed,
    or applies the write itself if that one rolled back.
    """
    user = await authenticate_and_lock_user(session, claims)
    if idempotency_key is not None:
        session.origin_sign_in_id = claims.sign_in_session_id
        expires_at = get_current_time() + RECORD_LIFETIME
        record = {"user_id": user.id, "key": idempotency_key, "expires_at": expires_at}
        connection = await session.connection()
        result = await connection.execute(_INSERT_RECORD, record)
        if result.rowcount == 0:
            raise AlreadyAppliedError
    return user


WritingUser = Annotated[User, Depends(begin_write)]
