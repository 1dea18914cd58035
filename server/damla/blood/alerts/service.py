from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.blood.alerts.jobs import schedule_delivery
from damla.blood.alerts.models import DeliveryStage, Relocation
from damla.blood.errors import CityChangeLimitReachedError
from damla.blood.models import BloodRequest

MAX_RELOCATIONS = 2


def publish_blood_alert(session: Session, request: BloodRequest) -> None:
    """Alert the compatible donors of a new, flushed `request` after `session` commits."""
    schedule_delivery(session, request.id, DeliveryStage.OWN_CITY_PUSH, request.created_at)


def publish_relocation_alert(
    session: Session, request: BloodRequest, previous_city_id: str, now: datetime
) -> None:
    """Alert the donors of the locked `request`'s new city, unless it has been there before."""
    city_id = request.city.id
    relocations = session.scalars(select(Relocation).filter_by(request_id=request.id)).all()
    if any(city_id in (earlier.previous_city_id, earlier.city_id) for earlier in relocations):
        return
    if len(relocations) >= MAX_RELOCATIONS:
        raise CityChangeLimitReachedError(
            f"Blood request {request.id} has already moved to {MAX_RELOCATIONS} other cities"
        )

    relocation = Relocation(
        request_id=request.id, previous_city_id=previous_city_id, city_id=city_id, created_at=now
    )
    session.add(relocation)
    session.flush()
    schedule_delivery(session, request.id, DeliveryStage.OWN_CITY_PUSH, now, relocation.id)
