"""The messages of `/ws`. An event carries only ids: the app refetches through the routes, which
apply the visibility rules."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field


class BaseEvent(BaseModel):
    model_config = ConfigDict(frozen=True, json_schema_serialization_defaults_required=True)


class NotificationCreatedEvent(BaseEvent):
    type: Literal["notification.created"] = "notification.created"
    notification_id: UUID


class NotificationReadEvent(BaseEvent):
    """Notifications were read, answered or withdrawn."""

    type: Literal["notification.read"] = "notification.read"


class FriendshipChangedEvent(BaseEvent):
    type: Literal["friendship.changed"] = "friendship.changed"
    user_id: UUID = Field(description="The other user.")


class ActivityCreatedEvent(BaseEvent):
    type: Literal["activity.created"] = "activity.created"
    actor_id: UUID


class ListItemAddedEvent(BaseEvent):
    type: Literal["list.item_added"] = "list.item_added"
    list_id: UUID
    place_id: UUID


class ListItemRemovedEvent(BaseEvent):
    type: Literal["list.item_removed"] = "list.item_removed"
    list_id: UUID
    place_id: UUID


class ListUpdatedEvent(BaseEvent):
    """A list was edited, reordered or deleted, or its members changed."""

    type: Literal["list.updated"] = "list.updated"
    list_id: UUID


class SavedPlacesChangedEvent(BaseEvent):
    type: Literal["saved_places.changed"] = "saved_places.changed"


Event = Annotated[
    NotificationCreatedEvent
    | NotificationReadEvent
    | FriendshipChangedEvent
    | ActivityCreatedEvent
    | ListItemAddedEvent
    | ListItemRemovedEvent
    | ListUpdatedEvent
    | SavedPlacesChangedEvent,
    Field(discriminator="type"),
]
