import logging
from uuid import UUID

from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError

from wayprint.accounts.models import Account
from wayprint.accounts.services import lock_account
from wayprint.config import get_settings
from wayprint.database import db
from wayprint.feedback.models import FeedbackMessage
from wayprint.feedback.schemas import FeedbackRequest
from wayprint.feedback.tasks import mail_feedback

logger = logging.getLogger(__name__)


def enqueue_mail(message_id: UUID) -> None:
    try:
        mail_feedback.delay(str(message_id))
    except (BrokerError, SQLAlchemyError):
        logger.exception("Broker is unavailable; feedback %s will be mailed later", message_id)


def store_feedback(
    request: FeedbackRequest, diagnostics: str | None, account: Account | None
) -> None:
    account_id = lock_account(account.id).id if account else None
    inserted_id = db.session.scalar(
        insert(FeedbackMessage)
        .values(id=request.id, account_id=account_id, text=request.text, diagnostics=diagnostics)
        .on_conflict_do_nothing()
        .returning(FeedbackMessage.id)
    )
    db.session.commit()
    if inserted_id and get_settings().mail_server:
        enqueue_mail(inserted_id)
