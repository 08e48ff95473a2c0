import logging
import time

from flask import Flask, Response, g, request
from flask.logging import default_handler

from wayprint.log_redaction import redact_logger


def record_start_time() -> None:
    g.start_time = time.perf_counter()


def init_logging(app: Flask) -> None:
    app.logger.addHandler(default_handler)
    redact_logger(app.logger)
    app.logger.setLevel(logging.INFO)
    app.logger.propagate = False
    app.before_request(record_start_time)

    @app.after_request
    def log_request(response: Response) -> Response:
        duration_ms = (time.perf_counter() - g.start_time) * 1000
        route = request.url_rule or "(unmatched)"
        app.logger.info("%s %s %d %.0fms", request.method, route, response.status_code, duration_ms)
        return response
