"""The router of each domain. Importing them also registers every model and error code."""

from damla.accounts.router import router as accounts_router
from damla.announcements.router import router as announcements_router
from damla.blood.alerts.router import router as blood_alerts_router
from damla.blood.router import router as blood_router
from damla.certificates.router import router as certificates_router
from damla.checkin.router import router as checkin_router
from damla.cities.router import router as cities_router
from damla.communities.router import router as communities_router
from damla.core.uploads import router as uploads_router
from damla.data_library.router import router as data_library_router
from damla.events.router import router as events_router
from damla.funding.router import router as funding_router
from damla.giving.router import router as giving_router
from damla.impact.router import router as impact_router
from damla.inbox.router import router as inbox_router
from damla.listings.router import router as listings_router
from damla.moderation.router import router as moderation_router
from damla.notifications.router import router as notifications_router
from damla.organisations.router import router as organisations_router
from damla.overview.router import router as overview_router
from damla.profile.router import router as profile_router
from damla.proposals.router import router as proposals_router
from damla.saved_items.router import router as saved_items_router
from damla.system.router import router as system_router
from damla.wallet.router import router as wallet_router
from damla.weather.router import router as weather_router
from damla.website.router import router as website_router

ROUTERS = [
    # FastAPI tries the routers in this order, so the busiest come first.
    listings_router,
    events_router,
    checkin_router,
    accounts_router,
    announcements_router,
    blood_alerts_router,
    blood_router,
    certificates_router,
    cities_router,
    communities_router,
    data_library_router,
    funding_router,
    impact_router,
    giving_router,
    inbox_router,
    moderation_router,
    notifications_router,
    organisations_router,
    overview_router,
    profile_router,
    proposals_router,
    saved_items_router,
    system_router,
    uploads_router,
    wallet_router,
    weather_router,
    website_router,
]
