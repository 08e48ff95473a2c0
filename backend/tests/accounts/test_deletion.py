from functools import partial

from sqlalchemy import delete

from tests.support.api import get_error, log_in, send_credentials, sign_up
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows
from tests.support.records import build_pin
from wayprint.accounts import services
from wayprint.accounts.models import Account
from wayprint.database import Base
from wayprint.sync.models import StoredRecord


def test_deletion_removes_every_row_of_the_account(user, database):
    user.sync_records([build_pin()])
    user.post("/feedback", json={"text": "Hello"})

    assert user.delete("/account").status_code == 204

    assert [table for table in Base.metadata.sorted_tables if count_rows(database, table)] == []


def test_deletion_revokes_the_tokens_of_all_devices(app, user):
    second_session = log_in(app, "traveller")

    user.delete("/account")

    assert get_error(second_session.send_sync()) == (401, "unauthorized")


def test_deletion_keeps_records_of_other_accounts(user, other_user):
    pin = build_pin()
    user.sync_records([pin])
    other_user.sync_records([pin])

    user.delete("/account")

    assert other_user.pull_records() == [pin]


def test_old_token_does_not_open_new_account_with_the_same_username(app, user):
    user.delete("/account")
    sign_up(app, "traveller")

    assert user.get("/account").status_code == 401


def test_pushes_during_deletion_leave_no_record(user, database):
    pushes = [partial(user.send_sync, [build_pin() for _ in range(50)]) for _ in range(6)]

    run_concurrently([*pushes, partial(user.delete, "/account")])

    assert count_rows(database, StoredRecord) == 0


def test_login_during_deletion_returns_401(client, user, database, monkeypatch):
    def delete_account_and_accept_password(*_arguments):
        database.execute(delete(Account))
        return True

    monkeypatch.setattr(services, "verify_password", delete_account_and_accept_password)

    assert send_credentials(client, "/auth/login").status_code == 401
