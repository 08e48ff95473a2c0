from statistics import mean
from urllib.parse import parse_qs

from pydantic import BaseModel

from wayprint.places.lookup import Lookup, PlaceFields, PlaceQuery, is_same_name
from wayprint.upstream.client import Parameters, fetch_reply
from wayprint.upstream.providers import Provider

SEARCH_RADIUS_METERS = 150
MAX_REVIEW_COUNT = 200
POINTS_PER_STAR = 20


class ReviewPayload(BaseModel):
    sub: str
    rating: int | None = None

    @property
    def place_name(self) -> str:
        return parse_qs(self.sub.partition("?")[2]).get("q", [""])[0]


class Review(BaseModel):
    payload: ReviewPayload


class ReviewsReply(BaseModel):
    reviews: list[Review]


def fetch_rating(query: PlaceQuery) -> PlaceFields:
    parameters: Parameters = {
        "sub": f"geo:{query.lat},{query.lon}?u={SEARCH_RADIUS_METERS}",
        "limit": MAX_REVIEW_COUNT,
        "latest_edits_only": "true",
    }
    reply = fetch_reply(Provider.MANGROVE, "/reviews", parameters, ReviewsReply)
    # Mangrove matches by distance alone, so the reply includes reviews of the neighbours.
    ratings = [
        review.payload.rating
        for review in reply.reviews
        if review.payload.rating is not None
        and is_same_name(review.payload.place_name, str(query.name))
    ]
    if not ratings:
        return PlaceFields()
    return PlaceFields(rating=round(mean(ratings) / POINTS_PER_STAR, 1), rating_count=len(ratings))


RATING_LOOKUP = Lookup("rating", Provider.MANGROVE, fetch_rating)
