"""Reduces text to the form in which names and queries are compared."""

import re
import unicodedata

from anyascii import anyascii

# Scripts that are written without spaces: Thai and Lao, Myanmar, Khmer, kana, Han and Hangul.
UNSPACED_CHARACTERS = (
    "\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\uac00-\ud7af"
    "\U00020000-\U0003ffff"
)

_WORD = re.compile(f"[{UNSPACED_CHARACTERS}]+|[^ {UNSPACED_CHARACTERS}]+")
_UNSPACED_WORD = re.compile(f"[{UNSPACED_CHARACTERS}]")
# Replaced before NFKC, which turns ´ into a space and ™ into letters.
_APOSTROPHE = re.compile("['`´‘’ʻʼ′＇]")
_TRADEMARK = re.compile("[™℠]")
# Marks that writers of their script may leave out: Latin accents, Hebrew and Arabic vowel points,
# and variation selectors. Other marks, such as the voicing mark of ガ, distinguish words.
_OPTIONAL_MARK = re.compile("[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe00-\ufe0f]")


def _fold_character(character: str) -> str:
    if unicodedata.category(character)[0] not in "LMN":
        return " "
    if unicodedata.name(character, "").startswith("LATIN"):
        return "".join(filter(str.isalnum, anyascii(character))).casefold()
    unmarked = _OPTIONAL_MARK.sub("", unicodedata.normalize("NFD", character))
    return unicodedata.normalize("NFC", unmarked).casefold()


class _FoldingTable(dict[int, str]):
    """A table for `str.translate` that folds each character on first use."""

    def __missing__(self, code_point: int) -> str:
        self[code_point] = _fold_character(chr(code_point))
        return self[code_point]


_FOLDING_TABLE = _FoldingTable()


def _split_folded_words(text: str) -> list[str]:
    normalized = unicodedata.normalize("NFKC", _TRADEMARK.sub(" ", text))
    return _WORD.findall(normalized.translate(_FOLDING_TABLE))


def split_words(text: str) -> list[str]:
    """Words without case, accents or apostrophes: "Ben’s Bœuf-Bar" gives bens, boeuf, bar."""
    return _split_folded_words(_APOSTROPHE.sub("", text))


def fold_text(text: str) -> str:
    return " ".join(split_words(text))


def list_elided_words(text: str) -> list[str]:
    """The words that follow an apostrophe, other than a possessive: "L’Osteria" gives osteria."""
    parts = [_split_folded_words(part) for part in _APOSTROPHE.split(text)[1:]]
    return [words[0] for words in parts if words and len(words[0]) > 1]


def list_symbols(text: str) -> list[str]:
    """The punctuation and emoji of `text`, which are not part of any word."""
    return [character for character in text if unicodedata.category(character)[0] in "PS"]


def is_unspaced(word: str) -> bool:
    return _UNSPACED_WORD.match(word) is not None
