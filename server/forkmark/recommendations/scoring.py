"""Scores one group member's save of a place."""

from sqlalchemy import ColumnElement
from sqlmodel import case, col

from forkmark.saved_places.models import SavedPlace, SavedPlaceStatus
from forkmark.saved_places.ratings import TEN_POINT_RATING

MIN_GOOD_RATING = 7
MAX_POOR_RATING = 4


def score_save() -> ColumnElement[int]:
    """A place's score is the sum of this over the group's saves.

    A good rating gives 4 to 7 and wanting to go gives 7, so any two supporters beat any one.
    A poor rating outweighs any one supporter, even if the place is back on that person's wishlist.
    """
    return case(
        (TEN_POINT_RATING <= MAX_POOR_RATING, -10),
        (col(SavedPlace.status) == SavedPlaceStatus.WISHLIST, 7),
        (TEN_POINT_RATING >= MIN_GOOD_RATING, TEN_POINT_RATING - 3),
        else_=0,
    )
