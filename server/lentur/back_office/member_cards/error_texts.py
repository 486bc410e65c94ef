"""The owner's words for the errors of paying for, changing and refunding a card."""

from lentur.back_office.pages import ErrorText
from lentur.cards import errors
from lentur.refunds.service import CardInUseError, RefundExceedsPriceError

ERROR_TEXTS = {
    errors.NotAwaitingPaymentError.code: ErrorText(
        "This card is not awaiting a payment at the studio, so nothing was changed."
    ),
    errors.CardNotPaidError.code: ErrorText(
        "This card is unpaid or refunded, so it cannot be changed."
    ),
    errors.CardErasedError.code: ErrorText(
        "This client’s data is erased, so the card cannot be changed."
    ),
    errors.BalanceChangedError.code: ErrorText(
        lambda error: (
            f"The balance changed to {error.details['credits_left']} meanwhile. "
            "Check it and try again."
        )
    ),
    errors.InsufficientCreditsError.code: ErrorText(
        lambda error: f"The card has only {error.details['credits_left']} left to remove.",
        "credit_change",
    ),
    errors.ExpiryInPastError.code: ErrorText(
        "The last valid day cannot be in the past.", "last_valid_day"
    ),
    errors.ExpiryUnchangedError.code: ErrorText(
        "That is already the card’s last valid day.", "last_valid_day"
    ),
    CardInUseError.code: ErrorText("This card pays for upcoming bookings."),
    RefundExceedsPriceError.code: ErrorText(
        "A refund cannot be more than the price that was paid.", "amount"
    ),
}
