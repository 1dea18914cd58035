"""What the OpenAPI document needs beyond the routes' own declarations."""

from enum import StrEnum
from functools import cache
from typing import Any

from fastapi.routing import APIRoute
from pydantic import BaseModel, create_model

from damla.core.errors import FieldReason, collect_error_codes
from damla.core.schemas import Omittable


class _ErrorDetails(BaseModel):
    message: str
    fields: Omittable[dict[str, FieldReason]] = None


def get_operation_id(route: APIRoute) -> str:
    return route.name


@cache
def describe_error_responses() -> dict[int | str, dict[str, Any]]:
    """Describe the error body. Call it after importing the routers, which import their errors."""
    error_code_enum = StrEnum("ErrorCode", sorted(collect_error_codes()))  # type: ignore[misc]
    error_model = create_model("ErrorResponse", __base__=_ErrorDetails, code=error_code_enum)
    return {"4XX": {"model": error_model, "description": "The request was refused"}}
