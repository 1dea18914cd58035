from damla.core.errors import ConflictError


class CertificateRevokedError(ConflictError):
    code = "certificate_revoked"


class IssuerNotVerifiedError(ConflictError):
    code = "issuer_not_verified"
