import re

from wayprint.errors import ApiError, ErrorCode
from wayprint.places.lookup import PlaceQuery

COORDINATE_PATTERN = r"-?[0-9]{1,3}(?:\.[0-9]{1,4})?"
# MediaWiki allows no control character in a title, and reads `|` as a separator of titles.
TITLE_PATTERN = r"[^\x00-\x1f|]{1,255}"
PLACE_ID_PATTERN = re.compile(
    rf"(?P<lat>{COORDINATE_PATTERN}),(?P<lon>{COORDINATE_PATTERN})(?:,(?P<name>{TITLE_PATTERN}))?"
)


def parse_place_id(place_id: str) -> PlaceQuery:
    match = PLACE_ID_PATTERN.fullmatch(place_id)
    if match is None:
        message = "placeId must be lat,lon with at most four decimals, then optionally ,title"
        raise ApiError(422, ErrorCode.VALIDATION_FAILED, message)
    query = PlaceQuery.model_validate(match.groupdict())
    if abs(query.lat) > 90 or abs(query.lon) > 180:
        message = "placeId must have a lat from -90 to 90 and a lon from -180 to 180"
        raise ApiError(422, ErrorCode.VALIDATION_FAILED, message)
    return query
