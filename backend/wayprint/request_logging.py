import logging
import time
import traceback
from typing import Any

from flask import Flask, Response, g, has_request_context, request
from flask.logging import default_handler

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"


class RedactingFormatter(logging.Formatter):
    """Omits request paths and exception messages, which can hold coordinates or user text."""

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        message = super().formatMessage(record)
        if has_request_context() and request.view_args:
            return message.replace(request.path, str(request.url_rule))
        return message

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        error_type, _, error_traceback = exc_info
        frames = "".join(traceback.format_tb(error_traceback))
        return f"{frames}{error_type.__module__}.{error_type.__qualname__}"


def record_start_time() -> None:
    g.start_time = time.perf_counter()


def init_logging(app: Flask) -> None:
    default_handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    app.logger.addHandler(default_handler)
    app.logger.setLevel(logging.INFO)
    app.logger.propagate = False
    app.before_request(record_start_time)

    @app.after_request
    def log_request(response: Response) -> Response:
        duration_ms = (time.perf_counter() - g.start_time) * 1000
        route = request.url_rule or "(unmatched)"
        app.logger.info("%s %s %d %.0fms", request.method, route, response.status_code, duration_ms)
        return response
