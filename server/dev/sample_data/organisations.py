from pydantic import BaseModel
from sqlalchemy.orm import Session

from damla.organisations.models import MemberRole, Membership, Organisation, OrganisationType
from damla.organisations.schemas import OrganisationCreate
from damla.organisations.service import register_organisation
from dev.sample_data.context import DEFAULT_CITY_ID, SeedContext, build_sample_id, load_records
from dev.sample_data.users import add_user

ORGANISATION_AGE_DAYS = 400
COORDINATOR_MEMBERSHIP_DAYS = 120


class OrganisationRecord(BaseModel):
    name: str
    type: OrganisationType
    description: str
    city: str = DEFAULT_CITY_ID
    verified: bool = True
    owner_email: str
    owner_name: str


def has_sample_organisations(session: Session) -> bool:
    return session.get(Organisation, build_sample_id("blue_coast")) is not None


def seed_organisations(context: SeedContext) -> None:
    for key, record in load_records("organisations*.toml", OrganisationRecord).items():
        owner = add_user(context, record.owner_email, record.owner_name)
        body = OrganisationCreate.model_validate({**dict(record), "id": build_sample_id(key)})
        created_at = context.get_past_instant(ORGANISATION_AGE_DAYS if record.verified else 1)
        organisation = register_organisation(context.session, owner, body, created_at).organisation
        organisation.verified = record.verified
        context.organisations[key] = organisation
        context.owners[key] = owner
    _add_coordinator(context)


def _add_coordinator(context: SeedContext) -> None:
    membership = Membership(
        organisation=context.organisations["blue_coast"],
        user=add_user(context, "coordinator@example.org", "Tuna Ergin"),
        role=MemberRole.COORDINATOR,
        created_at=context.get_past_instant(COORDINATOR_MEMBERSHIP_DAYS),
    )
    context.session.add(membership)
