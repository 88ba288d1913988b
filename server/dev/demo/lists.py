"""The main demo account's lists: its own, one shared with it, and one invitation."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import uuid4

from sqlmodel import col, update

from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.lists.items import append_items
from forkmark.lists.members import answer_invitation, invite_friends
from forkmark.lists.models import ListVisibility, PlaceList
from forkmark.lists.schemas import ListCreate
from forkmark.lists.service import create_list
from forkmark.notifications.models import Notification, Resolution
from forkmark.places.models import Category, Place
from forkmark.users.models import User

CAFES = {Category.CAFE, Category.BAKERY, Category.BREAKFAST, Category.DESSERT}
DINNERS = {Category.ITALIAN, Category.WINE_BAR, Category.SUSHI, Category.COCKTAIL_BAR}
LUNCHES = {Category.PIZZA, Category.BURGER, Category.ASIAN, Category.MEXICAN, Category.INDIAN}


async def add_demo_lists(
    session: Session, main_user: User, friends: Sequence[User], places: Sequence[Place]
) -> None:
    def select_places(categories: set[Category]) -> list[Place]:
        return [place for place in places if place.category in categories][:8]

    dinners = _create_list_body("Date night", None, ListVisibility.PRIVATE, age_days=20)
    await _create_shared_list(session, dinners, [main_user], select_places(DINNERS))

    lunches = _create_list_body(
        "Team lunches", "Under an hour, door to door.", ListVisibility.FRIENDS, age_days=9
    )
    await _create_shared_list(session, lunches, [friends[2], main_user], select_places(LUNCHES))

    weekend = _create_list_body(
        "Helsinki weekend", "Three days, no bad meals.", ListVisibility.LINK, age_days=4
    )
    await _create_shared_list(session, weekend, [main_user, *friends[:2]], places[:9])

    cafes = _create_list_body(
        "Cinnamon bun tour", "Ranked by stickiness.", ListVisibility.FRIENDS, age_days=1
    )
    cafe_list = await _create_shared_list(session, cafes, [friends[0]], select_places(CAFES))
    await invite_friends(session, friends[0], cafe_list.id, [main_user.id])


def _create_list_body(
    name: str, description: str | None, visibility: ListVisibility, age_days: int
) -> ListCreate:
    created_at = get_current_time() - timedelta(days=age_days)
    return ListCreate(
        id=uuid4(), name=name, description=description, visibility=visibility, updated_at=created_at
    )


async def _create_shared_list(
    session: Session, body: ListCreate, users: Sequence[User], places: Sequence[Place]
) -> PlaceList:
    """The first of `users` owns the list and invites the rest. They take turns to add `places`."""
    owner, *collaborators = users
    place_list = await create_list(session, owner, body)
    for collaborator in collaborators:
        await invite_friends(session, owner, body.id, [collaborator.id])
        await answer_invitation(session, collaborator, body.id, Resolution.ACCEPTED)
    await session.exec(
        update(Notification)
        .where(col(Notification.list_id) == body.id)
        .values(created_at=body.updated_at)
    )
    for index, place in enumerate(places):
        author = users[index % len(users)]
        await append_items(session, author, place_list, [place.id], body.updated_at)
    return place_list
