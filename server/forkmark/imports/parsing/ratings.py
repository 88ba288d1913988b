"""Reads the ratings of a spreadsheet."""

import math
import re
from collections.abc import Iterable
from typing import NamedTuple

from forkmark.imports.parsing.errors import UnreadableFileError, quote_value
from forkmark.saved_places.models import RatingScale
from forkmark.saved_places.ratings import MAX_STAR_COUNT

MAX_POINT_COUNT = 10
_NUMBER = re.compile(r"(\d\d?(?:[.,]\d+)?) *(?:(?:/|out of) *(5|10))? *(?:stars?|[★⭐*])?", re.I)
_STARS = re.compile("((?:[★⭐*]\ufe0f?){1,5})☆*")


class ParsedRating(NamedTuple):
    rating: int
    scale: RatingScale
    is_rounded: bool


class RatingReader:
    """A column is out of 10 if its header says so or a plain value exceeds 5, else out of 5."""

    def __init__(self, header: str, values: Iterable[str]) -> None:
        matches = filter(None, map(_NUMBER.fullmatch, values))
        exceeds_stars = any(
            not match[2] and _parse_number(match) > MAX_STAR_COUNT for match in matches
        )
        self._maximum = MAX_POINT_COUNT if exceeds_stars or "10" in header else MAX_STAR_COUNT

    def parse_rating(self, value: str) -> ParsedRating | None:
        """None for 0, which people write for "not rated"."""
        if stars := _STARS.fullmatch(value):
            return ParsedRating(len(stars[1].replace("\ufe0f", "")), RatingScale.FIVE, False)
        match = _NUMBER.fullmatch(value)
        maximum = int(match[2]) if match and match[2] else self._maximum
        if match is None or (number := _parse_number(match)) > maximum:
            raise UnreadableFileError(
                f"We can’t read the rating {quote_value(value)}. Write it like 4/5 or 8/10."
            )
        if number == 0:
            return None
        if maximum == MAX_STAR_COUNT and number.is_integer():
            return ParsedRating(int(number), RatingScale.FIVE, is_rounded=False)
        points = number * (MAX_POINT_COUNT // maximum)
        rounded_points = max(1, math.floor(points + 0.5))
        return ParsedRating(rounded_points, RatingScale.TEN, is_rounded=rounded_points != points)


def _parse_number(match: re.Match[str]) -> float:
    return float(match[1].replace(",", "."))
