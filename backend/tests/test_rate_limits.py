import pytest

from tests.support.api import get_error, send_credentials
from wayprint.app import create_app


def sign_up_through_proxy(client, address):
    headers = {"X-Forwarded-For": address}
    return send_credentials(client, "/auth/signup", f"user-{address}", headers=headers).status_code


@pytest.mark.parametrize(
    ("setting_name", "method", "path"),
    [
        ("rate_limit_signup", "POST", "/auth/signup"),
        ("rate_limit_login", "POST", "/auth/login"),
        ("rate_limit_redeem", "POST", "/pro/redeem"),
        ("rate_limit_feedback", "POST", "/feedback"),
        ("rate_limit_place", "GET", "/place/invalid"),
        ("rate_limit_weather", "GET", "/weather"),
    ],
)
def test_request_past_the_limit_returns_429(user, settings, setting_name, method, path):
    setattr(settings, setting_name, "1/hour")
    assert user.open(path, method=method).status_code != 429

    response = user.open(path, method=method)

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_refusal_names_the_exceeded_limit(client, settings):
    settings.rate_limit_login = "100/minute;1/hour"
    send_credentials(client, "/auth/login")

    response = send_credentials(client, "/auth/login")

    assert response.json["message"] == "Rate limit of 1 per 1 hour exceeded"


def test_accounts_on_one_address_have_separate_limits(user, other_user, settings):
    settings.rate_limit_redeem = "1/hour"
    user.post("/pro/redeem", json={"code": "UNKNOWN1"})

    assert other_user.post("/pro/redeem", json={"code": "UNKNOWN1"}).status_code == 404


def exhaust_login_attempts(client, username):
    for _ in range(10):
        send_credentials(client, "/auth/login", username, "wrong")


def test_failed_logins_block_the_username_in_any_case(client, user):
    exhaust_login_attempts(client, "Traveller")

    assert send_credentials(client, "/auth/login", "traveller").status_code == 429


def test_failed_logins_do_not_block_another_username(client, user, other_user):
    exhaust_login_attempts(client, "traveller")

    assert send_credentials(client, "/auth/login", "other-traveller").status_code == 200


def test_successful_logins_do_not_count_as_failures(client, user, settings):
    settings.rate_limit_failed_login = "1/hour"
    send_credentials(client, "/auth/login")

    assert send_credentials(client, "/auth/login").status_code == 200


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 201)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    app, settings, proxy_count, expected_status
):
    settings.rate_limit_signup, settings.trusted_proxy_count = "1/hour", proxy_count
    client = create_app(settings).test_client()
    sign_up_through_proxy(client, "127.0.0.2")

    assert sign_up_through_proxy(client, "127.0.0.3") == expected_status
