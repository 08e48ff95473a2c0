from typing import Any

from apiflask import APIBlueprint

from wayprint.accounts.authentication import (
    OPTIONAL_TOKEN_SECURITY,
    allow_guests,
    find_current_account,
)
from wayprint.config import get_settings
from wayprint.places.schemas import PlaceResponse
from wayprint.places.services import describe_place
from wayprint.rate_limits import limiter

ERROR_RESPONSES: dict[Any, Any] = {
    422: "Malformed place id",
    429: "Too Many Requests",
    503: "No source answered",
}

blueprint = APIBlueprint("places", __name__)


@blueprint.get("/place/<path:place_id>", merge_slashes=False)
@allow_guests
@limiter.limit(lambda: get_settings().rate_limit_place)
@blueprint.output(PlaceResponse)
@blueprint.doc(responses=ERROR_RESPONSES, security=OPTIONAL_TOKEN_SECURITY)
def get_place(place_id: str) -> PlaceResponse:
    """Get the details of a place.

    `place_id` is `lat,lon` to four decimals, plus `,Wikipedia title` for a landmark.
    """
    account = find_current_account()
    return describe_place(place_id, include_directory=account is not None and account.is_pro)
