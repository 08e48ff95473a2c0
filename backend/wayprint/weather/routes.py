from apiflask import APIBlueprint

from wayprint.accounts.authentication import get_current_account, token_auth
from wayprint.config import get_settings
from wayprint.errors import ApiError, ErrorCode
from wayprint.rate_limits import limiter
from wayprint.weather.schemas import WeatherQuery, WeatherResponse
from wayprint.weather.services import describe_weather

blueprint = APIBlueprint("weather", __name__)


@blueprint.get("/weather")
@blueprint.auth_required(token_auth)
@limiter.limit(lambda: get_settings().rate_limit_weather)
@blueprint.input(WeatherQuery, location="query", arg_name="query")
@blueprint.output(WeatherResponse)
@blueprint.doc(responses=[403, 404, 429, 503])
def get_weather(query: WeatherQuery) -> WeatherResponse:
    """Get the weather of one day at one place. Requires Pro."""
    if not get_current_account().is_pro:
        raise ApiError(403, ErrorCode.PRO_REQUIRED, "Weather requires Pro")
    return describe_weather(query)
