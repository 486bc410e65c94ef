"""Committed rows with plausible defaults, for the server tests and the acceptance server."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar

from dev.logins import TEST_PASSWORD_HASH
from lentur.auth.models import Account, Role
from lentur.bookings.creation import create_client_booking
from lentur.bookings.models import Booking
from lentur.bookings.schemas import BookingRequest
from lentur.cards.credits import apply_ledger_entry, calculate_expiry
from lentur.cards.models import CardProduct, CardStatus, LedgerEntry, LedgerReason, MemberCard
from lentur.clock import get_current_time
from lentur.database import Base
from lentur.devices.models import Device, Platform
from lentur.devices.schemas import DeviceRequest
from lentur.devices.service import register_device
from lentur.runtime import Runtime
from lentur.schedule.models import ClassSession, ClassType
from lentur.schemas import Language
from lentur.studios.models import Service, Studio
from lentur.tokens import generate_id

RowT = TypeVar("RowT", bound=Base)
Values = dict[str, Any]

CONTACT: Values = {"name": "Ana Putri", "phone": "+6281234567890", "email": "ana@example.com"}
CARD_TERMS: Values = {
    "name": "Flex 5",
    "credits": 5,
    "covered_class_types": [ClassType.GROUP],
    "included_service_ids": [],
    "valid_days": 30,
    "price": 650_000,
}


@dataclass(frozen=True)
class Client:
    device: Device
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}


class Factory:
    """Each method takes column values as keyword arguments, and creates missing parents."""

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime

    async def save_row(self, row: RowT) -> RowT:
        async with self.runtime.open_transaction() as session:
            session.add(row)
        return row

    async def create_studio(self, **values: object) -> Studio:
        defaults = {
            "name": "Canggu",
            "timezone": "Asia/Makassar",
            "phone": "+623618445120",
            "address": "Jl. Pantai Batu Bolong No. 58, Canggu, Bali",
        }
        return await self.save_row(Studio(**defaults | values))

    async def create_service(self, studio_id: str, **values: object) -> Service:
        defaults = {"studio_id": studio_id, "name": "Mat", "unit_price": 20_000}
        return await self.save_row(Service(**defaults | values))

    async def create_account(self, role: Role = Role.TRAINER, **values: object) -> Account:
        defaults = {
            "role": role,
            "name": "Made Wirawan",
            "email": f"{generate_id()}@example.com",
            "password_hash": TEST_PASSWORD_HASH,
        }
        return await self.save_row(Account(**defaults | values))

    async def create_class(self, **values: object) -> ClassSession:
        """The default class starts in three hours."""
        defaults = {
            "studio_id": values.get("studio_id") or (await self.create_studio()).id,
            "trainer_id": values.get("trainer_id") or (await self.create_account()).id,
            "type": ClassType.GROUP,
            "title": "Deep Stretch",
            "description": "Long, supported holds for hips, hamstrings and lower back.",
            "starts_at": get_current_time().replace(second=0, microsecond=0) + timedelta(hours=3),
            "duration_min": 60,
            "capacity": 10,
            "price": 150_000,
        }
        return await self.save_row(ClassSession(**defaults | values))

    async def create_client(self, language: Language = Language.ENGLISH) -> Client:
        request = DeviceRequest(device_id=generate_id(), platform=Platform.IOS, language=language)
        async with self.runtime.open_transaction() as session:
            return Client(*await register_device(session, request))

    async def create_booking(
        self, session_id: str, device: Device | None = None, **values: object
    ) -> Booking:
        """Book as a client would. `values` are fields of `BookingRequest`."""
        device = device or (await self.create_client()).device
        request = BookingRequest.model_validate(
            {"session_id": session_id, "party_size": 1, **CONTACT, **values}
        )
        async with self.runtime.open_transaction() as session:
            return (await create_client_booking(session, device, request, generate_id())).booking

    async def create_card_product(self, **values: object) -> CardProduct:
        return await self.save_row(CardProduct(**CARD_TERMS | values))

    async def create_member_card(self, device_id: str | None, **values: object) -> MemberCard:
        """Create an active card that holds all of its `credits`."""
        terms: Values = {name: values.get(name, default) for name, default in CARD_TERMS.items()}
        defaults = {
            "product_id": values.get("product_id") or (await self.create_card_product(**terms)).id,
            "device_id": device_id,
            "owner_name": CONTACT["name"],
            "owner_phone": CONTACT["phone"],
            "owner_email": CONTACT["email"],
            "status": CardStatus.ACTIVE,
            "expires_at": calculate_expiry(terms["valid_days"]),
        }
        card = MemberCard(**terms | defaults | values)
        async with self.runtime.open_transaction() as session:
            session.add(card)
            await session.flush()
            entry = LedgerEntry(credit_change=card.credits, reason=LedgerReason.PURCHASE)
            apply_ledger_entry(session, card, entry)
        return card
