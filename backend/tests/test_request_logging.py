from io import StringIO

import pytest

from tests.support.api import get_error
from tests.support.upstream_replies import PLACE_PATH, WIKIPEDIA_URL


@pytest.fixture
def log():
    return StringIO()


def test_log_names_the_route_instead_of_the_coordinates(client, upstream, log):
    client.get(PLACE_PATH, errors_stream=log)

    assert "GET /place/<path:place_id> 503" in log.getvalue()
    assert "41.8902" not in log.getvalue()


def test_log_omits_query_token_and_address(user, log):
    user.get("/weather?lat=41.89&lon=12.49&date=2024-05-01", errors_stream=log)

    assert "GET /weather 403" in log.getvalue()
    assert [text for text in ("41.89", user.token, "127.0.0.1") if text in log.getvalue()] == []


def test_unexpected_error_is_logged_without_its_message(client, upstream, log):
    upstream.get(WIKIPEDIA_URL, body=KeyError(PLACE_PATH))

    response = client.get(PLACE_PATH, errors_stream=log)

    assert get_error(response) == (500, "internal_error")
    assert "builtins.KeyError" in log.getvalue()
    assert "41.8902" not in log.getvalue()
