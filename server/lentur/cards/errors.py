from lentur.errors import DomainError, NotFoundError, ServiceUnavailableError


class CardNotFoundError(NotFoundError):
    code = "card_not_found"


class CardUnusableError(DomainError):
    code = "card_unusable"


class CardProductNotFoundError(NotFoundError):
    code = "card_product_not_found"


class CardProductWithdrawnError(DomainError):
    code = "card_product_withdrawn"


class PurchaseNotFoundError(NotFoundError):
    code = "purchase_not_found"


class NotAwaitingPaymentError(DomainError):
    """The card is already paid for, or a store is processing its payment."""

    code = "not_awaiting_payment"


class StoreBillingUnavailableError(ServiceUnavailableError):
    code = "store_billing_unavailable"


class CardNotPaidError(DomainError):
    """The card is pending or refunded."""

    code = "card_not_paid"


class CardErasedError(DomainError):
    code = "card_erased"


class BalanceChangedError(DomainError):
    code = "balance_changed"


class InsufficientCreditsError(DomainError):
    code = "insufficient_credits"


class ExpiryInPastError(DomainError):
    code = "expiry_in_past"


class ExpiryUnchangedError(DomainError):
    code = "expiry_unchanged"
