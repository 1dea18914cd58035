"""Converts every exception to a `{code, message, fields?}` response."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from damla.core.errors import (
    ApiError,
    FieldReason,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    ServiceUnavailableError,
    UnauthenticatedError,
    ValidationFailedError,
)
from damla.gateways.errors import GatewayUnavailableError

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 50

REASONS_BY_PYDANTIC_TYPE = {
    "missing": FieldReason.REQUIRED,
    "string_too_short": FieldReason.TOO_SHORT,
    "string_too_long": FieldReason.TOO_LONG,
    "greater_than": FieldReason.TOO_SMALL,
    "greater_than_equal": FieldReason.TOO_SMALL,
    "less_than": FieldReason.TOO_LARGE,
    "less_than_equal": FieldReason.TOO_LARGE,
    # A validator selects a reason by raising PydanticCustomError with it as the type.
    **{reason.value: reason for reason in FieldReason},
}

FRAMEWORK_ERRORS_BY_STATUS: dict[int, type[ApiError]] = {
    400: ValidationFailedError,
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: PayloadTooLargeError,
}


def register_error_handlers(app: FastAPI) -> None:
    for exception_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        GatewayUnavailableError,
        OperationalError,
        Exception,
    ):
        app.add_exception_handler(exception_class, handle_exception)


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    response = build_error_response(_convert_exception(exception))
    if isinstance(exception, HTTPException):
        response.headers.update(exception.headers or {})
    return response


def build_error_response(error: ApiError) -> JSONResponse:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    response = JSONResponse(body, error.status_code)
    if isinstance(error, UnauthenticatedError):
        response.headers["WWW-Authenticate"] = "Bearer"
    if isinstance(error, RateLimitedError) and error.retry_after_seconds:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def _convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return _convert_validation_error(exception)
        case HTTPException():
            return FRAMEWORK_ERRORS_BY_STATUS.get(exception.status_code, ApiError)(exception.detail)
        case GatewayUnavailableError() | OperationalError():
            logger.error("A service that the request needs failed", exc_info=exception)
            return ServiceUnavailableError("A service that the request needs is unavailable")
        case _:
            return ApiError("Internal server error")


def _convert_validation_error(exception: RequestValidationError) -> ValidationFailedError:
    fields: dict[str, FieldReason] = {}
    messages = []
    for details in exception.errors()[:MAX_REPORTED_VALIDATION_ERRORS]:
        field_name = _get_field_name(details)
        reason = REASONS_BY_PYDANTIC_TYPE.get(details["type"], FieldReason.INVALID)
        fields.setdefault(field_name, reason)
        messages.append(f"{field_name}: {details['msg']}")
    return ValidationFailedError("; ".join(messages), fields)


def _get_field_name(details: ErrorDetails) -> str:
    """Return a path such as `scans.0.ticketCode`. A bad scalar in a list is named by the list."""
    request_part, *path = details["loc"]
    while path and isinstance(path[-1], int):
        path.pop()
    return ".".join(map(str, path or [request_part]))
