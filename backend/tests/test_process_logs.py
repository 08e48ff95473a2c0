import socket
from datetime import UTC, datetime
from urllib.parse import urlsplit

import pytest
from sqlalchemy import insert

from tests.support.concurrency import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.servers import reserve_closed_port, run_celery_worker, run_gunicorn
from wayprint.places.models import CachedLookup
from wayprint.places.tasks import refresh_stale_places


@pytest.fixture(scope="module")
def server(database_url, tmp_path_factory):
    with run_gunicorn(tmp_path_factory.mktemp("logs"), DATABASE_URL=database_url) as server:
        yield server


@pytest.fixture
def celery_log_path(app, database_url, tmp_path):
    with (
        reserve_closed_port() as port,
        run_celery_worker(
            tmp_path, DATABASE_URL=database_url, MANGROVE_URL=f"http://127.0.0.1:{port}"
        ) as log_path,
    ):
        yield log_path


def send_raw_request(server, request_head):
    url = urlsplit(server.url)
    with socket.create_connection((url.hostname, url.port), WAIT_TIMEOUT_SECONDS) as connection:
        connection.sendall(f"{request_head}\r\n\r\n".encode())
        connection.recv(1)


@pytest.mark.parametrize(
    ("request_head", "private_text"),
    [
        ("GET /place/41.8902,12.4922", "41.8902"),
        ("GET /account HTTP/1.1\r\nAuthorization Bearer secret-token", "secret-token"),
    ],
)
def test_gunicorn_log_does_not_quote_a_malformed_request(server, request_head, private_text):
    send_raw_request(server, request_head)

    assert "Invalid request" in server.log_path.read_text()
    assert private_text not in server.log_path.read_text()


def test_celery_log_omits_the_message_of_a_task_error(database, celery_log_path):
    database.execute(
        insert(CachedLookup).values(
            lookup_name="rating",
            query_json='{"lat": 41.8902, "lon": "invalid"',
            fields={},
            fetched_at=datetime(2020, 1, 1, tzinfo=UTC),
            requested_at=datetime.now(UTC),
        )
    )

    refresh_stale_places.delay()

    wait_until(lambda: "ValidationError" in celery_log_path.read_text())
    assert "41.8902" not in celery_log_path.read_text()
