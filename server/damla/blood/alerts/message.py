from damla.blood.models import BloodRequest
from damla.cities.models import City
from damla.notifications.schemas import BloodAlertDetails, NotificationResponse
from damla.notifications.types import NotificationType


def build_alert_notification(request: BloodRequest, city: City) -> NotificationResponse:
    """The alert has the request's id, so a client can de-duplicate push and catch-up."""
    return NotificationResponse(
        id=request.id,
        type=NotificationType.BLOOD_REQUEST_CREATED,
        item_id=request.id,
        created_at=request.created_at,
        title=request.hospital_name,
        code=request.blood_type,
        count=request.units,
        blood_alert=BloodAlertDetails(
            city=city.id, city_name=city.name, time_zone=city.time_zone, needed_by=request.needed_by
        ),
    )
