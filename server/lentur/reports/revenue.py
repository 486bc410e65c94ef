"""The money that a studio took, less its refunds."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import Date, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.payments.models import STUDIO_PAYMENT_METHODS, Payment, PaymentMethod
from lentur.reports.period import Period

MAX_DAILY_PERIOD_DAY_COUNT = 62


@dataclass
class Revenue:
    booking_amount: int = 0
    card_amount: int = 0
    # Positive, and already deducted from the other amounts.
    refund_amount: int = 0

    @property
    def total_amount(self) -> int:
        return self.booking_amount + self.card_amount


@dataclass(frozen=True)
class RevenueReport:
    total: Revenue
    is_monthly: bool
    # Every day of the period, or the first day of each of its months.
    by_date: dict[date, Revenue]
    by_method: dict[PaymentMethod, Revenue]


async def build_revenue_report(session: AsyncSession, period: Period) -> RevenueReport:
    is_monthly = period.day_count > MAX_DAILY_PERIOD_DAY_COUNT
    local_time = period.convert_to_local(Payment.taken_at)
    bucket = cast(func.date_trunc("month" if is_monthly else "day", local_time), Date)
    amount = func.sum(Payment.amount)
    rows = await session.execute(
        select(
            bucket.label("bucket"),
            Payment.method,
            func.coalesce(amount.filter(Payment.booking_id.is_not(None)), 0),
            func.coalesce(amount.filter(Payment.member_card_id.is_not(None)), 0),
            func.coalesce(amount.filter(Payment.amount < 0), 0),
        )
        .where(Payment.studio_id == period.studio.id, period.build_condition(Payment.taken_at))
        .group_by("bucket", Payment.method)
    )
    total = Revenue()
    by_date = {day.replace(day=1) if is_monthly else day: Revenue() for day in period.list_days()}
    by_method: dict[PaymentMethod, Revenue] = {
        method: Revenue() for method in STUDIO_PAYMENT_METHODS
    }
    for day, method, booking_amount, card_amount, negative_amount in rows:
        for revenue in (total, by_date[day], by_method.setdefault(method, Revenue())):
            revenue.booking_amount += booking_amount
            revenue.card_amount += card_amount
            revenue.refund_amount -= negative_amount
    return RevenueReport(total, is_monthly, by_date, by_method)
