from damla.core.errors import ConflictError, ForbiddenError


class LibraryQuotaExceededError(ConflictError):
    code = "library_quota_exceeded"


class SharingRequiresVerificationError(ForbiddenError):
    code = "sharing_requires_verification"
