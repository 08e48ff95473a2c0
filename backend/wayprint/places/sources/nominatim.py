import math
from typing import Literal

from pydantic import BaseModel, RootModel

from wayprint.places.lookup import Lookup, PlaceFields, PlaceQuery, is_same_name
from wayprint.places.sources.osm_object import OsmObject, extract_fields, format_address
from wayprint.upstream.client import Parameters, fetch_reply
from wayprint.upstream.providers import Provider

SEARCH_RADIUS_DEGREES = 0.02
MAX_VENUE_DISTANCE_METERS = 50
METERS_PER_DEGREE = 111_320
VENUE_CATEGORIES = {"historic", "leisure", "natural", "tourism"}
VENUE_AMENITIES = {
    "arts_centre", "bar", "biergarten", "cafe", "cinema", "fast_food", "ice_cream", "library",
    "marketplace", "monastery", "place_of_worship", "pub", "public_bath", "restaurant", "theatre",
}  # fmt: skip
MINOR_TYPES = {"artwork", "information", "picnic_table", "tree"}
# Bus stops, stations, shops and hotels are often named after the sight beside them.
NAMESAKE_CATEGORIES = {"public_transport", "railway", "shop"}
NAMESAKE_TYPES = {"bar", "bus_stop", "cafe", "hotel", "information", "parking", "restaurant"}
COMMON_PARAMETERS: Parameters = {
    "format": "jsonv2",
    "addressdetails": 1,
    "extratags": 1,
    "accept-language": "en",
}


class NoResult(BaseModel):
    error: Literal["Unable to geocode"]


class SearchReply(RootModel[list[OsmObject]]):
    pass


class ReverseReply(RootModel[OsmObject | NoResult]):
    pass


def is_name_match(result: OsmObject, name: str) -> bool:
    is_namesake = result.category in NAMESAKE_CATEGORIES or result.type in NAMESAKE_TYPES
    return not is_namesake and is_same_name(result.name or result.display_name, name)


def select_search_result(results: list[OsmObject], query: PlaceQuery) -> OsmObject | None:
    for result in results:
        if query.wikidata_id and result.tags.get("wikidata") == query.wikidata_id:
            return result
    return next((result for result in results if is_name_match(result, str(query.name))), None)


def search_place(query: PlaceQuery) -> PlaceFields:
    radius = SEARCH_RADIUS_DEGREES
    corners = (query.lon - radius, query.lat - radius, query.lon + radius, query.lat + radius)
    parameters: Parameters = {
        **COMMON_PARAMETERS,
        "q": str(query.name),
        "viewbox": ",".join(f"{degrees:.4f}" for degrees in corners),
        "bounded": 1,
    }
    results = fetch_reply(Provider.NOMINATIM, "/search", parameters, SearchReply).root
    result = select_search_result(results, query)
    return extract_fields(result) if result else PlaceFields()


def is_nearby_venue(result: OsmObject, query: PlaceQuery) -> bool:
    distance_meters = METERS_PER_DEGREE * math.hypot(
        result.lat - query.lat, (result.lon - query.lon) * math.cos(math.radians(query.lat))
    )
    return (
        bool(result.name)
        and (result.category in VENUE_CATEGORIES or result.type in VENUE_AMENITIES)
        and result.type not in MINOR_TYPES
        and distance_meters <= MAX_VENUE_DISTANCE_METERS
    )


def reverse_geocode(query: PlaceQuery) -> PlaceFields:
    """Nominatim returns the nearest object, even a bench, so most results give only an address."""
    parameters = {**COMMON_PARAMETERS, "lat": query.lat, "lon": query.lon}
    result = fetch_reply(Provider.NOMINATIM, "/reverse", parameters, ReverseReply).root
    if isinstance(result, NoResult):
        return PlaceFields()
    if query.name is None and is_nearby_venue(result, query):
        return extract_fields(result)
    return PlaceFields(address=format_address(result.address))


SEARCH_LOOKUP = Lookup("search", Provider.NOMINATIM, search_place)
REVERSE_LOOKUP = Lookup("reverse", Provider.NOMINATIM, reverse_geocode)
