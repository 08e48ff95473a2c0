import unicodedata
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from wayprint.accounts.models import Account, AuthSession
from wayprint.accounts.passwords import hash_password, verify_password
from wayprint.database import db, release_connection
from wayprint.errors import ApiError, ErrorCode
from wayprint.live.sockets import disconnect_sockets
from wayprint.sync.models import StoredRecord


def normalize_username(username: str) -> str:
    return unicodedata.normalize("NFKC", username).casefold()


def create_account(username: str, password: str) -> Account:
    account = db.session.scalar(
        insert(Account)
        .values(
            username=username,
            normalized_username=normalize_username(username),
            password_hash=hash_password(password),
        )
        .on_conflict_do_nothing()
        .returning(Account)
    )
    if account is None:
        raise ApiError(409, ErrorCode.USERNAME_TAKEN, "That username is taken")
    db.session.commit()
    return account


def verify_credentials(username: str, password: str) -> Account:
    account = db.session.scalar(
        select(Account).filter_by(normalized_username=normalize_username(username))
    )
    release_connection()
    is_valid = verify_password(password, account.password_hash if account else None)
    if account is None or not is_valid:
        raise ApiError(401, ErrorCode.INVALID_CREDENTIALS, "Wrong username or password")
    # Another device can delete the account while the password is verified.
    return lock_account(account.id)


def lock_account(account_id: UUID) -> Account:
    """Reload the account and make its other writers wait until this transaction ends."""
    account = db.session.get(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if account is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "Account was deleted")
    return account


def delete_sessions(condition: ColumnElement[bool]) -> list[str]:
    """Delete the sessions that match `condition` and return the ids of their sockets."""
    rows = db.session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.socket_ids)
    )
    return [socket_id for socket_ids in rows for socket_id in socket_ids]


def revoke_session(session_id: UUID) -> None:
    socket_ids = delete_sessions(AuthSession.id == session_id)
    db.session.commit()
    disconnect_sockets(socket_ids)


def delete_account_data(account_id: UUID) -> None:
    """Foreign keys delete the account's feedback and unlink its used Pro codes."""
    socket_ids = delete_sessions(AuthSession.account_id == account_id)
    db.session.execute(delete(Account).where(Account.id == account_id))
    # The previous statement waited for a running sync, so this one also sees that sync's records.
    db.session.execute(delete(StoredRecord).where(StoredRecord.account_id == account_id))
    db.session.commit()
    disconnect_sockets(socket_ids)
