"""Place search: nearby first, then farther away, then with typos corrected."""

import math
from collections.abc import Iterable, Sequence
from itertools import pairwise
from uuid import UUID

from forkmark.database import Session
from forkmark.places.geo import Position
from forkmark.places.schemas import PlaceResponse
from forkmark.places.search import scans
from forkmark.places.search.filters import TextFilters, build_symbol_filters, build_word_filters
from forkmark.places.search.folding import list_symbols, split_words
from forkmark.places.search.keywords import find_keyword
from forkmark.places.search.scans import Match, Ring, SearchScope
from forkmark.places.search.typos import find_corrections

DEFAULT_LIMIT = 20
MAX_WORD_COUNT = 12
NEAR_RADII_M = (0, 3_000, 15_000)
FAR_RADII_M = (15_000, 70_000, 400_000, math.inf)
# The results that a phone shows above its keyboard.
VISIBLE_RESULT_COUNT = 5
# What a match inside the name costs at the edge of the near rings.
MAX_NEAR_COST = 3.4
TYPO_PENALTY = 1.5
MIN_DISTINCTIVE_NAME_BYTES = 4
MAX_DISTINCTIVE_MATCH_COUNT = 3
# Words that users add to a name although the dataset may lack them.
STOP_WORDS = frozenset({"the", "in", "at", "near", "restaurant", "cafe", "bar", "pub"})


async def search_places(
    session: Session,
    viewer_id: UUID,
    query: str,
    *,
    origin: Position | None = None,
    limit: int = DEFAULT_LIMIT,
) -> list[PlaceResponse]:
    """The dataset's places and `viewer_id`'s own that match `query`, best first."""
    scope = SearchScope(viewer_id, origin, limit)
    words = split_words(query)[:MAX_WORD_COUNT]
    filters = build_word_filters(words) if words else build_symbol_filters(list_symbols(query))
    if filters is None:
        return []
    matches = await _find_near_matches(session, scope, filters)
    if not _has_enough_near_matches(matches):
        matches += await _find_far_matches(session, scope, filters)
    if words and _may_contain_typo(words, matches):
        matches += await _find_corrected_matches(session, scope, words, include_far=not matches)

    ranked_matches = _rank_matches(matches)
    if _is_distinctive_name(filters.phrase, ranked_matches):
        _promote_exact_match(ranked_matches, min(limit, VISIBLE_RESULT_COUNT) - 1)
    return [PlaceResponse.model_validate_json(match.document) for match in ranked_matches[:limit]]


def _list_rings(radii_m: Iterable[float]) -> list[Ring]:
    return [Ring(*bounds) for bounds in pairwise(radii_m)]


async def _find_near_matches(
    session: Session, scope: SearchScope, filters: TextFilters
) -> list[Match]:
    """Without an origin, every place counts as near."""
    rings = _list_rings(NEAR_RADII_M if scope.origin else (0, math.inf))
    return await scans.run_scan(session, scans.FIRST_SCAN, scope, filters, rings)


async def _find_far_matches(
    session: Session, scope: SearchScope, filters: TextFilters
) -> list[Match]:
    rings = _list_rings(FAR_RADII_M if scope.origin else ())
    return await scans.run_scan(session, scans.WIDER_SCAN, scope, filters, rings) if rings else []


async def _find_corrected_matches(
    session: Session, scope: SearchScope, words: list[str], *, include_far: bool
) -> list[Match]:
    """Correct typos, and ignore stop words."""
    required_words = [word for word in words if word not in STOP_WORDS] or words
    corrections = await find_corrections(session, required_words)
    if not corrections and required_words == words:
        return []
    filters = build_word_filters(required_words, corrections)
    matches = await _find_near_matches(session, scope, filters)
    if include_far and not _list_near_matches(matches):
        matches += await _find_far_matches(session, scope, filters)
    return [Match(match.document, match.cost + TYPO_PENALTY, is_exact=False) for match in matches]


def _rank_matches(matches: Iterable[Match]) -> list[Match]:
    """Each place once, by its lowest cost."""
    best_matches: dict[str, Match] = {}
    for match in sorted(matches, key=lambda match: match.cost):
        best_matches.setdefault(match.document, match)
    return list(best_matches.values())


def _list_near_matches(matches: Iterable[Match]) -> list[Match]:
    return _rank_matches(match for match in matches if match.cost <= MAX_NEAR_COST)


def _has_enough_near_matches(matches: Iterable[Match]) -> bool:
    near_matches = _list_near_matches(matches)
    has_exact_match = any(match.is_exact for match in near_matches)
    return has_exact_match or len(near_matches) >= VISIBLE_RESULT_COUNT


def _may_contain_typo(words: Sequence[str], matches: Sequence[Match]) -> bool:
    """One mistyped word is often a name somewhere in the world. Several words seldom are."""
    is_known_name = len(words) > 1 and any(match.is_exact for match in matches)
    return not is_known_name and not _list_near_matches(matches)


def _is_distinctive_name(phrase: str, matches: Sequence[Match]) -> bool:
    """Whether a place with exactly this name is what the user means, however far away it is."""
    return (
        len(phrase.encode()) >= MIN_DISTINCTIVE_NAME_BYTES
        and find_keyword(phrase) is None
        and sum(match.is_exact for match in matches) <= MAX_DISTINCTIVE_MATCH_COUNT
    )


def _promote_exact_match(ranked_matches: list[Match], max_index: int) -> None:
    index = next((index for index, match in enumerate(ranked_matches) if match.is_exact), 0)
    if index > max_index:
        ranked_matches.insert(max_index, ranked_matches.pop(index))
