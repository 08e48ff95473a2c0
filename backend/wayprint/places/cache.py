from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from wayprint.database import db
from wayprint.places.lookup import Lookup, PlaceQuery
from wayprint.places.models import CachedLookup

MAX_FRESH_AGE = timedelta(days=30)
MAX_UNUSED_AGE = timedelta(days=180)
# `requested_at` is this coarse so that most cache hits write nothing.
REQUESTED_AT_RESOLUTION = timedelta(days=1)


def refresh_lookup(lookup: Lookup, query: PlaceQuery) -> CachedLookup:
    fields = lookup.fetch(query).model_dump(exclude_none=True)
    now = datetime.now(UTC)
    key = {"lookup_name": lookup.name, "query_json": query.model_dump_json()}
    values = {"fields": fields, "fetched_at": now}
    cached = db.session.scalars(
        insert(CachedLookup)
        .values(**key, **values, requested_at=now)
        .on_conflict_do_update(index_elements=list(key), set_=values)
        .returning(CachedLookup)
    ).one()
    db.session.commit()
    return cached


def load_lookup(lookup: Lookup, query: PlaceQuery) -> CachedLookup:
    """Return the cached answer, even a stale one, and ask the provider only on a cache miss."""
    cached = db.session.get(CachedLookup, (lookup.name, query.model_dump_json()))
    if cached is None:
        return refresh_lookup(lookup, query)
    now = datetime.now(UTC)
    if now - cached.requested_at > REQUESTED_AT_RESOLUTION:
        cached.requested_at = now
        db.session.commit()
    return cached


def find_stale_queries(lookup: Lookup, max_count: int) -> Sequence[PlaceQuery]:
    """Return queries that were requested recently and have a stale answer."""
    threshold = func.now() - MAX_FRESH_AGE
    rows = db.session.scalars(
        select(CachedLookup.query_json)
        .filter_by(lookup_name=lookup.name)
        .where(CachedLookup.fetched_at < threshold, CachedLookup.requested_at > threshold)
        # Random, so that a query that always fails cannot block the others.
        .order_by(func.random())
        .limit(max_count)
    )
    return [PlaceQuery.model_validate_json(query_json) for query_json in rows]


def delete_unused_lookups() -> None:
    db.session.execute(
        delete(CachedLookup).where(CachedLookup.requested_at < func.now() - MAX_UNUSED_AGE)
    )
