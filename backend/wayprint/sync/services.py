from datetime import UTC, datetime
from uuid import UUID

import orjson

from wayprint.accounts.models import Account
from wayprint.accounts.services import lock_account
from wayprint.database import db
from wayprint.live.sockets import emit_records_changed
from wayprint.sync.pull import Page, read_page, read_records
from wayprint.sync.push import PushResult, upsert_records
from wayprint.sync.records import SyncRecord
from wayprint.sync.schemas import RejectedRecord, SyncRequest, SyncResponse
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


def push_records(
    account: Account, device_id: str, records: list[SyncRecord], now: datetime
) -> PushResult:
    deleted_trip_ids = find_deleted_trip_ids(account, records)
    push = upsert_records(account, device_id, records, deleted_trip_ids, now)
    delete_trip_children(account, device_id, deleted_trip_ids, now)
    return push


def pull_records(account: Account, cursor: int, push: PushResult) -> Page:
    """Return the versions that overrode `push`, then the other changes after `cursor`."""
    winners = read_records(account.id, push.overridden_keys)
    has_other_changes = account.last_sequence - cursor > len(push.sequences)
    if not has_other_changes:
        return Page(winners, cursor=account.last_sequence, has_more=False)

    changes = read_page(account.id, cursor, push.sequences, reserved_records=winners)
    winner_sequences = {winner.sequence for winner in winners}
    others = [record for record in changes.records if record.sequence not in winner_sequences]
    # The cursor of the last page also passes the pushed records, so that they are not echoed.
    next_cursor = changes.cursor if changes.has_more else account.last_sequence
    return Page(winners + others, next_cursor, changes.has_more)


def serialize_response(page: Page, rejections: list[RejectedRecord], now: datetime) -> bytes:
    envelope = SyncResponse(
        cursor=str(page.cursor),
        has_more=page.has_more,
        server_time=now,
        records=[],
        rejected=rejections,
    )
    records_json = orjson.Fragment(f"[{page.join_records()}]")
    return orjson.dumps(envelope.model_dump() | {"records": records_json})


def exchange_records(account_id: UUID, request: SyncRequest) -> bytes:
    """Apply the pushed records, and return the next page as the JSON of a `SyncResponse`."""
    records, rejections = validate_records(request.records)

    # Under this lock, sequence numbers commit in order, so a cursor never skips a row.
    account = lock_account(account_id)
    now = get_server_time()
    account.last_sync_at = now
    cursor = parse_cursor(request.cursor, account.last_sequence)
    push = push_records(account, request.device_id, records, now)
    page = pull_records(account, cursor, push)
    db.session.commit()

    if push.sequences:
        emit_records_changed(account_id, request.device_id)
    return serialize_response(page, rejections, now)
