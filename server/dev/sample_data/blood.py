from datetime import timedelta
from typing import Literal

from pydantic import BaseModel

from damla.accounts.models import BloodType
from damla.blood.pins import pin_request
from damla.blood.responses import offer_help
from damla.blood.schemas import BloodRequestCreate, ClosingStatus
from damla.blood.service import close_blood_request, create_blood_request
from damla.communities.members import list_community_ids
from dev.sample_data.context import DEFAULT_CITY_ID, SeedContext, build_sample_id, load_records

SAMPLE_PHONE = "+905012345678"
RESPONSE_INTERVAL = timedelta(minutes=6)
CLOSING_DELAY = timedelta(hours=5)


class BloodRequestRecord(BaseModel):
    creator: Literal["deniz", "leyla"] | None = None
    blood_type: BloodType
    units: int
    hospital_name: str
    address: str
    city: str = DEFAULT_CITY_ID
    note: str = ""
    hours_ago: float
    hours_open: float
    responder_count: int = 0
    has_deniz_responded: bool = False
    is_pinned: bool = False
    status: ClosingStatus | None = None


def seed_blood_requests(context: SeedContext) -> None:
    for key, record in load_records("blood_requests.toml", BloodRequestRecord).items():
        _add_request(context, key, record)


def _add_request(context: SeedContext, key: str, record: BloodRequestRecord) -> None:
    session = context.session
    creator, *donors = context.random.sample(context.other_volunteers, record.responder_count + 1)
    if record.creator:
        creator = getattr(context, record.creator)
    if record.has_deniz_responded:
        donors.append(context.deniz)

    created_at = context.now - timedelta(hours=record.hours_ago)
    needed_by = created_at + timedelta(hours=record.hours_open)
    body = BloodRequestCreate(
        **record.model_dump(),
        id=build_sample_id(key),
        contact_phone=SAMPLE_PHONE,
        needed_by=needed_by.replace(minute=30, second=0, microsecond=0),
    )
    request = create_blood_request(session, creator, body, created_at)

    for position, donor in enumerate(donors, start=1):
        offer_help(session, request, donor.id, created_at + position * RESPONSE_INTERVAL)
    if record.is_pinned:
        for community_id in list_community_ids(session, context.deniz.id):
            pin_request(session, request, community_id, context.deniz.id, context.now)
    if record.status:
        close_blood_request(session, request, record.status, created_at + CLOSING_DELAY)
