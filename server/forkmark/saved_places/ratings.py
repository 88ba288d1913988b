"""The rating rules."""

from collections.abc import Collection

from sqlalchemy.dialects.postgresql import ARRAY, distinct_on
from sqlmodel import Uuid, any_, bindparam, case, col, select

from forkmark.database import Session
from forkmark.errors import InvalidInputError
from forkmark.saved_places.models import RatingScale, SavedPlace, Visit
from forkmark.users.models import Tier, User
from forkmark.users.service import require_pro

MAX_STAR_COUNT = 5
NEWEST_VISIT_FIRST = (col(Visit.visited_on).desc(), col(Visit.created_at).desc(), col(Visit.id))
# Ratings are compared on the ten-point scale.
TEN_POINT_RATING = col(SavedPlace.current_rating) * case(
    (col(SavedPlace.rating_scale) == RatingScale.FIVE, 2), else_=1
)

_LATEST_RATED_VISITS = (
    select(Visit)
    .ext(distinct_on(col(Visit.saved_place_id)))
    .where(
        col(Visit.saved_place_id) == any_(bindparam("ids", type_=ARRAY(Uuid))),
        col(Visit.rating).is_not(None),
    )
    .order_by(col(Visit.saved_place_id), *NEWEST_VISIT_FIRST)
)


def resolve_rating_scale(
    user: User, rating: int | None, requested_scale: RatingScale | None
) -> RatingScale | None:
    """The scale to store with `rating`. Raises if `user` may not give that rating."""
    if rating is None:
        return None
    scale = requested_scale or (RatingScale.TEN if user.tier == Tier.PRO else RatingScale.FIVE)
    if scale == RatingScale.TEN:
        require_pro(user, "Ratings from 1 to 10 come with Pro.")
    elif rating > MAX_STAR_COUNT:
        raise InvalidInputError("invalid_input", "Rate from 1 to 5 stars.")
    return scale


async def update_current_ratings(session: Session, saved_places: Collection[SavedPlace]) -> None:
    """Give each of `saved_places` the rating of its most recent visit that has one."""
    ids = [saved_place.id for saved_place in saved_places]
    result = await session.exec(_LATEST_RATED_VISITS, params={"ids": ids})
    latest_visits = {visit.saved_place_id: visit for visit in result}
    for saved_place in saved_places:
        visit = latest_visits.get(saved_place.id)
        saved_place.current_rating = visit.rating if visit else None
        saved_place.rating_scale = visit.rating_scale if visit else None
