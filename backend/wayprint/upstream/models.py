from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from wayprint.database import Base


class UpstreamThrottle(Base):
    """The earliest time of the next request to an upstream, shared by all server processes."""

    __tablename__ = "upstream_throttles"

    key: Mapped[str] = mapped_column(primary_key=True)
    next_request_at: Mapped[datetime]
