from damla.core.errors import ConflictError


class ListingCancelledError(ConflictError):
    code = "listing_cancelled"


class ListingEndedError(ConflictError):
    code = "listing_ended"


class ListingClosedError(ConflictError):
    code = "listing_closed"


class ListingFullError(ConflictError):
    code = "listing_full"


class ListingNotStartedError(ConflictError):
    code = "listing_not_started"


class ListingEventLockedError(ConflictError):
    code = "listing_event_locked"


class AlreadyAppliedError(ConflictError):
    code = "already_applied"


class InvalidApplicationTransitionError(ConflictError):
    code = "invalid_application_transition"
