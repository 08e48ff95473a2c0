SECRET_KEY = "test-only-secret-key-0123456789abcdef"

TEST_SETTINGS = {
    "secret_key": SECRET_KEY,
    "mail_sender": "server@wayprint.test",
    "feedback_recipient": "feedback@wayprint.test",
    "upstream_contact": "operator@wayprint.test",
    "mangrove_url": "http://mangrove.test",
    "nominatim_url": "http://nominatim.test",
    "open_meteo_url": "http://open-meteo.test",
    "wikidata_url": "http://wikidata.test",
    "wikipedia_url": "http://wikipedia.test",
    "mangrove_interval_seconds": 0,
    "nominatim_interval_seconds": 0,
    "open_meteo_interval_seconds": 0,
    "wikimedia_interval_seconds": 0,
}
