import time
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest
import requests

from tests.support.servers import run_gunicorn


class EndlessReplyHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_response(200)
        self.end_headers()
        with suppress(ConnectionError):
            while True:
                self.wfile.write(b" ")
                time.sleep(0.01)


@pytest.fixture
def upstream_url():
    with ThreadingHTTPServer(("127.0.0.1", 0), EndlessReplyHandler) as server:
        Thread(target=server.serve_forever).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_endless_upstream_reply_times_out(database_url, upstream_url, tmp_path):
    with run_gunicorn(tmp_path, DATABASE_URL=database_url, MANGROVE_URL=upstream_url) as server:
        response = requests.get(f"{server.url}/place/1,2,Title", timeout=60)

    assert response.status_code == 503
