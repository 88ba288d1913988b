"""Reads the owner's rows from every table of the schema."""

from sqlalchemy import (
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    literal,
    literal_column,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from forkmark.tables import load_metadata

# A row of these tables belongs to two users, and either of them may create or change it.
RELATIONSHIP_TABLES = ["friendships", "blocks", "reports", "notifications", "list_link_viewers"]


def _select_rows(table):
    id_columns = [
        column for column in table.columns if column.foreign_keys and isinstance(column.type, Uuid)
    ]
    if table.name == "users":
        id_columns.append(table.c.id)
    owned_ids = bindparam("owned_ids", type_=ARRAY(Uuid))
    return (
        select(literal(table.name), cast(literal_column(table.name), Text))
        .where(or_(False, *(column == any_(owned_ids) for column in id_columns)))
        .select_from(table)
    )


_ROWS = union_all(*map(_select_rows, load_metadata().tables.values()))


async def read_owner_rows(resources, owner, viewer):
    """Each row that refers to the owner or to a row of theirs, as its table's name and its text."""
    owned_ids = [row_id for row_ids in owner.row_ids.values() for row_id in row_ids]
    async with resources.engine.connect() as connection:
        rows = await connection.execute(_ROWS, {"owned_ids": owned_ids})
    return {
        (table_name, text)
        for table_name, text in rows
        if not (table_name in RELATIONSHIP_TABLES and viewer.id in text)
    }
