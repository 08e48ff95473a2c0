import pytest

from tests.support.records import (
    EARLY,
    FUTURE,
    LATE,
    build_award,
    build_book,
    build_photo,
    build_stop,
    build_tombstone,
    build_trip,
    edit_record,
    get_ids,
)


@pytest.fixture
def trip():
    return build_trip()


def filter_live(records):
    return [record for record in records if not record["deleted"]]


def test_trip_deletion_beats_a_stored_later_edit(user, trip):
    user.sync_records([edit_record(trip, LATE)])

    user.sync_records([build_tombstone(trip, EARLY)])

    assert user.pull_records() == [build_tombstone(trip, EARLY)]


def test_later_edit_of_a_deleted_trip_gets_the_tombstone_back(user, trip):
    cursor = user.sync_records([build_tombstone(trip, EARLY)])["cursor"]

    reply = user.sync_records([edit_record(trip, LATE)], cursor)

    assert reply["records"] == [build_tombstone(trip, EARLY)]


def test_trip_deletion_deletes_stops_photo_links_and_book(user, trip):
    children = [build_stop(trip), build_photo(trip), build_book(trip)]
    cursor = user.sync_records([trip, *children])["cursor"]

    records = user.sync_records([build_tombstone(trip)], cursor)["records"]

    assert get_ids(records) == get_ids(children)
    assert [record["data"] for record in records] == [None, None, None]


def test_trip_deletion_keeps_awards_and_other_trips(user, trip):
    other_trip = build_trip()
    expected_records = [build_award(trip), other_trip, build_stop(other_trip)]
    user.sync_records([trip, *expected_records])

    user.sync_records([build_tombstone(trip)])

    assert filter_live(user.pull_records()) == expected_records


def test_stop_added_to_a_deleted_trip_comes_back_as_tombstone(user, trip):
    cursor = user.sync_records([build_tombstone(trip)])["cursor"]
    stop = build_stop(trip)

    [record] = user.sync_records([stop], cursor)["records"]

    assert (record["id"], record["deleted"]) == (stop["id"], True)


@pytest.mark.parametrize("updated_at", [EARLY, FUTURE])
def test_repeated_push_to_a_deleted_trip_changes_nothing(user, trip, updated_at):
    records = [build_tombstone(trip), edit_record(build_stop(trip), updated_at)]
    cursor = user.sync_records(records)["cursor"]

    assert user.sync_records(records)["cursor"] == cursor
