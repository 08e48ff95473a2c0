from io import BytesIO
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.api import get_error
from tests.support.database import count_rows
from wayprint.feedback.models import FeedbackMessage


def upload_diagnostics(client, content, content_type="text/plain"):
    file = (BytesIO(content), "diagnostics.txt", content_type)
    return client.post("/feedback", data={"text": "It crashed", "diagnostics": file})


def test_guest_feedback_is_stored(client, database):
    response = client.post("/feedback", json={"text": "More medals, please"})

    assert response.status_code == 202
    assert database.scalar(select(FeedbackMessage.text)) == "More medals, please"


def test_repeated_message_id_is_stored_once(client, database):
    body = {"id": str(uuid4()), "text": "Hello"}

    responses = [client.post("/feedback", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [202, 202]
    assert count_rows(database, FeedbackMessage) == 1


@pytest.mark.parametrize("text", ["", "   ", "x" * 2001, "a\x00"], ids=len)
def test_invalid_text_is_refused(client, text):
    assert get_error(client.post("/feedback", json={"text": text})) == (422, "validation_failed")


def test_form_line_break_counts_as_one_character(client):
    assert client.post("/feedback", data={"text": "x\r\n" * 1000}).status_code == 202


def test_diagnostics_file_of_256_kb_is_stored(client, database):
    diagnostics = "é" * (128 * 1024)

    upload_diagnostics(client, diagnostics.encode())

    assert database.scalar(select(FeedbackMessage.diagnostics)) == diagnostics


@pytest.mark.parametrize("byte_count", [256 * 1024 + 1, 400 * 1024])
def test_oversize_diagnostics_file_is_refused(client, byte_count):
    response = upload_diagnostics(client, b"x" * byte_count)

    assert get_error(response) == (413, "payload_too_large")
    assert "256 KB" in response.json["message"]


@pytest.mark.parametrize(
    ("content", "content_type"),
    [
        (b"\xff\xd8\xff\xe0", "text/plain"),
        (b"GIF89a\x01\x00\x01\x00", "text/plain"),
        (b"<svg/>", "image/svg+xml"),
    ],
)
def test_image_is_refused(client, database, content, content_type):
    response = upload_diagnostics(client, content, content_type)

    assert get_error(response) == (415, "unsupported_media_type")
    assert count_rows(database, FeedbackMessage) == 0


def test_file_under_another_field_name_is_refused(client):
    response = client.post("/feedback", data={"text": "Hello", "photo": (BytesIO(b"x"), "a.jpg")})

    assert get_error(response) == (422, "validation_failed")
