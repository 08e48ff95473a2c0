from pydantic import BaseModel, Field, field_validator

from wayprint.places.lookup import Lookup, PlaceFields, PlaceQuery, parse_web_url, strip_qualifier
from wayprint.upstream.client import Parameters, UpstreamError, fetch_reply
from wayprint.upstream.providers import Provider

SEARCH_RADIUS_METERS = 150
# An article of one of these types has coordinates, but describes no place that is there.
EXCLUDED_COORDINATE_TYPES = {"adm1st", "adm2nd", "adm3rd", "country", "event", "satellite"}
ARTICLE_PARAMETERS: Parameters = {
    "action": "query",
    "format": "json",
    "formatversion": 2,
    "redirects": 1,
    "prop": "extracts|pageprops|info|coordinates",
    "exintro": 1,
    "explaintext": 1,
    "exsentences": 5,
    "ppprop": "disambiguation|wikibase_item",
    "inprop": "url",
    "coprop": "type",
    "colimit": "max",
}


class Coordinate(BaseModel):
    type: str | None = None


class Page(BaseModel):
    title: str = ""
    extract: str = ""
    fullurl: str | None = None
    length: int = 0
    pageprops: dict[str, str] = Field(default_factory=dict)
    coordinates: list[Coordinate] = Field(default_factory=list)

    @property
    def is_article(self) -> bool:
        return bool(self.extract.strip()) and "disambiguation" not in self.pageprops

    @property
    def coordinate_type(self) -> str | None:
        return self.coordinates[0].type if self.coordinates else None


class QueryResult(BaseModel):
    pages: list[Page] = Field(default_factory=list)

    @field_validator("pages", mode="before")
    @classmethod
    def convert_page_map(cls, value: object) -> object:
        # Format version 1 keys the pages by id.
        return list(value.values()) if isinstance(value, dict) else value


class QueryReply(BaseModel):
    query: QueryResult = Field(default_factory=QueryResult)
    error: object = None


def fetch_articles(selection: Parameters) -> list[Page]:
    parameters = {**ARTICLE_PARAMETERS, **selection}
    reply = fetch_reply(Provider.WIKIPEDIA, "/w/api.php", parameters, QueryReply)
    if reply.error:
        raise UpstreamError(Provider.WIKIPEDIA, "error body with status 200")
    return [page for page in reply.query.pages if page.is_article]


def fetch_nearby_articles(query: PlaceQuery) -> list[Page]:
    selection: Parameters = {
        "generator": "geosearch",
        "ggscoord": f"{query.lat}|{query.lon}",
        "ggsradius": SEARCH_RADIUS_METERS,
        "ggslimit": 20,
    }
    pages = fetch_articles(selection)
    return [page for page in pages if page.coordinate_type not in EXCLUDED_COORDINATE_TYPES]


def get_notability_rank(page: Page) -> tuple[bool, int]:
    """A sight beats the town around it; among sights, the longer article is the more notable."""
    return page.coordinate_type != "city", page.length


def fetch_article(query: PlaceQuery) -> PlaceFields:
    pages = fetch_articles({"titles": query.name}) if query.name else fetch_nearby_articles(query)
    if not pages:
        return PlaceFields()
    page = max(pages, key=get_notability_rank)
    return PlaceFields(
        name=strip_qualifier(page.title),
        wikidata_id=page.pageprops.get("wikibase_item"),
        article_title=page.title,
        article_summary=page.extract.strip(),
        article_url=parse_web_url(page.fullurl),
    )


ARTICLE_LOOKUP = Lookup("article", Provider.WIKIPEDIA, fetch_article)
