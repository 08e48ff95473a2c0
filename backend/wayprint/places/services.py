import logging
from datetime import UTC, datetime

from wayprint.errors import ApiError, ErrorCode
from wayprint.places.cache import load_lookup
from wayprint.places.lookup import Lookup, PlaceFields, PlaceQuery, strip_qualifier
from wayprint.places.place_id import parse_place_id
from wayprint.places.schemas import DirectoryDetails, PlaceResponse
from wayprint.places.sources.mangrove import RATING_LOOKUP
from wayprint.places.sources.nominatim import REVERSE_LOOKUP, SEARCH_LOOKUP
from wayprint.places.sources.wikidata import WEBSITE_LOOKUP
from wayprint.places.sources.wikipedia import ARTICLE_LOOKUP
from wayprint.upstream.client import UpstreamError
from wayprint.upstream.providers import ATTRIBUTIONS, Attribution, Provider, is_configured

logger = logging.getLogger(__name__)


class PlaceCollector:
    """Merges the providers' answers. The first value of each field wins."""

    def __init__(self, initial_query: PlaceQuery) -> None:
        self.initial_query = initial_query
        self.fields = PlaceFields(name=initial_query.name and strip_qualifier(initial_query.name))
        self.attributions: dict[Provider, Attribution] = {}
        self.failed_providers: set[Provider] = set()
        self.fetched_at = datetime.now(UTC)

    def build_query(self) -> PlaceQuery:
        """Return the initial coordinates with the identifiers that are known so far."""
        identifiers = self.fields.model_dump(include={"name", "wikidata_id"})
        return self.initial_query.model_copy(update=identifiers)

    def run_lookup(self, lookup: Lookup, query: PlaceQuery) -> None:
        if not is_configured(lookup.provider) or lookup.provider in self.failed_providers:
            return
        try:
            cached = load_lookup(lookup, query)
        except UpstreamError as error:
            logger.warning("%s", error)
            self.failed_providers.add(lookup.provider)
            return
        self.fields = PlaceFields(**cached.fields | self.fields.model_dump(exclude_none=True))
        self.fetched_at = min(self.fetched_at, cached.fetched_at)
        if cached.fields:
            attribution = ATTRIBUTIONS[lookup.provider]
            # Wikipedia's license requires a link to the article itself.
            url = cached.fields.get("article_url", attribution.url)
            self.attributions[lookup.provider] = attribution.model_copy(update={"url": url})


def collect_place(query: PlaceQuery) -> PlaceCollector:
    """The encyclopedia picks the notable place, and the other providers are asked about it."""
    place = PlaceCollector(query)
    place.run_lookup(ARTICLE_LOOKUP, query)
    if place.fields.name:
        place.run_lookup(SEARCH_LOOKUP, place.build_query())
    if not place.fields.address:
        place.run_lookup(REVERSE_LOOKUP, place.build_query())
    if place.fields.wikidata_id and not place.fields.website:
        place.run_lookup(WEBSITE_LOOKUP, place.build_query())
    if place.fields.name:
        place.run_lookup(RATING_LOOKUP, place.build_query())
    return place


def describe_place(place_id: str, *, include_directory: bool) -> PlaceResponse:
    place = collect_place(parse_place_id(place_id))
    if place.failed_providers and not place.attributions:
        raise ApiError(503, ErrorCode.UPSTREAM_UNAVAILABLE, "Place details are unavailable")
    fields = place.fields.model_dump()
    return PlaceResponse(
        **fields,
        place_id=place_id,
        directory=DirectoryDetails(**fields) if include_directory else None,
        attributions=list(place.attributions.values()),
        is_complete=not place.failed_providers,
        fetched_at=place.fetched_at,
    )
