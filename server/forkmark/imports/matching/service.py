"""Matches a batch of an import's rows against the places."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import cast, col, select

from forkmark.database import Session
from forkmark.imports.matching.candidates import find_candidates
from forkmark.imports.matching.rules import Outcome, choose_match
from forkmark.imports.models import ImportRow
from forkmark.imports.records import SourceRow
from forkmark.places.cities import MAX_TERM_LENGTH, create_city_term, find_city_at
from forkmark.places.city_naming import CityEntry
from forkmark.places.geo import Position
from forkmark.places.models import City, Place
from forkmark.places.visibility import is_place_visible_to


class RowMatcher:
    """Caches the cities that it looks up, so use one instance for all batches of an import."""

    def __init__(self, user_id: UUID) -> None:
        self._user_id = user_id
        self._city_names: dict[str, list[str]] = {}
        self._cities_by_position: dict[Position, CityEntry | None] = {}

    async def match_rows(self, session: Session, import_rows: Sequence[ImportRow]) -> None:
        rows = [SourceRow.model_validate_json(import_row.document) for import_row in import_rows]
        for row in rows:
            if row.city not in self._city_names:
                self._city_names[row.city] = await _find_city_names(session, row.city)
        exported_ids = await self._find_exported_places(session, rows)
        candidates = await find_candidates(session, self._user_id, rows, self._city_names)
        for import_row, row, row_candidates in zip(import_rows, rows, candidates, strict=True):
            exported_id = exported_ids.get(row.provider_id or "")
            if exported_id or row.is_user_created:
                outcome = Outcome(exported_id, [])
            else:
                outcome = choose_match(row, row_candidates, self._city_names[row.city])
            import_row.place_id, import_row.candidate_ids = outcome
            if outcome.place_id is None and row.exported_place_id is None:
                await self._assign_city_name(session, row)
                import_row.document = row.model_dump_json(exclude_defaults=True)

    async def _find_exported_places(
        self, session: Session, rows: Sequence[SourceRow]
    ) -> dict[str, UUID]:
        """The places of a Forkmark export that exist here and that the user may see."""
        provider_ids = [row.provider_id for row in rows if row.provider_id]
        query = select(Place.provider_id, Place.id).where(
            col(Place.provider_id).in_(provider_ids), is_place_visible_to(self._user_id)
        )
        return dict((await session.exec(query)).all()) if provider_ids else {}

    async def _assign_city_name(self, session: Session, row: SourceRow) -> None:
        """Set `row.city` to its GeoNames name, in case the row becomes a user-created place."""
        if row.position:
            area = Position(round(row.position.lat, 2), round(row.position.lng, 2))
            if area not in self._cities_by_position:
                self._cities_by_position[area] = await find_city_at(session, area)
            if city := self._cities_by_position[area]:
                row.city, row.country_code = city.name, city.country_code
        elif city_names := self._city_names[row.city]:
            row.city = city_names[0]


async def _find_city_names(session: Session, name: str) -> list[str]:
    """GeoNames' name for the most populous city with `name` in any language, if there is one."""
    term = create_city_term(name)[:MAX_TERM_LENGTH]
    if not term:
        return []
    query = (
        select(City.name)
        .where(col(City.search_terms).bool_op("@@")(cast(term, TSQUERY)))
        .order_by(col(City.population).desc())
        .limit(1)
    )
    return list(await session.exec(query))
