from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, model_validator
from typing_extensions import TypeAliasType

from wayprint.schemas import (
    InstantText,
    IsoDate,
    Latitude,
    Longitude,
    RequestSchema,
    StorableText,
    UuidText,
)

MAX_TRIP_SPAN_DAYS = 365
MAX_BOOK_PAGES = 200
MAX_UTC_OFFSET_MINUTES = 18 * 60

AwardKind = TypeAliasType("AwardKind", Literal["country", "city", "landmark"])
PageLayout = TypeAliasType("PageLayout", Literal["one", "two", "four", "map"])
PhotoStyle = TypeAliasType("PhotoStyle", Literal["normal", "bw", "sepia"])
Caption = Annotated[StorableText, Field(max_length=200)]
PixelCount = Annotated[int, Field(ge=0, le=2**31 - 1)]


class RecordData(RequestSchema):
    # Ignoring an unknown field would acknowledge data that was not stored.
    model_config = ConfigDict(strict=True, extra="forbid")


class TripData(RecordData):
    title: StorableText = Field(min_length=1, max_length=80)
    start_date: IsoDate
    end_date: IsoDate
    cover_photo_id: UuidText | None
    created_at: InstantText

    @model_validator(mode="after")
    def validate_date_range(self) -> Self:
        span_days = (self.end_date - self.start_date).days
        if not 0 <= span_days <= MAX_TRIP_SPAN_DAYS:
            raise ValueError(
                f"endDate must be 0 to {MAX_TRIP_SPAN_DAYS} days after startDate, got {span_days}"
            )
        return self


class StopData(RecordData):
    trip_id: UuidText
    arrived_at: InstantText
    left_at: InstantText
    lat: Latitude
    lon: Longitude
    place_id: Annotated[StorableText, Field(max_length=300)] | None
    name: StorableText = Field(min_length=1, max_length=120)
    is_name_custom: bool
    city: Annotated[StorableText, Field(max_length=200)] | None
    is_in_city: bool
    country_code: Annotated[str, Field(pattern=r"^[A-Z]{2}$")] | None
    utc_offset_minutes: int = Field(ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)
    in_transit: bool


class TripPhotoData(RecordData):
    trip_id: UuidText
    asset_id: StorableText = Field(max_length=255)
    taken_at: InstantText
    lat: Latitude
    lon: Longitude
    width: PixelCount
    height: PixelCount
    is_video: bool
    hidden: bool
    caption: Caption


class PinData(RecordData):
    lat: Latitude
    lon: Longitude
    name: StorableText = Field(min_length=1, max_length=60)
    note: StorableText = Field(max_length=500)


class BookPage(RecordData):
    layout: PageLayout
    photo_ids: list[UuidText] = Field(max_length=4)
    caption: Caption
    style: PhotoStyle


class BookData(RecordData):
    trip_id: UuidText
    pages: list[BookPage] = Field(max_length=MAX_BOOK_PAGES)


class AwardData(RecordData):
    kind: AwardKind
    key: StorableText = Field(min_length=1, max_length=200)
    earned_at: InstantText | None
    trip_id: UuidText | None
