import subprocess
import sys

import pytest

from tests.support.servers import BACKEND_DIRECTORY, find_free_port
from tests.support.settings import SECRET_KEY
from wayprint.config import BOOT_ERROR_EXIT_STATUS, load_settings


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
        ("REDIS_URL", "redis.test:6379", "must start with redis://"),
        ("UPSTREAM_CONTACT", "東京", "must be printable ASCII"),
        ("RATE_LIMIT_LOGIN", "often", "RATE_LIMIT_LOGIN"),
        ("NOMINATIM_URL", "http://nominatim.test", "require UPSTREAM_CONTACT"),
        ("MAIL_SERVER", "mail.test", "requires MAIL_SENDER and FEEDBACK_RECIPIENT"),
    ],
)
def test_invalid_setting_stops_the_start(monkeypatch, capsys, name, value, expected_message):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        load_settings()

    assert expected_message in capsys.readouterr().err


def test_gunicorn_exits_for_an_invalid_setting(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short")
    monkeypatch.setenv("PORT", str(find_free_port()))

    process = subprocess.run([sys.executable, "-m", "gunicorn"], cwd=BACKEND_DIRECTORY, timeout=120)

    assert process.returncode == BOOT_ERROR_EXIT_STATUS
