from damla.core.errors import ConflictError, ServiceUnavailableError


class WalletUnavailableError(ServiceUnavailableError):
    code = "wallet_unavailable"


class TicketNotActiveError(ConflictError):
    code = "ticket_not_active"
