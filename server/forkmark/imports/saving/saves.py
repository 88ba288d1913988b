"""Creates saved places and visits. A place that is already saved gains only what it lacks."""

import math
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from itertools import chain
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from forkmark.clock import get_current_time
from forkmark.conditions import is_any_of
from forkmark.database import Session
from forkmark.imports.parsing.rows import join_paragraphs
from forkmark.imports.records import SourceRow, SourceVisit
from forkmark.imports.saving.notes import NoteWriter, contains_text, split_text
from forkmark.imports.saving.places import ResolvedRow
from forkmark.imports.saving.tags import TagWriter
from forkmark.replaced_texts.models import TextField
from forkmark.saved_places.models import RatingScale, SavedPlace, SavedPlaceStatus, Visit
from forkmark.saved_places.ratings import update_current_ratings
from forkmark.tags.models import SavedPlaceTag
from forkmark.users.models import Tier, User

# One saved place's visits, so that a source visit is compared only with those of its date.
VisitsByDate = defaultdict[date, list[Visit]]


class SaveWriter:
    def __init__(self, session: Session, user: User, tags: TagWriter) -> None:
        self._session = session
        self._user = user
        self._tags = tags
        self._now = get_current_time()
        self._notes = NoteWriter([])
        self._has_imported_texts = False
        self._has_tags_in_notes = False
        self._has_converted_ratings = False
        self.saved_place_count = 0
        self.visit_count = 0

    async def write_rows(self, rows: Sequence[ResolvedRow]) -> None:
        rows = [row for row in rows if row.source.status]
        saved_places = await self._read_saved_places([row.place_id for row in rows])
        saved_place_ids = [saved_place.id for saved_place in saved_places.values()]
        visits = await self._read_visits(saved_place_ids)
        self._notes = await NoteWriter.load(self._session, saved_place_ids)
        stored_texts = {key: (save.note, save.source_note) for key, save in saved_places.items()}
        new_visits, assignments = [], []
        for row in rows:
            if row.place_id not in saved_places:
                saved_places[row.place_id] = self._add_saved_place(row)
            saved_place = saved_places[row.place_id]
            self._write_texts(saved_place, row.source)
            new_visits += self._merge_visits(saved_place, row.source, visits[saved_place.id])
            assignments += self._list_tag_assignments(saved_place, row.source)
        for place_id, texts in stored_texts.items():
            if (saved_places[place_id].note, saved_places[place_id].source_note) != texts:
                saved_places[place_id].updated_at = self._now
        await self._session.flush()
        self._session.add_all([*new_visits, *self._notes.new_imported_texts])
        self._has_imported_texts |= bool(self._notes.new_imported_texts)
        await update_current_ratings(self._session, saved_places.values())
        self.visit_count += len(new_visits)
        if assignments:
            statement = insert(SavedPlaceTag).on_conflict_do_nothing()
            await self._session.exec(statement, params=assignments)

    def list_notices(self) -> list[str]:
        notices = []
        if self._has_tags_in_notes:
            is_pro = self._user.tier == Tier.PRO
            reason = "Some tags were over a limit" if is_pro else "Tags come with Pro"
            notices.append(f"{reason}, so we wrote them in each place’s note.")
        if self._has_converted_ratings:
            notices.append("Ratings out of 10 became stars. Each visit’s note has the original.")
        if self._has_imported_texts:
            notices.append("Text that is too long for a note continues on its place’s page.")
        return notices

    async def _read_saved_places(self, place_ids: Sequence[UUID]) -> dict[UUID, SavedPlace]:
        query = select(SavedPlace).where(
            SavedPlace.user_id == self._user.id, is_any_of(SavedPlace.place_id, place_ids)
        )
        return {save.place_id: save for save in await self._session.exec(query)}

    async def _read_visits(
        self, saved_place_ids: Sequence[UUID]
    ) -> defaultdict[UUID, VisitsByDate]:
        visits: defaultdict[UUID, VisitsByDate] = defaultdict(lambda: defaultdict(list))
        query = select(Visit).where(is_any_of(Visit.saved_place_id, saved_place_ids))
        for visit in await self._session.exec(query):
            visits[visit.saved_place_id][visit.visited_on].append(visit)
        return visits

    def _add_saved_place(self, row: ResolvedRow) -> SavedPlace:
        # Rows without a date keep the file's order when the newest is shown first.
        created_at = row.source.created_at or self._now - timedelta(milliseconds=row.row_index)
        saved_place = SavedPlace(
            user_id=self._user.id,
            place_id=row.place_id,
            status=row.source.status or SavedPlaceStatus.WISHLIST,
            created_at=created_at,
            updated_at=row.source.updated_at or self._now,
        )
        self._session.add(saved_place)
        self.saved_place_count += 1
        return saved_place

    def _write_texts(self, saved_place: SavedPlace, source: SourceRow) -> None:
        self._notes.append_text(saved_place, source.name, source.note)
        self._notes.append_text(saved_place, source.name, source.source_note, TextField.SOURCE_NOTE)
        self._notes.append_text(saved_place, source.name, source.extra_text)
        for text in source.imported_texts:
            self._notes.add_imported_text(saved_place, source.name, text)

    def _merge_visits(
        self, saved_place: SavedPlace, source: SourceRow, visits: VisitsByDate
    ) -> list[Visit]:
        """Add those of `source` to `visits`, the saved place's own, and return the new ones."""
        new_visits = []
        for source_visit in source.visits:
            if _has_visit(visits, source_visit):
                # Only the part that fits in a visit's note was compared.
                overflow = "".join(split_text(source_visit.note)[1:])
                self._notes.append_text(saved_place, source.name, overflow)
            else:
                new_visits.append(self._create_visit(saved_place, source, source_visit))
        # Ids break ties between visits of the same time, so they ascend in the file's order.
        visit_ids = sorted(uuid4() for _ in new_visits)
        for visit, visit_id in zip(new_visits, visit_ids, strict=True):
            visit.id = visit_id
            visits[visit.visited_on].append(visit)
        if source.status == SavedPlaceStatus.VISITED and (new_visits or not source.visits):
            saved_place.status = SavedPlaceStatus.VISITED
        return new_visits

    def _create_visit(self, saved_place: SavedPlace, row: SourceRow, source: SourceVisit) -> Visit:
        rating, scale, text = source.rating, source.rating_scale, source.note
        if scale == RatingScale.TEN and self._user.tier != Tier.PRO:
            text = join_paragraphs(text, f"Rated {rating}/10")
            rating, scale = _get_star_count(source), RatingScale.FIVE
            self._has_converted_ratings = True
        parts = split_text(text)
        self._notes.append_text(saved_place, row.name, "".join(parts[1:]))
        return Visit(
            saved_place_id=saved_place.id,
            visited_on=source.visited_on or saved_place.created_at.date(),
            rating=rating,
            rating_scale=scale,
            note=parts[0] if parts else None,
            created_at=source.created_at or get_current_time(),
            updated_at=source.updated_at or self._now,
        )

    def _list_tag_assignments(
        self, saved_place: SavedPlace, source: SourceRow
    ) -> list[dict[str, UUID]]:
        """The tags that the user cannot have go into the note."""
        tag_ids = {name: self._tags.get_or_create_id(name) for name in source.tag_names}
        if other_names := [name for name, tag_id in tag_ids.items() if tag_id is None]:
            self._notes.append_text(saved_place, source.name, f"Tags: {', '.join(other_names)}")
            self._has_tags_in_notes = True
        return [
            {"saved_place_id": saved_place.id, "tag_id": tag_id}
            for tag_id in filter(None, tag_ids.values())
        ]


def _has_visit(visits: VisitsByDate, source: SourceVisit) -> bool:
    """A source visit without a date may be any of `visits`."""
    date_groups = [visits[source.visited_on]] if source.visited_on else visits.values()
    return any(_is_same_visit(source, visit) for visit in chain.from_iterable(date_groups))


def _get_star_count(visit: SourceVisit | Visit) -> int | None:
    if visit.rating and visit.rating_scale == RatingScale.TEN:
        return math.ceil(visit.rating / 2)
    return visit.rating


def _is_same_visit(source: SourceVisit, visit: Visit) -> bool:
    """Whether `visit` has all that `source` says, also if it was imported on another tier."""
    if source.rating_scale == visit.rating_scale:
        has_rating = source.rating == visit.rating
    else:
        has_rating = _get_star_count(source) in (None, _get_star_count(visit))
    return has_rating and all(
        contains_text(visit.note, part) for part in split_text(source.note)[:1]
    )
