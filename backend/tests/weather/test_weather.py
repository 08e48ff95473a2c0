from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from tests.support.api import get_error
from tests.support.upstream_replies import ARCHIVE_URL, set_reply
from wayprint.accounts.models import Account
from wayprint.weather.models import WeatherDay

QUERY = {"lat": "41.89", "lon": "12.49", "date": "2024-05-01"}


def set_archive_reply(upstream, max_celsius=24.5):
    daily = {
        "time": ["2024-05-01"],
        "temperature_2m_max": [max_celsius],
        "temperature_2m_min": [0.0],
        "weather_code": [0],
    }
    set_reply(upstream, ARCHIVE_URL, {"daily": daily})


def set_fetch_day(database, day_of_may):
    fetched_at = datetime(2024, 5, day_of_may, tzinfo=UTC)
    database.execute(update(WeatherDay).values(fetched_at=fetched_at))


def get_weather(client, **parameters):
    return client.get("/weather", query_string=QUERY | parameters)


@pytest.fixture(autouse=True)
def _set_default_reply(upstream):
    set_archive_reply(upstream)


def test_weather_returns_the_day_with_attribution(pro_user):
    weather = get_weather(pro_user).json

    assert (weather["tMax"], weather["tMin"], weather["code"]) == (24.5, 0, 0)
    assert weather["attribution"]["name"] == "Open-Meteo"


def test_weather_returns_403_without_pro(user):
    assert get_error(get_weather(user)) == (403, "pro_required")


def test_weather_returns_403_after_pro_lapsed(pro_user, database):
    database.execute(update(Account).values(pro_until=datetime(2020, 1, 1, tzinfo=UTC)))

    assert get_error(get_weather(pro_user)) == (403, "pro_required")


def test_upstream_receives_coordinates_with_two_decimals(pro_user, upstream):
    get_weather(pro_user, lat="41.890251", lon="-12.496")

    parameters = upstream.calls[0].request.params
    assert (parameters["latitude"], parameters["longitude"]) == ("41.89", "-12.50")


def test_final_day_is_cached_permanently(pro_user, upstream, database):
    get_weather(pro_user)
    set_fetch_day(database, 20)

    assert get_weather(pro_user).json["isFinal"] is True
    assert len(upstream.calls) == 1


def test_preliminary_day_is_fetched_again(pro_user, upstream, database):
    get_weather(pro_user)
    set_fetch_day(database, 2)
    set_archive_reply(upstream, max_celsius=26)

    assert get_weather(pro_user).json["tMax"] == 26


def test_preliminary_day_is_returned_when_upstream_fails(pro_user, upstream, database):
    get_weather(pro_user)
    set_fetch_day(database, 2)
    upstream.reset()

    weather = get_weather(pro_user).json

    assert (weather["tMax"], weather["isFinal"]) == (24.5, False)


def test_missing_value_is_not_cached(pro_user, upstream):
    set_archive_reply(upstream, max_celsius=None)
    assert get_error(get_weather(pro_user)) == (404, "weather_not_found")
    set_archive_reply(upstream)

    assert get_weather(pro_user).status_code == 200


def test_upstream_failure_returns_503(pro_user, upstream):
    set_reply(upstream, ARCHIVE_URL, status=503)

    assert get_error(get_weather(pro_user)) == (503, "upstream_unavailable")


@pytest.mark.parametrize("date", ["1939-12-31", "2999-01-01"])
def test_date_outside_the_archive_returns_404_without_a_request(pro_user, upstream, date):
    assert get_error(get_weather(pro_user, date=date)) == (404, "weather_not_found")
    assert len(upstream.calls) == 0


@pytest.mark.parametrize("parameters", [{"lat": "91"}, {"lon": "nan"}, {"date": "2024-02-30"}])
def test_invalid_query_is_refused(pro_user, parameters):
    assert get_error(get_weather(pro_user, **parameters)) == (422, "validation_failed")
