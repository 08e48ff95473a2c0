import re
from collections.abc import Callable
from dataclasses import dataclass

from pydantic import BaseModel, HttpUrl, ValidationError

from wayprint.upstream.providers import Provider


class PlaceQuery(BaseModel):
    lat: float
    lon: float
    name: str | None = None
    wikidata_id: str | None = None


class PlaceFields(BaseModel):
    """What one provider knows about a place."""

    name: str | None = None
    wikidata_id: str | None = None
    address: str | None = None
    opening_hours: str | None = None
    website: str | None = None
    rating: float | None = None
    rating_count: int | None = None
    article_title: str | None = None
    article_summary: str | None = None
    article_url: str | None = None
    phone: str | None = None
    admission_fee: str | None = None
    wheelchair_access: str | None = None
    cuisine: str | None = None


@dataclass(frozen=True)
class Lookup:
    """One kind of request to a provider. `fetch` sends exactly one HTTP request."""

    name: str
    provider: Provider
    fetch: Callable[[PlaceQuery], PlaceFields]


def parse_web_url(value: object) -> str | None:
    """Return None unless `value` is an http or https URL: anyone can edit the providers' data."""
    try:
        return str(HttpUrl(value)) if isinstance(value, str) else None
    except ValidationError:
        return None


def strip_qualifier(title: str) -> str:
    """Reduce an article title such as `Pantheon, Rome` or `Louvre (museum)` to the name."""
    return re.split(r", | \(", title)[0]


def is_same_name(first_name: str, second_name: str) -> bool:
    return strip_qualifier(first_name).casefold() == strip_qualifier(second_name).casefold()
