from lentur.errors import DomainError, NotFoundError


class WaitlistEntryNotFoundError(NotFoundError):
    code = "waitlist_entry_not_found"


class OfferNotFoundError(NotFoundError):
    code = "offer_not_found"


class OfferExpiredError(DomainError):
    code = "offer_expired"


class SpotsAvailableError(DomainError):
    code = "spots_available"


class PartyExceedsCapacityError(DomainError):
    code = "party_exceeds_capacity"


class AlreadyWaitlistedError(DomainError):
    code = "already_waitlisted"
