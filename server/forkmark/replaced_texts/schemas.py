from uuid import UUID

from pydantic import BaseModel, Field

from forkmark.replaced_texts.models import TextField
from forkmark.schemas import Collection, Note, ResponseModel


class BaseTexts(BaseModel):
    """The text that each changed field had on the device before the edit."""

    note: Note | None = None
    source_note: Note | None = None


class TextPatch(BaseModel):
    base_texts: BaseTexts = Field(
        default_factory=BaseTexts,
        exclude=True,
        description="If a stored text differs from its base, it is kept as a replaced text.",
    )


class ReplacedTextResponse(ResponseModel):
    id: UUID
    place_id: UUID
    visit_id: UUID | None
    field: TextField
    text: str


class ReplacedTextCollection(Collection[ReplacedTextResponse]):
    pass
