from celery import shared_task
from sqlalchemy import delete, func, inspect, text

from wayprint.accounts.models import AuthSession
from wayprint.database import db
from wayprint.places.cache import delete_unused_lookups


def delete_consumed_broker_messages() -> None:
    # Celery's PostgreSQL broker only marks a message as consumed. With Redis the table is absent.
    if inspect(db.session.connection()).has_table("kombu_message"):
        db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


@shared_task
def delete_expired_rows() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < func.now()))
    delete_unused_lookups()
    delete_consumed_broker_messages()
    db.session.commit()
