from uuid import uuid4

import requests

from tests.support.api import PASSWORD
from tests.support.concurrency import WAIT_TIMEOUT_SECONDS
from tests.support.records import get_ids


def send_post(server, path, token="", **options):
    headers = {"Authorization": f"Bearer {token}"}
    return requests.post(
        server.url + path, headers=headers, timeout=WAIT_TIMEOUT_SECONDS, **options
    )


def create_token(server):
    credentials = {"username": uuid4().hex[:30], "password": PASSWORD}
    return send_post(server, "/auth/signup", json=credentials).json()["token"]


def sync_records(server, token, records=(), cursor=None):
    body = {"cursor": cursor, "deviceId": "device-a", "records": records}
    response = send_post(server, "/sync", token, json=body)
    response.raise_for_status()
    return response.json()


def pull_ids(server, token, cursor=None):
    page = sync_records(server, token, cursor=cursor)
    remaining_ids = pull_ids(server, token, page["cursor"]) if page["hasMore"] else set()
    return get_ids(page["records"]) | remaining_ids
