from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from forkmark.schemas import Collection, Name, ResponseModel
from forkmark.sync.conflicts import TimedWrite
from forkmark.tags.models import TagColor

MAX_TAG_COUNT = 200
MAX_TAG_NAME_LENGTH = 30

TagName = Annotated[Name, Field(max_length=MAX_TAG_NAME_LENGTH)]
TagIds = Annotated[list[UUID], Field(max_length=MAX_TAG_COUNT)]


class TagCreate(TimedWrite):
    id: UUID
    name: TagName
    color: TagColor


class TagPatch(TimedWrite):
    name: TagName | MISSING = MISSING
    color: TagColor | MISSING = MISSING


class TagResponse(ResponseModel):
    id: UUID
    name: str
    color: TagColor
    created_at: datetime
    updated_at: datetime


class TagCollection(Collection[TagResponse]):
    pass
