"""Refusals. `code` is for programs, and `message` is shown to the user."""

from fastapi.responses import JSONResponse
from pydantic import BaseModel


class ErrorResponse(BaseModel):
    code: str
    message: str


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.headers = headers

    def to_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.message)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, code: str) -> None:
        super().__init__(code, "Please sign in again.", {"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class InternalError(ApiError):
    status_code = 500


class UnavailableError(ApiError):
    status_code = 503
