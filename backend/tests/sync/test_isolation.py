from concurrent.futures import ThreadPoolExecutor

from tests.support.records import (
    build_pin,
    build_stop,
    build_tombstone,
    build_trip,
    edit_record,
    get_ids,
)


def test_account_does_not_read_records_of_another(user, other_user):
    user.sync_records([build_pin()])

    assert other_user.pull_records() == []


def test_equal_id_does_not_overwrite_record_of_another_account(user, other_user):
    pin = build_pin()
    user.sync_records([pin])

    other_user.sync_records([edit_record(pin, name="Other")])

    assert user.pull_records() == [pin]


def test_losing_push_does_not_return_record_of_another_account(user, other_user):
    pin = build_pin()
    other_user.sync_records([build_pin(), edit_record(pin, name="Private")])
    user.sync_records([pin])

    assert user.sync_records([pin])["records"] == [pin]


def test_trip_deletion_does_not_cascade_into_another_account(user, other_user):
    trip = build_trip()
    records = [trip, build_stop(trip)]
    user.sync_records(records)

    other_user.sync_records([build_tombstone(trip)])
    user.sync_records(records)

    assert user.pull_records() == records


def test_pull_during_concurrent_pushes_loses_no_row(user):
    batches = [[build_pin() for _ in range(10)] for _ in range(100)]
    pulled_ids, cursor = set(), None

    with ThreadPoolExecutor(max_workers=6) as executor:
        pushes = [executor.submit(user.sync_records, batch) for batch in batches]
        while not all(push.done() for push in pushes):
            page = user.sync_records(cursor=cursor)
            pulled_ids |= get_ids(page["records"])
            cursor = page["cursor"]
    pulled_ids |= get_ids(user.pull_records(cursor))

    assert pulled_ids == {pin["id"] for batch in batches for pin in batch}
