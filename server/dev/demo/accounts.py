"""The test logins."""

from pydantic import BaseModel

from forkmark.database import Session
from forkmark.users.models import User
from forkmark.users.service import get_or_create_user


class DemoAccount(BaseModel):
    email: str
    handle: str
    display_name: str
    description: str


MAIN_ACCOUNT = DemoAccount(
    email="alex@example.com",
    handle="alex_eats",
    display_name="Alex Moreau",
    description="Free, with a few dozen saves and visits",
)

DEMO_ACCOUNTS = [
    MAIN_ACCOUNT,
]


async def create_demo_user(session: Session, account: DemoAccount) -> User:
    user = await get_or_create_user(session, account.email)
    user.handle = account.handle
    user.display_name = account.display_name
    return user
