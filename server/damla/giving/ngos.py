"""The NGOs that can receive donations, and each user's choice among them."""

from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.images import build_image_url
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.search import filter_by_search_text
from damla.core.settings import Settings
from damla.giving.models import NgoChoice
from damla.giving.schemas import GivingParty
from damla.organisations.models import Organisation, OrganisationType
from damla.organisations.queries import build_organisation_response
from damla.organisations.schemas import OrganisationResponse

SELECT_VERIFIED_NGOS = select(Organisation).where(
    and_(Organisation.verified, Organisation.type == OrganisationType.NGO)
)


def find_chosen_ngo(session: Session, user_id: UUID) -> Organisation | None:
    """A chosen NGO counts only while it is verified."""
    return session.scalar(SELECT_VERIFIED_NGOS.join(NgoChoice).where(NgoChoice.user_id == user_id))


def choose_ngo(session: Session, user_id: UUID, ngo_id: UUID) -> None:
    if session.scalar(SELECT_VERIFIED_NGOS.where(Organisation.id == ngo_id)) is None:
        raise InvalidFieldError("ngoId", FieldReason.NOT_FOUND, f"No verified NGO has id {ngo_id}")
    session.execute(
        insert(NgoChoice)
        .values(user_id=user_id, ngo_id=ngo_id)
        .on_conflict_do_update(index_elements=[NgoChoice.user_id], set_={"ngo_id": ngo_id})
    )


def build_ngo_party(settings: Settings, ngo: Organisation) -> GivingParty:
    return GivingParty(id=ngo.id, name=ngo.name, logo_url=build_image_url(settings, ngo.logo_key))


def fetch_ngos(
    session: Session, settings: Settings, search_text: str, page: PageParams
) -> Page[OrganisationResponse]:
    statement = SELECT_VERIFIED_NGOS.options(joinedload(Organisation.city))
    statement = filter_by_search_text(statement, Organisation.search_vector, search_text)
    return KeysetQuery(statement, Organisation.name, Organisation.id).fetch_page(
        session, page, lambda row: build_organisation_response(settings, row.Organisation)
    )
