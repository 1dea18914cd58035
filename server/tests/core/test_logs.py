import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from damla.core.logs import JsonFormatter
from damla.gateways.errors import GatewayUnavailableError
from tests.blood.factories import CONTACT_PHONE, create_blood_request


def format_exception(exception):
    exc_info = (type(exception), exception, exception.__traceback__)
    return JsonFormatter().format(logging.makeLogRecord({"msg": "Failed", "exc_info": exc_info}))


def parse_latitude(text):
    return float(text)


def test_exception_keeps_type_and_stack_but_not_message():
    with pytest.raises(ValueError, match=r"41\.01N") as error:
        parse_latitude("41.01N")

    [exception] = json.loads(format_exception(error.value))["exceptions"]

    assert (exception["type"], exception["detail"]) == ("builtins.ValueError", None)
    assert exception["stack"][-1].endswith("in parse_latitude")


def test_sql_error_names_column_without_quoting_row(session):
    with pytest.raises(IntegrityError) as error:
        create_blood_request(session, hospital_name=None)

    line = format_exception(error.value)

    assert CONTACT_PHONE in str(error.value)
    assert CONTACT_PHONE not in line
    assert "23502 blood_requests hospital_name" in line


def test_gateway_error_keeps_message():
    assert "deferred: 451" in format_exception(GatewayUnavailableError("SMTP deferred: 451"))
