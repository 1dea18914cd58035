from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    false,
    func,
    or_,
    select,
    text,
    union,
)
from sqlalchemy.orm import Mapped, declared_attr, deferred, mapped_column, relationship

from damla.accounts.models import User
from damla.core.database import Base, CreatedAt, UuidPrimaryKey
from damla.events.codes import generate_ticket_code
from damla.opportunities.models import Opportunity
from damla.organisations.models import Membership
from damla.saved_items.models import SavedItemType
from damla.saved_items.service import register_saved_item_type


class EventStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class RegistrationStatus(StrEnum):
    REGISTERED = "registered"
    WAITLISTED = "waitlisted"
    CANCELLED = "cancelled"


class CheckinMethod(StrEnum):
    """The attendee scanned a code or a tag, or staff scanned the ticket or confirmed by hand."""

    QR = "qr"
    NFC = "nfc"
    TICKET = "ticket"
    MANUAL = "manual"


class EventStaff(Base):
    """Grants one event's check-in to a user, or to whoever signs in with `email`.

    An address is never resolved to a user here, so an organisation cannot learn whose it is.
    """

    __tablename__ = "event_staff"
    __table_args__ = (
        CheckConstraint("(user_id IS NULL) <> (email IS NULL)", name="user_or_email"),
        UniqueConstraint("user_id", "event_id"),
        UniqueConstraint("email", "event_id"),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    email: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class Event(Opportunity):
    """A closed event still takes place, but accepts no new registration."""

    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("taken_seat_count BETWEEN 0 AND capacity", name="seats_within_capacity"),
        CheckConstraint("start_at < end_at", name="start_before_end"),
        # Holds every column that the radius search filters and sorts by, so it reads no table row.
        Index(
            "ix_events_search",
            "lat",
            "lon",
            "end_at",
            postgresql_include=[
                "status",
                "start_at",
                "id",
                "organisation_id",
                "has_exact_location",
            ],
        ),
        Index(None, "organisation_id", "start_at", "id"),
        Index("ix_events_unreminded", "start_at", postgresql_where=text("reminded_at IS NULL")),
    )

    capacity: Mapped[int]
    # The number of registrations with `holds_seat`.
    taken_seat_count: Mapped[int] = mapped_column(server_default="0")
    status: Mapped[EventStatus] = mapped_column(server_default=EventStatus.OPEN.value)
    reminded_at: Mapped[datetime | None]

    @declared_attr
    @classmethod
    def staff_user_ids(cls) -> Mapped[list[UUID]]:
        """The organisation's members, and the users who are assigned by id or by address."""
        members = select(Membership.user_id).where(
            Membership.organisation_id == cls.organisation_id
        )
        assignees = (
            select(User.id)
            .join(EventStaff, or_(EventStaff.user_id == User.id, EventStaff.email == User.email))
            .where(EventStaff.event_id == cls.id)
        )
        user_ids = union(
            members.correlate_except(Membership), assignees.correlate_except(User, EventStaff)
        )
        return deferred(func.array(user_ids.scalar_subquery()), expire_on_flush=False)

    @property
    def free_seat_count(self) -> int:
        return self.capacity - self.taken_seat_count


class Registration(Base):
    __tablename__ = "registrations"
    __table_args__ = (
        CheckConstraint("status = 'registered' OR NOT holds_seat", name="seat_is_registered"),
        UniqueConstraint("user_id", "event_id"),
        Index(None, "event_id", "status", "sequence_number"),
        Index("ix_registrations_withheld", "event_id", postgresql_where=text("is_award_withheld")),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    status: Mapped[RegistrationStatus]
    ticket_code: Mapped[str] = mapped_column(unique=True, default=generate_ticket_code)
    # Orders the waitlist. Registering again after a cancellation draws a new number.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    holds_seat: Mapped[bool] = mapped_column(server_default=false())
    # Accepted for a listing that is linked to the event, and so admitted without a seat.
    is_volunteer: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())

    checked_in_at: Mapped[datetime | None]
    method: Mapped[CheckinMethod | None]
    # Set while the attendee waits for staff to confirm their presence.
    checkin_requested_at: Mapped[datetime | None]
    # Scans older than this are ignored.
    checkin_undone_at: Mapped[datetime | None]
    # Set while the user's points and certificate wait for the organisation's verification.
    is_award_withheld: Mapped[bool] = mapped_column(server_default=false())

    event: Mapped[Event] = relationship()
    user: Mapped[User] = relationship()


register_saved_item_type(SavedItemType.EVENT, Event.id)
