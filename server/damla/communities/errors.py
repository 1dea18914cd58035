from damla.core.errors import ConflictError, ForbiddenError, NotFoundError


class JoinCodeInvalidError(NotFoundError):
    code = "join_code_invalid"


class JoinLimitReachedError(ConflictError):
    code = "join_limit_reached"


class CommunityLimitReachedError(ConflictError):
    code = "community_limit_reached"


class CommunityRequiresVerificationError(ForbiddenError):
    code = "community_requires_verification"
