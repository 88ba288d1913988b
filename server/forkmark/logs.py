"""JSON logs that hold no user's text, address, position or token."""

import logging
import sys
import time
import traceback

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, ExcInfo, Processor

logger = structlog.get_logger()


def format_exception(exc_info: ExcInfo) -> str:
    """Types and stack frames only: a database or validation message quotes the values at fault."""
    lines: list[str] = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        lines += [f"{type(error).__qualname__}\n", *traceback.format_tb(error.__traceback__)]
        error = error.__cause__
    return "".join(lines)


def _omit_exception_arguments(_logger: object, _level: str, event: EventDict) -> EventDict:
    """ARQ formats a failed job's exception message into its own log message."""
    record: logging.LogRecord = event["_record"]
    if record.exc_info:
        event["event"] = str(record.msg)
    return event


def configure_logging() -> None:
    """Send our events and the libraries' records to standard error, one JSON object a line."""
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*processors, structlog.processors.JSONRenderer()],
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(),
            foreign_pre_chain=[_omit_exception_arguments, *processors],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    for name in ("uvicorn", "arq"):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = True
    # Uvicorn's access log prints whole URLs, which hold share tokens, searches and positions.
    logging.getLogger("uvicorn.access").disabled = True


class AccessLogMiddleware:
    """Logs each request by its route's template instead of its URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        started_at = time.perf_counter()
        status_code = 500

        async def send_and_record(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )
