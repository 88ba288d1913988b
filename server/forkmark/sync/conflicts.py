"""The rule that the most recent `updated_at` wins."""

from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BaseModel, Field

from forkmark.clock import get_current_time
from forkmark.errors import ConflictError

EARLIEST_ACTION_TIME = datetime(1970, 1, 1, tzinfo=UTC)


def _clamp_action_time(action_time: datetime) -> datetime:
    return max(EARLIEST_ACTION_TIME, min(action_time, get_current_time()))


ActionTime = Annotated[AwareDatetime, AfterValidator(_clamp_action_time)]


class TimedWrite(BaseModel):
    """Base class of write bodies. A DELETE route takes it as `Annotated[TimedWrite, Query()]`."""

    updated_at: ActionTime = Field(
        default_factory=get_current_time,
        description="When the user made the change. Defaults to now, and is clamped to now.",
    )

    def get_changes(self) -> dict[str, Any]:
        """The fields that the request supplied, and always `updated_at`."""
        return {**self.model_dump(exclude_unset=True), "updated_at": self.updated_at}


def reject_stale_write(write: TimedWrite, stored_updated_at: datetime) -> None:
    if write.updated_at < stored_updated_at:
        raise ConflictError("stale_write", "This was changed more recently on another device.")
