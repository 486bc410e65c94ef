"""The adapters of the dev and acceptance servers."""

from dev.fake_receipts import create_receipt_verifier
from lentur.adapters import Adapters
from lentur.inbox.transcription import create_transcriber
from lentur.settings import Settings


def create_dev_adapters(settings: Settings) -> Adapters:
    return Adapters(
        receipt_verifier=create_receipt_verifier(), transcriber=create_transcriber(settings)
    )
