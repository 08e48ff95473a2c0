import email
import email.policy
import socket
import ssl
from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

import pytest
import trustme
from aiosmtpd.controller import Controller
from sqlalchemy import insert, select

from tests.support.concurrency import WAIT_TIMEOUT_SECONDS
from tests.support.servers import find_free_port
from wayprint.feedback.models import FeedbackMessage
from wayprint.feedback.tasks import mail_feedback, resend_unsent_feedback


class Inbox:
    def __init__(self):
        self.messages = []
        self.remaining_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.remaining_failure_count > 0:
            self.remaining_failure_count -= 1
            return "451 Try again"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def inbox(app, settings, tmp_path, monkeypatch):
    """An SMTP server with STARTTLS and a trusted certificate. Tasks run within the request."""
    authority, authority_path = trustme.CA(), tmp_path / "authority.pem"
    authority.cert_pem.write_to_path(authority_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(authority_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)

    settings.mail_server, settings.mail_port = "127.0.0.1", find_free_port()
    app.extensions["celery"].conf.task_always_eager = True
    controller = Controller(
        Inbox(),
        "127.0.0.1",
        settings.mail_port,
        ready_timeout=WAIT_TIMEOUT_SECONDS,
        tls_context=context,
        require_starttls=True,
    )
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def unsent_message_id(app, database):
    values = {"id": uuid4(), "text": "Hello", "created_at": datetime(2024, 1, 1, tzinfo=UTC)}
    database.execute(insert(FeedbackMessage).values(values))
    return str(values["id"])


def test_feedback_is_mailed_to_the_operator(user, inbox):
    user.post("/feedback", json={"text": "Góðan dag"})

    [message] = inbox.messages
    assert message["To"] == "feedback@wayprint.test"
    assert message.get_content().splitlines() == [
        "Feedback from account traveller:",
        "",
        "Góðan dag",
    ]


def test_diagnostics_are_attached(client, inbox):
    file = (BytesIO("Trip: 東京".encode()), "log.txt")
    client.post("/feedback", data={"text": "It crashed", "diagnostics": file})

    [attachment] = inbox.messages[0].iter_attachments()
    assert attachment.get_content() == "Trip: 東京"


def test_text_stays_in_the_plain_text_body(client, inbox):
    client.post("/feedback", json={"text": "Hi\nCc: other@wayprint.test\n\n<b>bold</b>"})

    [message] = inbox.messages
    assert (message["Cc"], message.get_content_type()) == (None, "text/plain")


def test_temporary_failure_is_retried(client, inbox):
    inbox.remaining_failure_count = 2

    client.post("/feedback", json={"text": "Hello"})

    assert len(inbox.messages) == 1


def test_message_stays_unsent_after_the_last_retry(client, inbox, database):
    inbox.remaining_failure_count = 100

    response = client.post("/feedback", json={"text": "Hello"})

    assert response.status_code == 202
    assert database.scalars(select(FeedbackMessage.mailed_at)).all() == [None]


def test_resend_job_mails_an_unsent_message_once(inbox, unsent_message_id):
    resend_unsent_feedback()
    resend_unsent_feedback()

    assert len(inbox.messages) == 1


def test_untrusted_certificate_is_refused(inbox, unsent_message_id, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        mail_feedback(unsent_message_id)


def test_unresponsive_server_times_out(settings, unsent_message_id):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.mail_server, settings.mail_port = listener.getsockname()
        settings.mail_timeout_seconds = 0.05

        with pytest.raises(OSError, match="timed out"):
            mail_feedback(unsent_message_id)
