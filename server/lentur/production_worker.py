"""The production entry point of the worker.

Only the worker sends pushes and mail and transcribes, so API processes do not load those libraries.
"""

from collections.abc import Collection
from dataclasses import replace

from lentur.delivery.firebase_sender import create_push_sender
from lentur.delivery.smtp_sender import create_mail_sender
from lentur.inbox.transcription import create_transcriber
from lentur.logs import redact_logged_exceptions
from lentur.production import create_production_adapters
from lentur.settings import Settings
from lentur.worker import run_worker


def run_production_worker(settings: Settings, queues: Collection[str], concurrency: int) -> None:
    redact_logged_exceptions()
    adapters = replace(
        create_production_adapters(settings),
        push_sender=create_push_sender(settings),
        mail_sender=create_mail_sender(settings),
        transcriber=create_transcriber(settings),
    )
    run_worker(settings, adapters, queues, concurrency)
