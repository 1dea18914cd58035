from sqlalchemy.orm import Session

from damla.blood.alerts.jobs import schedule_delivery
from damla.blood.alerts.models import DeliveryStage
from damla.blood.models import BloodRequest


def publish_blood_alert(session: Session, request: BloodRequest) -> None:
    """Alert the compatible donors of a new, flushed `request` after `session` commits."""
    schedule_delivery(session, request.id, DeliveryStage.OWN_CITY_PUSH, request.created_at)
