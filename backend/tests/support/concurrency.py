import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

WAIT_TIMEOUT_SECONDS = 90


def run_concurrently(functions):
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.02)
