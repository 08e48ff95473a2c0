from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from wayprint.accounts.models import Account, AuthSession
from wayprint.config import get_settings
from wayprint.database import db

SIGNING_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=365)


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), SIGNING_ALGORITHM)


def issue_token(account: Account) -> str:
    session = AuthSession(account_id=account.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    db.session.add(session)
    db.session.commit()
    # No `iat` claim: PyJWT would reject the token on a server whose clock is slightly behind.
    claims = {"sub": str(account.id), "jti": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, load_signing_key(), SIGNING_ALGORITHM)


def find_session(token: str) -> AuthSession | None:
    """Return the session of `token`, or None if the token is invalid, expired or revoked."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(),
            algorithms=[SIGNING_ALGORITHM],
            options={"require": ["exp", "jti", "sub"]},
        )
    except jwt.InvalidTokenError:
        return None
    return db.session.get(AuthSession, UUID(claims["jti"]))
