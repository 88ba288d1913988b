"""Reads the feed. Nothing is copied to friends on write, so visibility is always current."""

from uuid import UUID

from sqlalchemy import BindParameter, Subquery, true
from sqlalchemy.orm import aliased
from sqlmodel import Text, case, cast, col, or_, select

from forkmark.activity.models import Activity, ActivityType
from forkmark.activity.schemas import ActivityPage, ActivityResponse
from forkmark.database import Session
from forkmark.friends.visibility import VIEWER_ID, select_friend_ids
from forkmark.lists.models import ListVisibility, PlaceList
from forkmark.lists.previews import OPTIONAL_LIST_PREVIEW
from forkmark.pagination import FETCH_COUNT, PageQuery, is_after_cursor
from forkmark.places.models import Place
from forkmark.places.schemas import PlaceResponse
from forkmark.saved_places.models import SavedPlace, Visit
from forkmark.sync.snapshots import build_json_object
from forkmark.users.models import User
from forkmark.users.schemas import UserSummary

_NEWEST_FIRST = (col(Activity.created_at).desc(), col(Activity.id).desc())

_DOCUMENT = build_json_object(
    ActivityResponse,
    Activity,
    actor=build_json_object(UserSummary, User),
    place=case((col(Place.id).is_not(None), build_json_object(PlaceResponse, Place))),
    status=col(SavedPlace.status),
    rating=col(Visit.rating),
    rating_scale=col(Visit.rating_scale),
    list=OPTIONAL_LIST_PREVIEW,
)
_DOCUMENTS = (
    select(cast(_DOCUMENT, Text))
    .select_from(Activity)
    .join(User, col(User.id) == Activity.actor_id)
    .outerjoin(SavedPlace, col(SavedPlace.id) == Activity.saved_place_id)
    .outerjoin(Place, col(Place.id) == SavedPlace.place_id)
    .outerjoin(Visit, col(Visit.id) == Activity.visit_id)
    .outerjoin(PlaceList, col(PlaceList.id) == Activity.list_id)
    .order_by(*_NEWEST_FIRST)
)

# Reads `list_id` through an alias, so that other types of activity need only the actor's index.
_LIST_ACTIVITY = aliased(Activity)
_LIST_VISIBILITY = (
    select(PlaceList.visibility)
    .join(_LIST_ACTIVITY, col(_LIST_ACTIVITY.list_id) == PlaceList.id)
    .where(_LIST_ACTIVITY.id == Activity.id)
    .correlate(Activity)
    .scalar_subquery()
)
_IS_VISIBLE_TO_FRIENDS = or_(
    Activity.type != ActivityType.LIST_CREATED, _LIST_VISIBILITY != ListVisibility.PRIVATE
)


def _select_newest_activities(
    actors: Subquery, row_count_per_actor: int | BindParameter[int]
) -> Subquery:
    """The newest visible activities after the cursor, of the users in `actors`' first column."""
    own_rows = (
        select(Activity.id, Activity.actor_id, Activity.created_at)
        .where(
            Activity.actor_id == actors.c[0],
            _IS_VISIBLE_TO_FRIENDS,
            is_after_cursor(col(Activity.created_at), col(Activity.id)),
        )
        .order_by(*_NEWEST_FIRST)
        .limit(row_count_per_actor)
        .lateral()
    )
    return (
        select(own_rows.c.actor_id, own_rows.c.id)
        .select_from(actors.join(own_rows, true()))
        .order_by(own_rows.c.created_at.desc(), own_rows.c.id.desc())
        .limit(FETCH_COUNT)
        .subquery()
    )


# A page of N rows can only come from the N friends whose latest rows are newest. Finding those
# friends first reads one index entry per friend, instead of N.
_LATEST = _select_newest_activities(select_friend_ids(VIEWER_ID).subquery(), row_count_per_actor=1)
_ENTRIES = _select_newest_activities(_LATEST, row_count_per_actor=FETCH_COUNT)
_PAGE = _DOCUMENTS.join(_ENTRIES, _ENTRIES.c.id == Activity.id)


async def read_feed_page(session: Session, viewer_id: UUID, page: PageQuery) -> ActivityPage:
    documents = await session.exec(_PAGE, params={"viewer_id": viewer_id, **page.to_params()})
    return ActivityPage.from_items([*map(ActivityResponse.model_validate_json, documents)], page)
