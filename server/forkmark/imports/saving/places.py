"""Gives each confirmed row its place, and creates those that become the user's own."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import func, select

from forkmark.clock import get_current_time
from forkmark.conditions import is_any_of
from forkmark.database import Session
from forkmark.errors import NotFoundError
from forkmark.imports.models import ImportLink, ImportRow
from forkmark.imports.queries import read_links
from forkmark.imports.records import SourceRow
from forkmark.places.models import USER_PROVIDER_PREFIX, Place
from forkmark.places.visibility import is_place_visible_to
from forkmark.users.models import User

PLACE_FIELDS = {
    *("name", "category", "website", "phone"),
    *("address", "city", "country_code", "lat", "lng"),
}


class ResolvedRow(NamedTuple):
    row_index: int
    place_id: UUID
    source: SourceRow


async def resolve_places(
    session: Session,
    user: User,
    rows: Sequence[ImportRow],
    chosen_place_ids: Mapping[int, UUID | None],
) -> list[ResolvedRow]:
    await _require_visible_places(session, user, {chosen_place_ids[row.index] for row in rows})
    links = await read_links(session, user.id, (row.source_key for row in rows))
    # Reused for a row without a choice, instead of creating its place a second time.
    known_ids = {
        key: link.place_id for key, link in links.items() if link.is_saved or link.is_own_place
    }
    resolved_rows, linked_ids = [], {}
    for row in rows:
        source = SourceRow.model_validate_json(row.document)
        place_id = chosen_place_ids[row.index] or known_ids.get(row.source_key)
        if place_id is None:
            place_id = known_ids[row.source_key] = _add_own_place(session, user, source)
        linked_ids[row.source_key] = place_id
        resolved_rows.append(ResolvedRow(row.index, place_id, source))
    await session.flush()
    await _write_links(session, user, linked_ids)
    return resolved_rows


async def _require_visible_places(session: Session, user: User, choices: set[UUID | None]) -> None:
    place_ids = list(filter(None, choices))
    query = select(func.count()).where(is_any_of(Place.id, place_ids), is_place_visible_to(user.id))
    if (await session.exec(query)).one() != len(place_ids):
        raise NotFoundError("place_not_found", "We couldn’t find one of the chosen places.")


def _add_own_place(session: Session, user: User, source: SourceRow) -> UUID:
    place_id = uuid4()
    place = Place(
        **source.model_dump(include=PLACE_FIELDS),
        id=place_id,
        provider_id=f"{USER_PROVIDER_PREFIX}{place_id}",
        is_user_created=True,
        created_by=user.id,
        updated_at=get_current_time(),
    )
    session.add(place)
    return place_id


async def _write_links(session: Session, user: User, place_ids: Mapping[UUID, UUID]) -> None:
    if place_ids:
        statement = insert(ImportLink).values(user_id=user.id)
        await session.exec(
            statement.on_conflict_do_update(
                index_elements=["user_id", "source_key"],
                set_={"place_id": statement.excluded.place_id},
            ),
            params=[{"source_key": key, "place_id": value} for key, value in place_ids.items()],
        )
