from lentur.delivery.tasks import JOBS

__all__ = ["JOBS"]
