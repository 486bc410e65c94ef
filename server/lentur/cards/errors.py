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


class CardChangeRefusedError(DomainError):
    """An admin's change does not apply to the card as it is now."""

    code = "card_change_refused"
