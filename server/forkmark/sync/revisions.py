"""Revisions, from which snapshot ETags are made.

A revision follows the clock. After a restore from a backup, a plain counter would repeat values
that devices already hold, and answer 304 for different data.
"""

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import Mapped

from forkmark.clock import get_current_time


def _get_epoch_milliseconds() -> int:
    return round(get_current_time().timestamp() * 1000)


def get_next_revision(revision: int) -> int:
    return max(revision + 1, _get_epoch_milliseconds())


def build_next_revision(revision: Mapped[int]) -> ColumnElement[int]:
    """`get_next_revision`, for an UPDATE of many rows."""
    return func.greatest(revision + 1, _get_epoch_milliseconds())
