from apiflask import APIBlueprint
from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from wayprint.accounts.authentication import (
    OPTIONAL_TOKEN_SECURITY,
    allow_guests,
    find_current_account,
)
from wayprint.config import get_settings
from wayprint.error_handlers import ErrorResult, format_error
from wayprint.errors import ApiError, ErrorCode
from wayprint.feedback.diagnostics import MAX_DIAGNOSTICS_BYTES, read_diagnostics
from wayprint.feedback.schemas import MAX_TEXT_LENGTH, FeedbackRequest, FeedbackResponse
from wayprint.feedback.services import store_feedback
from wayprint.rate_limits import limiter

MAX_FORM_FIELD_BYTES = 32 * 1024

blueprint = APIBlueprint("feedback", __name__)


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = MAX_DIAGNOSTICS_BYTES + MAX_FORM_FIELD_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversize_body(_error: RequestEntityTooLarge) -> ErrorResult:
    message = (
        f"text must be at most {MAX_TEXT_LENGTH} characters "
        f"and diagnostics at most {MAX_DIAGNOSTICS_BYTES // 1024} KB"
    )
    return format_error(ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, message))


@blueprint.post("/feedback")
@allow_guests
@limiter.limit(lambda: get_settings().rate_limit_feedback)
@blueprint.input(FeedbackRequest, location="json_or_form", arg_name="body")
@blueprint.output(FeedbackResponse, status_code=202)
@blueprint.doc(responses=[415, 429], security=OPTIONAL_TOKEN_SECURITY)
def send_feedback(body: FeedbackRequest) -> FeedbackResponse:
    """Store a feedback message and mail it to the operator."""
    store_feedback(body, read_diagnostics(request.files), find_current_account())
    return FeedbackResponse(id=body.id)
