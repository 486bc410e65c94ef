"""The desk's words for the errors of booking, changing and paying."""

from lentur.back_office.pages import ErrorText
from lentur.bookings import errors
from lentur.cards.errors import CardNotFoundError, CardUnusableError
from lentur.checkins.models import CheckInResult
from lentur.errors import DomainError
from lentur.schedule.errors import ClassCancelledError, ClassEndedError, ClassStartedError


def describe_full_class(error: DomainError) -> str:
    spots_left = error.details["spots_left"]
    return f"This class only has room for {spots_left}." if spots_left else "This class is full."


CANCELLED_BOOKING_TEXT = "This booking is cancelled."

ERROR_TEXTS = {
    errors.ClassFullError.code: ErrorText(describe_full_class, "party_size"),
    errors.ServiceNotOfferedError.code: ErrorText("One of these extras is no longer offered."),
    errors.BookingCancelledError.code: ErrorText(CANCELLED_BOOKING_TEXT),
    errors.BookingCheckedInError.code: ErrorText("Undo the check-in first."),
    errors.BookingChangedError.code: ErrorText("This booking has just been moved. Try again."),
    errors.AmountDueChangedError.code: ErrorText(
        "Nothing was recorded, because the amount due has just changed. "
        "Check the payments so far before you try again."
    ),
    errors.PaymentExceedsAmountDueError.code: ErrorText("That is more than is due.", "amount"),
    errors.RefundExceedsPaymentsError.code: ErrorText("That is more than was paid.", "amount"),
    CardNotFoundError.code: ErrorText("Choose a card from the list.", "member_card_id"),
    CardUnusableError.code: ErrorText(
        "The member card has no credits left, or expires before this class. "
        "Choose another card, or remove it from the booking.",
        "member_card_id",
    ),
    ClassCancelledError.code: ErrorText("This class is cancelled."),
    ClassStartedError.code: ErrorText("A booking cannot be changed once its class has started."),
    ClassEndedError.code: ErrorText("This class has ended."),
}

CHECK_IN_REFUSAL_TEXTS = {
    CheckInResult.CANCELLED: CANCELLED_BOOKING_TEXT,
    CheckInResult.TOO_EARLY: "Check-in opens an hour before the class.",
    CheckInResult.TOO_LATE: "Check-in closed when the class ended.",
}
