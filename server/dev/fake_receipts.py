from lentur.adapters import ReceiptVerifier


def create_receipt_verifier() -> ReceiptVerifier | None:
    return None
