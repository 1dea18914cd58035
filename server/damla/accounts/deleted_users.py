"""Answers 401 to a request that failed because its account was deleted while it ran."""

from fastapi import FastAPI, Request, Response
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import IntegrityError, InvalidRequestError
from sqlalchemy.orm.exc import StaleDataError

from damla.accounts.models import User
from damla.core.dependencies import open_session
from damla.core.error_handlers import build_error_response
from damla.core.errors import UnauthenticatedError


def register_deleted_user_handler(app: FastAPI) -> None:
    # What inserting, re-reading and updating a row of a deleted user raise.
    for exception_class in (IntegrityError, InvalidRequestError, StaleDataError):
        app.add_exception_handler(exception_class, _handle_database_error)


async def _handle_database_error(request: Request, exception: Exception) -> Response:
    if user_id := getattr(request.state, "user_id", None):
        async with open_session(request) as session:
            if await run_in_threadpool(session.get, User, user_id) is None:
                return build_error_response(UnauthenticatedError(f"User {user_id} was deleted"))
    raise exception
