"""Expiry, which holds whether or not its job has run, and the rules of a request's fields."""

from datetime import datetime, timedelta

import phonenumbers
from sqlalchemy import ColumnElement, and_

from damla.blood.errors import RequestClosedError
from damla.blood.models import BloodRequest, BloodRequestStatus
from damla.core.errors import FieldReason, InvalidFieldError

MAX_NEEDED_BY_INTERVAL = timedelta(days=7)


def build_is_open_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """A removed request is cancelled, so this excludes it too."""
    return and_(BloodRequest.status == BloodRequestStatus.OPEN, BloodRequest.needed_by > now)


def get_current_status(request: BloodRequest, now: datetime) -> BloodRequestStatus:
    if request.status is BloodRequestStatus.OPEN and request.needed_by <= now:
        return BloodRequestStatus.EXPIRED
    return request.status


def validate_is_open(request: BloodRequest, now: datetime) -> None:
    status = get_current_status(request, now)
    if status is not BloodRequestStatus.OPEN:
        raise RequestClosedError(f"Blood request {request.id} is {status}")


def validate_needed_by(needed_by: datetime, now: datetime) -> None:
    if needed_by <= now:
        message = f"neededBy must be after {now.isoformat()}, got {needed_by.isoformat()}"
        raise InvalidFieldError("neededBy", FieldReason.MUST_BE_FUTURE, message)
    latest = now + MAX_NEEDED_BY_INTERVAL
    if needed_by > latest:
        message = f"neededBy must be at most {latest.isoformat()}, got {needed_by.isoformat()}"
        raise InvalidFieldError("neededBy", FieldReason.TOO_LARGE, message)


def parse_contact_phone(text: str, country_code: str) -> str:
    """Return `text` in E.164. Without an international prefix it is a number of `country_code`."""
    # The message omits `text`, which must not reach a log.
    message = f"contactPhone is neither an international number nor a number of {country_code}"
    try:
        number = phonenumbers.parse(text, country_code)
    except phonenumbers.NumberParseException as error:
        raise InvalidFieldError("contactPhone", FieldReason.INVALID, message) from error
    # E.164 has no extension, and dropping one would send donors to a switchboard.
    if not phonenumbers.is_valid_number(number) or number.extension:
        raise InvalidFieldError("contactPhone", FieldReason.INVALID, message)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
