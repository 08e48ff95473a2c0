import time
from collections import defaultdict
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from threading import BoundedSemaphore
from typing import TypeVar

import gevent
import requests
from pydantic import BaseModel, ValidationError
from werkzeug.http import parse_date

from wayprint.config import get_settings
from wayprint.database import release_connection
from wayprint.upstream.providers import Provider, get_provider_config
from wayprint.upstream.throttle import MAX_QUEUE_DELAY, reserve_request, suspend_requests

MAX_CONCURRENT_REQUESTS = 3
DEFAULT_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(days=1)

Reply = TypeVar("Reply", bound=BaseModel)
Parameters = Mapping[str, str | float]

semaphores: defaultdict[str, BoundedSemaphore] = defaultdict(
    lambda: BoundedSemaphore(MAX_CONCURRENT_REQUESTS)
)


class UpstreamError(Exception):
    """The provider gave no usable answer. The message is safe to log: it holds no URL."""

    def __init__(self, provider: Provider, reason: str) -> None:
        super().__init__(f"Upstream {provider} failed: {reason}")


def parse_retry_delay(header: str) -> timedelta:
    if header.isdecimal():
        return timedelta(seconds=min(int(header), MAX_RETRY_DELAY.total_seconds()))
    retry_at = parse_date(header)
    return min(retry_at - datetime.now(UTC), MAX_RETRY_DELAY) if retry_at else DEFAULT_RETRY_DELAY


@contextmanager
def throttle_request(provider: Provider) -> Iterator[None]:
    config = get_provider_config(provider)
    semaphore = semaphores[config.throttle_key]
    release_connection()
    if not semaphore.acquire(timeout=MAX_QUEUE_DELAY.total_seconds()):
        raise UpstreamError(provider, "concurrency limit reached")
    try:
        delay = reserve_request(config.throttle_key, timedelta(seconds=config.interval_seconds))
        if delay is None:
            raise UpstreamError(provider, "rate limit reached")
        time.sleep(delay.total_seconds())
        yield
    finally:
        semaphore.release()


def send_request(provider: Provider, path: str, parameters: Parameters) -> requests.Response:
    settings = get_settings()
    contact = f" ({settings.upstream_contact})" if settings.upstream_contact else ""
    timeout_seconds = settings.upstream_timeout_seconds
    try:
        # `timeout` restarts with each read, so it does not end a reply that arrives slowly.
        with gevent.Timeout(2 * timeout_seconds, requests.Timeout()):
            return requests.get(
                str(get_provider_config(provider).base_url).rstrip("/") + path,
                params=parameters,
                headers={"Accept": "application/json", "User-Agent": f"Wayprint/1.0{contact}"},
                timeout=timeout_seconds,
            )
    except requests.RequestException as error:
        raise UpstreamError(provider, type(error).__name__) from None


def fetch_reply(
    provider: Provider, path: str, parameters: Parameters, reply_type: type[Reply]
) -> Reply:
    with throttle_request(provider):
        response = send_request(provider, path, parameters)
    if response.status_code != 200:
        if response.status_code == 429 or "Retry-After" in response.headers:
            delay = parse_retry_delay(response.headers.get("Retry-After", ""))
            suspend_requests(get_provider_config(provider).throttle_key, delay)
        raise UpstreamError(provider, f"status {response.status_code}")
    try:
        return reply_type.model_validate_json(response.content)
    except ValidationError:
        raise UpstreamError(provider, f"body is not a valid {reply_type.__name__}") from None
