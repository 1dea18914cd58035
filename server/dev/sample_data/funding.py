from datetime import timedelta

from damla.funding.models import GrantStatus
from damla.funding.schemas import GrantCreate, GrantFields
from damla.funding.service import create_grant, track_grant
from dev.sample_data.context import SeedContext, build_sample_id, load_records


class GrantRecord(GrantFields):
    """`is_private` and `status` apply to the organisation of the NGO test login."""

    deadline_day_offset: int | None = None
    is_private: bool = False
    status: GrantStatus | None = None


def seed_grants(context: SeedContext) -> None:
    organisation_id = context.organisations["blue_coast"].id
    for key, record in load_records("grants.toml", GrantRecord).items():
        identity = {"id": build_sample_id(f"grant:{key}"), "url": f"https://grants.example/{key}"}
        body = GrantCreate.model_validate(dict(record) | identity)
        if record.deadline_day_offset is not None:
            body.deadline = context.now.date() + timedelta(days=record.deadline_day_offset)
        grant = create_grant(context.session, organisation_id if record.is_private else None, body)
        if record.status:
            track_grant(context.session, organisation_id, grant, record.status)
