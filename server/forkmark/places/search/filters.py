"""Translates a query into `tsquery` literals over the terms of `terms.py`."""

from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple

from forkmark.places.geo import Position
from forkmark.places.search import terms
from forkmark.places.search.keywords import find_keyword

MAX_CITY_WORD_COUNT = 4
MAX_CELL_COUNT = 9
# The negation of a term that no place has.
ANY_CELL = f"!{terms.CELL}"


class TextFilters(NamedTuple):
    # The folded query, for ranking.
    phrase: str
    # Every word is in the name, the city or the category.
    any_field: str
    # Every word is in the name.
    name: str
    # The words are the whole name, optionally followed by the city.
    exact_name: str


def _match_all(filters: Iterable[str]) -> str:
    return "(" + "&".join(filters) + ")"


def _match_any(filters: Iterable[str]) -> str:
    return "(" + "|".join(filters) + ")"


def _match_word(kind: str, word: str) -> str:
    return _match_all(kind + fragment for fragment in terms.list_required_fragments(word))


def _match_in_name(spellings: Sequence[str]) -> str:
    return _match_any(_match_word(terms.NAME, spelling) for spelling in spellings)


def _match_in_name_or_category(spellings: Sequence[str]) -> str:
    keywords = filter(None, map(find_keyword, spellings))
    return _match_any([_match_in_name(spellings), *(terms.KEYWORD + word for word in keywords)])


def _match_exact_name(words: Sequence[str]) -> str:
    return _match_any(
        _match_all(
            [
                terms.create_exact_name_term(words[:name_length]),
                *(_match_word(terms.CITY, word) for word in words[name_length:]),
            ]
        )
        for name_length in range(max(1, len(words) - MAX_CITY_WORD_COUNT), len(words) + 1)
    )


def build_word_filters(
    words: Sequence[str], corrections: Mapping[str, Sequence[str]] | None = None
) -> TextFilters:
    """Filters for folded `words`, each of which may also match as one of its `corrections`."""
    # A name may spell "and" as "&". As the last word, it may be the start of "Andrea".
    required_words = [word for word in words[:-1] if word != "and"] + [words[-1]]
    spellings = [[word, *(corrections or {}).get(word, [])] for word in required_words]
    descriptions = [_match_in_name_or_category(alternatives) for alternatives in spellings]
    # The city alone is no match, or "london" would list every place in London.
    conditions = [_match_any(descriptions)]
    if len(required_words) > 1:
        conditions += [
            _match_any([description, _match_word(terms.CITY, word)])
            for word, description in zip(required_words, descriptions, strict=True)
        ]
    return TextFilters(
        phrase=" ".join(words),
        any_field=_match_any([_match_all(conditions), terms.create_exact_name_term(words)]),
        name=_match_all(map(_match_in_name, spellings)),
        exact_name=_match_exact_name(words),
    )


def build_symbol_filters(symbols: Sequence[str]) -> TextFilters | None:
    """Filters for a query without words, such as "%" or an emoji. None if it is blank."""
    if not symbols:
        return None
    name = _match_all(map(terms.create_symbol_term, set(symbols)))
    exact_name = _match_all([name, terms.create_exact_name_term([])])
    return TextFilters("".join(symbols), any_field=name, name=name, exact_name=exact_name)


def build_cell_filter(center: Position | None, radius_m: float) -> str:
    """The cells of the finest grid that covers the circle with few of them, or else `ANY_CELL`."""
    for index, grid in enumerate(terms.GRIDS):
        if center and (cells := grid.list_cells(center, radius_m, max_count=MAX_CELL_COUNT)):
            return _match_any(terms.create_cell_term(index, cell) for cell in cells)
    return ANY_CELL
