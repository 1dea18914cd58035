class GatewayUnavailableError(Exception):
    """An external service is unreachable or failed temporarily; a retry can succeed."""
