import jwt
import pytest

from tests.support.api import AuthenticatedClient, get_error, log_in, send_credentials
from tests.support.settings import SECRET_KEY

SIGNING_KEY = jwt.Key.load(SECRET_KEY, "HS256")


@pytest.fixture
def claims(user):
    return jwt.decode(user.token, SIGNING_KEY, algorithms=["HS256"])


def get_account_status(app, token):
    return AuthenticatedClient(app, token).get("/account").status_code


def test_login_ignores_username_case(app, user):
    assert log_in(app, "Traveller").get("/account").json["username"] == "traveller"


def test_login_returns_401_for_wrong_password(client, user):
    response = send_credentials(client, "/auth/login", password="wrong")

    assert get_error(response) == (401, "invalid_credentials")


def test_login_returns_401_for_unknown_username(client):
    assert get_error(send_credentials(client, "/auth/login")) == (401, "invalid_credentials")


def test_login_accepts_another_unicode_form_of_the_password(client):
    send_credentials(client, "/auth/signup", password="caf\u00e9 au lait")

    response = send_credentials(client, "/auth/login", password="cafe\u0301 au lait")

    assert response.status_code == 200


def test_logout_revokes_the_token(user):
    assert user.post("/auth/logout").status_code == 204

    assert get_error(user.get("/account")) == (401, "unauthorized")


def test_logout_keeps_other_sessions(app, user):
    second_session = log_in(app, "traveller")

    user.post("/auth/logout")

    assert second_session.get("/account").status_code == 200


@pytest.mark.parametrize(
    "route",
    [
        "GET /account",
        "DELETE /account",
        "GET /account/export",
        "POST /auth/logout",
        "POST /sync",
        "GET /weather",
    ],
)
def test_protected_route_returns_401_without_token(client, route):
    method, path = route.split()

    assert get_error(client.open(path, method=method)) == (401, "unauthorized")


def test_expired_token_is_rejected(app, claims):
    assert get_account_status(app, jwt.encode(claims | {"exp": 1}, SIGNING_KEY)) == 401


def test_token_without_expiry_is_rejected(app, claims):
    del claims["exp"]

    assert get_account_status(app, jwt.encode(claims, SIGNING_KEY)) == 401


def test_token_signed_with_another_key_is_rejected(app, claims):
    other_key = jwt.Key.load(SECRET_KEY[::-1], "HS256")

    assert get_account_status(app, jwt.encode(claims, other_key)) == 401


@pytest.mark.parametrize("token", ["", "not-a-token", "name=value", "ü"])
def test_malformed_token_is_rejected(app, token):
    assert get_account_status(app, token) == 401
