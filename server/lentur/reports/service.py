"""The whole report of a period, in four queries."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from lentur.reports.cards import CardSales, UnspentCredits, list_card_sales, list_unspent_credits
from lentur.reports.classes import ClassReport, build_class_report
from lentur.reports.period import Period
from lentur.reports.revenue import RevenueReport, build_revenue_report


@dataclass(frozen=True)
class Report:
    period: Period
    classes: ClassReport
    revenue: RevenueReport
    card_sales: list[CardSales]
    unspent_credits: list[UnspentCredits]


async def build_report(session: AsyncSession, period: Period) -> Report:
    return Report(
        period,
        await build_class_report(session, period),
        await build_revenue_report(session, period),
        await list_card_sales(session, period),
        await list_unspent_credits(session),
    )
