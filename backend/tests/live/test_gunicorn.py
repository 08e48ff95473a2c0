import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing, contextmanager, suppress

import pytest
import requests
import websocket
from redis import Redis

from tests.support.concurrency import wait_until
from tests.support.records import build_pin, get_ids
from tests.support.server_api import create_token, pull_ids, send_post, sync_records
from tests.support.servers import run_gunicorn, run_redis
from tests.support.socket_client import SocketClient

RECORDS_CHANGED_PACKET = '42["recordsChanged",{"deviceId":"device-a"}]'
DISCONNECT_PACKET = "41"
MAX_SOCKETS = 40
WORKER_COUNT = 3


@pytest.fixture(scope="module")
def redis_url(tmp_path_factory):
    with run_redis(tmp_path_factory.mktemp("redis")) as url:
        yield url


@pytest.fixture(scope="module")
def cluster(database_url, redis_url, tmp_path_factory):
    variables = {"DATABASE_URL": database_url, "REDIS_URL": redis_url}
    with run_gunicorn(tmp_path_factory.mktemp("cluster"), WORKER_COUNT, **variables) as server:
        yield server


@pytest.fixture
def single_worker(database_url, tmp_path):
    variables = {"DATABASE_URL": database_url, "MAX_SOCKETS_PER_WORKER": str(MAX_SOCKETS)}
    with run_gunicorn(tmp_path, **variables) as server:
        yield server


@pytest.fixture
def connect_socket():
    with ExitStack() as stack:
        yield lambda server, token, **options: stack.enter_context(
            closing(SocketClient(server.url, token, **options))
        )


@contextmanager
def route_to_worker(server, worker_pid):
    """Suspend the other workers, so that `worker_pid` accepts the next connection."""
    other_pids = set(server.get_worker_pids()) - {worker_pid}
    for pid in other_pids:
        os.kill(pid, signal.SIGSTOP)
    try:
        yield
    finally:
        for pid in other_pids:
            os.kill(pid, signal.SIGCONT)


@pytest.fixture
def token(cluster):
    return create_token(cluster)


@pytest.fixture
def sockets(cluster, redis_url, token, connect_socket):
    """Four sockets on each worker."""
    sockets = []
    for pid in cluster.get_worker_pids():
        with route_to_worker(cluster, pid):
            sockets += [connect_socket(cluster, token) for _ in range(4)]
    # A worker subscribes to the message queue in the background, after its first connection.
    with Redis.from_url(redis_url) as redis:
        wait_until(lambda: redis.pubsub_numsub("flask-socketio")[0][1] == WORKER_COUNT)
    return sockets


def test_three_workers_deliver_an_update_to_every_client(cluster, token, sockets):
    sync_records(cluster, token, [build_pin()])

    assert [socket.receive_packet() for socket in sockets] == [RECORDS_CHANGED_PACKET] * 12


def test_logout_disconnects_sockets_on_every_worker(cluster, token, sockets):
    send_post(cluster, "/auth/logout", token)

    assert [socket.receive_packet() for socket in sockets] == [DISCONNECT_PACKET] * 12


def test_socket_from_another_origin_is_refused(cluster, token, connect_socket):
    with pytest.raises(websocket.WebSocketBadStatusException, match="400"):
        connect_socket(cluster, token, origin="https://other.test")


def test_chunked_body_above_the_limit_is_refused(cluster):
    response = send_post(cluster, "/auth/login", data=iter([b" " * 20_000]))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_killed_worker_loses_no_acknowledged_record(cluster, token):
    acknowledged_ids = []

    def push_batch():
        pins = [build_pin() for _ in range(100)]
        with suppress(requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
            sync_records(cluster, token, pins)
            acknowledged_ids.extend(get_ids(pins))

    with ThreadPoolExecutor(max_workers=4) as executor:
        worker_pid = cluster.get_worker_pids()[0]
        with route_to_worker(cluster, worker_pid):
            pushes = [executor.submit(push_batch) for _ in range(60)]
            wait_until(lambda: len(acknowledged_ids) >= 1000)
            os.kill(worker_pid, signal.SIGKILL)

    assert [push.exception() for push in pushes] == [None] * 60
    assert len(acknowledged_ids) >= 5600
    assert pull_ids(cluster, token) >= set(acknowledged_ids)


def test_worker_at_its_socket_limit_still_serves_http(single_worker, connect_socket):
    token = create_token(single_worker)
    for _ in range(MAX_SOCKETS):
        connect_socket(single_worker, token)
    with pytest.raises(websocket.WebSocketBadStatusException, match="503"):
        connect_socket(single_worker, token)

    assert sync_records(single_worker, token, [build_pin()])["cursor"] == "1"
