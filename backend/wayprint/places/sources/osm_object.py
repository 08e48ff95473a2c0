from collections.abc import Mapping

from pydantic import BaseModel, Field

from wayprint.places.lookup import PlaceFields, parse_web_url

POSTCODE_LAST_COUNTRY_CODES = {"au", "ca", "gb", "ie", "in", "nz", "sg", "us", "za"}
NUMBER_FIRST_COUNTRY_CODES = {*POSTCODE_LAST_COUNTRY_CODES, "fr"}


class OsmObject(BaseModel):
    """An OpenStreetMap object in Nominatim's `jsonv2` format."""

    lat: float
    lon: float
    category: str = ""
    type: str = ""
    name: str | None = None
    display_name: str
    address: dict[str, str] = Field(default_factory=dict)
    extratags: dict[str, str] | None = None

    @property
    def tags(self) -> dict[str, str]:
        return self.extratags or {}


def get_first_value(values: Mapping[str, str], *keys: str) -> str | None:
    return next((values[key] for key in keys if values.get(key)), None)


def format_address(address: Mapping[str, str]) -> str | None:
    """Build a postal address; `display_name` lists every district and the object's own name."""
    road = get_first_value(address, "road", "pedestrian", "square", "neighbourhood", "suburb")
    town = get_first_value(address, "city", "town", "village", "municipality", "county", "state")
    street_parts = [road, address.get("house_number") if road else None]
    town_parts = [address.get("postcode"), town]
    if address.get("country_code") in NUMBER_FIRST_COUNTRY_CODES:
        street_parts.reverse()
    if address.get("country_code") in POSTCODE_LAST_COUNTRY_CODES:
        town_parts.reverse()
    lines = [street_parts, town_parts, [address.get("country")]]
    return ", ".join(" ".join(filter(None, parts)) for parts in lines if any(parts)) or None


def extract_fields(place: OsmObject) -> PlaceFields:
    # OpenStreetMap separates several values of one tag with semicolons.
    website = get_first_value(place.tags, "website", "contact:website") or ""
    cuisines = place.tags.get("cuisine", "").replace("_", " ").split(";")
    return PlaceFields(
        name=place.name or None,
        wikidata_id=place.tags.get("wikidata"),
        address=format_address(place.address),
        opening_hours=place.tags.get("opening_hours"),
        website=parse_web_url(website.split(";")[0]),
        phone=get_first_value(place.tags, "phone", "contact:phone"),
        admission_fee=get_first_value(place.tags, "charge", "fee"),
        wheelchair_access=place.tags.get("wheelchair"),
        cuisine=", ".join(cuisine.strip() for cuisine in cuisines) or None,
    )
