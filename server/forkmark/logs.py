"""JSON logs that hold no user's text, address, position or token."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor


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
