"""The dev entry point of the scheduler: `python -m dev.scheduler`."""

from dev.settings import DevSettings
from lentur.scheduler import run_scheduler

if __name__ == "__main__":
    run_scheduler(DevSettings())
