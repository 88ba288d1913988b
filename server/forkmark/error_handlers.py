"""Turns every failure into the `{"code", "message"}` body."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import asyncpg
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from forkmark.errors import ApiError, InternalError, InvalidInputError, UnavailableError

logger = structlog.get_logger()

DATABASE_OUTAGE_ERRORS = (
    ConnectionError,
    TimeoutError,
    asyncpg.CannotConnectNowError,
    asyncpg.TooManyConnectionsError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)

# PostgreSQL raises these where a concurrent transaction invalidated a check that had passed.
CONCURRENT_WRITE_SQLSTATES = {
    asyncpg.DeadlockDetectedError.sqlstate,
    asyncpg.ForeignKeyViolationError.sqlstate,
    asyncpg.UniqueViolationError.sqlstate,
}

# Keyed by Pydantic's error type. No template repeats the input, which may not be encodable.
VALIDATION_MESSAGES = {
    "json_invalid": "The request is not valid JSON.",
    "missing": "{field} is required.",
    "string_too_short": "{field} can’t be empty.",
    "too_short": "{field} can’t be empty.",
    "too_long": "{field} can have at most {max_length:,} {unit}.",
    "greater_than_equal": "{field} must be at least {ge}.",
    "less_than_equal": "{field} must be at most {le}.",
    "enum": "{field} must be {expected}.",
    "literal_error": "{field} must be {expected}.",
    "value_error": "{error}",
}

FIELD_LABELS = {"q": "search text"}


def describe_validation_error(error: Mapping[str, Any]) -> str:
    field_names = [part for part in error["loc"] if isinstance(part, str)]
    field = FIELD_LABELS.get(field_names[-1], field_names[-1]).replace("_", " ").capitalize()
    template = VALIDATION_MESSAGES.get(error["type"], "{field} is not valid.")
    unit = "characters" if isinstance(error["input"], str) else "entries"
    return template.format(field=field, unit=unit, **error.get("ctx", {}))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_request: Request, error: RequestValidationError) -> Response:
        message = describe_validation_error(error.errors()[0])
        return InvalidInputError("invalid_input", message).to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        code = HTTPStatus(error.status_code).name.lower()
        api_error = ApiError(code, error.detail, dict(error.headers or {}))
        api_error.status_code = error.status_code
        return api_error.to_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        message = "Something went wrong on our side. Please try again."
        return InternalError("internal_error", message).to_response()

    @app.exception_handler(sqlalchemy.exc.DBAPIError)
    async def handle_concurrent_write(
        _request: Request, error: sqlalchemy.exc.DBAPIError
    ) -> Response:
        sqlstate = getattr(error.orig, "sqlstate", None)
        if sqlstate not in CONCURRENT_WRITE_SQLSTATES:
            raise error
        logger.warning("concurrent_write_rolled_back", sqlstate=sqlstate)
        message = "Something else changed at the same moment. Please try again."
        return UnavailableError("concurrent_write", message).to_response()

    async def handle_database_outage(_request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", error_type=type(error).__name__)
        message = "Forkmark is unavailable right now. Please try again in a moment."
        return UnavailableError("unavailable", message).to_response()

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)
