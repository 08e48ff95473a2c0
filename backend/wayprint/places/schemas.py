from pydantic import Field

from wayprint.schemas import Instant, ResponseSchema
from wayprint.upstream.providers import Attribution


class DirectoryDetails(ResponseSchema):
    phone: str | None
    admission_fee: str | None = Field(description="A price such as `18 EUR`, or `yes` or `no`.")
    wheelchair_access: str | None = Field(description="Usually `yes`, `limited` or `no`.")
    cuisine: str | None = Field(description="A comma-separated list such as `pizza, ice cream`.")


class PlaceResponse(ResponseSchema):
    place_id: str
    name: str | None = Field(description="Null if no notable place is at the coordinates.")
    address: str | None
    opening_hours: str | None = Field(description="In OpenStreetMap's `opening_hours` syntax.")
    rating: float | None = Field(description="From 0 to 5.")
    rating_count: int | None
    website: str | None = Field(description="Always an http or https URL.")
    article_title: str | None
    article_summary: str | None
    article_url: str | None
    directory: DirectoryDetails | None = Field(description="Null without Pro.")
    attributions: list[Attribution]
    is_complete: bool = Field(description="False if a source failed, so fields may be missing.")
    fetched_at: Instant
