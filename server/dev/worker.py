"""The dev entry point of the Celery worker: `python -m dev.worker`."""

from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from lentur.worker import run_worker

if __name__ == "__main__":
    settings = DevSettings()
    run_worker(settings, create_dev_adapters(settings))
