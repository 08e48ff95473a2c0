from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from tests.support.api import get_error
from tests.support.upstream_replies import (
    PLACE_PATH,
    SEARCH_URL,
    WIKIPEDIA_URL,
    build_page,
    build_pages_reply,
    set_place_replies,
    set_reply,
)
from wayprint.places.models import CachedLookup
from wayprint.places.tasks import refresh_stale_places


def expire_cache(database):
    database.execute(update(CachedLookup).values(fetched_at=datetime(2020, 1, 1, tzinfo=UTC)))


def test_second_request_calls_no_upstream(client, upstream):
    client.get(PLACE_PATH)
    upstream.reset()

    place = client.get(PLACE_PATH).json

    assert (place["articleTitle"], len(upstream.calls)) == ("Colosseum", 0)


def test_failing_source_leaves_the_fields_of_the_others(client, upstream):
    set_reply(upstream, SEARCH_URL, status=500)

    place = client.get(PLACE_PATH).json

    assert (place["articleTitle"], place["rating"]) == ("Colosseum", 4.5)
    assert (place["address"], place["isComplete"]) == (None, False)


@pytest.mark.parametrize("failure", [{"status": 500}, {"body": {"error": {"code": "maxlag"}}}])
def test_failure_is_not_cached(client, upstream, failure):
    set_reply(upstream, WIKIPEDIA_URL, **failure)
    client.get(PLACE_PATH)
    set_place_replies(upstream)

    assert client.get(PLACE_PATH).json["articleTitle"] == "Colosseum"


def test_failure_of_all_sources_returns_503(client, upstream):
    upstream.reset()

    assert get_error(client.get(PLACE_PATH)) == (503, "upstream_unavailable")


def test_refresh_job_replaces_stale_answers(client, upstream, database):
    client.get(PLACE_PATH)
    expire_cache(database)
    set_reply(upstream, WIKIPEDIA_URL, build_pages_reply(build_page(extract="Rewritten.")))

    refresh_stale_places()

    assert client.get(PLACE_PATH).json["articleSummary"] == "Rewritten."


def test_failed_refresh_keeps_stale_answers(client, upstream, database):
    client.get(PLACE_PATH)
    expire_cache(database)
    upstream.reset()

    refresh_stale_places()

    assert client.get(PLACE_PATH).json["articleSummary"] == "About Colosseum."


def test_refresh_job_sends_at_most_4_requests_to_nominatim(client, upstream, database):
    set_reply(upstream, SEARCH_URL, [])
    for lat in range(6):
        client.get(f"/place/{lat},12,Colosseum")
    expire_cache(database)
    upstream.calls.reset()

    refresh_stale_places()

    assert sum("nominatim" in call.request.url for call in upstream.calls) == 4
