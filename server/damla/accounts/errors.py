from damla.core.errors import ConflictError, ForbiddenError, RateLimitedError, ValidationFailedError


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


class OriginNotAllowedError(ForbiddenError):
    code = "origin_not_allowed"


class SignInLinkInvalidError(ValidationFailedError):
    """The link is unknown, expired or already used."""

    code = "sign_in_link_invalid"


class SignInCodeInvalidError(ValidationFailedError):
    """The code is wrong, and the user can try again."""

    code = "sign_in_code_invalid"


class SignInCodeExpiredError(ValidationFailedError):
    """The newest code is expired, used or out of attempts, so the user needs a new mail."""

    code = "sign_in_code_expired"


class SignInCodeLimitReachedError(RateLimitedError):
    """The address had too many wrong codes in one day, so only links work."""

    code = "sign_in_code_limit_reached"


class SignInMailLimitReachedError(RateLimitedError):
    code = "sign_in_mail_limit_reached"


class OAuthTokenInvalidError(ValidationFailedError):
    code = "oauth_token_invalid"


class OAuthProviderUnavailableError(ConflictError):
    """The server has no credentials for the provider."""

    code = "oauth_provider_unavailable"
