"""Reasons to refuse a file. Each message is shown to the user."""

from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError

from forkmark.error_handlers import describe_validation_error
from forkmark.imports.limits import MAX_ROW_COUNT

MAX_QUOTED_LENGTH = 40


class UnreadableFileError(Exception):
    pass


class UnknownFormatError(UnreadableFileError):
    """The file is not a list of places. In an archive, such a file is skipped."""

    def __init__(self) -> None:
        super().__init__(
            "We don’t recognize this file’s format. Choose a Google Takeout, Mapstr or Forkmark "
            "export, or a CSV file with a column headed “Name”."
        )


def quote_value(value: str) -> str:
    return f"“{value[:MAX_QUOTED_LENGTH]}{'…' if len(value) > MAX_QUOTED_LENGTH else ''}”"


def enforce_row_limit(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise UnreadableFileError(
            f"This file has more than {MAX_ROW_COUNT:,} rows, which is the limit. "
            "Split it, and import each part."
        )


@contextmanager
def locate_errors(location: str) -> Iterator[None]:
    """Refuse the file for an invalid value, with `location` at the start of the message."""
    try:
        yield
    except ValidationError as error:
        details = error.errors()[0]
        problem = describe_validation_error({**details, "loc": ("entry", *details["loc"])})
        raise UnreadableFileError(f"{location}: {problem}") from None
    except UnreadableFileError as error:
        error.args = (f"{location}: {error}",)
        raise
