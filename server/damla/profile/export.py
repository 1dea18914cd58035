from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from damla.accounts import personal_data as accounts
from damla.blood import personal_data as blood
from damla.certificates import personal_data as certificates
from damla.communities import personal_data as communities
from damla.core.schemas import ApiModel
from damla.events import personal_data as events
from damla.giving import personal_data as giving
from damla.giving.ngos import find_chosen_ngo
from damla.impact import personal_data as impact
from damla.inbox import personal_data as inbox
from damla.listings import personal_data as listings
from damla.moderation import personal_data as moderation
from damla.organisations import personal_data as organisations
from damla.saved_items import personal_data as saved_items


class PersonalDataExport(ApiModel):
    exported_at: datetime
    account: accounts.AccountExport
    applications: list[listings.ExportedApplication]
    blood: blood.BloodExport
    certificates: list[certificates.ExportedCertificate]
    chosen_ngo_name: str | None
    communities: list[communities.ExportedCommunity]
    donations: list[giving.ExportedDonation]
    events: events.EventsPersonalData
    impact: impact.ImpactExport
    inbox: inbox.InboxExport
    moderation: moderation.ModerationExport
    organisations: list[organisations.ExportedMembership]
    saved_items: list[saved_items.ExportedSavedItem]


def export_account(session: Session, user_id: UUID, now: datetime) -> PersonalDataExport:
    chosen_ngo = find_chosen_ngo(session, user_id)
    return PersonalDataExport(
        exported_at=now,
        account=accounts.export_personal_data(session, user_id),
        applications=listings.export_personal_data(session, user_id),
        blood=blood.export_personal_data(session, user_id),
        certificates=certificates.export_personal_data(session, user_id),
        chosen_ngo_name=chosen_ngo.name if chosen_ngo else None,
        communities=communities.export_personal_data(session, user_id),
        donations=giving.export_personal_data(session, user_id),
        events=events.export_personal_data(session, user_id),
        impact=impact.export_personal_data(session, user_id),
        inbox=inbox.export_personal_data(session, user_id),
        moderation=moderation.export_personal_data(session, user_id),
        organisations=organisations.export_personal_data(session, user_id),
        saved_items=saved_items.export_personal_data(session, user_id),
    )
