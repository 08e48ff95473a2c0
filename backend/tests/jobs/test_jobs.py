from datetime import UTC, datetime

from sqlalchemy import table, text, update

from tests.support.api import log_in
from tests.support.database import count_rows
from tests.support.upstream_replies import PLACE_PATH, set_place_replies
from wayprint.accounts.models import AuthSession
from wayprint.jobs.cleanup import delete_expired_rows
from wayprint.jobs.queue import BEAT_SCHEDULE
from wayprint.places.models import CachedLookup

PAST = datetime(2020, 1, 1, tzinfo=UTC)


def test_every_scheduled_task_is_registered(app):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()

    assert {entry["task"] for entry in BEAT_SCHEDULE.values()} <= set(celery.tasks)


def test_cleanup_deletes_only_expired_sessions(app, user, database):
    database.execute(update(AuthSession).values(expires_at=PAST))
    active_session = log_in(app, "traveller")

    delete_expired_rows()

    assert count_rows(database, AuthSession) == 1
    assert active_session.get("/account").status_code == 200


def test_cleanup_deletes_only_unused_place_lookups(client, upstream, database):
    set_place_replies(upstream)
    client.get(PLACE_PATH)
    expected_count = count_rows(database, CachedLookup)
    client.get("/place/1,2")
    database.execute(update(CachedLookup).values(requested_at=PAST))
    client.get(PLACE_PATH)

    delete_expired_rows()

    assert count_rows(database, CachedLookup) == expected_count


def test_cleanup_deletes_only_consumed_broker_messages(app, database):
    delete_expired_rows.delay()
    database.execute(text("UPDATE kombu_message SET visible = false"))
    delete_expired_rows.delay()

    delete_expired_rows()

    assert count_rows(database, table("kombu_message")) == 1
