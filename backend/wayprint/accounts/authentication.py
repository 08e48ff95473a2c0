from collections.abc import Callable
from typing import Any, TypeVar, cast

from apiflask import HTTPTokenAuth

from wayprint.accounts.models import Account, AuthSession
from wayprint.accounts.tokens import find_session
from wayprint.database import release_connection

View = TypeVar("View", bound=Callable[..., Any])

token_auth = HTTPTokenAuth()
OPTIONAL_TOKEN_SECURITY: list[Any] = [{}, {token_auth.name: []}]


def authenticate_token(token: str) -> AuthSession | None:
    session = find_session(token)
    # The body is read next, and a slow upload must not occupy a database connection.
    release_connection()
    return session


token_auth.verify_token(authenticate_token)


def allow_guests(view: View) -> View:
    """Authenticate the request if it has a valid token, and treat it as a guest's otherwise."""
    return cast(View, token_auth.login_required(optional=True)(view))


def get_current_session() -> AuthSession:
    return cast(AuthSession, token_auth.current_user)


def get_current_account() -> Account:
    return get_current_session().account


def find_current_account() -> Account | None:
    return get_current_account() if token_auth.current_user else None
