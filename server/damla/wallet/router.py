"""Passes are in the caller's language. 503 `wallet_unavailable` without usable credentials."""

from datetime import datetime

from fastapi import APIRouter, Response

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.downloads import build_download_headers
from damla.core.settings import Settings
from damla.events.dependencies import OwnRegistrationDep
from damla.wallet.apple import build_apple_pass
from damla.wallet.content import PassContent
from damla.wallet.errors import WalletUnavailableError
from damla.wallet.google import build_google_pass
from damla.wallet.schemas import GooglePassResponse
from damla.wallet.service import build_ticket, build_volunteer_card

router = APIRouter(prefix="/wallet", tags=["wallet"])


class ApplePassResponse(Response):
    media_type = "application/vnd.apple.pkpass"


@router.get("/apple/tickets/{registration_id}", response_class=ApplePassResponse)
def download_apple_ticket(
    registration: OwnRegistrationDep, settings: SettingsDep, now: NowDep
) -> ApplePassResponse:
    """409 `event_cancelled`, `event_ended` or `ticket_not_active`."""
    return _build_apple_response(build_ticket(registration, now), settings, now)


@router.get("/apple/volunteer-card", response_class=ApplePassResponse)
def download_apple_volunteer_card(
    user: CurrentUserDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> ApplePassResponse:
    return _build_apple_response(build_volunteer_card(session, user, now), settings, now)


@router.get("/google/tickets/{registration_id}")
def get_google_ticket(
    registration: OwnRegistrationDep, settings: SettingsDep, now: NowDep
) -> GooglePassResponse:
    """409 `event_cancelled`, `event_ended` or `ticket_not_active`."""
    return _build_google_response(build_ticket(registration, now), settings, now)


@router.get("/google/volunteer-card")
def get_google_volunteer_card(
    user: CurrentUserDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> GooglePassResponse:
    return _build_google_response(build_volunteer_card(session, user, now), settings, now)


def _build_apple_response(
    content: PassContent, settings: Settings, now: datetime
) -> ApplePassResponse:
    credentials = settings.load_apple_wallet_credentials()
    if credentials is None:
        raise WalletUnavailableError("The APPLE_WALLET_* variables are not set")
    archive = build_apple_pass(content, credentials, now)
    return ApplePassResponse(archive, headers=build_download_headers("damla.pkpass"))


def _build_google_response(
    content: PassContent, settings: Settings, now: datetime
) -> GooglePassResponse:
    credentials = settings.load_google_wallet_credentials()
    if credentials is None:
        raise WalletUnavailableError("The GOOGLE_WALLET_* variables are not set")
    return GooglePassResponse(jwt=build_google_pass(content, credentials, settings.public_url, now))
