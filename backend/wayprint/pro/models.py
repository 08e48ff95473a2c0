from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from wayprint.accounts.models import Account
from wayprint.database import Base


class ProCode(Base):
    """A single-use code. `redeemed_at` outlives the account, so a used code stays used."""

    __tablename__ = "pro_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    duration_days: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    redeemed_at: Mapped[datetime | None]
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Account.id, ondelete="SET NULL"), index=True
    )
