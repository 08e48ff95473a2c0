from dataclasses import dataclass
from enum import StrEnum, auto

from pydantic import HttpUrl

from wayprint.config import get_settings
from wayprint.schemas import ResponseSchema


class Provider(StrEnum):
    MANGROVE = auto()
    NOMINATIM = auto()
    OPEN_METEO = auto()
    WIKIDATA = auto()
    WIKIPEDIA = auto()


class Attribution(ResponseSchema):
    """A credit that the app must show, as a link, beside the data."""

    name: str
    license: str
    url: str


ATTRIBUTIONS = {
    Provider.MANGROVE: Attribution(
        name="Mangrove Reviews", license="CC BY 4.0", url="https://mangrove.reviews"
    ),
    Provider.NOMINATIM: Attribution(
        name="© OpenStreetMap contributors",
        license="ODbL",
        url="https://www.openstreetmap.org/copyright",
    ),
    Provider.OPEN_METEO: Attribution(
        name="Open-Meteo", license="CC BY 4.0", url="https://open-meteo.com"
    ),
    Provider.WIKIDATA: Attribution(name="Wikidata", license="CC0", url="https://www.wikidata.org"),
    Provider.WIKIPEDIA: Attribution(
        name="Wikipedia (excerpt)", license="CC BY-SA 4.0", url="https://www.wikipedia.org"
    ),
}


@dataclass(frozen=True)
class ProviderConfig:
    base_url: HttpUrl | None
    throttle_key: str
    interval_seconds: float


def get_provider_config(provider: Provider) -> ProviderConfig:
    settings = get_settings()
    return {
        Provider.MANGROVE: ProviderConfig(
            settings.mangrove_url, "mangrove", settings.mangrove_interval_seconds
        ),
        Provider.NOMINATIM: ProviderConfig(
            settings.nominatim_url, "nominatim", settings.nominatim_interval_seconds
        ),
        Provider.OPEN_METEO: ProviderConfig(
            settings.open_meteo_url, "open_meteo", settings.open_meteo_interval_seconds
        ),
        # Wikimedia counts the requests to all of its projects together.
        Provider.WIKIDATA: ProviderConfig(
            settings.wikidata_url, "wikimedia", settings.wikimedia_interval_seconds
        ),
        Provider.WIKIPEDIA: ProviderConfig(
            settings.wikipedia_url, "wikimedia", settings.wikimedia_interval_seconds
        ),
    }[provider]


def is_configured(provider: Provider) -> bool:
    return get_provider_config(provider).base_url is not None
