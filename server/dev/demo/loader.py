from sqlmodel import select

from dev.demo.accounts import MAIN_ACCOUNT, create_demo_user
from dev.demo.friends import add_demo_friends
from dev.demo.lists import add_demo_lists
from dev.demo.plans import add_plan_accounts
from dev.demo.saves import add_demo_saves, list_demo_places
from forkmark.database import Session
from forkmark.users.models import User


async def load_demo_data(session: Session) -> None:
    """Load everything in one transaction, unless the main demo account already exists."""
    if (await session.exec(select(User).where(User.email == MAIN_ACCOUNT.email))).first():
        return
    places = await list_demo_places(session)
    main_user = await create_demo_user(session, MAIN_ACCOUNT)
    await add_demo_saves(session, main_user, places[:38])
    await add_plan_accounts(session, places)
    friends = await add_demo_friends(session, main_user, places)
    await add_demo_lists(session, main_user, friends, places)
