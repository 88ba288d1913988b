import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, StringConstraints

from forkmark.schemas import Name, ResponseModel
from forkmark.users.models import HANDLE_PATTERN, MAX_DISPLAY_NAME_LENGTH, ProSource, Tier


def _validate_handle(handle: str) -> str:
    if not re.fullmatch(HANDLE_PATTERN, handle):
        raise ValueError("Use 3–20 lowercase letters, digits or underscores.")
    return handle


Handle = Annotated[
    str, AfterValidator(_validate_handle), Field(json_schema_extra={"pattern": HANDLE_PATTERN})
]


class HandleRequest(BaseModel):
    handle: Handle


def _collapse_whitespace(name: str) -> str:
    if name.isspace():
        raise ValueError("Display name can’t be empty.")
    return " ".join(name.split())


class CurrentUserPatch(BaseModel):
    display_name: Annotated[
        Name,
        StringConstraints(max_length=MAX_DISPLAY_NAME_LENGTH),
        AfterValidator(_collapse_whitespace),
    ]


class HandleAvailabilityResponse(ResponseModel):
    is_available: bool


class UserSummary(ResponseModel):
    """All that other users ever see of an account."""

    id: UUID
    handle: str
    display_name: str
    avatar_url: str | None


class CurrentUserResponse(ResponseModel):
    id: UUID
    email: str | None
    handle: str | None
    display_name: str
    avatar_url: str | None
    tier: Tier
    pro_source: ProSource
    pro_expires_at: datetime | None
    saved_place_limit: int | None
    created_at: datetime
