from lentur.errors import DomainError, NotFoundError


class WrongCredentialsError(DomainError):
    status_code = 401
    code = "wrong_credentials"

    def __init__(self) -> None:
        super().__init__("Wrong credentials")


class AccountDisabledError(DomainError):
    status_code = 403
    code = "account_disabled"

    def __init__(self) -> None:
        super().__init__("Account disabled")


class AccountNotFoundError(NotFoundError):
    code = "account_not_found"


class DuplicateEmailError(DomainError):
    code = "duplicate_email"


class LastOwnerError(DomainError):
    code = "last_owner"


class InvalidRoleChangeError(DomainError):
    code = "invalid_role_change"


class InvalidPasswordError(DomainError):
    status_code = 422
    code = "invalid_password"


class PasswordLinkNotFoundError(NotFoundError):
    code = "password_link_not_found"

    def __init__(self) -> None:
        super().__init__("The password link is unknown, used or expired")
