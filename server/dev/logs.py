import structlog
from structlog.typing import EventDict


def _drop_dev_request(_logger: object, _level: str, event: EventDict) -> EventDict:
    if str(event.get("route")).startswith("/dev/"):
        raise structlog.DropEvent
    return event


def omit_dev_routes_from_log() -> None:
    """The dev panel polls every second, which would scroll the sign-in codes out of view."""
    structlog.configure(processors=[_drop_dev_request, *structlog.get_config()["processors"]])
