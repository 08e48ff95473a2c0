import pytest
from sqlalchemy import event, text

from tests.support.records import build_photo, build_tombstone, build_trip, edit_record
from wayprint.database import db

CURRENT_CURSOR = "5000"
MAX_READ_ROW_COUNT = 200
SELECT_READ_ROW_COUNT = text("""
    SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables
    WHERE relname = 'sync_records'
""")


def push_trips(user):
    """Push 1,000 records, and return the first trip."""
    trips = [build_trip() for _ in range(200)]
    user.sync_records(trips + [build_photo(trip) for trip in trips * 4])
    return trips[0]


@pytest.fixture
def trip(user, other_user, database):
    """A trip of an account whose 5,000 records are all newer than the planner's statistics."""
    database.execute(text("TRUNCATE sync_records"))
    database.execute(text("ALTER TABLE sync_records SET (autovacuum_enabled = off)"))
    push_trips(other_user)
    database.execute(text("ANALYZE sync_records"))
    for _ in range(4):
        push_trips(user)
    return push_trips(user)


def count_rows_read_by_push(user, *records):
    counts = []

    def record_count(session):
        counts.append(session.scalar(SELECT_READ_ROW_COUNT) - session.info["initial_count"])

    def record_initial_count(session, _transaction, connection):
        # The counter also holds rows of the connection's earlier transactions.
        session.info["initial_count"] = connection.scalar(SELECT_READ_ROW_COUNT)

    with user.application.app_context():
        event.listen(db.session(), "after_begin", record_initial_count)
        event.listen(db.session(), "before_commit", record_count)
        user.sync_records(records, CURRENT_CURSOR)
    return sum(counts)


def test_edit_does_not_scan_the_account(user, trip):
    assert 0 < count_rows_read_by_push(user, edit_record(trip)) < MAX_READ_ROW_COUNT


def test_losing_edit_does_not_scan_the_account(user, trip):
    losing_edit = edit_record(trip, "2020-01-01T00:00:00Z")

    assert 0 < count_rows_read_by_push(user, losing_edit) < MAX_READ_ROW_COUNT


def test_page_of_losing_edits_does_not_scan_the_account(user, trip):
    records = user.sync_records()["records"]
    losing_edits = [edit_record(record, "2020-01-01T00:00:00Z") for record in records]

    assert 0 < count_rows_read_by_push(user, *losing_edits) < 3 * len(losing_edits)


def test_trip_deletion_does_not_scan_the_account(user, trip):
    assert 0 < count_rows_read_by_push(user, build_tombstone(trip)) < MAX_READ_ROW_COUNT
