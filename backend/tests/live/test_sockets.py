import pytest

from tests.support.api import log_in
from tests.support.database import count_rows
from tests.support.records import build_pin
from wayprint.live.sockets import socketio
from wayprint.sync.models import StoredRecord


def connect_socket(user):
    return socketio.test_client(user.application, auth={"token": user.token})


@pytest.mark.parametrize("auth", [None, {}, {"token": "invalid"}, {"token": 5}, "token"])
def test_socket_without_valid_token_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_push_notifies_the_sockets_of_the_account(user):
    socket = connect_socket(user)

    user.sync_records([build_pin()], device_id="device-b")

    [event] = socket.get_received()
    assert (event["name"], event["args"]) == ("recordsChanged", [{"deviceId": "device-b"}])


def test_push_does_not_notify_another_account(user, other_user):
    socket = connect_socket(other_user)

    user.sync_records([build_pin()])

    assert socket.get_received() == []


def test_sync_without_changes_notifies_nobody(user):
    pin = build_pin()
    user.sync_records([pin])
    socket = connect_socket(user)

    user.sync_records([pin])

    assert socket.get_received() == []


def test_event_is_emitted_after_commit(user, database, monkeypatch):
    committed_counts = []

    def record_committed_count(*_arguments, **_options):
        committed_counts.append(count_rows(database, StoredRecord))

    monkeypatch.setattr(socketio, "emit", record_committed_count)

    user.sync_records([build_pin()])

    assert committed_counts == [1]


def test_logout_disconnects_only_the_sockets_of_that_session(app, user):
    sockets = [connect_socket(client) for client in (user, user, log_in(app, "traveller"))]

    user.post("/auth/logout")

    assert [socket.is_connected() for socket in sockets] == [False, False, True]


def test_account_deletion_disconnects_its_sockets(user):
    socket = connect_socket(user)

    user.delete("/account")

    assert not socket.is_connected()


def test_long_polling_is_refused(client):
    response = client.get("/socket.io/?EIO=4&transport=polling")

    assert (response.status_code, response.text) == (400, '"Invalid transport"')
