"""The owner's words for the timetable's refusals."""

from collections.abc import Callable
from typing import TypeVar, cast

from lentur.back_office.pages import ErrorText
from lentur.errors import DomainError
from lentur.formatting import format_date, format_day
from lentur.schedule.errors import ClassCancelledError, ClassEndedError, ClassStartedError
from lentur.timetable import errors
from lentur.timetable.closures import MAX_CLOSURE_DAY_COUNT
from lentur.timetable.editing import MAX_SERIES_SHIFT

ErrorT = TypeVar("ErrorT", bound=DomainError)

TOO_FAR_TEXT = "Choose a date within the next two years."


def build_entry(
    error_class: type[ErrorT], describe: Callable[[ErrorT], str], field_name: str
) -> dict[str, ErrorText]:
    return {error_class.code: ErrorText(lambda error: describe(cast(ErrorT, error)), field_name)}


CLASS_ERROR_TEXTS = {
    ClassCancelledError.code: ErrorText("This class is cancelled."),
    ClassStartedError.code: ErrorText("This class has started. You can still assign a substitute."),
    ClassEndedError.code: ErrorText("This class has ended."),
    errors.StartInPastError.code: ErrorText("That date and time have passed.", "day"),
    errors.StartTooFarError.code: ErrorText(TOO_FAR_TEXT, "day"),
    errors.SeriesShiftTooLargeError.code: ErrorText(
        f"A series moves by at most {MAX_SERIES_SHIFT.days} days.", "day"
    ),
    errors.TrainerNotAssignableError.code: ErrorText(
        "This trainer no longer teaches at this studio. Choose another.", "trainer_id"
    ),
    **build_entry(
        errors.TrainerConflictError,
        lambda error: (
            f"{error.trainer_name} already teaches {error.title} at {error.studio_name} on "
            f"{format_day(error.local_start.date())}, {error.local_start:%H:%M %Z}."
        ),
        "trainer_id",
    ),
    **build_entry(
        errors.CapacityOutOfRangeError,
        lambda error: f"This type of class has at most {error.max_capacity} spots.",
        "capacity",
    ),
    **build_entry(
        errors.CapacityBelowTakenSpotsError,
        lambda error: (
            f"{error.taken_count} spots are already booked or held on {format_day(error.day)}."
        ),
        "capacity",
    ),
    **build_entry(
        errors.BookedClassTypeError,
        lambda error: f"The class on {format_day(error.day)} has bookings, so it keeps its type.",
        "type",
    ),
    **build_entry(
        errors.StudioClosedError,
        lambda error: f"The studio is closed on {format_day(error.day)}.",
        "day",
    ),
    **build_entry(
        errors.LastDayOutOfRangeError,
        lambda error: (
            f"Choose a day from {format_date(error.earliest_day)} to "
            f"{format_date(error.latest_day)}, or leave it empty."
        ),
        "last_day",
    ),
}

CLOSURE_ERROR_TEXTS = {
    errors.StartInPastError.code: ErrorText("That day has passed.", "first_day"),
    errors.StartTooFarError.code: ErrorText(TOO_FAR_TEXT, "first_day"),
    errors.LastDayOutOfRangeError.code: ErrorText(
        f"Choose a day on or after the first, for at most {MAX_CLOSURE_DAY_COUNT} days.", "last_day"
    ),
    **build_entry(
        errors.StudioClosedError,
        lambda error: f"The studio is already closed on {format_day(error.day)}.",
        "first_day",
    ),
}
