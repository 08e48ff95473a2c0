from responses import GET

WIKIPEDIA_URL = "http://wikipedia.test/w/api.php"
WIKIDATA_URL = "http://wikidata.test/w/api.php"
SEARCH_URL = "http://nominatim.test/search"
REVERSE_URL = "http://nominatim.test/reverse"
REVIEWS_URL = "http://mangrove.test/reviews"
ARCHIVE_URL = "http://open-meteo.test/v1/archive"
PLACE_PATH = "/place/41.8902,12.4922,Colosseum"
COORDINATES_PATH = "/place/41.8902,12.4922"


def build_page(title="Colosseum", **fields):
    return {
        "title": title,
        "extract": f"About {title}.",
        "fullurl": f"https://wikipedia.test/wiki/{title}",
        "pageprops": {"wikibase_item": "Q10285"},
    } | fields


def build_pages_reply(*pages):
    return {"query": {"pages": list(pages)}}


def build_osm_object(tags=None, **fields):
    return {
        "lat": "41.8902",
        "lon": "12.4922",
        "category": "tourism",
        "type": "attraction",
        "name": "Colosseo",
        "display_name": "Colosseo, Celio, Rome, Italy",
        "address": {
            "road": "Piazza del Colosseo",
            "house_number": "1",
            "postcode": "00184",
            "city": "Rome",
            "country": "Italy",
            "country_code": "it",
        },
        "extratags": {"wikidata": "Q10285", "opening_hours": "08:30-19:15"} | (tags or {}),
    } | fields


def build_website_reply(**urls_by_rank):
    claims = [
        {"rank": rank, "mainsnak": {"datavalue": {"value": url}} if url else {}}
        for rank, url in urls_by_rank.items()
    ]
    return {"entities": {"Q10285": {"claims": {"P856": claims}}}}


def build_review(rating, name="Colosseum"):
    return {"payload": {"sub": f"geo:41.89,12.49?q={name}&u=30", "rating": rating}}


def set_reply(upstream, url, body=None, **options):
    upstream.upsert(GET, url, json=body, **options)


def set_place_replies(upstream):
    set_reply(upstream, WIKIPEDIA_URL, build_pages_reply(build_page()))
    set_reply(upstream, SEARCH_URL, [build_osm_object()])
    set_reply(upstream, REVERSE_URL, {"error": "Unable to geocode"})
    set_reply(upstream, WIKIDATA_URL, build_website_reply(normal="https://colosseum.test/"))
    set_reply(upstream, REVIEWS_URL, {"reviews": [build_review(80), build_review(100)]})
