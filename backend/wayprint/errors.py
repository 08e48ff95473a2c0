from enum import StrEnum, auto

from apiflask import HTTPError

from wayprint.schemas import ResponseSchema


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    CODE_ALREADY_USED = auto()
    CODE_NOT_FOUND = auto()
    DATABASE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    INVALID_CREDENTIALS = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    PRO_REQUIRED = auto()
    RATE_LIMITED = auto()
    RECORD_LIMIT_EXCEEDED = auto()
    SIGN_IN_REQUIRED = auto()
    UNAUTHORIZED = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    UPSTREAM_UNAVAILABLE = auto()
    USERNAME_TAKEN = auto()
    VALIDATION_FAILED = auto()
    WEATHER_NOT_FOUND = auto()


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str


class ApiError(HTTPError):
    def __init__(self, status_code: int, code: ErrorCode, message: str) -> None:
        super().__init__(status_code, message)
        self.code = code
