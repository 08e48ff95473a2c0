import pytest

from tests.support.upstream_replies import (
    COORDINATES_PATH,
    PLACE_PATH,
    REVERSE_URL,
    REVIEWS_URL,
    SEARCH_URL,
    WIKIDATA_URL,
    WIKIPEDIA_URL,
    build_osm_object,
    build_page,
    build_pages_reply,
    build_review,
    build_website_reply,
    set_reply,
)
from wayprint.places.sources.osm_object import format_address


def test_coordinates_resolve_to_the_most_notable_sight(client, upstream):
    pages = [
        build_page("Small plaque", length=900),
        build_page("Colosseum", length=90_000),
        build_page("Rome", length=200_000, coordinates=[{"type": "city"}]),
        build_page("Sack of Rome", length=100_000, coordinates=[{"type": "event"}]),
    ]
    set_reply(upstream, WIKIPEDIA_URL, build_pages_reply(*pages))

    assert client.get(COORDINATES_PATH).json["articleTitle"] == "Colosseum"


@pytest.mark.parametrize(
    "page", [build_page(pageprops={"disambiguation": ""}), {"title": "Colosseum", "missing": True}]
)
def test_disambiguation_or_missing_page_gives_no_article(client, upstream, page):
    set_reply(upstream, WIKIPEDIA_URL, build_pages_reply(page))

    place = client.get(PLACE_PATH).json

    assert (place["articleSummary"], place["isComplete"]) == (None, True)


@pytest.mark.parametrize(
    "fields",
    [
        {"category": "amenity", "type": "bench", "extratags": None},
        {"type": "artwork"},
        {"name": None},
        {"lat": "41.8920"},
    ],
    ids=["bench", "artwork", "unnamed", "200 m away"],
)
def test_minor_nearest_object_gives_only_an_address(client, upstream, fields):
    set_reply(upstream, WIKIPEDIA_URL, {"batchcomplete": True})
    set_reply(upstream, REVERSE_URL, build_osm_object(**fields))

    place = client.get(COORDINATES_PATH).json

    assert (place["name"], place["openingHours"]) == (None, None)
    assert place["address"] == "Piazza del Colosseo 1, 00184 Rome, Italy"


def test_restaurant_at_the_coordinates_is_described(client, upstream):
    restaurant = build_osm_object(category="amenity", type="restaurant", name="Trattoria")
    set_reply(upstream, WIKIPEDIA_URL, {"batchcomplete": True})
    set_reply(upstream, REVERSE_URL, restaurant)

    place = client.get(COORDINATES_PATH).json

    assert (place["name"], place["openingHours"]) == ("Trattoria", "08:30-19:15")


def test_search_skips_a_business_named_after_the_sight(client, upstream):
    bar = build_osm_object(name="Colosseum", type="bar", extratags={"opening_hours": "24/7"})
    sight = build_osm_object(name="Colosseum", extratags={"opening_hours": "09:00-17:00"})
    set_reply(upstream, SEARCH_URL, [bar, sight])

    assert client.get(PLACE_PATH).json["openingHours"] == "09:00-17:00"


def test_openstreetmap_website_with_another_scheme_is_ignored(client, upstream):
    set_reply(upstream, SEARCH_URL, [build_osm_object({"website": "tel:123"})])

    assert client.get(PLACE_PATH).json["website"] == "https://colosseum.test/"


def test_preferred_website_beats_a_former_one(client, upstream):
    reply = build_website_reply(normal="https://old.test/", preferred="https://new.test/")
    set_reply(upstream, WIKIDATA_URL, reply)

    assert client.get(PLACE_PATH).json["website"] == "https://new.test/"


@pytest.mark.parametrize(
    "reply",
    [
        build_website_reply(normal="ftp://files.test/"),
        build_website_reply(deprecated="https://old.test/"),
        build_website_reply(normal=None),
        {"entities": {"Q10285": {"missing": ""}}},
        {"error": {"code": "no-such-entity"}},
    ],
)
def test_entity_without_usable_website_gives_none(client, upstream, reply):
    set_reply(upstream, WIKIDATA_URL, reply)

    place = client.get(PLACE_PATH).json

    assert (place["website"], place["isComplete"]) == (None, True)


def test_rating_counts_only_rated_reviews_of_the_place(client, upstream):
    reviews = [build_review(100), build_review(None), build_review(0, name="Kiosk")]
    set_reply(upstream, REVIEWS_URL, {"reviews": reviews})

    place = client.get(PLACE_PATH).json

    assert (place["rating"], place["ratingCount"]) == (5, 1)


def test_british_address_starts_with_the_house_number():
    address = {"house_number": "4", "road": "High Street", "town": "Bath", "country_code": "gb"}

    assert format_address(address) == "4 High Street, Bath"
