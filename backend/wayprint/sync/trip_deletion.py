from datetime import datetime

from sqlalchemy import text

from wayprint.accounts.models import Account
from wayprint.database import db
from wayprint.sync.records import SyncRecord, get_parent_trip_id

# LIMIT keeps one index lookup per id. For a long list of ids, the planner scans the whole account.
SELECT_DELETED_TRIP_IDS = text("""
    SELECT trip.id FROM unnest(:trip_ids) AS requested_id, LATERAL (
        SELECT id FROM sync_records
        WHERE account_id = :account_id AND id = requested_id AND kind = 'trip' AND data IS NULL
        LIMIT 1
    ) AS trip
""")

# The join is on ctid, the row's address, so that outdated statistics cannot make it quadratic.
DELETE_TRIP_CHILDREN = text("""
    WITH children AS (
        SELECT ctid, row_number() OVER () AS ordinality FROM sync_records
        WHERE account_id = :account_id AND trip_id = ANY(:trip_ids)
    ), tombstones AS (
        UPDATE sync_records
        SET data = NULL, trip_id = NULL, updated_at = :now, device_id = :device_id,
            sequence = :last_sequence + children.ordinality
        FROM children WHERE sync_records.ctid = children.ctid
    )
    SELECT count(*) FROM children
""")


def collect_trip_ids(records: list[SyncRecord]) -> list[str]:
    ids = {record.id if record.kind == "trip" else get_parent_trip_id(record) for record in records}
    return [trip_id for trip_id in ids if trip_id]


def find_deleted_trip_ids(account: Account, records: list[SyncRecord]) -> list[str]:
    """Return the trips that `records` delete, and the deleted trips that they refer to."""
    trip_ids = collect_trip_ids(records)
    if not trip_ids:
        return []
    stored_ids = db.session.scalars(
        SELECT_DELETED_TRIP_IDS, {"account_id": account.id, "trip_ids": trip_ids}
    )
    pushed_ids = [record.id for record in records if record.kind == "trip" and record.deleted]
    return [*stored_ids, *pushed_ids]


def delete_trip_children(
    account: Account, device_id: str, trip_ids: list[str], now: datetime
) -> None:
    """Turn the stops, photo links and books of `trip_ids` into tombstones."""
    if not trip_ids:
        return
    parameters = {
        "account_id": account.id,
        "device_id": device_id,
        "last_sequence": account.last_sequence,
        "now": now,
        "trip_ids": trip_ids,
    }
    account.last_sequence += db.session.execute(DELETE_TRIP_CHILDREN, parameters).scalar_one()
