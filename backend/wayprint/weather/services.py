import logging
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

from sqlalchemy.exc import IntegrityError

from wayprint.database import db
from wayprint.errors import ApiError, ErrorCode
from wayprint.upstream.client import UpstreamError
from wayprint.upstream.providers import ATTRIBUTIONS, Provider, is_configured
from wayprint.weather.models import WeatherDay
from wayprint.weather.open_meteo import fetch_weather_day
from wayprint.weather.schemas import WeatherQuery, WeatherResponse

PRELIMINARY_MAX_AGE = timedelta(hours=3)

logger = logging.getLogger(__name__)


def is_fresh(weather: WeatherDay) -> bool:
    return weather.is_final or datetime.now(UTC) - weather.fetched_at < PRELIMINARY_MAX_AGE


def store_weather_day(weather: WeatherDay) -> None:
    try:
        db.session.merge(weather)
        db.session.commit()
    except IntegrityError:
        # A concurrent request stored the same day.
        db.session.rollback()


def find_weather_day(lat: Decimal, lon: Decimal, day: date) -> WeatherDay | None:
    if not is_configured(Provider.OPEN_METEO):
        return None
    cached = db.session.get(WeatherDay, (lat, lon, day))
    if cached and is_fresh(cached):
        return cached
    try:
        fetched = fetch_weather_day(lat, lon, day)
    except UpstreamError as error:
        logger.warning("%s", error)
        if cached:
            return cached
        raise ApiError(503, ErrorCode.UPSTREAM_UNAVAILABLE, "Weather is unavailable") from None
    if fetched:
        store_weather_day(fetched)
    return fetched or cached


def describe_weather(query: WeatherQuery) -> WeatherResponse:
    lat, lon = round(Decimal(query.lat), 2), round(Decimal(query.lon), 2)
    weather = find_weather_day(lat, lon, query.date)
    if weather is None:
        raise ApiError(404, ErrorCode.WEATHER_NOT_FOUND, f"No weather data for {query.date}")
    return WeatherResponse(
        lat=float(lat),
        lon=float(lon),
        date=weather.date,
        t_max=weather.max_celsius,
        t_min=weather.min_celsius,
        code=weather.wmo_code,
        is_final=weather.is_final,
        attribution=ATTRIBUTIONS[Provider.OPEN_METEO],
    )
