"""Adds imported text to saved places without replacing or repeating what they have."""

import re
from collections import defaultdict
from collections.abc import Iterable
from typing import Self
from uuid import UUID

from sqlmodel import col, select

from forkmark.conditions import is_any_of
from forkmark.database import Session
from forkmark.errors import InvalidInputError
from forkmark.imports.limits import MAX_IMPORTED_TEXT_LENGTH
from forkmark.imports.parsing.errors import quote_value
from forkmark.replaced_texts.models import IS_IMPORTED_TEXT, ReplacedText, TextField
from forkmark.saved_places.models import SavedPlace
from forkmark.schemas import MAX_NOTE_LENGTH


def split_text(text: str | None) -> list[str]:
    """Parts that each fit in a note, and that give `text` when joined."""
    if not text:
        return []
    parts, start = [], 0
    while len(text) - start > MAX_NOTE_LENGTH:
        limit = start + MAX_NOTE_LENGTH
        end = text.rfind(" ", limit - MAX_NOTE_LENGTH // 2, limit) + 1 or limit
        parts.append(text[start:end])
        start = end
    return [*parts, text[start:]]


def contains_text(stored_text: str | None, text: str) -> bool:
    """Compares whole words, so that "steak" does not contain "tea", and ignores the spacing."""
    stored_text, text = (" ".join(value.split()) for value in (stored_text or "", text))
    if text not in stored_text:
        return False
    # re.ASCII, because other scripts may have no spaces between words.
    pattern = rf"(?<!\w){re.escape(text)}(?!\w)"
    return text in ("", stored_text) or re.search(pattern, stored_text, re.ASCII) is not None


def append_to_field(record: object, field: str, text: str) -> bool:
    """Add `text` as a paragraph. False, with `record` unchanged, if it does not fit."""
    joined_text = "\n\n".join(filter(None, [getattr(record, field), text]))
    if len(joined_text) > MAX_NOTE_LENGTH:
        return False
    setattr(record, field, joined_text)
    return True


class NoteWriter:
    """Fills the notes of a batch of saved places. The overflow becomes their imported text."""

    def __init__(self, stored_texts: Iterable[ReplacedText]) -> None:
        self._imported_texts: defaultdict[UUID, list[str]] = defaultdict(list)
        for stored in stored_texts:
            self._imported_texts[stored.saved_place_id].append(stored.text)
        # The caller adds these to the session once their saved places are flushed.
        self.new_imported_texts: list[ReplacedText] = []

    @classmethod
    async def load(cls, session: Session, saved_place_ids: Iterable[UUID]) -> Self:
        query = select(ReplacedText).where(
            IS_IMPORTED_TEXT, is_any_of(ReplacedText.saved_place_id, saved_place_ids)
        )
        return cls(await session.exec(query.order_by(col(ReplacedText.created_at))))

    def append_text(
        self,
        saved_place: SavedPlace,
        place_name: str,
        text: str | None,
        field: TextField = TextField.NOTE,
    ) -> None:
        """Fill `field`, and continue in the imported text."""
        parts = split_text(text)
        stored_text = getattr(saved_place, field)
        while parts and (
            contains_text(stored_text, parts[0])
            or append_to_field(saved_place, field.value, parts[0])
        ):
            del parts[0]
        # The source note counts because earlier versions continued a full note there.
        overflow_texts = [saved_place.source_note, *self._imported_texts[saved_place.id]]
        while parts and any(contains_text(overflow, parts[0]) for overflow in overflow_texts):
            del parts[0]
        if parts:
            self.add_imported_text(saved_place, place_name, "".join(parts))

    def add_imported_text(self, saved_place: SavedPlace, place_name: str, text: str) -> None:
        texts = self._imported_texts[saved_place.id]
        if contains_text("\n\n".join(texts), text):
            return
        texts.append(text)
        if sum(map(len, texts)) > MAX_IMPORTED_TEXT_LENGTH:
            raise InvalidInputError(
                "text_too_long",
                f"{quote_value(place_name)} has more than {MAX_IMPORTED_TEXT_LENGTH:,} characters "
                "of text, which is the limit. Nothing was saved. Untick it to save the others.",
            )
        self.new_imported_texts.append(
            ReplacedText(saved_place_id=saved_place.id, field=TextField.IMPORTED_TEXT, text=text)
        )
