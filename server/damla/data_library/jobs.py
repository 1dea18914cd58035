from datetime import timedelta

from sqlalchemy import delete

from damla.core.jobs import JobContext, define_job
from damla.core.transactions import acquire_transaction_lock
from damla.data_library.models import PlatformDimension, PlatformTotal
from damla.data_library.platform_totals import build_platform_totals_insert

REFRESH_INTERVAL = timedelta(hours=1)


@define_job(interval=REFRESH_INTERVAL)
def refresh_platform_totals(context: JobContext) -> None:
    """Counting distinct volunteers reads every activity, which is too slow for a request."""
    acquire_transaction_lock(context.session, "platform_totals")
    context.session.execute(delete(PlatformTotal))
    for dimension in PlatformDimension:
        context.session.execute(build_platform_totals_insert(dimension, context.now))
