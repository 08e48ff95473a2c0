import pytest
from sqlalchemy import select

from tests.support.api import get_error, send_credentials
from tests.support.concurrency import run_concurrently
from wayprint.accounts.models import Account


def test_signup_returns_a_token_for_the_new_account(client):
    body = send_credentials(client, "/auth/signup", "Þórunn.k").json

    account = client.get("/account", headers={"Authorization": f"Bearer {body['token']}"}).json

    assert account == body["account"]
    assert (account["username"], account["proUntil"]) == ("Þórunn.k", None)


def test_signup_returns_409_for_username_that_differs_only_in_case(client, user):
    response = send_credentials(client, "/auth/signup", "TRAVELLER")

    assert get_error(response) == (409, "username_taken")


def test_concurrent_signups_with_one_username_create_one_account(app):
    responses = run_concurrently([lambda: send_credentials(app.test_client(), "/auth/signup")] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize("username", ["ab", "a" * 31, "two words", "nul\x00", "line\n", 123])
def test_signup_rejects_invalid_username(client, username):
    response = send_credentials(client, "/auth/signup", username)

    assert get_error(response) == (422, "validation_failed")
    assert response.json["message"].startswith("username: ")


@pytest.mark.parametrize("password", ["x" * 7, "x" * 129, "surrogate\ud800"], ids=len)
def test_signup_rejects_invalid_password(client, password):
    response = send_credentials(client, "/auth/signup", password=password)

    assert get_error(response) == (422, "validation_failed")


def test_equal_passwords_get_different_argon2id_hashes(user, other_user, database):
    first_hash, second_hash = database.scalars(select(Account.password_hash))

    assert first_hash.startswith("$argon2id$")
    assert first_hash != second_hash
