"""The dev entry point of the Celery worker: `python -m dev.worker`."""
