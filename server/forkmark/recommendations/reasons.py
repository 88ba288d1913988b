"""Builds the user-facing reason for a recommendation."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from forkmark.recommendations.schemas import ReasonKind
from forkmark.saved_places.models import RatingScale, SavedPlaceStatus

VIEWER_NAME = "you"
MAX_LISTED_NAME_COUNT = 3


@dataclass(frozen=True)
class Opinion:
    """One group member's save of the place."""

    user_id: UUID
    name: str
    is_viewer: bool
    status: SavedPlaceStatus
    rating: int | None
    rating_scale: RatingScale | None
    score: int


def describe_opinions(opinions: Sequence[Opinion], group_size: int) -> tuple[str, ReasonKind]:
    positive_opinions = [opinion for opinion in opinions if opinion.score > 0]
    wishlist_opinions = [
        opinion for opinion in positive_opinions if opinion.status == SavedPlaceStatus.WISHLIST
    ]
    good_ratings = [
        opinion for opinion in positive_opinions if opinion.status == SavedPlaceStatus.VISITED
    ]
    poor_ratings = [opinion for opinion in opinions if opinion.score < 0]

    clauses = []
    if wishlist_opinions:
        verb = "want" if len(wishlist_opinions) > 1 or wishlist_opinions[0].is_viewer else "wants"
        clauses.append(f"{_format_names(wishlist_opinions, group_size)} {verb} to go")
    if good_ratings:
        clauses.append(_describe_ratings(good_ratings, group_size, "highly"))
    if poor_ratings:
        clauses.append(_describe_ratings(poor_ratings, group_size, "poorly"))
    reason = " · ".join(clauses)
    # A friend's name keeps its own letter case.
    if reason.startswith((f"{VIEWER_NAME} ", f"{VIEWER_NAME},")):
        reason = reason[0].upper() + reason[1:]

    if poor_ratings:
        return reason, ReasonKind.POOR_RATING
    return reason, ReasonKind.RATING if good_ratings else ReasonKind.WISHLIST


def _describe_ratings(opinions: Sequence[Opinion], group_size: int, adverb: str) -> str:
    """One person's rating is given in the scale that it was entered in."""
    names = _format_names(opinions, group_size)
    if len(opinions) > 1:
        return f"{names} rated it {adverb}"
    rating = opinions[0].rating
    if opinions[0].rating_scale == RatingScale.TEN:
        return f"{names} rated it {rating}"
    return f"{names} gave it {rating} {'star' if rating == 1 else 'stars'}"


def _format_names(opinions: Sequence[Opinion], group_size: int) -> str:
    if len(opinions) == group_size:
        return "you both" if group_size == 2 else "you all"
    if len(opinions) > MAX_LISTED_NAME_COUNT:
        return f"{len(opinions)} of you"
    sorted_opinions = sorted(opinions, key=lambda opinion: (not opinion.is_viewer, opinion.name))
    *names, last_name = (
        VIEWER_NAME if opinion.is_viewer else opinion.name for opinion in sorted_opinions
    )
    return f"{', '.join(names)} and {last_name}" if names else last_name
