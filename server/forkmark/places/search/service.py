"""Place search: nearby first, then farther away, then with typos corrected."""

import math
from collections.abc import Iterable, Sequence
from itertools import pairwise
from uuid import UUID

from forkmark.database import Session
from forkmark.places.geo import Position
from forkmark.places.schemas import PlaceResponse
from forkmark.places.search.filters import TextFilters, build_symbol_filters, build_word_filters
from forkmark.places.search.folding import list_symbols, split_words
from forkmark.places.search.keywords import find_keyword
from forkmark.places.search.scans import MAX_NAMESAKE_COUNT, Match, Ring, Scope, find_matches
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
# Words that users add to a name although the dataset may lack them.
FILLER_WORDS = frozenset({"the", "in", "at", "near", "restaurant", "cafe", "bar", "pub"})


async def search_places(
    session: Session,
    viewer_id: UUID,
    query: str,
    *,
    origin: Position | None = None,
    radius_m: float = math.inf,
    limit: int = DEFAULT_LIMIT,
) -> list[PlaceResponse]:
    """The dataset's places and `viewer_id`'s own that match `query`, best first.

    `radius_m` excludes the places at that distance from `origin` or beyond.
    """
    scope = Scope(viewer_id, origin, radius_m, limit)
    if words := split_words(query)[:MAX_WORD_COUNT]:
        matches = await _search_outwards(session, scope, " ".join(words), build_word_filters(words))
        if not any(match.cost <= MAX_NEAR_COST for match in matches):
            matches += await _search_loosely(session, scope, words)
    elif symbols := list_symbols(query):
        matches = await _search_outwards(session, scope, query, build_symbol_filters(symbols))
    else:
        return []
    ranked_matches = _rank_matches(matches)
    if _is_distinctive_name(words, ranked_matches):
        _promote_exact_match(ranked_matches, min(limit, VISIBLE_RESULT_COUNT) - 1)
    return [match.place for match in ranked_matches[:limit]]


def _list_rings(radii_m: Iterable[float], max_radius_m: float) -> list[Ring]:
    return [
        Ring(inner_radius_m, min(outer_radius_m, max_radius_m))
        for inner_radius_m, outer_radius_m in pairwise(radii_m)
        if inner_radius_m < max_radius_m
    ]


async def _search_outwards(
    session: Session, scope: Scope, phrase: str, filters: TextFilters
) -> list[Match]:
    if scope.origin is None:
        return await find_matches(session, scope, phrase, filters, [Ring(0, math.inf)])
    near_rings = _list_rings(NEAR_RADII_M, scope.radius_m)
    matches = await find_matches(session, scope, phrase, filters, near_rings)
    far_rings = _list_rings(FAR_RADII_M, scope.radius_m)
    if far_rings and not _is_answered_nearby(matches):
        matches += await find_matches(session, scope, phrase, filters, far_rings)
    return matches


def _is_answered_nearby(matches: Sequence[Match]) -> bool:
    near_matches = [match for match in _rank_matches(matches) if match.cost <= MAX_NEAR_COST]
    return len(near_matches) >= VISIBLE_RESULT_COUNT or any(
        match.is_exact for match in near_matches
    )


async def _search_loosely(session: Session, scope: Scope, words: list[str]) -> list[Match]:
    """Allow one typo in each word, and ignore filler words."""
    required_words = [word for word in words if word not in FILLER_WORDS] or words
    corrections = await find_corrections(session, required_words)
    if not corrections and required_words == words:
        return []
    filters = build_word_filters(required_words, corrections)
    matches = await _search_outwards(session, scope, " ".join(words), filters)
    return [Match(match.place, match.cost + TYPO_PENALTY, is_exact=False) for match in matches]


def _rank_matches(matches: Iterable[Match]) -> list[Match]:
    """Each place once, by its lowest cost."""
    best_matches: dict[UUID, Match] = {}
    for match in sorted(matches, key=lambda match: match.cost):
        best_matches.setdefault(match.place.id, match)
    return list(best_matches.values())


def _is_distinctive_name(words: Sequence[str], matches: Sequence[Match]) -> bool:
    """Whether a place with exactly this name is what the user means, however far away it is."""
    phrase = " ".join(words)
    return (
        len(phrase.encode()) >= MIN_DISTINCTIVE_NAME_BYTES
        and find_keyword(phrase) is None
        and sum(match.is_exact for match in matches) < MAX_NAMESAKE_COUNT
    )


def _promote_exact_match(ranked_matches: list[Match], max_index: int) -> None:
    index = next((index for index, match in enumerate(ranked_matches) if match.is_exact), 0)
    if index > max_index:
        ranked_matches.insert(max_index, ranked_matches.pop(index))
