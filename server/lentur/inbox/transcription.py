from lentur.adapters import Transcriber
from lentur.settings import Settings


def create_transcriber(settings: Settings) -> Transcriber | None:
    return None
