"""Finds the words of place names that are one typo away from a query's words."""

from collections.abc import Iterable
from string import ascii_lowercase

from sqlalchemy import text

from forkmark.database import Session

# A shorter word is one edit away from too many others for a correction to mean anything.
MIN_WORD_LENGTH = 4
MAX_WORD_LENGTH = 30
MAX_CORRECTED_WORD_COUNT = 6

_ALPHABETS = (ascii_lowercase, "абвгдежзиклмнопрстуфхцчшщъыьэюяієґ", "αβγδεζηθικλμνξοπρστυφχψω")

_KNOWN_WORDS = text("SELECT word FROM search_words WHERE word = ANY(:words)")


def is_correctable(word: str) -> bool:
    return MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH and _find_alphabet(word) != ""


def _find_alphabet(word: str) -> str:
    return next((alphabet for alphabet in _ALPHABETS if word[0] in alphabet), "")


def list_single_edits(word: str) -> set[str]:
    """Every string that differs from `word` by one deletion, swap, replacement or insertion."""
    alphabet = _find_alphabet(word)
    edits = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        edits.update(head + letter + tail[1:] for letter in alphabet)
        edits.update(head + letter + tail for letter in alphabet)
    return edits - {word}


async def find_corrections(session: Session, words: Iterable[str]) -> dict[str, list[str]]:
    correctable_words = list(filter(is_correctable, words))[:MAX_CORRECTED_WORD_COUNT]
    edits_by_word = {word: list_single_edits(word) for word in correctable_words}
    if not edits_by_word:
        return {}
    connection = await session.connection()
    all_edits = [edit for edits in edits_by_word.values() for edit in edits]
    known_words = set(await connection.scalars(_KNOWN_WORDS, {"words": all_edits}))
    corrections = {word: sorted(edits & known_words) for word, edits in edits_by_word.items()}
    return {word: spellings for word, spellings in corrections.items() if spellings}
