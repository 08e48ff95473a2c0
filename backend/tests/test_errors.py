import pytest

from tests.support.api import get_error

JSON_PATHS = ["/auth/signup", "/auth/login", "/sync", "/pro/redeem", "/feedback"]
MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"text": ',
    "invalid UTF-8": b'{"text": "\xff"}',
    "deep nesting": b"[" * 15_000,
    "long integer": b"9" * 5_000,
}


@pytest.mark.parametrize("path", JSON_PATHS)
@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=list(MALFORMED_BODIES))
def test_malformed_json_returns_400(user, path, body):
    response = user.post(path, data=body, content_type="application/json")

    assert get_error(response) == (400, "bad_request")


@pytest.mark.parametrize("path", JSON_PATHS)
def test_json_array_returns_422(user, path):
    assert get_error(user.post(path, json=[1])) == (422, "validation_failed")


def test_validation_error_without_a_field_names_the_body(client):
    assert client.post("/auth/login", json=[1]).json["message"].startswith("body: ")


@pytest.mark.parametrize(("path", "max_bytes"), [("/auth/login", 16_384), ("/sync", 5_242_880)])
def test_oversize_body_returns_413_with_the_limit(user, path, max_bytes):
    response = user.post(path, data=b" " * (max_bytes + 1), content_type="application/json")

    assert get_error(response) == (413, "payload_too_large")
    assert response.json["message"] == f"Request body must be at most {max_bytes} bytes"


def test_unknown_path_returns_404(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_returns_405(client):
    assert get_error(client.get("/sync")) == (405, "method_not_allowed")
