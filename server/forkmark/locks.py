from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Mapped


def select_locked_ids(id_column: Mapped[UUID], ids: Select[UUID]) -> Select[UUID]:
    """A subquery that locks the rows in id order. An UPDATE alone would lock them in any order."""
    return (
        select(id_column)
        .where(id_column.in_(ids))
        .order_by(id_column)
        .with_for_update(key_share=True)
        .correlate(None)
    )
