from dataclasses import dataclass
from datetime import datetime

from pydantic_core import to_json
from sqlalchemy import text

from wayprint.accounts.models import Account
from wayprint.config import get_settings
from wayprint.database import db
from wayprint.errors import ApiError, ErrorCode
from wayprint.schemas import format_instant
from wayprint.sync.records import RecordKey, SyncRecord, get_parent_trip_id

# One JSON array per column costs less to send and parse than a VALUES list or an array of objects.
UPSERT_RECORDS = text("""
    INSERT INTO sync_records AS stored
        (account_id, id, kind, sequence, updated_at, device_id, trip_id, data)
    SELECT :account_id, id, kind, :last_sequence + ordinality, least(updated_at::timestamptz, :now),
        :device_id, trip_id, CASE WHEN json_typeof(data) <> 'null' THEN data END
    FROM ROWS FROM (
        json_array_elements_text(:ids),
        json_array_elements_text(:kinds),
        json_array_elements_text(:timestamps),
        json_array_elements_text(:trip_ids),
        json_array_elements(:data)
    ) WITH ORDINALITY AS pushed (id, kind, updated_at, trip_id, data, ordinality)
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
    """The sequence numbers that were given to the pushed records; empty if none was stored."""
    overridden_keys: set[RecordKey]
    """The pushed records that lost to the stored version or whose timestamp was clamped."""


def add_to_record_count(account: Account, inserted_count: int) -> None:
    max_count = get_settings().max_records_per_account
    if inserted_count and account.record_count + inserted_count > max_count:
        message = f"An account holds at most {max_count:,} records"
        raise ApiError(409, ErrorCode.RECORD_LIMIT_EXCEEDED, message)
    account.record_count += inserted_count


def serialize_columns(records: list[SyncRecord]) -> dict[str, str]:
    columns = {
        "ids": [record.id for record in records],
        "kinds": [record.kind for record in records],
        "timestamps": [record.updated_at for record in records],
        "trip_ids": [get_parent_trip_id(record) for record in records],
        "data": [record.data for record in records],
    }
    return {name: to_json(values).decode() for name, values in columns.items()}


def find_overridden_keys(
    records: list[SyncRecord], written_keys: set[RecordKey], now: datetime
) -> set[RecordKey]:
    now_text = format_instant(now)
    return {
        (record.kind, record.id)
        for record in records
        if (record.kind, record.id) not in written_keys or record.updated_at > now_text
    }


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
        **serialize_columns(records),
    }
    rows = db.session.execute(UPSERT_RECORDS, parameters).all()
    written_keys = {(kind, record_id) for kind, record_id, _ in rows}
    add_to_record_count(account, sum(is_inserted for _, _, is_inserted in rows))

    first_sequence = account.last_sequence + 1
    if written_keys:
        account.last_sequence += len(records)
    return PushResult(
        sequences=range(first_sequence, account.last_sequence + 1),
        overridden_keys=find_overridden_keys(records, written_keys, now),
    )
