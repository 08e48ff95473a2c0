from collections.abc import Iterable
from threading import BoundedSemaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.exceptions import ServiceUnavailable


class SocketCapacityMiddleware:
    """Refuses sockets past `max_sockets`, which keeps a worker's other connections for HTTP."""

    def __init__(self, app: WSGIApplication, max_sockets: int) -> None:
        self.app = app
        self.semaphore = BoundedSemaphore(max_sockets)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self.app(environ, start_response)
        if not self.semaphore.acquire(blocking=False):
            return ServiceUnavailable()(environ, start_response)
        try:
            # This call returns only when the WebSocket closes.
            return self.app(environ, start_response)
        finally:
            self.semaphore.release()
