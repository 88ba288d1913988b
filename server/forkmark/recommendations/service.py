"""Ranks the places that a group has saved, from the statuses and ratings that friends see."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BindParameter, Float, text
from sqlmodel import bindparam, case, col, func, not_, select

from forkmark.database import Session
from forkmark.errors import NotFoundError
from forkmark.friends.visibility import VIEWER_ID, select_friend_ids
from forkmark.places.areas import disable_plan_reuse, is_within_bounds
from forkmark.places.geo import DISTANCE_SQL, Position, get_circle_bounds
from forkmark.places.models import Place
from forkmark.places.schemas import PlaceResponse
from forkmark.recommendations.reasons import Opinion, describe_opinions
from forkmark.recommendations.schemas import (
    Recommendation,
    RecommendationCollection,
    RecommendationQuery,
)
from forkmark.recommendations.scoring import score_save
from forkmark.saved_places.models import SavedPlace
from forkmark.saved_places.ratings import TEN_POINT_RATING
from forkmark.users.models import User

MAX_RECOMMENDATION_COUNT = 10
MIN_OVERLAP_COUNT = 2

_SCORE = score_save()
# An aggregate, so that it is computed for the saved places only and not for all in the area.
_DISTANCE_M = func.min(text(DISTANCE_SQL), type_=Float)
_BEST_SCORE_FIRST = func.sum(_SCORE).desc()
_MEAN_RATING = func.coalesce(func.avg(TEN_POINT_RATING).filter(_SCORE != 0), 0)
_BEST_RATING_FIRST = case((func.sum(_SCORE) > 0, _MEAN_RATING), else_=-1).desc()

_USER_IDS: BindParameter[UUID] = bindparam("user_ids", expanding=True)
_FRIEND_NAMES = select(User.id, func.split_part(User.display_name, " ", 1)).where(
    col(User.id).in_(_USER_IDS), col(User.id).in_(select_friend_ids(VIEWER_ID))
)
_SCORED_SAVES = (
    select(SavedPlace, Place, _SCORE)
    .join(Place)
    .where(
        col(SavedPlace.user_id).in_(_USER_IDS), col(SavedPlace.place_id).in_(bindparam("place_ids"))
    )
)


async def recommend_places(
    session: Session, viewer: User, query: RecommendationQuery
) -> RecommendationCollection:
    names = await _get_friend_names(session, viewer, set(query.friend_ids))
    names[viewer.id] = viewer.display_name
    await disable_plan_reuse(session)
    place_ids = await _rank_places(session, list(names), query, is_by_rating=False)
    items = await _explain_places(session, viewer, names, place_ids)
    has_overlap = any(len(item.supporter_ids) >= MIN_OVERLAP_COUNT for item in items)
    if items and not has_overlap:
        place_ids = await _rank_places(session, list(names), query, is_by_rating=True)
        items = await _explain_places(session, viewer, names, place_ids)
    return RecommendationCollection(items=items, has_overlap=has_overlap)


async def _get_friend_names(session: Session, viewer: User, ids: set[UUID]) -> dict[UUID, str]:
    """First names by user id. Raises unless every id is a friend's."""
    result = await session.exec(_FRIEND_NAMES, params={"viewer_id": viewer.id, "user_ids": [*ids]})
    names = dict(result.all())
    if len(names) != len(ids):
        raise NotFoundError("user_not_found", "Someone in this group isn’t your friend.")
    return names


async def _rank_places(
    session: Session, member_ids: list[UUID], query: RecommendationQuery, *, is_by_rating: bool
) -> Sequence[UUID]:
    """The best open places in the area that someone supports, the nearer first among equals."""
    bounds = get_circle_bounds(Position(query.lat, query.lng), query.radius_m)
    statement = (
        select(Place.id)
        .join(SavedPlace)
        .where(
            col(SavedPlace.user_id).in_(member_ids),
            not_(col(Place.is_closed)),
            is_within_bounds(bounds),
        )
        .group_by(col(Place.id))
        .having(func.max(_SCORE) > 0, query.radius_m >= _DISTANCE_M)
        .order_by(_BEST_RATING_FIRST if is_by_rating else _BEST_SCORE_FIRST, _DISTANCE_M)
        .limit(MAX_RECOMMENDATION_COUNT)
    )
    if query.category:
        statement = statement.where(Place.category == query.category)
    return (await session.exec(statement, params={"lat": query.lat, "lng": query.lng})).all()


async def _explain_places(
    session: Session, viewer: User, names: dict[UUID, str], place_ids: Sequence[UUID]
) -> list[Recommendation]:
    saves = await session.exec(_SCORED_SAVES, params={"user_ids": [*names], "place_ids": place_ids})
    places_by_id: dict[UUID, Place] = {}
    opinions_by_place_id: dict[UUID, list[Opinion]] = defaultdict(list)
    for save, place, score in saves:
        places_by_id[place.id] = place
        opinions_by_place_id[save.place_id].append(
            Opinion(
                user_id=save.user_id,
                name=names[save.user_id],
                is_viewer=save.user_id == viewer.id,
                status=save.status,
                rating=save.current_rating,
                rating_scale=save.rating_scale,
                score=score,
            )
        )
    return [
        _create_recommendation(places_by_id[place_id], opinions_by_place_id[place_id], len(names))
        for place_id in place_ids
        # Its saves may have been removed since it was ranked.
        if place_id in places_by_id
    ]


def _create_recommendation(
    place: Place, opinions: list[Opinion], group_size: int
) -> Recommendation:
    reason, reason_kind = describe_opinions(opinions, group_size)
    return Recommendation(
        place=PlaceResponse.model_validate(place),
        reason=reason,
        reason_kind=reason_kind,
        supporter_ids=[opinion.user_id for opinion in opinions if opinion.score > 0],
    )
