from datetime import UTC, date, datetime
from decimal import Decimal

from pydantic import BaseModel, Field

from wayprint.config import get_settings
from wayprint.upstream.client import fetch_reply
from wayprint.upstream.providers import Provider
from wayprint.weather.models import WeatherDay

FIRST_ARCHIVE_DATE = date(1940, 1, 1)


class DailyValues(BaseModel):
    time: list[date]
    temperature_2m_max: list[float | None] = Field(default_factory=list)
    temperature_2m_min: list[float | None] = Field(default_factory=list)
    weather_code: list[int | None] = Field(default_factory=list)


class ArchiveReply(BaseModel):
    daily: DailyValues


def fetch_weather_day(lat: Decimal, lon: Decimal, day: date) -> WeatherDay | None:
    """Return None if the archive has no complete values for `day`."""
    now = datetime.now(UTC)
    if not FIRST_ARCHIVE_DATE <= day <= now.date():
        return None
    parameters = {
        "latitude": str(lat),
        "longitude": str(lon),
        "start_date": day.isoformat(),
        "end_date": day.isoformat(),
        "daily": "weather_code,temperature_2m_max,temperature_2m_min",
        "timezone": "auto",
    }
    if api_key := get_settings().open_meteo_api_key:
        parameters["apikey"] = api_key.get_secret_value()
    daily = fetch_reply(Provider.OPEN_METEO, "/v1/archive", parameters, ArchiveReply).daily

    columns = (daily.time, daily.temperature_2m_max, daily.temperature_2m_min, daily.weather_code)
    for row_date, max_celsius, min_celsius, wmo_code in zip(*columns, strict=False):
        if row_date == day and None not in (max_celsius, min_celsius, wmo_code):
            return WeatherDay(
                lat=lat,
                lon=lon,
                date=day,
                max_celsius=max_celsius,
                min_celsius=min_celsius,
                wmo_code=wmo_code,
                fetched_at=now,
            )
    return None
