"""The rules of a Smart List. The server stores them; only the app evaluates them."""

from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, Field
from sqlmodel import col, select

from forkmark.database import Session
from forkmark.errors import NotFoundError
from forkmark.places.models import Category
from forkmark.saved_places.models import SavedPlaceStatus
from forkmark.saved_places.schemas import Rating
from forkmark.schemas import Name, Text
from forkmark.tags.aliases import resolve_tag_ids
from forkmark.tags.models import Tag
from forkmark.tags.schemas import TagIds
from forkmark.users.models import User
from forkmark.users.service import require_pro

MAX_CITY_COUNT = 200
MAX_CITY_NAME_LENGTH = 200
MIN_RADIUS_M = 100
MAX_RADIUS_M = 100_000


class CityReference(BaseModel):
    name: Annotated[Name, Field(max_length=MAX_CITY_NAME_LENGTH)]
    country_code: Annotated[Text, Field(max_length=2)]


class SmartRules(BaseModel):
    """A saved place matches if it passes every rule. A null or empty rule passes every place, and
    a rule with several values passes a place that has any of them."""

    # Ignoring a misspelled rule would widen the list.
    model_config = ConfigDict(extra="forbid")

    status: SavedPlaceStatus | None
    tag_ids: TagIds = Field(description="The id of a deleted tag stays here, and matches nothing.")
    cities: list[CityReference] = Field(max_length=MAX_CITY_COUNT)
    categories: list[Category] = Field(max_length=len(Category))
    min_rating: Rating | None = Field(description="On the ten-point scale.")
    radius_m: Annotated[int, Field(ge=MIN_RADIUS_M, le=MAX_RADIUS_M)] | None = Field(
        description="The greatest distance from the device's position."
    )


def require_smart_list_access(user: User) -> None:
    require_pro(user, "Smart Lists come with Pro.")


async def build_stored_rules(session: Session, user: User, rules: SmartRules) -> dict[str, Any]:
    """Return the value of the `smart_rules` column.

    Refuses another user's tag. Keeps an id that names no tag, which another device has deleted.
    """
    require_smart_list_access(user)
    tag_ids = await resolve_tag_ids(session, user.id, rules.tag_ids)
    foreign_tags = select(Tag.id).where(col(Tag.id).in_(tag_ids), Tag.user_id != user.id)
    if (await session.exec(foreign_tags)).first():
        raise NotFoundError("tag_not_found", "A Smart List can use only your own tags.")
    return rules.model_copy(update={"tag_ids": tag_ids}).model_dump(mode="json")
