from damla.blood.alerts.models import Relocation
from damla.blood.models import BloodRequest
from damla.cities.models import City
from damla.cities.names import get_localized_names
from damla.notifications.schemas import BloodAlertDetails, NotificationResponse
from damla.notifications.types import NotificationType


def build_alert_notification(
    request: BloodRequest, city: City, relocation: Relocation | None
) -> NotificationResponse:
    """The alert has the id of its cause, so a client can de-duplicate push and catch-up."""
    cause = relocation or request
    return NotificationResponse(
        id=cause.id,
        type=NotificationType.BLOOD_REQUEST_CREATED,
        item_id=request.id,
        created_at=cause.created_at,
        title=request.hospital_name,
        code=request.blood_type,
        count=request.units,
        blood_alert=BloodAlertDetails(
            city=city.id,
            city_name=city.name,
            localized_city_names=get_localized_names(city.name),
            time_zone=city.time_zone,
            needed_by=request.needed_by,
        ),
    )
