from pydantic import Field

from wayprint.schemas import IsoDate, Latitude, Longitude, RequestSchema, ResponseSchema
from wayprint.upstream.providers import Attribution


class WeatherQuery(RequestSchema):
    lat: Latitude
    lon: Longitude
    date: IsoDate = Field(description="The local date at the coordinates.")


class WeatherResponse(ResponseSchema):
    lat: float = Field(description="Rounded to two decimals.")
    lon: float = Field(description="Rounded to two decimals.")
    date: IsoDate
    t_max: float = Field(description="Degrees Celsius.")
    t_min: float = Field(description="Degrees Celsius.")
    code: int = Field(description="WMO code of the day's most severe weather.")
    is_final: bool = Field(description="False for a recent day, whose values can still change.")
    attribution: Attribution
