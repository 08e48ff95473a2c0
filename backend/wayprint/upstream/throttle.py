from datetime import timedelta

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert

from wayprint.database import db
from wayprint.upstream.models import UpstreamThrottle

MAX_QUEUE_DELAY = timedelta(seconds=3)


def reserve_request(key: str, interval: timedelta) -> timedelta | None:
    """Return the delay before the request may start, or None if it exceeds MAX_QUEUE_DELAY."""
    now = func.clock_timestamp()
    next_request_at = UpstreamThrottle.next_request_at
    delay: timedelta | None = db.session.scalar(
        insert(UpstreamThrottle)
        .values(key=key, next_request_at=now + interval)
        .on_conflict_do_update(
            index_elements=[UpstreamThrottle.key],
            set_={"next_request_at": func.greatest(next_request_at, now) + interval},
            where=next_request_at <= now + MAX_QUEUE_DELAY,
        )
        .returning(func.age(next_request_at - interval, now))
    )
    db.session.commit()
    return None if delay is None else max(delay, timedelta())


def suspend_requests(key: str, duration: timedelta) -> None:
    resume_at = func.clock_timestamp() + duration
    db.session.execute(
        update(UpstreamThrottle)
        .filter_by(key=key)
        .values(next_request_at=func.greatest(UpstreamThrottle.next_request_at, resume_at))
    )
    db.session.commit()
