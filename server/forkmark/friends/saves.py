"""Reads friends' saves, as JSON documents that hold only `SharedSaveFields`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import Text, cast, col, func, select

from forkmark.conditions import is_any_of
from forkmark.database import Session
from forkmark.friends.schemas import (
    FriendContext,
    FriendPlace,
    FriendRating,
    FriendSavedPlace,
    MapBounds,
)
from forkmark.friends.visibility import list_friend_ids, select_friend_ids
from forkmark.places.areas import disable_plan_reuse, is_within_bounds
from forkmark.places.geo import Bounds
from forkmark.places.models import Place
from forkmark.places.schemas import PlaceResponse
from forkmark.saved_places.models import SavedPlace, SavedPlaceStatus, Visit
from forkmark.saved_places.ratings import TEN_POINT_RATING
from forkmark.sync.snapshots import build_json_object
from forkmark.users.models import User
from forkmark.users.schemas import UserSummary

MAX_MAP_PLACE_COUNT = 200

_LAST_VISITED_ON = (
    select(func.max(Visit.visited_on))
    .where(Visit.saved_place_id == SavedPlace.id)
    .scalar_subquery()
)
_PLACE = build_json_object(PlaceResponse, Place)
_FRIEND_RATING = build_json_object(
    FriendRating,
    SavedPlace,
    user=build_json_object(UserSummary, User),
    last_visited_on=_LAST_VISITED_ON,
)
_IS_VISITED = col(SavedPlace.status) == SavedPlaceStatus.VISITED
_BEST_SAVE_FIRST = (
    TEN_POINT_RATING.desc().nulls_last(),
    _IS_VISITED.desc(),
    col(SavedPlace.created_at).desc(),
)


async def read_friend_saved_places(session: Session, friend: User) -> Sequence[str]:
    document = build_json_object(
        FriendSavedPlace, SavedPlace, place=_PLACE, last_visited_on=_LAST_VISITED_ON
    )
    result = await session.exec(
        select(cast(document, Text))
        .select_from(SavedPlace)
        .join(Place)
        .where(SavedPlace.user_id == friend.id)
        .order_by(col(SavedPlace.created_at).desc())
    )
    return result.all()


async def read_friend_ratings(session: Session, viewer_id: UUID, place_id: UUID) -> Sequence[str]:
    result = await session.exec(
        select(cast(_FRIEND_RATING, Text))
        .select_from(SavedPlace)
        .join(User)
        .where(SavedPlace.place_id == place_id, _is_saved_by_friend_of(viewer_id))
        .order_by(*_BEST_SAVE_FIRST)
    )
    return result.all()


async def read_place_contexts(
    session: Session, viewer_id: UUID, place_ids: Sequence[UUID]
) -> Sequence[str]:
    summaries = _select_summaries(
        _is_saved_by_friend_of(viewer_id), col(SavedPlace.place_id).in_(place_ids)
    )
    return await _read_contexts(session, FriendContext, summaries.subquery())


async def read_map_places(session: Session, viewer_id: UUID, bounds: MapBounds) -> Sequence[str]:
    """The places within `bounds` that the most friends have saved."""
    # As values, from which the planner can tell how many saves these friends have.
    friend_ids = await list_friend_ids(session, viewer_id)
    await disable_plan_reuse(session)
    places_within_bounds = select(Place.id).where(is_within_bounds(Bounds(**dict(bounds))))
    summaries = (
        _select_summaries(
            is_any_of(SavedPlace.user_id, friend_ids),
            col(SavedPlace.place_id).in_(places_within_bounds),
        )
        .order_by(func.count().desc(), col(SavedPlace.place_id))
        .limit(MAX_MAP_PLACE_COUNT)
    )
    return await _read_contexts(session, FriendPlace, summaries.subquery())


def _is_saved_by_friend_of(viewer_id: UUID) -> ColumnElement[bool]:
    return col(SavedPlace.user_id).in_(select_friend_ids(viewer_id))


def _select_summaries(*conditions: ColumnElement[bool]) -> Select[UUID, int, int]:
    """Per place, among the saves that match `conditions`: the counts and the best save's id."""
    ordered_ids = func.array_agg(aggregate_order_by(col(SavedPlace.id), *_BEST_SAVE_FIRST))
    return (
        select(
            ordered_ids[1].label("top_id"),
            func.count().filter(_IS_VISITED).label("visited_count"),
            func.count().filter(~_IS_VISITED).label("wishlist_count"),
        )
        .where(*conditions)
        .group_by(col(SavedPlace.place_id))
    )


async def _read_contexts(
    session: Session, schema: type[FriendContext], summaries: Subquery
) -> Sequence[str]:
    document = build_json_object(
        schema,
        SavedPlace,
        visited_count=summaries.c.visited_count,
        wishlist_count=summaries.c.wishlist_count,
        top_rating=_FRIEND_RATING,
        place=_PLACE,
    )
    result = await session.exec(
        select(cast(document, Text))
        .select_from(SavedPlace)
        .join(summaries, summaries.c.top_id == SavedPlace.id)
        .join(User, col(User.id) == SavedPlace.user_id)
        .join(Place, col(Place.id) == SavedPlace.place_id)
    )
    return result.all()
