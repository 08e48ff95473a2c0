from datetime import datetime

from sqlalchemy import text

from wayprint.accounts.models import Account
from wayprint.database import db
from wayprint.sync.records import SyncRecord

SELECT_DELETED_TRIP_IDS = text("""
    SELECT id FROM sync_records
    WHERE account_id = :account_id AND id = ANY(:trip_ids) AND kind = 'trip' AND data IS NULL
""")

# Awards stay, because another trip may earn them; the phone recomputes them. The join is on
# ctid, the row's physical address, so that outdated statistics cannot make it quadratic.
DELETE_TRIP_CHILDREN = text("""
    WITH children AS (
        SELECT ctid, row_number() OVER () AS ordinality FROM sync_records
        WHERE account_id = :account_id AND trip_id = ANY(:trip_ids) AND kind <> 'award'
    ), tombstones AS (
        UPDATE sync_records
        SET data = NULL, trip_id = NULL, updated_at = :now, device_id = :device_id,
            sequence = :last_sequence + children.ordinality
        FROM children WHERE sync_records.ctid = children.ctid
    )
    SELECT count(*) FROM children
""")


def collect_trip_ids(records: list[SyncRecord]) -> set[str]:
    trip_ids = set()
    for record in records:
        if record.kind == "trip":
            trip_ids.add(record.id)
        elif record.data is not None and record.kind != "pin" and record.kind != "award":
            trip_ids.add(record.data.trip_id)
    return trip_ids


def cascade_trip_deletions(
    account: Account, device_id: str, records: list[SyncRecord], now: datetime
) -> None:
    """Delete the stops, photo links and book of each deleted trip that `records` refer to.

    This covers both a pushed deletion and a later push by a phone that had not seen it.
    """
    trip_ids = list(collect_trip_ids(records))
    if not trip_ids:
        return
    deleted_trip_ids = db.session.scalars(
        SELECT_DELETED_TRIP_IDS, {"account_id": account.id, "trip_ids": trip_ids}
    ).all()
    if not deleted_trip_ids:
        return
    parameters = {
        "account_id": account.id,
        "device_id": device_id,
        "last_sequence": account.last_sequence,
        "now": now,
        "trip_ids": deleted_trip_ids,
    }
    account.last_sequence += db.session.execute(DELETE_TRIP_CHILDREN, parameters).scalar_one()
