from collections.abc import Iterator
from uuid import UUID

from pydantic import ConfigDict
from sqlalchemy import select

from wayprint.accounts.models import Account
from wayprint.accounts.schemas import AccountResponse
from wayprint.database import db, release_connection
from wayprint.feedback.models import FeedbackMessage
from wayprint.pro.models import ProCode
from wayprint.schemas import Instant, ResponseSchema
from wayprint.sync.pull import read_page
from wayprint.sync.records import SyncRecord


class ExportedFeedback(ResponseSchema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    text: str
    diagnostics: str | None
    created_at: Instant


class ExportedProCode(ResponseSchema):
    model_config = ConfigDict(from_attributes=True)

    code: str
    duration_days: int
    redeemed_at: Instant


class AccountExport(ResponseSchema):
    account: AccountResponse
    account_created_at: Instant
    feedback: list[ExportedFeedback]
    pro_codes: list[ExportedProCode]
    records: list[SyncRecord]


def serialize_metadata(account: Account) -> str:
    messages = db.session.scalars(select(FeedbackMessage).filter_by(account_id=account.id))
    codes = db.session.scalars(select(ProCode).filter_by(account_id=account.id))
    export = AccountExport(
        account=AccountResponse.from_account(account),
        account_created_at=account.created_at,
        feedback=[ExportedFeedback.model_validate(message) for message in messages],
        pro_codes=[ExportedProCode.model_validate(code) for code in codes],
        records=[],
    )
    release_connection()
    return export.model_dump_json(exclude={"records"})


def stream_records(account_id: UUID) -> Iterator[str]:
    cursor, has_more, separator = 0, True, ""
    while has_more:
        page = read_page(account_id, cursor)
        # A slow download must not occupy a database connection.
        release_connection()
        if page.records:
            yield separator + page.join_records()
            separator = ","
        cursor, has_more = page.cursor, page.has_more


def stream_account_export(account: Account) -> Iterator[str]:
    """Yield an `AccountExport` as JSON, holding one page of records in memory at a time."""
    yield serialize_metadata(account).removesuffix("}") + ',"records":['
    yield from stream_records(account.id)
    yield "]}"
