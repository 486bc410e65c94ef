"""The scales and labels of the report's charts."""

import math
from calendar import day_abbr
from dataclasses import dataclass

from babel.numbers import format_compact_decimal

from lentur.formatting import format_day
from lentur.reports.classes import ClassFigures, ClassReport
from lentur.reports.revenue import Revenue, RevenueReport

GRID_STEP_COUNT = 4
ROUND_STEP_FACTORS = (1, 2, 2.5, 5, 10)
MIN_GRID_STEP = 1000
MAX_AXIS_LABEL_COUNT = 6
HEAT_LEVEL_COUNT = 5


@dataclass(frozen=True)
class RevenueColumn:
    label: str
    # None for a column between two labelled ones.
    axis_label: str | None
    revenue: Revenue


@dataclass(frozen=True)
class RevenueChart:
    maximum: int
    # From the top line down to zero.
    grid_labels: list[str]
    columns: list[RevenueColumn]


@dataclass(frozen=True)
class HeatmapCell:
    figures: ClassFigures
    # From 0 for an occupancy under 20%, to 4 for 80% or more.
    level: int


@dataclass(frozen=True)
class Heatmap:
    weekday_labels: list[str]
    # Each hour with a cell, or None, for each weekday.
    rows: dict[int, list[HeatmapCell | None]]


def calculate_grid_step(maximum: int) -> int:
    """Return the smallest round step with which the grid reaches `maximum`."""
    exact_step = max(maximum / GRID_STEP_COUNT, MIN_GRID_STEP)
    magnitude: int = 10 ** math.floor(math.log10(exact_step))
    steps = (round(factor * magnitude) for factor in ROUND_STEP_FACTORS)
    return next(step for step in steps if step >= exact_step)


def build_revenue_chart(report: RevenueReport) -> RevenueChart:
    """A column stacks bookings and cards. A part that refunds made negative has no height."""
    step = calculate_grid_step(
        max(max(row.booking_amount, 0) + max(row.card_amount, 0) for row in report.by_date.values())
    )
    label_interval = math.ceil(len(report.by_date) / MAX_AXIS_LABEL_COUNT)
    columns = []
    for index, (day, revenue) in enumerate(report.by_date.items()):
        label = f"{day:%B %Y}" if report.is_monthly else format_day(day)
        axis_label = f"{day:%b}" if report.is_monthly else f"{day.day} {day:%b}"
        columns.append(
            RevenueColumn(label, None if index % label_interval else axis_label, revenue)
        )
    grid_labels = [
        format_compact_decimal(step * index, locale="en", fraction_digits=1)
        for index in range(GRID_STEP_COUNT, -1, -1)
    ]
    return RevenueChart(step * GRID_STEP_COUNT, grid_labels, columns)


def build_heatmap(report: ClassReport) -> Heatmap:
    cells = {
        start: HeatmapCell(
            figures, min(int(figures.occupancy * HEAT_LEVEL_COUNT), HEAT_LEVEL_COUNT - 1)
        )
        for start, figures in report.by_start.items()
    }
    hours = sorted({hour for _, hour in cells})
    rows = {hour: [cells.get((weekday, hour)) for weekday in range(7)] for hour in hours}
    return Heatmap(list(day_abbr), rows)
