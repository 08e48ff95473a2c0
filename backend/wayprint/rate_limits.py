from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from wayprint.accounts.authentication import find_current_account
from wayprint.config import Settings

REDIS_TIMEOUT_SECONDS = 1


def get_client_key() -> str:
    """Prefer the account to the address, which many phones share behind a carrier's NAT."""
    account = find_current_account()
    return str(account.id) if account else get_remote_address()


limiter = Limiter(get_client_key, headers_enabled=True, in_memory_fallback_enabled=True)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url or "memory://"
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {"socket_timeout": REDIS_TIMEOUT_SECONDS}
    limiter.init_app(app)
