from collections import Counter


def get_error(response):
    """Return the status and the error code, to compare both in one assertion."""
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    assert get_error(response) == (422, "validation_failed")
    return response.json()["fields"]


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)
