from damla.core.errors import ConflictError, RateLimitedError


class NoRecipientsError(ConflictError):
    code = "no_recipients"


class AnnouncementNotAllowedError(ConflictError):
    code = "announcement_not_allowed"


class AnnouncementLimitReachedError(RateLimitedError):
    code = "announcement_limit_reached"
