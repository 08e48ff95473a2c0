from typing import Any

from apiflask import APIFlask, HTTPError
from flask import Request, current_app, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import RequestEntityTooLarge

from wayprint.errors import ApiError, ErrorCode, ErrorResponse
from wayprint.rate_limits import limiter

ErrorResult = tuple[dict[str, Any], int, Any]

# The field name under which APIFlask reports an error of the body as a whole.
WHOLE_BODY_KEY = "_schema"
ERROR_CODES_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    422: ErrorCode.VALIDATION_FAILED,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}


class SizeCheckedRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        # Werkzeug truncates a chunked body at the limit instead of refusing it.
        if len(self.get_data()) == self.max_content_length:
            raise RequestEntityTooLarge
        return super().on_json_loading_failed(e)


def describe_framework_error(error: HTTPError) -> str:
    if error.status_code == 400:
        return "Request body is malformed"
    if error.status_code == 401:
        return "Bearer token is missing, expired or revoked"
    if error.status_code == 413:
        return f"Request body must be at most {request.max_content_length} bytes"
    if error.status_code == 422:
        return "; ".join(
            f"{'body' if field_name == WHOLE_BODY_KEY else field_name}: {messages[0]}"
            for messages_by_field in error.detail.values()
            for field_name, messages in messages_by_field.items()
        )
    if error.status_code == 429 and limiter.current_limit:
        return f"Rate limit of {limiter.current_limit.limit} exceeded"
    return str(error.message)


def format_error(error: HTTPError) -> ErrorResult:
    if isinstance(error, ApiError):
        body = ErrorResponse(code=error.code, message=str(error.message))
    else:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        body = ErrorResponse(code=code, message=describe_framework_error(error))
    return body.model_dump(), error.status_code, error.headers


def handle_database_outage(error: Exception) -> ErrorResult:
    current_app.logger.error("Database is unavailable", exc_info=error)
    return format_error(ApiError(503, ErrorCode.DATABASE_UNAVAILABLE, "Database is unavailable"))


def handle_json_recursion(_error: RecursionError) -> ErrorResult:
    return format_error(ApiError(400, ErrorCode.BAD_REQUEST, "Request body is nested too deeply"))


def init_error_handlers(app: APIFlask) -> None:
    app.request_class = SizeCheckedRequest
    app.error_processor(format_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    app.register_error_handler(RecursionError, handle_json_recursion)
