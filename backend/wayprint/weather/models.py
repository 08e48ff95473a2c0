import datetime as dt
from decimal import Decimal

from sqlalchemy import Numeric
from sqlalchemy.orm import Mapped, mapped_column

from wayprint.database import Base

# The archive replaces its preliminary values within about a week.
REVISION_PERIOD = dt.timedelta(days=7)


class WeatherDay(Base):
    __tablename__ = "weather_days"

    lat: Mapped[Decimal] = mapped_column(Numeric(4, 2), primary_key=True)
    lon: Mapped[Decimal] = mapped_column(Numeric(5, 2), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    max_celsius: Mapped[float]
    min_celsius: Mapped[float]
    wmo_code: Mapped[int]
    fetched_at: Mapped[dt.datetime]

    @property
    def is_final(self) -> bool:
        return self.fetched_at.date() - self.date > REVISION_PERIOD
