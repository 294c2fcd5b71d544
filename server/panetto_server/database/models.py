from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    pass


class UsageEventRow(Base):
    __tablename__ = "usage_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    install_id: Mapped[UUID]
    name: Mapped[str] = mapped_column(Text)
    # A UTC date, not a timestamp, so that a row cannot be matched to a request by its time.
    received_on: Mapped[date]
