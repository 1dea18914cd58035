from fastapi import APIRouter

from damla.core.dependencies import NowDep, SessionDep
from damla.organisations.dependencies import ManagedOrganisationDep
from damla.overview.counts import fetch_attention, fetch_totals
from damla.overview.history import fetch_history
from damla.overview.schemas import OverviewResponse

router = APIRouter(prefix="/manage", tags=["manage"])


@router.get(
    "/organisations/{organisation_id}/overview",
    # A change to any of these makes the panel refetch the overview.
    tags=["listings", "events", "certificates", "brands", "products", "donations", "payouts"],
)
def get_overview(
    organisation: ManagedOrganisationDep, session: SessionDep, now: NowDep
) -> OverviewResponse:
    return OverviewResponse(
        attention=fetch_attention(session, organisation, now),
        totals=fetch_totals(session, organisation, now),
        history=fetch_history(session, organisation, now),
    )
