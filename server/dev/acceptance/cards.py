"""Endpoints with which acceptance tests set up card packages and member cards."""

from fastapi import APIRouter
from sqlalchemy import select

from dev.acceptance.factory import ColumnValues, RowFactory
from dev.fake_receipts import FakeReceiptVerifier
from lentur.adapters import ReceiptState
from lentur.cards.models import CardPurchase
from lentur.cards.receipts import check_store_purchase
from lentur.dependencies import AppRuntime, DatabaseSession
from lentur.devices.models import Device

router = APIRouter()


@router.post("/card-products")
async def create_card_product(values: ColumnValues, factory: RowFactory) -> dict[str, str]:
    return {"id": (await factory.create_card_product(**values)).id}


@router.post("/member-cards")
async def create_member_card(
    values: ColumnValues, factory: RowFactory, session: DatabaseSession
) -> dict[str, str]:
    """Without a `deviceId` in the body, the card goes to the device that registered last."""
    latest_device_id = await session.scalar(select(Device.id).order_by(Device.created_at.desc()))
    card = await factory.create_member_card(values.pop("device_id", latest_device_id), **values)
    return {"id": card.id}


@router.post("/store-purchases/settle")
async def settle_store_purchases(
    runtime: AppRuntime, state: ReceiptState = ReceiptState.PURCHASED
) -> None:
    """End every delayed store payment with `state`, and check it without waiting for the job."""
    async with runtime.open_transaction() as session:
        purchases = (await session.scalars(select(CardPurchase))).all()
    for purchase in purchases:
        if purchase.receipt is not None:
            await FakeReceiptVerifier(runtime.settings).settle_receipt(purchase.receipt, state)
            await check_store_purchase(runtime, purchase.payment_ref)
