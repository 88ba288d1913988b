"""Sample saves and visits at real places in central Helsinki."""

from collections.abc import Sequence
from datetime import timedelta
from random import Random
from uuid import uuid4

from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, func, select

from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.places.models import Category, Place
from forkmark.saved_places.models import SavedPlaceStatus
from forkmark.saved_places.schemas import SavedPlaceCreate, VisitCreate
from forkmark.saved_places.service import save_place
from forkmark.saved_places.visits import log_visit
from forkmark.users.models import Tier, User

SOURCE_NOTES = ["Maya, after her March trip", "Jon", "Priya, at the climbing gym", "Taxi driver"]
NOTES = [
    "Ask for the table by the window.",
    "Quiet before six, packed after.",
    "Good for a group. Book ahead on Fridays.",
    "Go on a weekday and sit at the counter.",
]
VISIT_NOTES = [
    "Even better than I expected.",
    "Long queue, worth it.",
    "Stayed until closing.",
    "Friendly staff. Order the special again.",
]


async def list_demo_places(session: Session) -> Sequence[Place]:
    """Places with distinct names, in a fixed order that cycles through the categories."""
    shuffled = func.md5(Place.provider_id)
    first_of_each_name = (
        select(Place.id)
        .where(Place.city == "Helsinki", Place.address != "", Place.category != Category.OTHER)
        .ext(distinct_on(func.lower(Place.name)))
        .order_by(func.lower(Place.name), shuffled)
    )
    result = await session.exec(
        select(Place)
        .where(col(Place.id).in_(first_of_each_name))
        .order_by(func.row_number().over(partition_by=col(Place.category), order_by=shuffled))
        .order_by(shuffled)
        .limit(80)
    )
    return result.all()


async def add_demo_saves(session: Session, user: User, places: Sequence[Place]) -> None:
    """Save `places` over the past months, and log visits to about half of them."""
    random = Random(user.handle)
    rating_range = (5, 10) if user.tier == Tier.PRO else (3, 5)
    for index, place in enumerate(places):
        age = timedelta(days=index * 4, hours=random.randint(1, 20))
        saved_at = get_current_time() - age
        save = SavedPlaceCreate(
            place_id=place.id,
            status=SavedPlaceStatus.WISHLIST,
            source_note=random.choice([*SOURCE_NOTES, None, None]),
            note=random.choice([*NOTES, None, None]),
            updated_at=saved_at,
        )
        await save_place(session, user, save)
        for _ in range(random.choice([0, 0, 0, 0, 1, 1, 2, 3])):
            visited_at = saved_at + age * random.random()
            visit = VisitCreate(
                id=uuid4(),
                place_id=place.id,
                visited_on=visited_at.date(),
                rating=random.randint(*rating_range),
                note=random.choice([*VISIT_NOTES, None]),
                updated_at=visited_at,
            )
            await log_visit(session, user, visit)
