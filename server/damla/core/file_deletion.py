"""Deletion of stored files that hold personal data, retried until it succeeds."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from damla.core.database import Base
from damla.core.jobs import JobContext, define_job, enqueue_job


class PendingFileDeletion(Base):
    __tablename__ = "pending_file_deletions"

    key: Mapped[str] = mapped_column(primary_key=True)


def schedule_file_deletion(session: Session, key: str) -> None:
    session.execute(insert(PendingFileDeletion).values(key=key).on_conflict_do_nothing())
    enqueue_job(session, delete_pending_files)


@define_job(interval=timedelta(minutes=10))
def delete_pending_files(context: JobContext) -> None:
    statement = select(PendingFileDeletion).with_for_update(skip_locked=True)
    for deletion in context.session.scalars(statement).all():
        context.gateways.storage.delete(deletion.key)
        context.session.delete(deletion)
