from urllib.parse import quote

import pytest

from tests.support.api import get_error
from tests.support.upstream_replies import PLACE_PATH, SEARCH_URL, build_osm_object, set_reply

DIRECTORY_TAGS = {
    "contact:phone": "+39 06 5550 0101",
    "fee": "yes",
    "charge": "18 EUR",
    "wheelchair": "limited",
    "cuisine": "pizza;ice_cream",
}


def test_guest_gets_the_fields_of_all_sources(client):
    expected_fields = {
        "name": "Colosseum",
        "address": "Piazza del Colosseo 1, 00184 Rome, Italy",
        "openingHours": "08:30-19:15",
        "rating": 4.5,
        "website": "https://colosseum.test/",
        "articleSummary": "About Colosseum.",
        "isComplete": True,
    }

    place = client.get(PLACE_PATH).json

    assert {name: place[name] for name in expected_fields} == expected_fields


def test_reply_credits_each_source(client):
    attributions = client.get(PLACE_PATH).json["attributions"]

    assert {credit["license"]: credit["url"] for credit in attributions} == {
        "CC BY-SA 4.0": "https://wikipedia.test/wiki/Colosseum",
        "ODbL": "https://www.openstreetmap.org/copyright",
        "CC0": "https://www.wikidata.org",
        "CC BY 4.0": "https://mangrove.reviews",
    }


def test_pro_gets_directory_details(pro_user, upstream):
    set_reply(upstream, SEARCH_URL, [build_osm_object(DIRECTORY_TAGS)])

    assert pro_user.get(PLACE_PATH).json["directory"] == {
        "phone": "+39 06 5550 0101",
        "admissionFee": "18 EUR",
        "wheelchairAccess": "limited",
        "cuisine": "pizza, ice cream",
    }


def test_cached_directory_details_are_hidden_without_pro(user, pro_user, upstream):
    set_reply(upstream, SEARCH_URL, [build_osm_object(DIRECTORY_TAGS)])
    pro_user.get(PLACE_PATH)

    assert user.get(PLACE_PATH).json["directory"] is None


@pytest.mark.parametrize("title", ["Pantheon, Rome", "Aoraki / Mount Cook", "Sensō-ji", "A//B?"])
def test_title_reaches_wikipedia_unchanged(client, upstream, title):
    client.get("/place/" + quote(f"-43.5950,170.1418,{title}", safe=""))

    assert upstream.calls[0].request.params["titles"] == title


@pytest.mark.parametrize("place_id", ["Rome", "91,0", "0,181", "nan,0", "1.12345,2", "1,2,A|B"])
def test_malformed_place_id_is_refused(client, place_id):
    assert get_error(client.get(f"/place/{place_id}")) == (422, "validation_failed")


def test_unset_source_hides_its_fields(client, settings):
    settings.nominatim_url = None

    place = client.get(PLACE_PATH).json

    assert (place["address"], place["openingHours"], place["isComplete"]) == (None, None, True)
