import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"
NORMAL_INSTANT_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z")


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def normalize_instant(text: str) -> str:
    instant = datetime.fromisoformat(text)
    # Phones send the normal form, and formatting costs several times as much as parsing.
    if NORMAL_INSTANT_PATTERN.fullmatch(text):
        return text
    if instant.tzinfo is None:
        raise ValueError("instant must have a UTC offset")
    try:
        return format_instant(instant)
    except OverflowError:
        raise ValueError("instant must be within the years 1 to 9999 in UTC") from None


def parse_date(value: object) -> object:
    return date.fromisoformat(value) if isinstance(value, str) else value


Instant = Annotated[datetime, PlainSerializer(format_instant)]
# In UTC with milliseconds, so the order of the text is the order in time.
InstantText = Annotated[
    str,
    AfterValidator(normalize_instant),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
# Strict, because pydantic would otherwise read a number as a Unix time.
IsoDate = Annotated[date, Field(strict=True), BeforeValidator(parse_date)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
UuidText = Annotated[str, StringConstraints(pattern=UUID_PATTERN)]
# PostgreSQL stores neither NUL nor a lone surrogate. pydantic rejects the latter by itself.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, serialize_by_alias=True)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, serialize_by_alias=True, validate_by_name=True
    )
