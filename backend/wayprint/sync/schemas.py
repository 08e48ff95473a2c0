from typing import Annotated

from pydantic import Field, PlainValidator

from wayprint.schemas import Instant, RequestSchema, ResponseSchema, StorableText
from wayprint.sync.records import SyncRecord

MAX_PAGE_RECORDS = 1_000
MAX_PAGE_BYTES = 5 * 1024 * 1024

# Validated one by one later, so that an invalid record does not block the others.
RawRecord = Annotated[
    object, PlainValidator(lambda value: value, json_schema_input_type=SyncRecord)
]


class SyncRequest(RequestSchema):
    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,18}$")] | None = Field(
        description="The cursor of the previous reply, or null to pull everything."
    )
    device_id: StorableText = Field(min_length=1, max_length=128)
    records: list[RawRecord] = Field(max_length=MAX_PAGE_RECORDS)


class RejectedRecord(ResponseSchema):
    kind: str
    id: str
    message: str


class SyncResponse(ResponseSchema):
    cursor: str
    has_more: bool
    server_time: Instant
    records: list[SyncRecord]
    rejected: list[RejectedRecord]
