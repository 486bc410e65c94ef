from lentur.errors import DomainError, NotFoundError


class ScanNotFoundError(NotFoundError):
    code = "scan_not_found"


class ScanIdReusedError(DomainError):
    status_code = 422
    code = "scan_id_reused"
