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
PRO_ACCOUNT = DemoAccount(
    email="pro@example.com",
    handle="noor_dines",
    display_name="Noor Haddad",
    description="Pro, with tags and ratings from 1 to 10",
)
FULL_ACCOUNT = DemoAccount(
    email="full@example.com",
    handle="theo_tastes",
    display_name="Theo Lindqvist",
    description="Free, at the limit of 50 saves",
)
LAPSED_ACCOUNT = DemoAccount(
    email="lapsed@example.com",
    handle="ines_out",
    display_name="Inês Carvalho",
    description="Pro has lapsed, with 58 saves and tags",
)

DEMO_ACCOUNTS = [
    MAIN_ACCOUNT,
    PRO_ACCOUNT,
    FULL_ACCOUNT,
    LAPSED_ACCOUNT,
]


async def create_demo_user(session: Session, account: DemoAccount) -> User:
    user = await get_or_create_user(session, account.email)
    user.handle = account.handle
    user.display_name = account.display_name
    return user
