from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wayprint.database import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    username: Mapped[str]
    normalized_username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    pro_until: Mapped[datetime | None]
    last_sync_at: Mapped[datetime | None]
    last_sequence: Mapped[int] = mapped_column(BigInteger, server_default="0")
    record_count: Mapped[int] = mapped_column(server_default="0")

    @property
    def is_pro(self) -> bool:
        return self.pro_until is not None and self.pro_until > datetime.now(UTC)


class AuthSession(Base):
    """One sign-in. Its token is valid only while this row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    socket_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)
