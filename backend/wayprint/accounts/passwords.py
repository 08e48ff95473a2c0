import unicodedata

import gevent
from passlib.context import CryptContext

password_context = CryptContext(schemes=["argon2"], argon2__type="ID")


def normalize_password(password: str) -> str:
    # Keyboards differ in whether an accented letter is one code point or two.
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    """Hash on a native thread, because Argon2 would block every greenlet of the worker."""
    arguments = (normalize_password(password),)
    return str(gevent.get_hub().threadpool.apply(password_context.hash, arguments))


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None takes the same time, so timing reveals no unknown username."""
    arguments = (normalize_password(password), password_hash)
    return bool(gevent.get_hub().threadpool.apply(password_context.verify, arguments))
