"""A store for development. Its receipts read `fake:<approve|decline|delay>:<productId>:<id>`."""

import re
from datetime import timedelta

from redis.asyncio import Redis

from lentur.adapters import ReceiptState, VerifiedReceipt
from lentur.clock import get_current_time
from lentur.settings import Settings

RECEIPT_PATTERN = re.compile(r"fake:(approve|decline|delay):([\w-]+):([\w-]+)")
# Longer than the app's 60 seconds of polling, so that both of its waiting states show.
SETTLEMENT_DELAY = timedelta(seconds=75)
KEY_LIFETIME = timedelta(days=1)


class FakeReceiptVerifier:
    """Keeps delayed payments in Redis, so that the API and the worker agree on them."""

    def __init__(self, settings: Settings) -> None:
        self.redis_url = str(settings.redis_url)
        self.key_prefix = f"{settings.redis_key_prefix}:fake_receipts"

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            return None
        mode, product_id, transaction_id = match.groups()
        if mode == "delay":
            state = await self.get_delayed_state(receipt)
        else:
            state = ReceiptState.PURCHASED if mode == "approve" else ReceiptState.DECLINED
        return VerifiedReceipt(transaction_id, product_id, state)

    async def get_delayed_state(self, receipt: str) -> ReceiptState:
        now = get_current_time().timestamp()
        async with Redis.from_url(self.redis_url, decode_responses=True) as redis:
            if state := await redis.get(f"{self.key_prefix}:state:{receipt}"):
                return ReceiptState(str(state))
            first_check_time = await redis.set(
                f"{self.key_prefix}:first_check:{receipt}", now, nx=True, get=True, ex=KEY_LIFETIME
            )
        is_settled = now - float(first_check_time or now) >= SETTLEMENT_DELAY.total_seconds()
        return ReceiptState.PURCHASED if is_settled else ReceiptState.PENDING

    async def settle_receipt(self, receipt: str, state: ReceiptState) -> None:
        """End the delay of `receipt` with `state`."""
        async with Redis.from_url(self.redis_url) as redis:
            await redis.set(f"{self.key_prefix}:state:{receipt}", state, ex=KEY_LIFETIME)
