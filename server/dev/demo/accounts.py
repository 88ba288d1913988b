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
FRIEND_ACCOUNTS = [
    DemoAccount(
        email=f"{name.split()[0].lower()}@example.com",
        handle=handle,
        display_name=name,
        description="A friend of Alex",
    )
    for handle, name in [
        ("maya_reyes", "Maya Reyes"),
        ("jon_abara", "Jon Abara"),
        ("priya_eats", "Priya Nair"),
        ("sam_k", "Sam Kowalski"),
    ]
]
REQUESTER_ACCOUNT = DemoAccount(
    email="lena@example.com",
    handle="lena_b",
    display_name="Lena Brandt",
    description="Has asked to be Alex’s friend",
)

DEMO_ACCOUNTS = [
    MAIN_ACCOUNT,
    PRO_ACCOUNT,
    FULL_ACCOUNT,
    LAPSED_ACCOUNT,
    *FRIEND_ACCOUNTS,
    REQUESTER_ACCOUNT,
]


async def create_demo_user(session: Session, account: DemoAccount) -> User:
    user = await get_or_create_user(session, account.email)
    user.handle = account.handle
    user.display_name = account.display_name
    return user
