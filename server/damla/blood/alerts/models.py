from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damla.blood.models import BloodRequest
from damla.core.database import Base


class DeliveryStage(StrEnum):
    OWN_CITY_PUSH = auto()
    OTHER_CITIES_PUSH = auto()
    MAIL = auto()


class AlertDelivery(Base):
    """The progress of one stage of a request's alert. No table has a row for each donor."""

    __tablename__ = "blood_alert_deliveries"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("sent_at IS NULL")),)

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey(BloodRequest.id, ondelete="CASCADE"), primary_key=True
    )
    stage: Mapped[DeliveryStage] = mapped_column(primary_key=True)
    # Mail goes out in the order of user ids, and has reached this value. It is not a foreign key,
    # because the position must outlast that user's account.
    mail_cursor: Mapped[UUID | None]
    created_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]

    request: Mapped[BloodRequest] = relationship()
