"""Jobs that report through the cache, which a test can read from another process."""

from datetime import timedelta
from uuid import UUID

from damla.accounts.models import User
from damla.core.jobs import JobContext, define_job, enqueue_job
from damla.gateways.errors import GatewayUnavailableError

ONE_HOUR = timedelta(hours=1)


@define_job()
def rename_user(context: JobContext, user_id: UUID, display_name: str):
    assert isinstance(user_id, UUID)
    context.session.get_one(User, user_id).display_name = display_name


@define_job()
def enqueue_rename(context: JobContext, user_id: UUID, display_name: str):
    context.session.get_one(User, user_id).display_name = "Intermediate name"
    enqueue_job(context.session, rename_user, user_id, display_name)


@define_job()
def fail_first_attempt(context: JobContext):
    cache = context.gateways.cache
    if not cache.get("first-attempt"):
        cache.set("first-attempt", "failed", ONE_HOUR)
        raise GatewayUnavailableError("First attempt")
    cache.set("second-attempt", "succeeded", ONE_HOUR)


@define_job(interval=timedelta(seconds=1))
def record_periodic_run(context: JobContext):
    context.gateways.cache.set("periodic-run", "recorded", ONE_HOUR)
