from datetime import UTC, datetime
from uuid import UUID

import orjson

from wayprint.accounts.services import lock_account
from wayprint.database import db
from wayprint.live.sockets import emit_records_changed
from wayprint.sync.pull import EMPTY_PAGE, SerializedRecord, read_page, read_records
from wayprint.sync.push import upsert_records
from wayprint.sync.schemas import SyncRequest, SyncResponse
from wayprint.sync.trip_deletion import delete_trip_children, find_deleted_trip_ids
from wayprint.sync.validation import validate_records


def get_server_time() -> datetime:
    """Return the time in whole milliseconds, the precision at which phones compare versions."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def parse_cursor(cursor: str | None, last_sequence: int) -> int:
    """Restart from 0 if `cursor` is past `last_sequence`, as it is after a database restore."""
    sequence = int(cursor or 0)
    return sequence if sequence <= last_sequence else 0


def serialize_response(envelope: SyncResponse, records: list[SerializedRecord]) -> bytes:
    # A winning version can also be part of the page.
    json_by_sequence = dict(records)
    records_json = orjson.Fragment(f"[{','.join(json_by_sequence.values())}]")
    return orjson.dumps(envelope.model_dump() | {"records": records_json})


def exchange_records(account_id: UUID, request: SyncRequest) -> bytes:
    """Apply the pushed records, and return the next page as the JSON of a `SyncResponse`."""
    records, rejections = validate_records(request.records)

    # Under this lock, sequence numbers commit in order, so a cursor never skips a row.
    account = lock_account(account_id)
    initial_sequence = account.last_sequence
    cursor = parse_cursor(request.cursor, initial_sequence)
    now = get_server_time()
    deleted_trip_ids = find_deleted_trip_ids(account, records)
    push = upsert_records(account, request.device_id, records, deleted_trip_ids, now)
    delete_trip_children(account, request.device_id, deleted_trip_ids, now)
    account.last_sync_at = now
    winners = read_records(account_id, push.overridden_keys)
    is_up_to_date = cursor + len(push.sequences) == account.last_sequence
    page = EMPTY_PAGE if is_up_to_date else read_page(account_id, cursor, push.sequences, winners)
    db.session.commit()

    if account.last_sequence > initial_sequence:
        emit_records_changed(account_id, request.device_id)
    page_end = page.records[-1].sequence if page.records else cursor
    envelope = SyncResponse(
        cursor=str(page_end if page.has_more else account.last_sequence),
        has_more=page.has_more,
        server_time=now,
        records=[],
        rejected=rejections,
    )
    return serialize_response(envelope, winners + page.records)
