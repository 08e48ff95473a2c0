import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.records import EARLY, FUTURE, LATE, build_pin, build_tombstone, edit_record


def test_later_edit_wins(user):
    pin = build_pin()
    edited_pin = edit_record(pin, name="Espresso")
    user.sync_records([pin])

    user.sync_records([edited_pin])

    assert user.pull_records() == [edited_pin]


def test_losing_push_gets_the_winner_back(user):
    pin = build_pin()
    winner = edit_record(pin, name="Espresso")
    cursor = user.sync_records([winner])["cursor"]

    assert user.sync_records([pin], cursor)["records"] == [winner]


def test_winner_that_is_also_in_the_page_is_returned_once(user):
    pin = build_pin()
    winner = edit_record(pin, name="Espresso")
    user.sync_records([winner])

    assert user.sync_records([pin])["records"] == [winner]


@pytest.mark.parametrize("device_ids", [("a", "b"), ("b", "a")])
def test_greater_device_id_wins_a_tie(user, device_ids):
    pin = build_pin()

    for device_id in device_ids:
        user.sync_records([edit_record(pin, name=device_id)], device_id=device_id)

    assert user.pull_records() == [edit_record(pin, name="b")]


@pytest.mark.parametrize("updated_at", [EARLY, FUTURE])
def test_repeated_request_changes_nothing(user, updated_at):
    pin = edit_record(build_pin(), updated_at)
    cursor = user.sync_records([pin])["cursor"]
    stored_records = user.pull_records()

    assert user.sync_records([pin])["cursor"] == cursor
    assert user.pull_records() == stored_records


def test_future_timestamp_is_clamped_to_server_time(user):
    pin = edit_record(build_pin(), FUTURE)

    reply = user.sync_records([pin])

    assert reply["records"] == [edit_record(pin, reply["serverTime"])]


def test_latest_duplicate_in_one_request_wins(user):
    pin = build_pin()
    winner = edit_record(pin, name="Espresso")

    user.sync_records([pin, winner, pin])

    assert user.pull_records() == [winner]


def test_tombstone_drops_the_data_sent_with_it(user):
    pin = build_pin()

    user.sync_records([pin | {"deleted": True}])

    assert user.pull_records() == [build_tombstone(pin, EARLY)]


def test_tombstone_beats_an_earlier_edit(user):
    pin = build_pin()
    user.sync_records([build_tombstone(pin, LATE)])

    user.sync_records([pin])

    assert user.pull_records() == [build_tombstone(pin, LATE)]


def test_later_write_restores_a_deleted_pin(user):
    pin = edit_record(build_pin(), LATE)
    user.sync_records([build_tombstone(pin, EARLY)])

    user.sync_records([pin])

    assert user.pull_records() == [pin]


@settings(
    max_examples=20,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(st.lists(st.tuples(st.integers(0, 3), st.sampled_from("aBc")), min_size=1, max_size=6))
def test_result_does_not_depend_on_arrival_order(user, versions):
    pin = build_pin()

    def build_version(millisecond, device_id):
        return edit_record(pin, f"2024-06-01T10:00:00.00{millisecond}Z", name=device_id)

    for millisecond, device_id in versions:
        user.sync_records([build_version(millisecond, device_id)], device_id=device_id)

    assert user.pull_records()[-1] == build_version(*max(versions))
