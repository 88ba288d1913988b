from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import CheckConstraint, Column, Field, String, Uuid

from forkmark.clock import get_current_time
from forkmark.tables import Table, create_enum_type


class ImportStatus(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Import(Table, table=True):
    __tablename__ = "imports"
    __table_args__ = (
        CheckConstraint("(status = 'failed') = (message IS NOT NULL)", name="failure_has_message"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    file_name: str
    status: ImportStatus = Field(
        default=ImportStatus.PROCESSING, sa_type=create_enum_type(ImportStatus)
    )
    message: str | None = None
    notices: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(String), nullable=False)
    )
    # A `SourceCollections`.
    collections: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    row_count: int = 0
    processed_row_count: int = 0
    confirmed_row_count: int = 0
    # How often the job was enqueued again since it last made progress.
    restart_count: int = 0
    created_at: datetime = Field(default_factory=get_current_time)
    updated_at: datetime = Field(default_factory=get_current_time)


class ImportFile(Table, table=True):
    """The upload, until it is parsed."""

    __tablename__ = "import_files"

    import_id: UUID = Field(primary_key=True, foreign_key="imports.id", ondelete="CASCADE")
    content: bytes


class ImportRow(Table, table=True):
    __tablename__ = "import_rows"

    import_id: UUID = Field(primary_key=True, foreign_key="imports.id", ondelete="CASCADE")
    index: int = Field(primary_key=True)
    # The JSON of a `SourceRow`, as text, so that the caller decides in which thread it is parsed.
    document: str
    source_key: UUID
    # The automatic match. Not a foreign key: readers look places up, and skip those that are gone.
    place_id: UUID | None = None
    candidate_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False)
    )
    is_confirmed: bool = False


class ImportLink(Table, table=True):
    """The place that a confirmed row became. It outlives the import, so a repeat adds nothing."""

    __tablename__ = "import_links"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    source_key: UUID = Field(primary_key=True)
    place_id: UUID = Field(foreign_key="places.id", ondelete="CASCADE", index=True)
