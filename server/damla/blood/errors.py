from damla.core.errors import ConflictError


class OpenRequestLimitReachedError(ConflictError):
    code = "open_request_limit_reached"


class DailyRequestLimitReachedError(ConflictError):
    code = "daily_request_limit_reached"


class DailyResponseLimitReachedError(ConflictError):
    code = "daily_response_limit_reached"


class CityChangeLimitReachedError(ConflictError):
    code = "city_change_limit_reached"


class OwnRequestError(ConflictError):
    code = "own_request"


class RequestClosedError(ConflictError):
    code = "request_closed"
