import re
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from wayprint.accounts.services import lock_account
from wayprint.database import db
from wayprint.errors import ApiError, ErrorCode
from wayprint.pro.models import ProCode

# Without 0, O, 1, I and L, which readers confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 12


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def create_pro_codes(count: int, duration_days: int) -> list[str]:
    codes = [generate_code() for _ in range(count)]
    db.session.add_all(ProCode(code=code, duration_days=duration_days) for code in codes)
    db.session.commit()
    return codes


def redeem_pro_code(account_id: UUID, code: str) -> datetime:
    """Use up `code` and return the account's extended `pro_until`."""
    account = lock_account(account_id)
    pro_code = db.session.get(ProCode, normalize_code(code), with_for_update=True)
    if pro_code is None:
        raise ApiError(404, ErrorCode.CODE_NOT_FOUND, "Code not found")
    if pro_code.redeemed_at is not None:
        raise ApiError(409, ErrorCode.CODE_ALREADY_USED, "Already used")

    now = datetime.now(UTC)
    pro_code.redeemed_at = now
    pro_code.account_id = account.id
    account.pro_until = max(now, account.pro_until or now) + timedelta(days=pro_code.duration_days)
    db.session.commit()
    return account.pro_until
