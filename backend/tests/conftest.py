import flask_migrate
import pytest
import responses

from tests.support.api import sign_up
from tests.support.database import create_temporary_database, open_connection
from tests.support.settings import TEST_SETTINGS
from wayprint.accounts.passwords import password_context
from wayprint.app import create_app
from wayprint.config import Settings
from wayprint.database import Base, db


@pytest.fixture(scope="session", autouse=True)
def _isolate_environment():
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields:
            monkeypatch.delenv(name.upper(), raising=False)
        yield


@pytest.fixture(scope="session", autouse=True)
def _reduce_password_hash_cost():
    password_context.update(argon2__memory_cost=64, argon2__rounds=1)


@pytest.fixture(scope="session")
def database_url(_isolate_environment):
    with create_temporary_database() as url:
        with create_app(Settings(database_url=url, **TEST_SETTINGS)).app_context():
            flask_migrate.upgrade()
            db.engine.dispose()
        yield url


@pytest.fixture(scope="session")
def database(database_url):
    """A connection for arranging and inspecting rows outside the app."""
    with open_connection(database_url) as connection:
        yield connection


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, **TEST_SETTINGS)


@pytest.fixture
def app(settings, database):
    for table in reversed(Base.metadata.sorted_tables):
        database.execute(table.delete())
    app = create_app(settings)
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def user(app):
    return sign_up(app, "traveller")


@pytest.fixture
def other_user(app):
    return sign_up(app, "other-traveller")


@pytest.fixture
def pro_user(app):
    user = sign_up(app, "pro-traveller")
    code = app.test_cli_runner().invoke(args="pro create-codes").stdout
    user.post("/pro/redeem", json={"code": code})
    return user


@pytest.fixture
def upstream():
    """Intercepts every call of `requests`."""
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock
