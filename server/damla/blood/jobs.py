from datetime import timedelta

from sqlalchemy import select

from damla.blood.models import BloodRequest, BloodRequestStatus
from damla.blood.personal_data import ERASE_CONTACT_DETAILS
from damla.blood.service import close_blood_request
from damla.core.jobs import JobContext, define_job

EXPIRY_BATCH_SIZE = 500
CONTACT_DETAILS_RETENTION = timedelta(days=30)


@define_job(interval=timedelta(minutes=1))
def expire_blood_requests(context: JobContext) -> None:
    """Store the status that every query already derives, and notify the participants."""
    overdue_requests = context.session.scalars(
        select(BloodRequest)
        .where(
            BloodRequest.status == BloodRequestStatus.OPEN, BloodRequest.needed_by <= context.now
        )
        .order_by(BloodRequest.needed_by)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    for request in overdue_requests:
        close_blood_request(context.session, request, BloodRequestStatus.EXPIRED, context.now)


@define_job(interval=timedelta(hours=1))
def erase_closed_request_details(context: JobContext) -> None:
    is_past_retention = BloodRequest.closed_at <= context.now - CONTACT_DETAILS_RETENTION
    context.session.execute(ERASE_CONTACT_DETAILS.where(is_past_retention))
