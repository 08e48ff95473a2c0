from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import delete

from tests.support.api import get_error, log_in, send_credentials, sign_up
from tests.support.concurrency import wait_until
from tests.support.database import count_rows, has_blocked_query
from tests.support.records import build_pin
from wayprint.accounts import services
from wayprint.accounts.models import Account
from wayprint.database import Base
from wayprint.sync.models import StoredRecord
from wayprint.sync.services import pull_records
from wayprint.sync.validation import validate_records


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


def test_deletion_removes_the_records_of_a_running_push(user, database, monkeypatch):
    with ThreadPoolExecutor() as executor:

        def pull_during_deletion(*arguments):
            executor.submit(user.delete, "/account")
            wait_until(lambda: has_blocked_query(database))
            return pull_records(*arguments)

        monkeypatch.setattr("wayprint.sync.services.pull_records", pull_during_deletion)
        user.sync_records([build_pin()])

    assert count_rows(database, StoredRecord) == 0


def test_push_that_authenticated_before_the_deletion_returns_401(user, database, monkeypatch):
    def validate_after_deletion(raw_records):
        database.execute(delete(Account))
        return validate_records(raw_records)

    monkeypatch.setattr("wayprint.sync.services.validate_records", validate_after_deletion)

    assert get_error(user.send_sync([build_pin()])) == (401, "unauthorized")


def test_login_during_deletion_returns_401(client, user, database, monkeypatch):
    def delete_account_and_accept_password(*_arguments):
        database.execute(delete(Account))
        return True

    monkeypatch.setattr(services, "verify_password", delete_account_and_accept_password)

    assert send_credentials(client, "/auth/login").status_code == 401
