import logging
import re
import traceback
from typing import Any

from flask import has_request_context, request

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"
# After the first two phrases, gunicorn quotes the client's address, URL or header.
# After the others, Celery quotes an exception's message.
LIBRARY_DETAIL_PATTERN = re.compile(
    r"(Invalid request|Error handling request|raised unexpected|Retry in \d+s).*", re.DOTALL
)


class RedactingFormatter(logging.Formatter):
    """Omits URLs, headers and exception messages: they can hold coordinates, tokens or text."""

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        message = LIBRARY_DETAIL_PATTERN.sub(r"\1", super().formatMessage(record))
        if has_request_context() and request.view_args:
            return message.replace(request.path, str(request.url_rule))
        return message

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        error_type, _, error_traceback = exc_info
        frames = "".join(traceback.format_tb(error_traceback))
        return f"{frames}{error_type.__module__}.{error_type.__qualname__}"


def redact_logger(logger: logging.Logger) -> None:
    for handler in logger.handlers:
        handler.setFormatter(RedactingFormatter(LOG_FORMAT))
