from uuid import UUID

from sqlmodel import Field

from forkmark.tables import Table


class AppleIdentity(Table, table=True):
    __tablename__ = "apple_identities"

    # The identity token's `sub` claim. The e-mail address can change or be absent.
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    refresh_token: str


class AppleTokenRevocation(Table, table=True):
    """A deleted account's token, kept until Apple has revoked it."""

    __tablename__ = "apple_token_revocations"

    refresh_token: str = Field(primary_key=True)
