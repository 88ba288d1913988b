"""Adds imported text to a saved place without replacing or repeating what it has."""

from forkmark.saved_places.models import SavedPlace
from forkmark.schemas import MAX_NOTE_LENGTH

NOTE_FIRST = ("note", "source_note")
SOURCE_NOTE_FIRST = ("source_note", "note")


def split_text(text: str | None) -> list[str]:
    """Parts that each fit in a note, and that give `text` when joined."""
    parts = []
    while text and len(text) > MAX_NOTE_LENGTH:
        end = text.rfind(" ", MAX_NOTE_LENGTH // 2, MAX_NOTE_LENGTH) + 1 or MAX_NOTE_LENGTH
        parts.append(text[:end])
        text = text[end:]
    return [*parts, text] if text else parts


def append_text(saved_place: SavedPlace, text: str | None, fields: tuple[str, ...]) -> bool:
    """Continue in the next of `fields` when one is full. False if some of `text` did not fit."""
    earlier_texts = {field: getattr(saved_place, field) or "" for field in fields}
    for part in split_text(text):
        for field in fields:
            if part in earlier_texts[field]:
                break
            joined_text = "\n\n".join(filter(None, [getattr(saved_place, field), part]))
            if len(joined_text) <= MAX_NOTE_LENGTH:
                setattr(saved_place, field, joined_text)
                break
        else:
            return False
    return True
