from dataclasses import dataclass
from datetime import datetime

from pydantic_core import to_json
from sqlalchemy import text

from wayprint.accounts.models import Account
from wayprint.config import get_settings
from wayprint.database import db
from wayprint.errors import ApiError, ErrorCode
from wayprint.schemas import format_instant
from wayprint.sync.records import RecordKey, SyncRecord

# One JSON parameter costs far less to send and parse than a VALUES list of 1,000 rows.
UPSERT_RECORDS = text("""
    INSERT INTO sync_records AS stored
        (account_id, id, kind, sequence, updated_at, device_id, trip_id, data)
    SELECT :account_id, id, kind, :last_sequence + ordinality, least("updatedAt", :now),
        :device_id, CASE WHEN kind <> 'award' THEN data ->> 'tripId' END, data
    FROM ROWS FROM (
        json_to_recordset(:records) AS (id text, kind text, "updatedAt" timestamptz, data json)
    ) WITH ORDINALITY
    ON CONFLICT (account_id, id, kind) DO UPDATE
    SET sequence = excluded.sequence, updated_at = excluded.updated_at,
        device_id = excluded.device_id, trip_id = excluded.trip_id, data = excluded.data
    WHERE CASE
        -- Deleting a trip is final, whatever the timestamps are.
        WHEN stored.kind = 'trip' AND stored.data IS NULL THEN false
        WHEN stored.kind = 'trip' AND excluded.data IS NULL THEN true
        WHEN excluded.trip_id = ANY(:deleted_trip_ids) THEN false
        -- A repeated request with a future timestamp is clamped to a later time, but is no edit.
        WHEN excluded.updated_at = :now AND excluded.device_id = stored.device_id
            AND excluded.data::text IS NOT DISTINCT FROM stored.data::text THEN false
        ELSE (excluded.updated_at, excluded.device_id) > (stored.updated_at, stored.device_id)
    END
    RETURNING kind, id, xmax = 0 AS is_inserted
""")


@dataclass(frozen=True)
class PushResult:
    sequences: range
    """The sequence numbers that were given to the pushed records."""
    overridden_keys: set[RecordKey]
    """The pushed records that lost to the stored version or whose timestamp was clamped."""


def add_to_record_count(account: Account, inserted_count: int) -> None:
    max_count = get_settings().max_records_per_account
    if inserted_count and account.record_count + inserted_count > max_count:
        message = f"An account holds at most {max_count:,} records"
        raise ApiError(409, ErrorCode.RECORD_LIMIT_EXCEEDED, message)
    account.record_count += inserted_count


def upsert_records(
    account: Account,
    device_id: str,
    records: list[SyncRecord],
    deleted_trip_ids: list[str],
    now: datetime,
) -> PushResult:
    """Store each record that beats its stored version. `account` must be locked."""
    if not records:
        return PushResult(range(0), set())
    parameters = {
        "account_id": account.id,
        "deleted_trip_ids": deleted_trip_ids,
        "device_id": device_id,
        "last_sequence": account.last_sequence,
        "now": now,
        "records": to_json(records).decode(),
    }
    rows = db.session.execute(UPSERT_RECORDS, parameters).all()
    add_to_record_count(account, sum(is_inserted for _, _, is_inserted in rows))

    first_sequence = account.last_sequence + 1
    if rows:
        account.last_sequence += len(records)
    written_keys = {(kind, record_id) for kind, record_id, _ in rows}
    now_text = format_instant(now)
    return PushResult(
        sequences=range(first_sequence, account.last_sequence + 1),
        overridden_keys={
            (record.kind, record.id)
            for record in records
            if (record.kind, record.id) not in written_keys or record.updated_at > now_text
        },
    )
