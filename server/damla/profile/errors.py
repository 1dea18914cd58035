from damla.core.errors import ConflictError


class HealthConsentRequiredError(ConflictError):
    code = "health_consent_required"
