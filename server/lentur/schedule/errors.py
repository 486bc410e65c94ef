from lentur.errors import DomainError, NotFoundError


class ClassNotFoundError(NotFoundError):
    code = "class_not_found"


class ClassCancelledError(DomainError):
    code = "class_cancelled"


class ClassStartedError(DomainError):
    code = "class_started"


class ClassEndedError(DomainError):
    code = "class_ended"
