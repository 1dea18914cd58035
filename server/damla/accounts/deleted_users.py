"""Answers 401 to a request that failed because its account was deleted while it ran."""

from fastapi import FastAPI, Request, Response
from sqlalchemy.exc import IntegrityError, InvalidRequestError
from sqlalchemy.orm.exc import StaleDataError

from damla.accounts.models import User
from damla.core.dependencies import run_in_transaction
from damla.core.error_handlers import build_error_response
from damla.core.errors import UnauthenticatedError


def register_deleted_user_handler(app: FastAPI) -> None:
    # What inserting, re-reading and updating a row of a deleted user raise.
    for exception_class in (IntegrityError, InvalidRequestError, StaleDataError):
        app.add_exception_handler(exception_class, _handle_database_error)


async def _handle_database_error(request: Request, exception: Exception) -> Response:
    if user_id := getattr(request.state, "user_id", None):
        user = await run_in_transaction(request, lambda session: session.get(User, user_id))
        if user is None:
            return build_error_response(UnauthenticatedError(f"User {user_id} was deleted"))
    raise exception
