"""Structured logs. They hold no tokens, codes, names or message text."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception(exc_info: ExcInfo) -> str:
    """Format the stack and type only: a database error's message quotes the failing row."""
    exception_type, _, stack = exc_info
    return "".join(traceback.format_tb(stack)) + exception_type.__qualname__


def redact_task_exception(record: logging.LogRecord) -> bool:
    """Remove the exception's message from the line that Celery logs for a failed task."""
    if isinstance(record.args, dict) and "exc" in record.args:
        record.args = {**record.args, "exc": "<redacted>"}
    return True


def configure_logging(level: str, renderers: list[Processor] | None = None) -> None:
    """Send our logs and the libraries' to stdout, as JSON lines unless `renderers` is given."""
    renderers = renderers or [
        structlog.processors.ExceptionRenderer(format_exception),
        structlog.processors.JSONRenderer(),
    ]
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*processors, *renderers],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=processors,
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *renderers],
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    logging.getLogger("celery.app.trace").addFilter(redact_task_exception)
    # At INFO these loggers print request paths, which hold codes and purchase tokens.
    for name in ("uvicorn", "uvicorn.access", "uvicorn.error", "httpx"):
        library_logger = logging.getLogger(name)
        library_logger.handlers.clear()
        library_logger.propagate = True
        library_logger.setLevel(logging.WARNING)
