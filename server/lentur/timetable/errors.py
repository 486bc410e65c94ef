"""Refusals of timetable changes. They hold plain values, which outlive the rollback."""

from datetime import date, datetime

from lentur.errors import DomainError, InvalidRequestError, NotFoundError


class ClosureNotFoundError(NotFoundError):
    code = "closure_not_found"


class CapacityOutOfRangeError(InvalidRequestError):
    code = "capacity_out_of_range"

    def __init__(self, capacity: int, max_capacity: int) -> None:
        super().__init__(f"capacity {capacity} is outside 1 to {max_capacity}")
        self.max_capacity = max_capacity


class CapacityBelowTakenSpotsError(DomainError):
    code = "capacity_below_taken_spots"

    def __init__(self, taken_count: int, day: date) -> None:
        super().__init__(f"capacity is below the {taken_count} spots booked or held on {day}")
        self.taken_count = taken_count
        self.day = day


class BookedClassTypeError(DomainError):
    code = "booked_class_type"

    def __init__(self, day: date) -> None:
        super().__init__(f"type cannot change, because the class on {day} has bookings")
        self.day = day


class TrainerNotAssignableError(InvalidRequestError):
    code = "trainer_not_assignable"


class TrainerConflictError(DomainError):
    code = "trainer_conflict"

    def __init__(
        self, trainer_name: str, title: str, studio_name: str, local_start: datetime
    ) -> None:
        super().__init__(f"The trainer has an overlapping class at {local_start.isoformat()}")
        self.trainer_name = trainer_name
        self.title = title
        self.studio_name = studio_name
        self.local_start = local_start


class StudioClosedError(DomainError):
    code = "studio_closed"

    def __init__(self, day: date) -> None:
        super().__init__(f"The studio is closed on {day}")
        self.day = day


class StartInPastError(InvalidRequestError):
    code = "start_in_past"


class StartTooFarError(InvalidRequestError):
    code = "start_too_far"


class LastDayOutOfRangeError(InvalidRequestError):
    code = "last_day_out_of_range"

    def __init__(self, earliest_day: date, latest_day: date) -> None:
        super().__init__(f"last_day must be between {earliest_day} and {latest_day}")
        self.earliest_day = earliest_day
        self.latest_day = latest_day


class SeriesShiftTooLargeError(InvalidRequestError):
    code = "series_shift_too_large"
