import gc
import logging
import os
import resource
from typing import Any

# `wayprint` is imported only inside a hook: gevent must patch the standard library first.
RESERVED_HTTP_CONNECTIONS = 1_000
RESERVED_FILE_DESCRIPTORS = 256

wsgi_app = "wayprint.app:create_app()"
bind = f"{os.environ.get('BIND_ADDRESS') or '127.0.0.1'}:{os.environ.get('PORT') or 8000}"
# With threads, each open WebSocket would occupy one of them.
worker_class = "gevent"
worker_connections = (
    int(os.environ.get("MAX_SOCKETS_PER_WORKER") or 5_000) + RESERVED_HTTP_CONNECTIONS
)
# Open sockets never finish by themselves, so a restart lasts this long.
graceful_timeout = 10
# Longer than the idle timeout of common load balancers, which must close a connection first.
keepalive = 75
# The access log would hold coordinates. The app logs each request's route pattern instead.
accesslog = None
control_socket_disable = True


def on_starting(server: Any) -> None:
    if server.cfg.workers > 1 and not os.environ.get("REDIS_URL"):
        raise SystemExit(f"REDIS_URL is required for more than 1 worker, got {server.cfg.workers}")
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    required_limit = min(hard_limit, worker_connections + RESERVED_FILE_DESCRIPTORS)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, required_limit), hard_limit))


def post_worker_init(worker: Any) -> None:
    from psycogreen.gevent import patch_psycopg

    from wayprint.log_redaction import redact_logger

    redact_logger(logging.getLogger("gunicorn.error"))
    # Without this, a query blocks every greenlet of the worker.
    patch_psycopg()
    # A sync page allocates enough to trigger full collections, which need not scan the modules.
    gc.freeze()
    worker.log.info("Worker is ready with pid: %d", worker.pid)
