from datetime import datetime
from uuid import UUID

from sqlalchemy import select, union_all, update
from sqlalchemy.orm import Session

from damla.accounts.models import BloodType
from damla.blood.models import BloodRequest, BloodRequestStatus, BloodResponse
from damla.blood.responses import withdraw_response
from damla.blood.rules import get_current_status
from damla.blood.service import close_blood_request
from damla.core.schemas import ApiModel

ERASE_CONTACT_DETAILS = (
    update(BloodRequest)
    .where(BloodRequest.contact_phone.is_not(None))
    .values(contact_phone=None, note="")
)


class ExportedBloodRequest(ApiModel):
    id: UUID
    blood_type: BloodType
    units: int
    hospital_name: str
    address: str
    city_id: str
    contact_phone: str | None
    note: str
    needed_by: datetime
    status: BloodRequestStatus
    created_at: datetime


class ExportedBloodResponse(ApiModel):
    request_id: UUID
    created_at: datetime
    withdrawn_at: datetime | None


class BloodExport(ApiModel):
    requests: list[ExportedBloodRequest]
    responses: list[ExportedBloodResponse]


def erase_personal_data(session: Session, user_id: UUID, now: datetime) -> None:
    """Cancel the user's open requests, erase their phone and notes, and uncount their responses."""
    request_ids = union_all(
        select(BloodRequest.id).filter_by(creator_id=user_id),
        select(BloodResponse.request_id).filter_by(user_id=user_id, withdrawn_at=None),
    )
    requests = session.scalars(
        select(BloodRequest)
        .where(BloodRequest.id.in_(request_ids))
        # A fixed order keeps two deletions from deadlocking.
        .order_by(BloodRequest.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    for request in requests:
        is_own = request.creator_id == user_id
        is_open = get_current_status(request, now) is BloodRequestStatus.OPEN
        if is_own and is_open:
            close_blood_request(session, request, BloodRequestStatus.CANCELLED, now)
        elif is_open:
            withdraw_response(session, request, user_id, now)
        elif not is_own:
            request.responder_count -= 1
    session.execute(ERASE_CONTACT_DETAILS.where(BloodRequest.creator_id == user_id))


def export_personal_data(session: Session, user_id: UUID) -> BloodExport:
    requests = select(BloodRequest).filter_by(creator_id=user_id).order_by(BloodRequest.created_at)
    responses = select(BloodResponse).filter_by(user_id=user_id).order_by(BloodResponse.created_at)
    return BloodExport.model_validate(
        {"requests": session.scalars(requests).all(), "responses": session.scalars(responses).all()}
    )
