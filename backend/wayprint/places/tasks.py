import logging

from celery import shared_task

from wayprint.places.cache import find_stale_queries, refresh_lookup
from wayprint.places.sources.mangrove import RATING_LOOKUP
from wayprint.places.sources.nominatim import REVERSE_LOOKUP, SEARCH_LOOKUP
from wayprint.places.sources.wikidata import WEBSITE_LOOKUP
from wayprint.places.sources.wikipedia import ARTICLE_LOOKUP
from wayprint.upstream.client import UpstreamError
from wayprint.upstream.providers import is_configured

# The task runs once a minute, and Nominatim's policy allows a script four requests a minute.
BATCH_SIZES = {
    SEARCH_LOOKUP: 2,
    REVERSE_LOOKUP: 2,
    ARTICLE_LOOKUP: 4,
    WEBSITE_LOOKUP: 4,
    RATING_LOOKUP: 4,
}

logger = logging.getLogger(__name__)


@shared_task
def refresh_stale_places() -> None:
    for lookup, batch_size in BATCH_SIZES.items():
        if not is_configured(lookup.provider):
            continue
        try:
            for query in find_stale_queries(lookup, batch_size):
                refresh_lookup(lookup, query)
        except UpstreamError as error:
            logger.warning("%s", error)
