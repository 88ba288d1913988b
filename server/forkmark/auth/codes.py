"""Sign-in by e-mail code.

SMTP is slow, so it runs outside any transaction: a burst of sign-ins then holds no database
connection that other requests need.
"""

import asyncio
import hmac
import secrets
from datetime import timedelta

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update

from forkmark.auth.models import SignInCode
from forkmark.clock import get_current_time
from forkmark.config import Settings
from forkmark.database import Session, open_transaction
from forkmark.errors import ApiError
from forkmark.resources import Resources

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
ADDRESS_RATE_LIMIT = "5/10 minutes;20/day"

# No practical Argon2 cost protects a million possible codes from someone who can read the table.
# The pepper in `_add_pepper` does, so the cost can be low enough to run on the event loop.
_code_hasher = PasswordHash([Argon2Hasher(time_cost=1, memory_cost=1024, parallelism=1)])
# A burst of sign-ins waits here, instead of ahead of other requests for a database connection.
_sign_in_semaphore = asyncio.Semaphore(2)


class ExpiredCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__("code_expired", "That code no longer works. Ask for a new one.")


async def send_code(resources: Resources, email: str) -> None:
    """Replace any earlier code for `email`. Nothing here depends on whether it has an account."""
    async with _sign_in_semaphore:
        await resources.rate_limiter.enforce_limit(
            ADDRESS_RATE_LIMIT, "code-request-address", email
        )
        code = f"{secrets.randbelow(1_000_000):06}"
        values = SignInCode(
            email=email,
            code_hash=_code_hasher.hash(_add_pepper(resources.settings, code)),
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        ).model_dump()
        async with open_transaction(resources) as session:
            await session.exec(
                insert(SignInCode)
                .values(values)
                .on_conflict_do_update(index_elements=["email"], set_=values)
            )
    await resources.adapters.mailer.send_email(
        email,
        f"{code} is your Forkmark code",
        f"Your Forkmark sign-in code is {code}\n\n"
        f"It works for {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you did not ask for it, you can ignore this e-mail.\n",
    )


async def redeem_code(resources: Resources, session: Session, email: str, code: str) -> None:
    """Consume the code in `session`, which must not have started its transaction yet."""
    async with _sign_in_semaphore:
        code_hash = await _reserve_attempt(resources, email)
        if not _code_hasher.verify(_add_pepper(resources.settings, code), code_hash):
            raise ApiError(
                "code_incorrect", "That code isn’t right. Check the e-mail and try again."
            )
        result = await session.exec(
            delete(SignInCode).where(
                col(SignInCode.email) == email, col(SignInCode.code_hash) == code_hash
            )
        )
    if result.rowcount == 0:
        raise ExpiredCodeError


def _add_pepper(settings: Settings, code: str) -> str:
    """An HMAC of `code` with the server's secret, which is not in the database."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{code}".encode(), "sha256").hex()


async def _reserve_attempt(resources: Resources, email: str) -> str:
    """Count the attempt in a transaction of its own, which a wrong guess cannot roll back."""
    async with open_transaction(resources) as session:
        result = await session.exec(
            update(SignInCode)
            .where(
                col(SignInCode.email) == email,
                col(SignInCode.attempt_count) < MAX_ATTEMPT_COUNT,
                col(SignInCode.expires_at) > get_current_time(),
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(col(SignInCode.code_hash))
        )
        code_hash: str | None = result.scalar()
    if code_hash is None:
        raise ExpiredCodeError
    return code_hash
