from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wayprint.accounts.models import Account
from wayprint.database import Base


class FeedbackMessage(Base):
    __tablename__ = "feedback_messages"
    __table_args__ = (Index(None, "created_at", postgresql_where="mailed_at IS NULL"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), index=True
    )
    text: Mapped[str]
    diagnostics: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    mailed_at: Mapped[datetime | None]

    account: Mapped[Account | None] = relationship()
