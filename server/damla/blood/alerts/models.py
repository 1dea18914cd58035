from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damla.blood.models import BloodRequest
from damla.cities.models import City
from damla.core.database import Base, UuidPrimaryKey


class DeliveryStage(StrEnum):
    OWN_CITY_PUSH = auto()
    OTHER_CITIES_PUSH = auto()
    MAIL = auto()


class Relocation(Base):
    """An edit that gave a request a city for the first time, and so alerts that city's donors."""

    __tablename__ = "blood_request_relocations"
    __table_args__ = (UniqueConstraint("request_id", "city_id"),)

    id: Mapped[UuidPrimaryKey]
    request_id: Mapped[UUID] = mapped_column(ForeignKey(BloodRequest.id, ondelete="CASCADE"))
    previous_city_id: Mapped[str] = mapped_column(ForeignKey(City.id))
    city_id: Mapped[str] = mapped_column(ForeignKey(City.id))
    created_at: Mapped[datetime]


class AlertDelivery(Base):
    """The progress of one stage of a request's alert. No table has a row for each donor."""

    __tablename__ = "blood_alert_deliveries"
    __table_args__ = (
        UniqueConstraint(
            "request_id", "stage", "relocation_id", postgresql_nulls_not_distinct=True
        ),
        Index(None, "created_at", postgresql_where=text("sent_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    request_id: Mapped[UUID] = mapped_column(ForeignKey(BloodRequest.id, ondelete="CASCADE"))
    stage: Mapped[DeliveryStage]
    # Null for the city in which the request was published, and for the push to other cities.
    relocation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Relocation.id, ondelete="CASCADE")
    )
    # Mail goes out in the order of user ids, and has reached this value. It is not a foreign key,
    # because the position must outlast that user's account.
    mail_cursor: Mapped[UUID | None]
    created_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]

    request: Mapped[BloodRequest] = relationship()
    relocation: Mapped[Relocation | None] = relationship()
