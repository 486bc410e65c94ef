"""The production entry point: real adapters, and settings from the environment."""

from fastapi import FastAPI

from lentur.adapters import Adapters
from lentur.logs import redact_logged_exceptions
from lentur.main import create_app
from lentur.settings import Settings


def create_production_adapters(settings: Settings) -> Adapters:
    """Return the adapters that the API and the worker share. A `ReceiptVerifier` is bound here."""
    return Adapters()


def create_production_app() -> FastAPI:
    redact_logged_exceptions()
    settings = Settings()
    return create_app(settings, create_production_adapters(settings))
