"""Cities' names in the languages that do not use Latin script."""

import csv
from contextvars import ContextVar
from pathlib import Path

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

LOCALIZED_NAMES_CSV_PATH = Path(__file__).parent / "data" / "localized_names.csv"
LANGUAGE_HEADER = "X-Language"


def _read_localized_names() -> dict[str, dict[str, str]]:
    with LOCALIZED_NAMES_CSV_PATH.open(encoding="utf-8", newline="") as csv_file:
        rows_by_name = {row.pop("name"): row for row in csv.DictReader(csv_file)}
    return {
        name: {language: text for language, text in row.items() if text}
        for name, row in rows_by_name.items()
    }


# By `City.name`, and then by language code.
LOCALIZED_NAMES = _read_localized_names()

_request_language = ContextVar("request_language", default="")


def get_localized_names(name: str) -> dict[str, str]:
    return LOCALIZED_NAMES.get(name, {})


def localize_city_name(name: str, language: str) -> str:
    return get_localized_names(name).get(language, name)


def localize_for_request(name: str) -> str:
    return localize_city_name(name, _request_language.get())


class RequestLanguageMiddleware:
    """Makes the request's `LANGUAGE_HEADER` available to `localize_for_request`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            _request_language.set(Headers(scope=scope).get(LANGUAGE_HEADER, ""))
        await self._app(scope, receive, send)
