from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, BaseModel, Field

from forkmark.lists.models import ListVisibility, MemberStatus
from forkmark.lists.smart_rules import SmartRules
from forkmark.places.models import Category
from forkmark.places.schemas import PlaceResponse
from forkmark.schemas import Collection, Name, Note, ResponseModel, Text
from forkmark.sync.conflicts import TimedWrite
from forkmark.users.schemas import UserSummary

MAX_LIST_NAME_LENGTH = 60
MAX_COLLABORATOR_COUNT = 20
MAX_PREDECESSOR_COUNT = 50

ListName = Annotated[Name, Field(max_length=MAX_LIST_NAME_LENGTH)]


class ListRole(StrEnum):
    OWNER = "owner"
    COLLABORATOR = "collaborator"
    INVITEE = "invitee"
    VIEWER = "viewer"


class ListCreate(TimedWrite):
    id: UUID
    name: ListName
    description: Note | None = None
    visibility: ListVisibility
    smart_rules: SmartRules | None = Field(default=None, description="Makes it a Smart List.")


class ListPatch(TimedWrite):
    name: ListName | MISSING = MISSING
    description: Note | None = None
    visibility: ListVisibility | MISSING = MISSING
    smart_rules: SmartRules | MISSING = MISSING


class ListItemCreate(TimedWrite):
    place_id: UUID


class ListItemMove(BaseModel):
    predecessor_ids: list[UUID] = Field(
        max_length=MAX_PREDECESSOR_COUNT,
        description=(
            "The place ids above the item's new position, nearest first. The item goes after the "
            "first one that is still in the list, or to the top if none is."
        ),
    )


class ListInvitationCreate(BaseModel):
    user_ids: list[UUID] = Field(min_length=1, max_length=MAX_COLLABORATOR_COUNT)


class ShareLinkRequest(BaseModel):
    token: Text


class ListItemResponse(ResponseModel):
    place: PlaceResponse
    added_by: UUID | None = Field(description="Null for a viewer, and for a former member's item.")


class ListMemberResponse(ResponseModel):
    user: UserSummary
    status: Literal[MemberStatus.INVITED, MemberStatus.ACTIVE]


class ListResponse(ResponseModel):
    id: UUID
    name: str
    description: str | None
    visibility: ListVisibility
    share_url: str | None = Field(description="Only for the owner and collaborators.")
    is_smart: bool
    smart_rules: SmartRules | None
    role: ListRole = Field(description="The caller's role.")
    owner: UserSummary
    members: list[ListMemberResponse] = Field(description="Without the owner. Empty for a viewer.")
    items: list[ListItemResponse] = Field(description="In the list's order.")
    revision: int = Field(description="Increases with every change.")
    created_at: datetime
    updated_at: datetime


class ListCollection(Collection[ListResponse]):
    pass


class ListPreview(ResponseModel):
    id: UUID
    name: str
    item_count: int
    categories: list[Category] = Field(description="Of the first four items.")


class ListPreviewCollection(Collection[ListPreview]):
    pass
