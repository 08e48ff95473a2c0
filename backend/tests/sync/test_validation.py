import pytest

from tests.support.api import get_error
from tests.support.records import (
    build_award,
    build_book,
    build_photo,
    build_pin,
    build_stop,
    build_tombstone,
    build_trip,
    edit_record,
)

TRIP = build_trip()
INVALID_RECORDS = {
    "latitude out of range": build_pin(lat=91),
    "latitude NaN": build_pin(lat=float("nan")),
    "latitude as text": build_pin(lat="41.9"),
    "empty name": build_pin(name=""),
    "NUL in note": build_pin(note="a\x00b"),
    "lone surrogate in note": build_pin(note="\ud83d"),
    "lone surrogate in field name": build_pin(**{"\ud83d": 1}),
    "lone surrogate in id": build_pin() | {"id": "\ud83d"},
    "lone surrogate in kind": build_pin() | {"kind": "\ud83d"},
    "lone surrogate in timestamp": build_pin() | {"updatedAt": "\ud83d"},
    "unknown field": build_pin(image="base64"),
    "unknown kind": build_pin() | {"kind": "video"},
    "id is no UUID": build_pin() | {"id": "1"},
    "tombstone id is no UUID": build_tombstone(build_pin()) | {"id": "1"},
    "missing data": build_pin() | {"data": None},
    "timestamp without offset": build_pin() | {"updatedAt": "2024-06-01T10:00:00"},
    "timestamp as number": build_pin() | {"updatedAt": 1717236000},
    "timestamp before year 1": build_pin() | {"updatedAt": "0001-01-01T00:00:00+01:00"},
    "end before start": build_trip(endDate="2024-04-30"),
    "span above 365 days": build_trip(endDate="2025-05-02"),
    "long stop name": build_stop(TRIP, name="x" * 121),
    "negative width": build_photo(TRIP, width=-1),
    "201 pages": build_book(TRIP, page_count=201),
    "award id differs from key": build_award(TRIP) | {"id": "country:IT"},
    "no object": 7,
}


@pytest.mark.parametrize("record", INVALID_RECORDS.values(), ids=list(INVALID_RECORDS))
def test_invalid_record_is_rejected_alone(user, record):
    valid_pin = build_pin()

    reply = user.sync_records([record, valid_pin])

    assert len(reply["rejected"]) == 1
    assert user.pull_records() == [valid_pin]


def test_rejection_names_the_record_and_the_field(user):
    pin = build_pin(name="x" * 61)

    [rejection] = user.sync_records([pin])["rejected"]

    message = "data.name: String should have at most 60 characters"
    assert rejection == {"kind": "pin", "id": pin["id"], "message": message}


def test_special_characters_survive_a_round_trip(user):
    pin = build_pin(note="\"quoted\" 'single' \\u0000 %s :now \n\t 東京 🏔️ <b>")

    user.sync_records([pin])

    assert user.pull_records() == [pin]


def test_instants_are_returned_in_utc_with_milliseconds(user):
    instant = "2024-05-01T12:00:00+02:00"
    user.sync_records([edit_record(build_photo(TRIP), instant, takenAt=instant)])

    [photo] = user.pull_records()

    assert photo["updatedAt"] == photo["data"]["takenAt"] == "2024-05-01T10:00:00.000Z"


def test_request_above_1000_records_is_refused(user):
    response = user.send_sync([build_pin() for _ in range(1001)])

    assert get_error(response) == (422, "validation_failed")
    assert "at most 1000" in response.json["message"]


@pytest.mark.parametrize("cursor", ["", "-1", "abc", "9" * 19, 5])
def test_malformed_cursor_is_refused(user, cursor):
    assert get_error(user.send_sync(cursor=cursor)) == (422, "validation_failed")


def test_push_past_the_record_limit_changes_nothing(user, settings):
    settings.max_records_per_account = 2
    pin = build_pin()
    user.sync_records([pin])

    response = user.send_sync([edit_record(pin, name="Edited"), build_pin(), build_pin()])

    assert get_error(response) == (409, "record_limit_exceeded")
    assert user.pull_records() == [pin]


def test_account_at_the_record_limit_can_edit(user, settings):
    settings.max_records_per_account = 1
    pin = build_pin()
    user.sync_records([pin])

    user.sync_records([edit_record(pin, name="Edited")])

    assert user.pull_records() == [edit_record(pin, name="Edited")]
