from damla.core.errors import ConflictError


class EventCancelledError(ConflictError):
    code = "event_cancelled"


class EventEndedError(ConflictError):
    code = "event_ended"


class EventClosedError(ConflictError):
    code = "event_closed"


class AlreadyCheckedInError(ConflictError):
    code = "already_checked_in"


class StaffLimitReachedError(ConflictError):
    code = "staff_limit_reached"
