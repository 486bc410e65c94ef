from lentur.errors import DomainError


class WrongCodeError(DomainError):
    code = "wrong_code"

    def __init__(self) -> None:
        super().__init__("code does not match the emailed code")


class CodeExpiredError(DomainError):
    code = "code_expired"

    def __init__(self) -> None:
        super().__init__("This device has no unused, unexpired code for email; request a new one")


class TooManyAttemptsError(DomainError):
    code = "too_many_attempts"

    def __init__(self) -> None:
        super().__init__("The code has no attempts left; request a new one")
