from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from wayprint.database import Base

# Byte order is the same in every database locale, and is the fastest to index.
ByteOrderedText = Text(collation="C")


class StoredRecord(Base):
    """The winning version of one record. A row whose `data` is NULL is a tombstone."""

    __tablename__ = "sync_records"
    __table_args__ = (
        Index(None, "account_id", "sequence"),
        Index(None, "account_id", "trip_id", postgresql_where="trip_id IS NOT NULL"),
    )

    # No foreign key: checking it for each row is a sixth of a push's database time. Instead, each
    # writer locks the account's row, and `delete_account_data` deletes the records.
    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(ByteOrderedText, primary_key=True)
    kind: Mapped[str] = mapped_column(ByteOrderedText, primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    device_id: Mapped[str] = mapped_column(ByteOrderedText)
    # The trip whose deletion deletes this record.
    trip_id: Mapped[str | None] = mapped_column(ByteOrderedText)
    # JSON rather than JSONB: a pull returns the stored text without converting it.
    data: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
