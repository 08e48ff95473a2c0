from uuid import UUID, uuid4

from pydantic import ConfigDict, Field, field_validator

from wayprint.schemas import RequestSchema, ResponseSchema, StorableText

MAX_TEXT_LENGTH = 2000


class FeedbackRequest(RequestSchema):
    # Otherwise `diagnostics` sent as a field instead of a file would be dropped silently.
    model_config = ConfigDict(extra="forbid")

    id: UUID = Field(default_factory=uuid4, description="A repeated id is stored only once.")
    text: StorableText = Field(min_length=1, max_length=MAX_TEXT_LENGTH)

    @field_validator("text", mode="before")
    @classmethod
    def normalize_whitespace(cls, value: object) -> object:
        # Form encoding turns each line break into CRLF, which would count as two characters.
        return value.replace("\r\n", "\n").strip() if isinstance(value, str) else value


class FeedbackResponse(ResponseSchema):
    id: UUID


MULTIPART_FEEDBACK_SCHEMA = FeedbackRequest.model_json_schema()
MULTIPART_FEEDBACK_SCHEMA["properties"]["diagnostics"] = {
    "type": "string",
    "format": "binary",
    "description": "A UTF-8 text file of at most 256 KB.",
}
