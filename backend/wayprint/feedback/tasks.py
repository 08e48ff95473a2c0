from datetime import UTC, datetime, timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import func, select

from wayprint.config import get_settings
from wayprint.database import db
from wayprint.feedback.mail import send_mail
from wayprint.feedback.models import FeedbackMessage

# Longer than all retries of `mail_feedback` together.
RESEND_DELAY = timedelta(minutes=10)
RESEND_BATCH_SIZE = 200


@shared_task(autoretry_for=(OSError,), retry_backoff=10, max_retries=4)
def mail_feedback(message_id: str) -> None:
    # The row lock keeps two workers from mailing the same message.
    feedback = db.session.scalar(
        select(FeedbackMessage)
        .filter_by(id=UUID(message_id), mailed_at=None)
        .with_for_update(skip_locked=True)
    )
    if feedback is None:
        return
    send_mail(feedback)
    feedback.mailed_at = datetime.now(UTC)
    db.session.commit()


@shared_task
def resend_unsent_feedback() -> None:
    """Enqueue the messages whose task was lost or ran out of retries."""
    if not get_settings().mail_server:
        return
    message_ids = db.session.scalars(
        select(FeedbackMessage.id)
        .filter_by(mailed_at=None)
        .where(FeedbackMessage.created_at < func.now() - RESEND_DELAY)
        # Random, so that messages that the mail server always refuses cannot block the others.
        .order_by(func.random())
        .limit(RESEND_BATCH_SIZE)
    ).all()
    for message_id in message_ids:
        mail_feedback.delay(str(message_id))
