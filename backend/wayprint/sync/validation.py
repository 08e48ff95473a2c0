from collections.abc import Sequence

from pydantic import TypeAdapter, ValidationError

from wayprint.sync.records import MAX_ID_LENGTH, RecordKey, SyncRecord
from wayprint.sync.schemas import RejectedRecord

MAX_MESSAGE_LENGTH = 200

record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


def read_identifier(raw_record: object, field_name: str) -> str:
    value = raw_record.get(field_name) if isinstance(raw_record, dict) else None
    if not isinstance(value, str):
        return ""
    # The reply could not encode a lone surrogate.
    return value[:MAX_ID_LENGTH].encode(errors="replace").decode()


def build_rejection(raw_record: object, error: ValidationError) -> RejectedRecord:
    detail = error.errors()[0]
    # The first element of `loc` is the union's tag.
    field_path = ".".join(str(part) for part in detail["loc"][1:]) or "record"
    return RejectedRecord(
        kind=read_identifier(raw_record, "kind"),
        id=read_identifier(raw_record, "id"),
        message=f"{field_path}: {detail['msg']}"[:MAX_MESSAGE_LENGTH],
    )


def get_precedence(record: SyncRecord) -> tuple[bool, str]:
    return record.kind == "trip" and record.deleted, record.updated_at


def validate_records(
    raw_records: Sequence[object],
) -> tuple[list[SyncRecord], list[RejectedRecord]]:
    """Return the valid records, reduced to one version for each key, and the rejections."""
    records: dict[RecordKey, SyncRecord] = {}
    rejections = []
    for raw_record in raw_records:
        try:
            record = record_adapter.validate_python(raw_record)
        except ValidationError as error:
            rejections.append(build_rejection(raw_record, error))
            continue
        key = (record.kind, record.id)
        if key not in records or get_precedence(record) > get_precedence(records[key]):
            records[key] = record
    return list(records.values()), rejections
