from damla.accounts.models import BloodType
from damla.blood.models import BloodRequest, BloodResponse
from tests.accounts.factories import create_user
from tests.listings.factories import get_relative_time

CONTACT_PHONE = "+905012345678"


def create_blood_request(session, creator=None, **overrides):
    defaults = {
        "creator_id": (creator or create_user(session)).id,
        "blood_type": BloodType.A_POSITIVE,
        "units": 3,
        "hospital_name": "Marmara Shore Hospital",
        "address": "Rıhtım Cd. 14, Kadıköy",
        "city_id": "istanbul-tr",
        "contact_phone": CONTACT_PHONE,
        "note": "The blood centre is in block B.",
        "needed_by": get_relative_time(hours=6),
    }
    request = BloodRequest(**defaults | overrides)
    session.add(request)
    session.commit()
    return request


def create_blood_response(session, request, user=None, **overrides):
    user = user or create_user(session)
    response = BloodResponse(request_id=request.id, user_id=user.id, **overrides)
    session.add(response)
    if response.withdrawn_at is None:
        request.responder_count += 1
    session.commit()
    return response


def build_blood_request_body(**overrides):
    """Return a create request that has only the required fields."""
    return {
        "bloodType": "A+",
        "units": 3,
        "hospitalName": "Marmara Shore Hospital",
        "address": "Rıhtım Cd. 14, Kadıköy",
        "contactPhone": CONTACT_PHONE,
        "neededBy": get_relative_time(hours=6).isoformat(),
    } | overrides
