"""Reads the dates of a spreadsheet without guessing."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime

from forkmark.imports.parsing.errors import UnreadableFileError, quote_value

MONTH_COUNT = 12
_TIME = r"(?:(?:T|,? +)\d{1,2}[:.]\d\d.*)?"
_YEAR_FIRST = re.compile(rf"(\d{{4}})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[日.]?{_TIME}")
_YEAR_LAST = re.compile(rf"(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{{4}}|\d\d){_TIME}")
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b")
_NAMED_MONTH_FORMATS = [
    f"{weekday}{day_and_month} {year}"
    for weekday in ("", "%A ", "%a ")
    for day_and_month in ("%d %B", "%d %b", "%B %d", "%b %d")
    for year in ("%Y", "%y")
]


class DateReader:
    """Takes the order of day and month from the values that allow only one, such as 31/12/2025."""

    def __init__(self, values: Iterable[str]) -> None:
        matches = list(filter(None, map(_YEAR_LAST.fullmatch, values)))
        self._has_day_first = any(int(match[1]) > MONTH_COUNT for match in matches)
        self._has_month_first = any(int(match[3]) > MONTH_COUNT for match in matches)

    def parse_date(self, value: str) -> date:
        with suppress(ValueError):
            if match := _YEAR_FIRST.fullmatch(value):
                return date(*map(int, match.groups()))
            if match := _YEAR_LAST.fullmatch(value):
                return self._resolve_order(match)
        words = " ".join(re.findall(r"\w+", _ORDINAL_SUFFIX.sub("", value)))
        for date_format in _NAMED_MONTH_FORMATS:
            with suppress(ValueError):
                return datetime.strptime(words, date_format).date()  # noqa: DTZ007  # Has no time.
        raise UnreadableFileError(
            f"We can’t read the date {quote_value(value)}. Write it like 2025-12-31."
        )

    def _resolve_order(self, match: re.Match[str]) -> date:
        first, separator, second = int(match[1]), match[2], int(match[3])
        year = int(match[4]) + (2000 if len(match[4]) == 2 else 0)
        if first == second or max(first, second) > MONTH_COUNT:
            return date(year, min(first, second), max(first, second))
        day_first, month_first = date(year, second, first), date(year, first, second)
        if self._has_month_first and not self._has_day_first:
            return month_first
        # Every locale that writes dots puts the day first.
        if not self._has_month_first and (self._has_day_first or separator == "."):
            return day_first
        raise UnreadableFileError(
            f"The date {quote_value(match[0])} is ambiguous: it could be {day_first.day} "
            f"{day_first:%B} or {month_first.day} {month_first:%B}. Write it like {day_first}."
        )
