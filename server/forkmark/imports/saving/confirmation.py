"""Saves the rows that the user confirmed. Expects the user's and the import's rows to be locked.

It writes in bulk, and so records no feed activity and no replaced text.
"""

from collections.abc import Sequence

from sqlmodel import col, not_, select

from forkmark.clock import get_current_time
from forkmark.database import Session
from forkmark.errors import ConflictError, ForbiddenError, InvalidInputError
from forkmark.imports.models import Import, ImportRow, ImportStatus
from forkmark.imports.records import SourceCollections
from forkmark.imports.saving.lists import ListWriter
from forkmark.imports.saving.places import resolve_places
from forkmark.imports.saving.saves import SaveWriter
from forkmark.imports.saving.tags import TagWriter
from forkmark.imports.schemas import ImportResult, RowDecision
from forkmark.saved_places.service import count_saved_places, mark_saved_places_changed
from forkmark.users.models import User

# Small enough that one batch blocks the event loop only briefly.
BATCH_SIZE = 200


async def confirm_rows(
    session: Session, user: User, job: Import, decisions: Sequence[RowDecision]
) -> ImportResult:
    if job.status != ImportStatus.READY:
        raise ConflictError("import_not_ready", "This import isn’t ready to be saved.")
    chosen_place_ids = {decision.index: decision.place_id for decision in decisions}
    indexes = sorted(chosen_place_ids)
    if indexes and indexes[-1] >= job.row_count:
        raise InvalidInputError("invalid_input", "That row isn’t part of this import.")

    collections = SourceCollections.model_validate(job.collections)
    tags = await TagWriter.load(session, user, collections.tags)
    saves = SaveWriter(session, user, tags)
    lists = ListWriter(session, user, collections.lists)
    for start in range(0, len(indexes), BATCH_SIZE):
        rows = await _read_unconfirmed_rows(session, job, indexes[start : start + BATCH_SIZE])
        resolved_rows = await resolve_places(session, user, rows, chosen_place_ids)
        await saves.write_rows(resolved_rows)
        await _enforce_save_limit(session, user, saves.saved_place_count)
        lists.collect_items(resolved_rows)
        for row in rows:
            row.is_confirmed = True
        job.confirmed_row_count += len(rows)
    await lists.write_lists(tags.resolve_exported_ids())

    job.updated_at = get_current_time()
    mark_saved_places_changed(session, user)
    return ImportResult(
        saved_place_count=saves.saved_place_count,
        visit_count=saves.visit_count,
        list_count=lists.list_count,
        tag_count=tags.tag_count,
        remaining_row_count=job.row_count - job.confirmed_row_count,
        notices=[*saves.list_notices(), *lists.notices],
    )


async def _read_unconfirmed_rows(
    session: Session, job: Import, indexes: Sequence[int]
) -> Sequence[ImportRow]:
    query = select(ImportRow).where(
        ImportRow.import_id == job.id,
        col(ImportRow.index).in_(indexes),
        not_(ImportRow.is_confirmed),
    )
    return (await session.exec(query.order_by(col(ImportRow.index)))).all()


async def _enforce_save_limit(session: Session, user: User, added_count: int) -> None:
    """Runs after the inserts, which the error rolls back."""
    limit = user.saved_place_limit
    if limit is not None and added_count and await count_saved_places(session, user) > limit:
        raise ForbiddenError(
            "save_limit_reached", f"These don’t all fit in your {limit} free places. Pick fewer."
        )
