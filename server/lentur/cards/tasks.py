import asyncio
from datetime import timedelta

from lentur.cards.expiry import expire_cards, send_expiry_reminders
from lentur.cards.receipts import check_store_purchase, claim_due_purchases
from lentur.cards.settlement import lapse_unpaid_cards
from lentur.jobs import Job
from lentur.runtime import Runtime


async def recheck_store_purchases(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        payment_refs = await claim_due_purchases(session)
    await asyncio.gather(*(check_store_purchase(runtime, ref) for ref in payment_refs))


async def process_card_deadlines(runtime: Runtime) -> None:
    for process_cards in (expire_cards, send_expiry_reminders, lapse_unpaid_cards):
        async with runtime.open_transaction() as session:
            await process_cards(session)


JOBS = [
    Job("recheck_store_purchases", recheck_store_purchases, interval=timedelta(seconds=10)),
    Job("process_card_deadlines", process_card_deadlines, interval=timedelta(minutes=1)),
]
