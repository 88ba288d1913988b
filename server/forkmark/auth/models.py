from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from forkmark.tables import Table


class SignInCode(Table, table=True):
    __tablename__ = "sign_in_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class SignInSession(Table, table=True):
    """One sign-in on one device. Deleting it revokes its access and refresh tokens."""

    __tablename__ = "sign_in_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    last_used_generation: int = 0
    expires_at: datetime


class RefreshToken(Table, table=True):
    __tablename__ = "refresh_tokens"

    token_hash: str = Field(primary_key=True)
    sign_in_session_id: UUID = Field(
        foreign_key="sign_in_sessions.id", ondelete="CASCADE", index=True
    )
    # One above the generation of the token that was exchanged for this one.
    generation: int


class DeletedAccountToken(Table, table=True):
    """A refresh token whose account was deleted. It is random, so the row identifies nobody."""

    __tablename__ = "deleted_account_tokens"

    token_hash: str = Field(primary_key=True)
    expires_at: datetime
