from tests.support.records import (
    build_award,
    build_book,
    build_photo,
    build_pin,
    build_stop,
    build_trip,
    edit_record,
    get_ids,
)
from wayprint.sync.schemas import MAX_PAGE_BYTES


def push_pins(user, pin_count):
    pins = [build_pin() for _ in range(pin_count)]
    user.sync_records(pins)
    return pins


def test_pull_returns_every_kind_of_record_unchanged(user):
    trip = build_trip()
    records = [trip, build_pin()]
    records += [build(trip) for build in (build_stop, build_photo, build_book, build_award)]

    user.sync_records(records)

    assert user.pull_records() == records


def test_pull_returns_only_changes_after_the_cursor(user):
    cursor = user.sync_records([build_pin()])["cursor"]
    later_pins = push_pins(user, 1)

    assert user.pull_records(cursor) == later_pins


def test_push_does_not_echo_accepted_records(user):
    reply = user.sync_records([build_pin()])

    assert reply["records"] + user.pull_records(reply["cursor"]) == []


def test_page_holds_at_most_1000_records(user):
    pins = push_pins(user, 1000) + push_pins(user, 1)

    page = user.sync_records()

    assert (page["records"], page["hasMore"]) == (pins[:1000], True)


def test_full_last_page_has_no_more(user):
    push_pins(user, 1000)

    assert user.sync_records()["hasMore"] is False


def test_push_during_paging_skips_no_record(user):
    pins = push_pins(user, 1000) + push_pins(user, 5)

    page = user.sync_records([build_pin()], device_id="device-b")

    assert get_ids(page["records"] + user.pull_records(page["cursor"])) >= get_ids(pins)


def test_winning_versions_count_toward_the_page_size(user):
    first_pins, pins = push_pins(user, 5), push_pins(user, 1000)
    losers = [edit_record(pin, "2020-01-01T00:00:00Z") for pin in pins]

    page = user.sync_records(losers)

    assert (get_ids(page["records"]), page["hasMore"]) == (get_ids(pins), True)
    assert user.pull_records(page["cursor"])[:5] == first_pins


def test_large_records_are_split_into_pages_below_5_mb(user):
    books = [build_book(build_trip(), page_count=200, caption="x" * 200) for _ in range(100)]
    user.sync_records(books[:50])
    user.sync_records(books[50:])

    assert len(user.send_sync().data) <= MAX_PAGE_BYTES
    assert user.pull_records() == books


def test_cursor_ahead_of_the_server_restarts_the_pull(user):
    pins = push_pins(user, 1)

    assert user.pull_records(cursor="999") == pins


def test_sync_sets_last_sync_at(user):
    server_time = user.sync_records()["serverTime"]

    assert user.get("/account").json["lastSyncAt"] == server_time
