"""Keeps the losing text of a conflict, in the winning write's own transaction.

The response to that write can be lost, so the text is stored instead of returned.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Text, cast, col, delete, func, select

from forkmark.database import Session
from forkmark.errors import NotFoundError
from forkmark.replaced_texts.models import IS_IMPORTED_TEXT, ReplacedText, TextField
from forkmark.replaced_texts.schemas import ReplacedTextResponse, TextPatch
from forkmark.saved_places.models import SavedPlace, Visit
from forkmark.sync.snapshots import build_json_object

_DOCUMENT = build_json_object(
    ReplacedTextResponse, ReplacedText, place_id=col(SavedPlace.place_id).label("place_id")
)
_OLDEST_FIRST = (col(ReplacedText.created_at), col(ReplacedText.id))

# An array of the imported texts of the enclosing query's `SavedPlace`.
IMPORTED_TEXTS = func.array(
    select(ReplacedText.text)
    .where(ReplacedText.saved_place_id == SavedPlace.id, IS_IMPORTED_TEXT)
    .order_by(*_OLDEST_FIRST)
    .scalar_subquery()
)


def keep_losing_text(
    session: Session,
    record: SavedPlace | Visit,
    field: TextField,
    losing_text: str | None,
    winning_text: str | None,
) -> None:
    """Store `losing_text`, unless it is blank or equals `winning_text`."""
    if losing_text and _strip_text(losing_text) not in ("", _strip_text(winning_text)):
        saved_place_id, visit_id = (
            (record.saved_place_id, record.id) if isinstance(record, Visit) else (record.id, None)
        )
        session.add(
            ReplacedText(
                saved_place_id=saved_place_id, visit_id=visit_id, field=field, text=losing_text
            )
        )


def keep_unseen_texts(session: Session, record: SavedPlace | Visit, patch: TextPatch) -> None:
    """Store each text that `patch` is about to replace although its device never had it."""
    for name in patch.base_texts.model_fields_set & patch.model_fields_set:
        stored_text = getattr(record, name)
        if _strip_text(stored_text) != _strip_text(getattr(patch.base_texts, name)):
            keep_losing_text(session, record, TextField(name), stored_text, getattr(patch, name))


async def read_replaced_text_documents(session: Session, user_id: UUID) -> Sequence[str]:
    query = (
        select(cast(_DOCUMENT, Text))
        .select_from(ReplacedText)
        .join(SavedPlace)
        .where(SavedPlace.user_id == user_id)
        .order_by(*_OLDEST_FIRST)
    )
    return (await session.exec(query)).all()


async def dismiss_replaced_text(session: Session, user_id: UUID, replaced_text_id: UUID) -> None:
    result = await session.exec(
        delete(ReplacedText).where(
            col(ReplacedText.id) == replaced_text_id,
            col(ReplacedText.saved_place_id) == SavedPlace.id,
            col(SavedPlace.user_id) == user_id,
        )
    )
    if result.rowcount == 0:
        raise NotFoundError("replaced_text_not_found", "This text was already discarded.")


def _strip_text(text: str | None) -> str:
    return (text or "").strip()
