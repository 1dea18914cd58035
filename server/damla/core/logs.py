"""Logs as one JSON object per line, without tokens or personal data."""

import json
import logging
import traceback
from collections.abc import Iterator
from datetime import UTC, datetime

import psycopg

from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.request_ids import current_request_id

MAX_EXCEPTION_CHAIN_LENGTH = 10

LEVELS_BY_LIBRARY_LOGGER = {
    "celery": logging.WARNING,
    # Quotes the message of a job's exception. damla.worker logs each run instead.
    "celery.app.trace": logging.CRITICAL,
    # Logs every table of every font that a PDF embeds.
    "fontTools": logging.ERROR,
    # Logs URLs, which hold coordinates and WEATHER_API_KEY.
    "httpx2": logging.WARNING,
    # Logs the IP address of each WebSocket.
    "uvicorn.error": logging.WARNING,
}


def configure_logging(formatter: logging.Formatter) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    logging.captureWarnings(True)
    for logger_name, level in LEVELS_BY_LIBRARY_LOGGER.items():
        logging.getLogger(logger_name).setLevel(level)


class JsonFormatter(logging.Formatter):
    """A call adds keys to its line with `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exceptions"] = list(map(_describe_exception, _walk_causes(record.exc_info[1])))
        return json.dumps(entry)


def _walk_causes(exception: BaseException | None) -> Iterator[BaseException]:
    for _ in range(MAX_EXCEPTION_CHAIN_LENGTH):
        if exception is None:
            return
        yield exception
        exception = exception.__cause__ if exception.__suppress_context__ else exception.__context__


def _describe_exception(exception: BaseException) -> dict[str, object]:
    return {
        "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
        "detail": _get_safe_detail(exception),
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(exception.__traceback__)
        ],
    }


def _get_safe_detail(exception: BaseException) -> str | None:
    """Most messages can quote their input, as PostgreSQL quotes the whole of a refused row."""
    match exception:
        case GatewayUnavailableError() | psycopg.OperationalError(sqlstate=None):
            return str(exception)
        case psycopg.Error(diag=diagnostic):
            names = (diagnostic.table_name, diagnostic.column_name, diagnostic.constraint_name)
            return " ".join(filter(None, (exception.sqlstate, *names)))
        case OSError():
            return exception.strerror
        case _:
            return None
