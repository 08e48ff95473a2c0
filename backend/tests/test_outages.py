import pytest

from tests.support.api import get_error, sign_up
from tests.support.database import count_rows
from tests.support.records import build_pin
from tests.support.servers import reserve_closed_port
from wayprint.app import create_app
from wayprint.feedback.models import FeedbackMessage


@pytest.fixture
def closed_port():
    with reserve_closed_port() as port:
        yield port


@pytest.fixture
def user_without_redis(app, settings, closed_port):
    settings.redis_url = f"redis://127.0.0.1:{closed_port}"
    settings.mail_server, settings.mail_port = "127.0.0.1", closed_port
    return sign_up(create_app(settings), "traveller")


def test_health_returns_ok(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_returns_503_without_database(settings, closed_port):
    settings.database_url = f"postgresql+psycopg2://127.0.0.1:{closed_port}/wayprint"

    response = create_app(settings).test_client().get("/health")

    assert get_error(response) == (503, "database_unavailable")


def test_push_succeeds_without_redis(user_without_redis):
    assert user_without_redis.send_sync([build_pin()]).status_code == 200


def test_feedback_is_stored_without_broker(user_without_redis, database):
    response = user_without_redis.post("/feedback", json={"text": "Hello"})

    assert (response.status_code, count_rows(database, FeedbackMessage)) == (202, 1)
