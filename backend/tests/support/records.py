from uuid import uuid4

EARLY = "2024-06-01T10:00:00.000Z"
LATE = "2024-06-02T10:00:00.000Z"
FUTURE = "2999-01-01T00:00:00.000Z"


def build_record(kind, data):
    return {"kind": kind, "id": str(uuid4()), "updatedAt": EARLY, "deleted": False, "data": data}


def build_pin(**fields):
    return build_record("pin", {"lat": 41.9, "lon": 12.5, "name": "Gelato", "note": ""} | fields)


def build_trip(**fields):
    data = {
        "title": "Italy",
        "startDate": "2024-05-01",
        "endDate": "2024-05-08",
        "coverPhotoId": None,
        "createdAt": EARLY,
    }
    return build_record("trip", data | fields)


def build_stop(trip, **fields):
    data = {
        "tripId": trip["id"],
        "arrivedAt": EARLY,
        "leftAt": EARLY,
        "lat": 41.8902,
        "lon": 12.4922,
        "placeId": "41.8902,12.4922,Colosseum",
        "name": "Colosseum",
        "isNameCustom": False,
        "city": "Rome",
        "isInCity": True,
        "countryCode": "IT",
        "utcOffsetMinutes": 120,
        "inTransit": False,
    }
    return build_record("stop", data | fields)


def build_photo(trip, **fields):
    data = {
        "tripId": trip["id"],
        "assetId": "1042",
        "takenAt": EARLY,
        "lat": 41.8902,
        "lon": 12.4922,
        "width": 4032,
        "height": 3024,
        "isVideo": False,
        "hidden": False,
        "caption": "",
    }
    return build_record("tripPhoto", data | fields)


def build_book(trip, page_count=1, caption=""):
    page = {"layout": "one", "photoIds": [str(uuid4())], "caption": caption, "style": "sepia"}
    return build_record("book", {"tripId": trip["id"], "pages": [page] * page_count})


def build_award(trip):
    data = {"kind": "landmark", "key": "Sensō-ji", "earnedAt": EARLY, "tripId": trip["id"]}
    return build_record("award", data) | {"id": "landmark:Sensō-ji"}


def edit_record(record, updated_at=LATE, **fields):
    return record | {"updatedAt": updated_at, "data": record["data"] | fields}


def build_tombstone(record, updated_at=LATE):
    return record | {"updatedAt": updated_at, "deleted": True, "data": None}


def get_ids(records):
    return {record["id"] for record in records}
