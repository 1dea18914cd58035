from damla.core.errors import ConflictError, ForbiddenError, NotFoundError, ValidationFailedError


class NgoNotChosenError(ConflictError):
    code = "ngo_not_chosen"


class InvalidApiKeyError(ForbiddenError):
    code = "api_key_invalid"


class ClickNotFoundError(NotFoundError):
    code = "click_not_found"


class CurrencyMismatchError(ValidationFailedError):
    code = "currency_mismatch"


class OrderClickMismatchError(ConflictError):
    code = "order_click_mismatch"


class DuplicateProductError(ConflictError):
    code = "duplicate_product"


class PayoutAmountMismatchError(ConflictError):
    code = "payout_amount_mismatch"


class PayoutAlreadyReceivedError(ConflictError):
    code = "payout_already_received"
