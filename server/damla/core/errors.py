"""Typed errors. A domain subclasses one of these in its errors.py and sets its own `code`."""

import math
from collections.abc import Mapping
from datetime import timedelta
from enum import StrEnum
from typing import ClassVar, TypeVar

T = TypeVar("T")


class FieldReason(StrEnum):
    """Why a field was refused. Clients translate it and show it beside the field."""

    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    TOO_SMALL = "too_small"
    TOO_LARGE = "too_large"
    NOT_FOUND = "not_found"
    MUST_BE_FUTURE = "must_be_future"
    MUST_BE_AFTER_START = "must_be_after_start"


class ApiError(Exception):
    """Clients translate `code`; `message` is technical English that names the values."""

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"

    def __init__(self, message: str, fields: Mapping[str, FieldReason] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.fields = fields


class UnauthenticatedError(ApiError):
    """The only 401: clients react to it by signing the user out."""

    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"


class InvalidFieldError(ValidationFailedError):
    """One field, named in camelCase, breaks a rule that its schema cannot express."""

    def __init__(self, field_name: str, reason: FieldReason, message: str) -> None:
        super().__init__(message, {field_name: reason})


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, retry_after: timedelta | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = math.ceil(retry_after.total_seconds()) if retry_after else None


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def require_field(value: T | None, field_name: str) -> T:
    """For a field that is required only in combination with other values."""
    if value is None:
        raise InvalidFieldError(field_name, FieldReason.REQUIRED, f"{field_name} is required")
    return value


def collect_error_codes(error_class: type[ApiError] = ApiError) -> set[str]:
    """Return the codes of `error_class` and of all its imported subclasses."""
    return {error_class.code}.union(*map(collect_error_codes, error_class.__subclasses__()))
