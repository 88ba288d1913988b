"""The test logins that show each plan: Pro, free at the limit, and lapsed."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import uuid4

from dev.demo.accounts import FULL_ACCOUNT, LAPSED_ACCOUNT, PRO_ACCOUNT, create_demo_user
from dev.demo.saves import add_demo_saves
from dev.store import create_purchase
from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.entitlements.models import Product, Store
from forkmark.entitlements.service import record_purchase
from forkmark.lists.models import ListVisibility
from forkmark.lists.schemas import ListCreate
from forkmark.lists.service import create_list
from forkmark.lists.smart_rules import SmartRules
from forkmark.places.models import Place
from forkmark.saved_places.service import get_saved_place
from forkmark.tags.assignments import add_tags
from forkmark.tags.models import TagColor
from forkmark.tags.schemas import TagCreate
from forkmark.tags.service import create_tag
from forkmark.users.models import FREE_SAVED_PLACE_LIMIT, User

# Each tag is on every nth saved place.
DEMO_TAGS = [
    ("Date night", TagColor.PINK, 4),
    ("Cheap and good", TagColor.GREEN, 3),
    ("Terrace", TagColor.YELLOW, 5),
    ("With visitors", TagColor.BLUE, 7),
]
DEMO_RULES = SmartRules(
    status=None, tag_ids=[], cities=[], categories=[], min_rating=8, radius_m=2000
)


async def add_plan_accounts(session: Session, places: Sequence[Place]) -> None:
    pro_user = await create_demo_user(session, PRO_ACCOUNT)
    await _add_pro_history(session, pro_user, places[:72])

    full_user = await create_demo_user(session, FULL_ACCOUNT)
    await add_demo_saves(session, full_user, places[:FREE_SAVED_PLACE_LIMIT])

    lapsed_user = await create_demo_user(session, LAPSED_ACCOUNT)
    await _add_pro_history(session, lapsed_user, places[:58])
    await _set_subscription(session, lapsed_user, remaining=timedelta(days=-6))


async def _add_pro_history(session: Session, user: User, places: Sequence[Place]) -> None:
    await _set_subscription(session, user, remaining=timedelta(days=240))
    await add_demo_saves(session, user, places)
    for name, color, step in DEMO_TAGS:
        tag = await create_tag(session, user, TagCreate(id=uuid4(), name=name, color=color))
        for place in places[::step]:
            await add_tags(session, user, await get_saved_place(session, user, place.id), [tag.id])
    smart_list = ListCreate(
        id=uuid4(),
        name="Great and close by",
        visibility=ListVisibility.PRIVATE,
        smart_rules=DEMO_RULES,
    )
    await create_list(session, user, smart_list)


async def _set_subscription(session: Session, user: User, remaining: timedelta) -> None:
    purchase = create_purchase(f"demo-{user.id}", Product.YEARLY, get_current_time() + remaining)
    await record_purchase(session, user.id, Store.APP_STORE, purchase)
