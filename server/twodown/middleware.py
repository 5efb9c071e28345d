import secrets
import time

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from twodown.database import is_database_unavailable
from twodown.errors import ApiError, BodyTooLargeError, InternalError, ServiceUnavailableError

logger = structlog.get_logger()


class RequestMiddleware:
    """Gives each request an id and a log line, and keeps failures in the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-Id", request_id)
                headers.append("X-Server-Time", str(time.time_ns() // 1_000_000))
                headers.append("X-Content-Type-Options", "nosniff")
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        async def send_in_error_shape(message: Message) -> None:
            # Starlette's body size limit answers in plain text.
            if message.get("status") == BodyTooLargeError.status_code:
                await BodyTooLargeError().build_response()(scope, receive, send_with_headers)
            elif status_code != BodyTooLargeError.status_code:
                await send_with_headers(message)

        try:
            await self.app(scope, receive, send_in_error_shape)
        except Exception as error:
            api_error = report_failure(error)
            if status_code is None:
                await api_error.build_response()(scope, receive, send_with_headers)

        # The route's template is logged, because the path can hold a code.
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


def report_failure(error: Exception) -> ApiError:
    if is_database_unavailable(error):
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return ServiceUnavailableError(headers={"Retry-After": "1"})
    logger.error("request_failed", exc_info=error)
    return InternalError()
