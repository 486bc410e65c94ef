"""The records of the reference model. The model imports nothing from `lentur`."""

from dataclasses import dataclass, field
from datetime import datetime


@dataclass(eq=False)
class ModelClass:
    id: str
    is_covered_by_cards: bool
    price: int
    capacity: int
    starts_at: datetime
    is_cancelled: bool = False


@dataclass(eq=False)
class ModelCard:
    client_index: int
    id: str = ""
    credits_left: int = 0
    # None until the card is paid.
    expires_at: datetime | None = None


@dataclass(frozen=True)
class Order:
    class_session: ModelClass
    party_size: int
    mat_count: int = 0
    towel_count: int = 0
    card: ModelCard | None = None


@dataclass(eq=False)
class ModelBooking:
    client_index: int
    order: Order
    id: str = ""
    code: str = ""
    status: str = "confirmed"
    credits_used: int = 0
    total: int = 0
    paid_amount: int = 0
    scan_id_in_effect: str | None = None
    # The keyword arguments of `post_booking`, for a replay.
    request: dict = field(default_factory=dict)

    @property
    def amount_due(self):
        return (0 if self.status == "cancelled" else self.total) - self.paid_amount


@dataclass(eq=False)
class ModelEntry:
    client_index: int
    class_session: ModelClass
    party_size: int
    id: str = ""
    status: str = "waiting"
    offer_expires_at: datetime | None = None

    @property
    def is_open(self):
        return self.status in ("waiting", "offered")
