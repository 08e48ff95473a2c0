from pydantic import AliasPath, BaseModel, Field

from wayprint.places.lookup import Lookup, PlaceFields, PlaceQuery, parse_web_url
from wayprint.upstream.client import UpstreamError, fetch_reply
from wayprint.upstream.providers import Provider

OFFICIAL_WEBSITE_PROPERTY = "P856"


class Claim(BaseModel):
    rank: str
    value: object = Field(None, validation_alias=AliasPath("mainsnak", "datavalue", "value"))


class Entity(BaseModel):
    website_claims: list[Claim] = Field(
        default_factory=list, validation_alias=AliasPath("claims", OFFICIAL_WEBSITE_PROPERTY)
    )


class ErrorDetail(BaseModel):
    code: str


class EntitiesReply(BaseModel):
    entities: dict[str, Entity] = Field(default_factory=dict)
    error: ErrorDetail | None = None
    errors: list[ErrorDetail] = Field(default_factory=list)


def select_current_website(claims: list[Claim]) -> str | None:
    # Former addresses stay in the list, and the current one then has the preferred rank.
    for rank in ("preferred", "normal"):
        for claim in claims:
            if claim.rank == rank and (url := parse_web_url(claim.value)):
                return url
    return None


def fetch_website(query: PlaceQuery) -> PlaceFields:
    parameters = {
        "action": "wbgetentities",
        "format": "json",
        "ids": str(query.wikidata_id),
        "props": "claims",
    }
    reply = fetch_reply(Provider.WIKIDATA, "/w/api.php", parameters, EntitiesReply)
    if any(error and error.code != "no-such-entity" for error in [reply.error, *reply.errors]):
        raise UpstreamError(Provider.WIKIDATA, "error body with status 200")
    claims = [claim for entity in reply.entities.values() for claim in entity.website_claims]
    return PlaceFields(website=select_current_website(claims))


WEBSITE_LOOKUP = Lookup("website", Provider.WIKIDATA, fetch_website)
