from lentur.delivery.failures import (
    FailedDelivery,
    count_failed_deliveries,
    count_overdue_deliveries,
    dismiss_failed_deliveries,
    list_failed_deliveries,
    retry_failed_deliveries,
)

__all__ = [
    "FailedDelivery",
    "count_failed_deliveries",
    "count_overdue_deliveries",
    "dismiss_failed_deliveries",
    "list_failed_deliveries",
    "retry_failed_deliveries",
]
