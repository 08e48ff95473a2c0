from datetime import datetime
from typing import Any

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from wayprint.database import Base


class CachedLookup(Base):
    """One provider's answer to one query. A failed request is never stored."""

    __tablename__ = "place_lookups"

    lookup_name: Mapped[str] = mapped_column(primary_key=True)
    query_json: Mapped[str] = mapped_column(primary_key=True)
    fields: Mapped[dict[str, Any]] = mapped_column(JSON)
    fetched_at: Mapped[datetime]
    requested_at: Mapped[datetime] = mapped_column(index=True)
