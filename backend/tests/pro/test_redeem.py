import re
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from sqlalchemy import update

from tests.support.concurrency import run_concurrently
from wayprint.accounts.models import Account


@pytest.fixture
def codes(app):
    return app.test_cli_runner().invoke(args="pro create-codes --count 2 --days 30").stdout.split()


def redeem_code(client, code):
    return client.post("/pro/redeem", json={"code": code})


def count_pro_days(response):
    remaining = datetime.fromisoformat(response.json["proUntil"]) - datetime.now(UTC)
    return round(remaining / timedelta(days=1))


def test_command_prints_codes_of_12_letters_or_digits(codes):
    assert [bool(re.fullmatch("[A-Z0-9]{12}", code)) for code in codes] == [True, True]


def test_redeem_returns_pro_until(user, codes):
    assert count_pro_days(redeem_code(user, codes[0])) == 30


def test_redeem_ignores_case_spaces_and_hyphens(user, codes):
    typed_code = f" {codes[0][:4]}-{codes[0][4:8]} {codes[0][8:]}".lower()

    assert redeem_code(user, typed_code).status_code == 200


def test_redeem_extends_active_pro(user, codes):
    redeem_code(user, codes[0])

    assert count_pro_days(redeem_code(user, codes[1])) == 60


def test_redeem_counts_from_now_after_pro_lapsed(user, codes, database):
    database.execute(update(Account).values(pro_until=datetime(2020, 1, 1, tzinfo=UTC)))

    assert count_pro_days(redeem_code(user, codes[0])) == 30


def test_redeem_returns_403_for_guest(client, codes):
    response = redeem_code(client, codes[0])

    assert (response.status_code, response.json["message"]) == (403, "Sign in first")


@pytest.mark.parametrize("code", ["UNKNOWN12345", "", "!"])
def test_redeem_returns_404_for_unknown_code(user, code):
    response = redeem_code(user, code)

    assert (response.status_code, response.json["message"]) == (404, "Code not found")


def test_redeem_returns_409_for_used_code(user, codes):
    redeem_code(user, codes[0])

    response = redeem_code(user, codes[0])

    assert (response.status_code, response.json["message"]) == (409, "Already used")


def test_code_stays_used_after_account_deletion(user, other_user, codes):
    redeem_code(user, codes[0])
    user.delete("/account")

    assert redeem_code(other_user, codes[0]).status_code == 409


def test_concurrent_redemptions_of_one_code_give_one_success(user, other_user, codes):
    calls = [partial(redeem_code, client, codes[0]) for client in [user, other_user] * 2]

    responses = run_concurrently(calls)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_concurrent_redemptions_of_two_codes_both_count(user, codes):
    run_concurrently([partial(redeem_code, user, code) for code in codes])

    assert count_pro_days(user.get("/account")) == 60
