"""One JSON object per log line, without secrets or coordinates."""

import logging
import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request
from structlog.typing import Processor

logger = structlog.get_logger()

# Below WARNING, the HTTP clients log URLs with coordinates and engineio logs access tokens. The
# others log once per task, font or event.
VERBOSE_LIBRARY_LOGGERS = (
    "celery.app.trace",
    "celery.beat",
    "celery.worker.strategy",
    "engineio",
    "fontTools",
    "httpcore",
    "httpx",
    "socketio",
)


def start_request_log() -> None:
    g.request_id = uuid4().hex
    g.request_start_seconds = time.perf_counter()
    structlog.contextvars.clear_contextvars()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def skip_request_log() -> None:
    g.skips_request_log = True


def write_request_log(response: Response) -> Response:
    if not g.get("skips_request_log"):
        # The route template is logged because paths and query strings hold codes and coordinates.
        logger.info(
            "request",
            method=request.method,
            route=request.url_rule.rule if request.url_rule else None,
            status=response.status_code,
            duration_ms=round((time.perf_counter() - g.request_start_seconds) * 1000, 1),
        )
    response.headers.setdefault("X-Request-ID", g.request_id)
    return response


def configure_logging(app: Flask, log_level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                structlog.processors.JSONRenderer(default=str),
            ],
        )
    )
    logging.basicConfig(handlers=[handler])
    logging.getLogger().setLevel(log_level)
    for logger_name in VERBOSE_LIBRARY_LOGGERS:
        logging.getLogger(logger_name).setLevel(logging.WARNING)

    app.before_request(start_request_log)
    app.after_request(write_request_log)
