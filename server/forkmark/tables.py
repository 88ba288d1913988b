"""The base class of every table model."""

import importlib
from enum import StrEnum
from pathlib import Path
from typing import Any

import sqlalchemy
from sqlmodel import SQLModel

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


class Table(SQLModel):
    """Importing this class applies the constraint naming convention to its subclasses."""


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """A PostgreSQL enum, for `Field(sa_type=...)`, that stores member values instead of names."""
    return sqlalchemy.Enum(enum_class, values_callable=lambda members: [*map(str, members)])


def load_metadata() -> sqlalchemy.MetaData:
    """Import every domain's `models` module, and return the complete schema."""
    for path in Path(__file__).parent.glob("*/models.py"):
        importlib.import_module(f"forkmark.{path.parent.name}.models")
    return SQLModel.metadata
