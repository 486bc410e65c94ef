from lentur.errors import DomainError, NotFoundError


class BookingNotFoundError(NotFoundError):
    code = "booking_not_found"


class ClassFullError(DomainError):
    code = "class_full"

    def __init__(self, spots_left: int) -> None:
        super().__init__(f"partySize exceeds the {spots_left} spots left", spots_left=spots_left)


class PriceChangedError(DomainError):
    code = "price_changed"

    def __init__(self, total: int) -> None:
        super().__init__(f"expectedTotal differs from the total, {total}", total=total)


class ServiceNotOfferedError(DomainError):
    code = "service_not_offered"


class BookingCheckedInError(DomainError):
    code = "booking_checked_in"


class BookingCancelledError(DomainError):
    code = "booking_cancelled"


class BookingChangedError(DomainError):
    """The booking moved to another class while the request waited for its lock."""

    code = "booking_changed"


class AmountDueChangedError(DomainError):
    code = "amount_due_changed"


class PaymentExceedsAmountDueError(DomainError):
    code = "payment_exceeds_amount_due"


class RefundExceedsPaymentsError(DomainError):
    code = "refund_exceeds_payments"
