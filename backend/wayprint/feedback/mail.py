import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from wayprint.config import Settings, get_settings
from wayprint.feedback.models import FeedbackMessage


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        server, port = str(settings.mail_server), settings.mail_port
        timeout = settings.mail_timeout_seconds
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(server, port, timeout=timeout, context=context)
            if settings.mail_security == "tls"
            else smtplib.SMTP(server, port, timeout=timeout)
        )
        if settings.mail_security == "starttls":
            host.starttls(context=context)
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def build_mail(feedback: FeedbackMessage) -> Message:
    # User text goes only into the plain-text body and the attachment, never into a header.
    author = f"account {feedback.account.username}" if feedback.account else "a guest"
    message = Message(
        subject=f"Wayprint feedback {feedback.id}",
        recipients=[str(get_settings().feedback_recipient)],
        body=f"Feedback from {author}:\n\n{feedback.text}",
    )
    if feedback.diagnostics:
        message.attach(
            "diagnostics.txt", "text/plain; charset=utf-8", feedback.diagnostics.encode()
        )
    return message


def send_mail(feedback: FeedbackMessage) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(build_mail(feedback))


def init_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_sender
    Mail(app)
