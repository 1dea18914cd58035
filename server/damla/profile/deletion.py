from datetime import datetime
from uuid import UUID

from psycopg.errors import DeadlockDetected, LockNotAvailable
from pydantic import SecretStr
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from damla.accounts import personal_data as accounts
from damla.accounts.models import User
from damla.accounts.suspensions import retain_suspension
from damla.blood import personal_data as blood
from damla.blood.alerts import personal_data as alerts
from damla.certificates import personal_data as certificates
from damla.events import personal_data as events
from damla.listings import personal_data as listings
from damla.moderation import personal_data as moderation
from damla.organisations import personal_data as organisations

# Below PostgreSQL's deadlock_timeout, so that the deletion restarts before another request fails.
LOCK_TIMEOUT = "400ms"
MAX_ATTEMPTS = 25

# In lock order: events before listings. `accounts` deletes the user, so it is last.
ERASURE_STEPS = [
    events.erase_personal_data,
    listings.erase_personal_data,
    blood.erase_personal_data,
    alerts.erase_personal_data,
    certificates.erase_personal_data,
    moderation.erase_personal_data,
    organisations.erase_personal_data,
    accounts.erase_personal_data,
]


def delete_account(session: Session, user_id: UUID, secret_key: SecretStr, now: datetime) -> None:
    """Erase the user in one transaction. A restart rolls back the caller's uncommitted changes.

    Other requests lock a listing, event or blood request first and its users second. So does the
    deletion for the user's events and listings. It restarts whenever it would wait for a lock that
    it takes after the user's.
    """
    for attempt in range(1, MAX_ATTEMPTS + 1):
        try:
            _erase_user(session, user_id, secret_key, now)
            return
        except OperationalError as error:
            is_lock_conflict = isinstance(error.orig, LockNotAvailable | DeadlockDetected)
            if not is_lock_conflict or attempt == MAX_ATTEMPTS:
                raise
            session.rollback()


def _erase_user(session: Session, user_id: UUID, secret_key: SecretStr, now: datetime) -> None:
    listings.lock_opportunities(session, user_id)
    # FOR UPDATE blocks every insert that refers to the user, so no step can miss a new row.
    user = session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        return
    if user.suspended_at:
        retain_suspension(session, user, secret_key, now)
    session.execute(select(func.set_config("lock_timeout", LOCK_TIMEOUT, True)))
    for erase_personal_data in ERASURE_STEPS:
        erase_personal_data(session, user_id, now)
