import os
import re
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from tests.support.concurrency import wait_until
from tests.support.settings import SECRET_KEY

BACKEND_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections and that no other process can take."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@contextmanager
def run_process(arguments, log_path, **options):
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            arguments, stdout=log_file, stderr=log_file, start_new_session=True, **options
        )
    try:
        yield
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_redis(directory):
    port, log_path = find_free_port(), directory / "redis.log"
    arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(arguments, log_path, cwd=directory):
        wait_until(lambda: "Ready to accept connections" in log_path.read_text())
        yield f"redis://127.0.0.1:{port}"


@dataclass
class GunicornServer:
    url: str
    log_path: Path

    def get_worker_pids(self):
        log = self.log_path.read_text()
        started_pids = re.findall(r"Worker is ready with pid: (\d+)", log)
        return [int(pid) for pid in started_pids if f"(pid:{pid}) was sent SIGKILL" not in log]


@contextmanager
def run_gunicorn(directory, worker_count=1, **variables):
    port = find_free_port()
    server = GunicornServer(f"http://127.0.0.1:{port}", directory / "gunicorn.log")
    # Without a timeout, gunicorn does not replace a worker that a test has suspended.
    arguments = [sys.executable, "-m", "gunicorn", f"--workers={worker_count}", "--timeout=0"]
    environment = os.environ | {"PORT": str(port), "SECRET_KEY": SECRET_KEY} | variables
    with run_process(arguments, server.log_path, cwd=BACKEND_DIRECTORY, env=environment):
        wait_until(lambda: len(server.get_worker_pids()) == worker_count)
        yield server


@contextmanager
def run_celery_worker(directory, **variables):
    """Yield the path of the worker's log."""
    log_path = directory / "celery.log"
    command = "celery --app wayprint.jobs.worker worker --pool solo --loglevel info"
    arguments = [sys.executable, "-m", *command.split()]
    environment = os.environ | {"SECRET_KEY": SECRET_KEY} | variables
    with run_process(arguments, log_path, cwd=BACKEND_DIRECTORY, env=environment):
        wait_until(lambda: " ready." in log_path.read_text())
        yield log_path
