"""SQL conditions that belong to no one domain."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Uuid, any_, col, literal


def is_any_of(column: Any, ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `in_`, with one parameter: PostgreSQL takes at most 32,767."""
    return col(column) == any_(literal(list(ids), ARRAY(Uuid)))
