"""The dev entry point of the scheduler: `python -m dev.scheduler`."""
