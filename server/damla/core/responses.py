from fastapi import Response, status
from pydantic import BaseModel


def build_json_response(body: BaseModel, status_code: int = status.HTTP_200_OK) -> Response:
    """For a hot route, which declares `response_model`.

    FastAPI validates a returned model a second time, which costs another thread switch.
    """
    return Response(body.model_dump_json(by_alias=True), status_code, media_type="application/json")
