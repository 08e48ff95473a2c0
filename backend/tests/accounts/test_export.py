from tests.support.records import build_pin
from wayprint.accounts.export import AccountExport


def test_export_is_a_download(user):
    response = user.get("/account/export", buffered=True)

    assert response.headers["Content-Disposition"] == "attachment; filename=wayprint-account.json"


def test_export_is_not_cacheable(user):
    assert user.get("/account/export", buffered=True).headers["Cache-Control"] == "no-store"


def test_export_holds_records_of_all_pages(user):
    pins = [build_pin() for _ in range(1200)]
    user.sync_records(pins[:600])
    user.sync_records(pins[600:])

    assert user.get("/account/export").json["records"] == pins


def test_export_holds_feedback_and_redeemed_codes(pro_user):
    pro_user.post("/feedback", json={"text": "Hello"})

    export = AccountExport.model_validate(pro_user.get("/account/export").json)

    assert [message.text for message in export.feedback] == ["Hello"]
    assert [code.duration_days for code in export.pro_codes] == [365]


def test_export_omits_data_of_other_accounts(user, pro_user):
    pro_user.sync_records([build_pin()])
    pro_user.post("/feedback", json={"text": "Hello"})

    export = user.get("/account/export").json

    assert (export["records"], export["feedback"], export["proCodes"]) == ([], [], [])
