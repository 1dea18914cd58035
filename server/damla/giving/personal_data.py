from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.core.schemas import ApiModel
from damla.giving.models import Brand, Donation, DonationStatus
from damla.organisations.models import Organisation


class ExportedDonation(ApiModel):
    id: UUID
    brand_name: str
    ngo_name: str
    order_id: str | None
    amount: Decimal
    returned_amount: Decimal
    currency: str
    status: DonationStatus
    created_at: datetime


def export_personal_data(session: Session, user_id: UUID) -> list[ExportedDonation]:
    """Deletion needs no counterpart: foreign keys detach the donations and drop the NGO choice."""
    rows = session.execute(
        select(
            Donation.__table__, Brand.name.label("brand_name"), Organisation.name.label("ngo_name")
        )
        .join(Brand, Brand.id == Donation.brand_id)
        .join(Organisation, Organisation.id == Donation.ngo_id)
        .where(Donation.user_id == user_id)
        .order_by(Donation.created_at)
    )
    return [ExportedDonation.model_validate(row) for row in rows]
