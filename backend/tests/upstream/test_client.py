from datetime import UTC, datetime, timedelta

import pytest
import requests
from pydantic import BaseModel
from sqlalchemy import select
from werkzeug.http import http_date

from wayprint.upstream.client import UpstreamError, fetch_reply, parse_retry_delay
from wayprint.upstream.models import UpstreamThrottle
from wayprint.upstream.providers import Provider
from wayprint.upstream.throttle import reserve_request

URL = "http://wikipedia.test/path"


class EmptyReply(BaseModel):
    pass


@pytest.fixture(autouse=True)
def _push_app_context(app, upstream):
    with app.app_context():
        yield


def fetch_empty_reply(provider=Provider.WIKIPEDIA):
    return fetch_reply(provider, "/path", {"lat": 41.8902}, EmptyReply)


def test_user_agent_names_the_operator(upstream):
    upstream.get(URL, json={})

    fetch_empty_reply()

    headers = upstream.calls[0].request.headers
    assert headers["User-Agent"] == "Wayprint/1.0 (operator@wayprint.test)"


def test_request_has_a_timeout(upstream):
    upstream.get(URL, json={})

    fetch_empty_reply()

    assert upstream.calls[0].request.req_kwargs["timeout"] == 3


def test_error_message_omits_the_url(upstream):
    upstream.get(URL, body=requests.Timeout(f"{URL}?lat=41.8902"))

    with pytest.raises(UpstreamError, match=r"^Upstream wikipedia failed: Timeout$"):
        fetch_empty_reply()


def test_html_body_is_an_error(upstream):
    upstream.get(URL, body="<html>")

    with pytest.raises(UpstreamError, match="not a valid EmptyReply"):
        fetch_empty_reply()


def test_status_429_suspends_all_wikimedia_requests(upstream):
    upstream.get(URL, status=429, headers={"Retry-After": "600"})
    with pytest.raises(UpstreamError, match="status 429"):
        fetch_empty_reply()

    with pytest.raises(UpstreamError, match="rate limit reached"):
        fetch_empty_reply(Provider.WIKIDATA)


def test_retry_after_can_be_a_date():
    header = http_date(datetime.now(UTC) + timedelta(hours=2))

    assert round(parse_retry_delay(header) / timedelta(hours=1)) == 2


@pytest.mark.parametrize("header", ["9" * 30, "Tue, 01 Jan 2999 00:00:00 GMT"])
def test_retry_delay_is_at_most_one_day(header):
    assert parse_retry_delay(header) == timedelta(days=1)


def test_first_request_has_no_delay():
    assert reserve_request("key", timedelta(seconds=1)) == timedelta()


def test_reservations_are_at_least_one_interval_apart(database):
    interval = timedelta(seconds=2)
    reserve_request("key", interval)
    first_time = database.scalar(select(UpstreamThrottle.next_request_at))

    reserve_request("key", interval)

    assert database.scalar(select(UpstreamThrottle.next_request_at)) - first_time >= interval


def test_reservation_is_refused_when_the_delay_is_too_long():
    reserve_request("key", timedelta(hours=1))

    assert reserve_request("key", timedelta(hours=1)) is None
