import re
from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, Discriminator, Field, Tag, model_validator
from typing_extensions import TypeAliasType

from wayprint.schemas import UUID_PATTERN, InstantText, RequestSchema, StorableText, UuidText
from wayprint.sync.record_data import (
    AwardData,
    BookData,
    PinData,
    StopData,
    TripData,
    TripPhotoData,
)

MAX_ID_LENGTH = 200
AWARD_ID_PATTERN = r"(?s)(country|city|landmark):.+"

RecordKind = TypeAliasType(
    "RecordKind", Literal["trip", "stop", "tripPhoto", "pin", "book", "award"]
)
RecordKey = tuple[str, str]
"""A record's `kind` and `id`."""


class LiveRecord(RequestSchema):
    id: UuidText
    updated_at: InstantText
    deleted: Literal[False]


class TripRecord(LiveRecord):
    kind: Literal["trip"]
    data: TripData


class StopRecord(LiveRecord):
    kind: Literal["stop"]
    data: StopData


class TripPhotoRecord(LiveRecord):
    kind: Literal["tripPhoto"]
    data: TripPhotoData


class PinRecord(LiveRecord):
    kind: Literal["pin"]
    data: PinData


class BookRecord(LiveRecord):
    kind: Literal["book"]
    data: BookData


class AwardRecord(LiveRecord):
    kind: Literal["award"]
    id: StorableText = Field(max_length=MAX_ID_LENGTH, description="`<data.kind>:<data.key>`")
    data: AwardData

    @model_validator(mode="after")
    def validate_id(self) -> Self:
        if self.id != f"{self.data.kind}:{self.data.key}":
            raise ValueError("id must equal <data.kind>:<data.key>")
        return self


class Tombstone(RequestSchema):
    """A deleted record of any kind."""

    kind: RecordKind
    id: StorableText = Field(max_length=MAX_ID_LENGTH)
    updated_at: InstantText
    deleted: Literal[True]
    data: Annotated[None, BeforeValidator(lambda _: None)] = None

    @model_validator(mode="after")
    def validate_id(self) -> Self:
        pattern = AWARD_ID_PATTERN if self.kind == "award" else UUID_PATTERN
        if not re.fullmatch(pattern, self.id):
            raise ValueError("id must be <kind>:<key> for an award and a UUID otherwise")
        return self


def get_record_tag(value: object) -> str | None:
    if not isinstance(value, dict):
        return None
    return "tombstone" if value.get("deleted") is True else str(value.get("kind"))


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        Annotated[TripRecord, Tag("trip")]
        | Annotated[StopRecord, Tag("stop")]
        | Annotated[TripPhotoRecord, Tag("tripPhoto")]
        | Annotated[PinRecord, Tag("pin")]
        | Annotated[BookRecord, Tag("book")]
        | Annotated[AwardRecord, Tag("award")]
        | Annotated[Tombstone, Tag("tombstone")],
        Discriminator(
            get_record_tag,
            custom_error_type="invalid_kind",
            custom_error_message="kind must be trip, stop, tripPhoto, pin, book or award",
        ),
    ],
)


def get_parent_trip_id(record: SyncRecord) -> str | None:
    """Return the trip whose deletion deletes `record`. An award has none: others may earn it."""
    if record.deleted or record.kind == "trip" or record.kind == "pin" or record.kind == "award":
        return None
    return record.data.trip_id
