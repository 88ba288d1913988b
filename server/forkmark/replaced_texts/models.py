from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, col

from forkmark.clock import get_current_time
from forkmark.tables import Table, create_enum_type


class TextField(StrEnum):
    NOTE = "note"
    SOURCE_NOTE = "source_note"
    # Not a conflict: the part of an imported text that did not fit in a note.
    IMPORTED_TEXT = "imported_text"


class ReplacedText(Table, table=True):
    """Text that lost a conflict or overflowed in an import, kept until its owner dismisses it."""

    __tablename__ = "replaced_texts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    saved_place_id: UUID = Field(foreign_key="saved_places.id", ondelete="CASCADE", index=True)
    # Set if the text was a visit's note.
    visit_id: UUID | None = Field(
        default=None, foreign_key="visits.id", ondelete="CASCADE", index=True
    )
    field: TextField = Field(sa_type=create_enum_type(TextField))
    text: str
    created_at: datetime = Field(default_factory=get_current_time)


IS_IMPORTED_TEXT = col(ReplacedText.field) == TextField.IMPORTED_TEXT
