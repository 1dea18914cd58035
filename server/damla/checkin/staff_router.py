from uuid import UUID

from fastapi import APIRouter

from damla.checkin import attendees, confirmations, nonces, ticket_scans, undo
from damla.checkin.dependencies import LockedRegistrationDep
from damla.checkin.schemas import (
    AttendeeList,
    CheckinAttendee,
    CheckinTokenBatch,
    CheckinTokenCreate,
    CheckinTokenResponse,
    StaticTokenResponse,
    TicketScanBatch,
    TicketScanResultList,
)
from damla.checkin.tokens import TOKEN_BATCH_SIZE, create_token, encode_token
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep
from damla.core.schemas import Instant
from damla.events.dependencies import StaffedEventDep

router = APIRouter(prefix="/events/{event_id}")


@router.post("/checkin-tokens", status_code=201, tags=["checkin"])
def create_checkin_token(
    event: StaffedEventDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
    body: CheckinTokenCreate | None = None,
) -> CheckinTokenResponse:
    options = body or CheckinTokenCreate()
    token = create_token(event, now, options.expires_at)
    return CheckinTokenResponse(
        id=nonces.save_static_token(session, token, now).id if options.is_static else None,
        payload=encode_token(token, settings),
        expires_at=token.expires_at,
    )


@router.post("/checkin-token-batches", status_code=201, tags=["checkin"])
def create_checkin_token_batch(
    event: StaffedEventDep, settings: SettingsDep, now: NowDep
) -> CheckinTokenBatch:
    tokens = (create_token(event, now) for _ in range(TOKEN_BATCH_SIZE))
    return CheckinTokenBatch(payloads=[encode_token(token, settings) for token in tokens])


@router.get("/checkin-tokens", tags=["checkin"])
def list_static_tokens(
    event: StaffedEventDep,
    page: PageParamsDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> Page[StaticTokenResponse]:
    return nonces.fetch_static_tokens(session, settings, event.id, page, now)


@router.delete("/checkin-tokens/{token_id}", status_code=204, tags=["checkin"])
def revoke_static_token(
    event: StaffedEventDep, token_id: UUID, session: SessionDep, now: NowDep
) -> None:
    nonces.revoke_static_token(session, event.id, token_id, now)


@router.get("/attendees", tags=["attendees"])
def get_attendee_list(
    event: StaffedEventDep, session: SessionDep, since: Instant | None = None
) -> AttendeeList:
    """Every registration in one response, or with `since` those that have changed."""
    return attendees.fetch_attendee_list(session, event, since)


@router.post("/ticket-scans", tags=["attendees"])
def upload_ticket_scans(
    event: StaffedEventDep, body: TicketScanBatch, session: SessionDep, now: NowDep
) -> TicketScanResultList:
    return TicketScanResultList(
        items=ticket_scans.record_ticket_scans(session, event, body.scans, now)
    )


@router.post("/attendees/{registration_id}/checkin", tags=["attendees"])
def check_in_attendee(
    registration: LockedRegistrationDep, session: SessionDep, now: NowDep
) -> CheckinAttendee:
    """Check in by hand, which also confirms the attendee's request."""
    confirmations.check_in_manually(session, registration, now)
    return attendees.build_attendee(registration)


@router.delete("/attendees/{registration_id}/checkin", tags=["attendees"])
def undo_checkin(
    registration: LockedRegistrationDep, session: SessionDep, now: NowDep
) -> CheckinAttendee:
    undo.undo_checkin(session, registration, now)
    return attendees.build_attendee(registration)


@router.delete("/attendees/{registration_id}/checkin-request", tags=["attendees"])
def decline_checkin_request(
    registration: LockedRegistrationDep, session: SessionDep, now: NowDep
) -> CheckinAttendee:
    confirmations.decline_confirmation(session, registration, now)
    return attendees.build_attendee(registration)
