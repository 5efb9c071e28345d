"""Every error response has the shape {code, message}."""

from http import HTTPStatus
from typing import ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from twodown.schemas import Schema

MAX_REPORTED_FIELD_COUNT = 5


class ErrorResponse(Schema):
    code: str
    message: str


class ApiError(Exception):
    """A refusal. Subclasses set `status_code`, `code` and a default `message`."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str

    def __init__(self, message: str | None = None, headers: dict[str, str] | None = None) -> None:
        self.message = message or self.message
        self.headers = headers
        super().__init__(self.message)

    def build_response(self) -> JSONResponse:
        return JSONResponse(
            {"code": self.code, "message": self.message}, self.status_code, self.headers
        )


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    message = "The request is not valid"


class IdConflictError(ApiError):
    status_code = 409
    code = "id_conflict"
    message = "This id is already in use"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = "The request body exceeds this route's size limit"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many requests"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "The database is unavailable"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "The server failed to handle the request"


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        )
        # A location can hold a key from the request, which may be a lone surrogate.
        return InvalidRequestError(message.encode(errors="replace").decode()).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return JSONResponse(
            {"code": code, "message": error.detail}, error.status_code, error.headers
        )
