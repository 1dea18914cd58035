from damla.core.errors import ConflictError, ValidationFailedError


class CheckinTokenInvalidError(ValidationFailedError):
    code = "checkin_token_invalid"


class CheckinTokenExpiredError(ValidationFailedError):
    code = "checkin_token_expired"


class CheckinTokenRevokedError(ValidationFailedError):
    code = "checkin_token_revoked"


class OutsideCheckinWindowError(ValidationFailedError):
    code = "outside_checkin_window"


class NotRegisteredError(ConflictError):
    code = "not_registered"


class NonceReusedError(ConflictError):
    code = "nonce_reused"


class CheckinUndoneError(ConflictError):
    code = "checkin_undone"


class UnknownTicketError(ValidationFailedError):
    code = "unknown_ticket"
