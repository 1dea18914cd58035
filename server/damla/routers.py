"""The router of each domain. Importing them also registers every model and error code."""

from damla.accounts.router import router as accounts_router
from damla.cities.router import router as cities_router
from damla.inbox.router import router as inbox_router
from damla.notifications.router import router as notifications_router
from damla.system.router import router as system_router

ROUTERS = [
    accounts_router,
    cities_router,
    inbox_router,
    notifications_router,
    system_router,
]
