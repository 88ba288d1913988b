"""Decides between an automatic match, a choice and no match. A wrong match is worse than none."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from forkmark.imports.matching.candidates import MAX_CHOICE_COUNT, Candidate, get_search_radius_m
from forkmark.imports.records import SourceRow
from forkmark.places.cities import create_city_term
from forkmark.places.geo import Position, get_distance_m
from forkmark.places.search.folding import fold_text, list_symbols, split_words

# The greatest distance between two sources' positions of one place.
MAX_MATCH_DISTANCE_M = 150
# A name match within this distance takes precedence over those farther away.
SAME_BUILDING_DISTANCE_M = 25
MAX_APPROXIMATE_MATCH_DISTANCE_M = 1_000


class Outcome(NamedTuple):
    place_id: UUID | None
    candidate_ids: list[UUID]


def choose_match(
    row: SourceRow, candidates: Sequence[Candidate], city_names: Sequence[str]
) -> Outcome:
    """`city_names` holds GeoNames' name for `row.city`, if it has one."""
    if origin := row.position or row.approximate_position:
        choices, matches = _compare_by_distance(row, origin, candidates)
    elif row.city or row.address:
        choices, matches = _compare_by_locality(row, candidates, city_names)
    else:
        name_matches = _filter_by_name(row, candidates)
        # An arbitrary subset of more than MAX_CHOICE_COUNT matches would not help the user.
        choices, matches = name_matches if len(name_matches) <= MAX_CHOICE_COUNT else [], []
    place_id = matches[0].id if len(matches) == 1 else None
    choice_ids = dict.fromkeys(choice.id for choice in [*matches, *choices])
    return Outcome(place_id, list(choice_ids)[:MAX_CHOICE_COUNT])


def _compare_by_distance(
    row: SourceRow, origin: Position, candidates: Sequence[Candidate]
) -> tuple[list[Candidate], list[Candidate]]:
    """The choices, best first, and the name matches whose location agrees."""
    distances_m = {
        candidate: get_distance_m(origin, candidate.position)
        for candidate in candidates
        if candidate.position
    }

    def list_candidates_within(radius_m: float) -> list[Candidate]:
        nearby = [candidate for candidate in distances_m if distances_m[candidate] <= radius_m]
        return sorted(nearby, key=distances_m.__getitem__)

    name_matches = _filter_by_name(row, list_candidates_within(get_search_radius_m(row)))
    unlocated_candidates = [candidate for candidate in candidates if not candidate.position]
    nearby_candidates = list_candidates_within(
        min(get_search_radius_m(row), MAX_APPROXIMATE_MATCH_DISTANCE_M)
    )
    choices = [*name_matches, *unlocated_candidates, *nearby_candidates]
    if row.position:
        matches = (
            _filter_by_name(row, list_candidates_within(SAME_BUILDING_DISTANCE_M))
            or [match for match in name_matches if _has_same_address(row, match)]
            or _filter_by_name(row, list_candidates_within(MAX_MATCH_DISTANCE_M))
        )
        return choices, matches
    # An approximate position cannot tell branches apart.
    is_certain = len(name_matches) == 1 and name_matches[0] in nearby_candidates
    return choices, name_matches if is_certain else []


def _compare_by_locality(
    row: SourceRow, candidates: Sequence[Candidate], city_names: Sequence[str]
) -> tuple[list[Candidate], list[Candidate]]:
    """The choices, best first, and the name matches whose address or city agrees."""
    city_terms = set(map(create_city_term, [row.city, *city_names]))
    city_candidates = [
        candidate for candidate in candidates if _is_in_city(row, city_terms, candidate)
    ]
    name_matches = _filter_by_name(row, city_candidates)
    address_matches = [candidate for candidate in candidates if _has_same_address(row, candidate)]
    unlocated_candidates = [candidate for candidate in candidates if not candidate.city]
    choices = [*address_matches, *name_matches, *unlocated_candidates, *city_candidates]
    if matches := [match for match in name_matches if match in address_matches]:
        return choices, matches
    is_certain = len(name_matches) == 1 and not _has_other_address(row, name_matches[0])
    return choices, name_matches if is_certain else []


def _create_name_key(name: str) -> str:
    """Ignores case, accents, punctuation, spacing and "and"."""
    return "".join(word for word in split_words(name) if word != "and") or "".join(
        list_symbols(name)
    )


def _filter_by_name(row: SourceRow, candidates: Sequence[Candidate]) -> list[Candidate]:
    key = _create_name_key(row.name)
    return [candidate for candidate in candidates if _create_name_key(candidate.name) == key]


def _is_in_city(row: SourceRow, city_terms: set[str], candidate: Candidate) -> bool:
    country_codes = {row.country_code, candidate.country_code} - {""}
    if not candidate.city or len(country_codes) > 1:
        return False
    if row.city:
        return create_city_term(candidate.city) in city_terms
    # The street is left out, so that "12 London Road, Leeds" is not in London.
    street, separator, locality = row.address.partition(",")
    return _contains_phrase(locality if separator else street, candidate.city)


def _contains_phrase(text: str, phrase: str) -> bool:
    return f" {fold_text(phrase)} " in f" {fold_text(text)} "


def _contains_street(row: SourceRow, candidate: Candidate) -> bool:
    """The house number may come before the street in one source and after it in the other."""
    words = split_words(candidate.address.partition(",")[0])
    spellings = (words, words[1:] + words[:1], words[-1:] + words[:-1])
    return not words or any(_contains_phrase(row.address, " ".join(item)) for item in spellings)


def _has_same_address(row: SourceRow, candidate: Candidate) -> bool:
    has_house_number = any(map(str.isdigit, candidate.address.partition(",")[0]))
    return has_house_number and _contains_street(row, candidate)


def _has_other_address(row: SourceRow, candidate: Candidate) -> bool:
    return bool(row.address) and not _contains_street(row, candidate)
