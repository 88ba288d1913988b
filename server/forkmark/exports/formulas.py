"""Keeps a spreadsheet app from running the text of a CSV cell as a formula.

An app whose list separator is not the comma ignores the quotes around a cell, and starts a new cell
at each semicolon, tab or line break inside it. So those positions are escaped as well as the start.
"""

import re

# Invisible, where an apostrophe would show on every line of a bulleted note.
WORD_JOINER = "\u2060"

_FORMULA_PREFIX = r"[=+\-@]"
# A separator, and the spaces and quotes that an app may drop from the start of a cell.
_INNER_CELL_START = r'([;\t\r\n](?:[^\S\t\r\n]|")*)'
_LEADING_FORMULA = re.compile(rf"\s*{_FORMULA_PREFIX}")
# Text that already looks escaped gets a word joiner in front, which keeps its apostrophe on import.
_ESCAPED_LEADING_FORMULA = re.compile(rf"{WORD_JOINER}*'\s*{_FORMULA_PREFIX}")
_INNER_FORMULA = re.compile(rf"{_INNER_CELL_START}(?={WORD_JOINER}*{_FORMULA_PREFIX})")
_ESCAPED_INNER_FORMULA = re.compile(
    rf"{_INNER_CELL_START}{WORD_JOINER}(?={WORD_JOINER}*{_FORMULA_PREFIX})"
)


def escape_formulas(text: str) -> str:
    if _LEADING_FORMULA.match(text):
        text = f"'{text}"
    elif _ESCAPED_LEADING_FORMULA.match(text):
        text = f"{WORD_JOINER}{text}"
    return _INNER_FORMULA.sub(rf"\1{WORD_JOINER}", text)


def unescape_formulas(cell: str) -> str:
    """The inverse of `escape_formulas`."""
    text = _ESCAPED_INNER_FORMULA.sub(r"\1", cell)
    return text[1:] if _ESCAPED_LEADING_FORMULA.match(text) else text
