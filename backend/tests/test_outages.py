import pytest
from sqlalchemy import select

from tests.support.api import get_error
from tests.support.records import build_pin
from tests.support.server_api import create_token, pull_ids, send_post, sync_records
from tests.support.servers import reserve_closed_port, run_gunicorn
from wayprint.app import create_app
from wayprint.feedback.models import FeedbackMessage


@pytest.fixture(scope="module")
def closed_port():
    with reserve_closed_port() as port:
        yield port


@pytest.fixture(scope="module")
def server_without_redis(database_url, closed_port, tmp_path_factory):
    """A separate process, because the rate limiter would remember the outage in later tests."""
    variables = {
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://127.0.0.1:{closed_port}",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(closed_port),
        "MAIL_SENDER": "server@wayprint.test",
        "FEEDBACK_RECIPIENT": "feedback@wayprint.test",
    }
    with run_gunicorn(tmp_path_factory.mktemp("outage"), **variables) as server:
        yield server


def test_health_returns_ok(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_returns_503_without_database(settings, closed_port):
    settings.database_url = f"postgresql+psycopg2://127.0.0.1:{closed_port}/wayprint"

    response = create_app(settings).test_client().get("/health")

    assert get_error(response) == (503, "database_unavailable")


def test_push_succeeds_without_redis(server_without_redis):
    token, pin = create_token(server_without_redis), build_pin()

    sync_records(server_without_redis, token, [pin])

    assert pull_ids(server_without_redis, token) == {pin["id"]}


def test_feedback_is_stored_without_broker(server_without_redis, database):
    response = send_post(server_without_redis, "/feedback", json={"text": "Hello"})

    stored_text = database.scalar(select(FeedbackMessage.text).filter_by(id=response.json()["id"]))
    assert stored_text == "Hello"
