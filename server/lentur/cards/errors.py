from lentur.errors import DomainError, NotFoundError


class CardNotFoundError(NotFoundError):
    code = "card_not_found"


class CardUnusableError(DomainError):
    code = "card_unusable"
