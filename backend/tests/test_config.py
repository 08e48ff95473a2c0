import pytest

from tests.support.settings import SECRET_KEY
from wayprint.config import load_settings


@pytest.fixture(autouse=True)
def _set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://database.test/wayprint")
    monkeypatch.setenv("SECRET_KEY", SECRET_KEY)


def test_database_url_selects_psycopg2():
    assert load_settings().database_url == "postgresql+psycopg2://database.test/wayprint"


def test_no_upstream_is_set_by_default():
    values = load_settings().model_dump()

    assert [name for name in values if name.endswith("_url") and values[name]] == ["database_url"]


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SECRET_KEY", "", "SECRET_KEY: Field required"),
        ("SECRET_KEY", "0123456789abcdef", "at least 32 random characters"),
        ("SECRET_KEY", "a" * 64, "at least 32 random characters"),
        ("DATABASE_URL", "", "DATABASE_URL: Field required"),
        ("DATABASE_URL", "sqlite://", "must start with postgresql://"),
        ("RATE_LIMIT_LOGIN", "often", "RATE_LIMIT_LOGIN"),
        ("NOMINATIM_URL", "http://nominatim.test", "require UPSTREAM_CONTACT"),
        ("MAIL_SERVER", "mail.test", "requires MAIL_SENDER and FEEDBACK_RECIPIENT"),
    ],
)
def test_invalid_setting_stops_the_start(monkeypatch, name, value, expected_message):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=expected_message):
        load_settings()
