"""Finds the words of place names that are one typo away from a query's words."""

from collections.abc import Iterable
from itertools import chain
from string import ascii_lowercase

from sqlalchemy import text

from forkmark.database import Session

# A shorter word is one edit away from too many others for a correction to mean anything.
MIN_WORD_LENGTH = 4
MAX_WORD_LENGTH = 30
MAX_CORRECTED_WORD_COUNT = 4

_ALPHABETS = (ascii_lowercase, "абвгдежзиклмнопрстуфхцчшщъыьэюяієґ", "αβγδεζηθικλμνξοπρστυφχψω")

# The subquery hides the array's length, for which the planner would choose a far slower scan.
_KNOWN_WORDS = text("""
    SELECT word FROM search_words WHERE word = ANY(ARRAY(SELECT string_to_table(:words, ' ')))
""")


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


async def _find_known_words(session: Session, words: Iterable[str]) -> set[str]:
    connection = await session.connection()
    return set(await connection.scalars(_KNOWN_WORDS, {"words": " ".join(words)}))


async def find_corrections(session: Session, words: Iterable[str]) -> dict[str, list[str]]:
    """Corrections of the words that no name contains or, if there are none, of every word."""
    candidate_words = list(filter(is_correctable, words))
    if len(candidate_words) > 1:
        known_words = await _find_known_words(session, candidate_words)
        candidate_words = [
            word for word in candidate_words if word not in known_words
        ] or candidate_words
    edits_by_word = {
        word: list_single_edits(word) for word in candidate_words[:MAX_CORRECTED_WORD_COUNT]
    }
    if not edits_by_word:
        return {}
    known_edits = await _find_known_words(session, chain(*edits_by_word.values()))
    corrections = {word: sorted(edits & known_edits) for word, edits in edits_by_word.items()}
    return {word: spellings for word, spellings in corrections.items() if spellings}
