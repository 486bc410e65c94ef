"""The report page and its spreadsheets."""

from collections.abc import AsyncIterator
from tempfile import NamedTemporaryFile
from typing import IO, Annotated, Literal

from fastapi import APIRouter, Depends, Response
from fastapi.responses import FileResponse

from lentur.back_office.guards import OWNER_ONLY
from lentur.back_office.pages import AdminPage
from lentur.back_office.reports.charts import build_heatmap, build_revenue_chart
from lentur.back_office.reports.periods import PeriodForm, list_presets
from lentur.back_office.reports.record_exports import export_bookings, export_payments
from lentur.back_office.reports.report_export import export_report
from lentur.back_office.studio_selection import SelectedStudio
from lentur.clock import get_current_date
from lentur.reports.service import build_report

EXPORTERS = {"report": export_report, "bookings": export_bookings, "payments": export_payments}
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

router = APIRouter(prefix="/reports", dependencies=OWNER_ONLY)


async def open_output_file() -> AsyncIterator[IO[bytes]]:
    """Provide a file that is deleted once the response has been sent."""
    with NamedTemporaryFile() as output_file:
        yield output_file


@router.get("")
async def show_report(page: AdminPage, selection: SelectedStudio) -> Response:
    studio = selection.current
    if studio is None:
        return await page.render("reports/no_studio.html")
    form = PeriodForm.from_query(page.request, studio)
    period = form.build_period(studio)
    report = period and await build_report(page.session, period)
    return await page.render(
        "reports/report.html",
        selection=selection,
        studio=studio,
        form=form,
        presets=list_presets(get_current_date(studio.zone)),
        report=report,
        revenue_chart=report and build_revenue_chart(report.revenue),
        heatmap=report and build_heatmap(report.classes),
    )


@router.get("/export")
async def download_spreadsheet(
    page: AdminPage,
    selection: SelectedStudio,
    output_file: Annotated[IO[bytes], Depends(open_output_file)],
    content: Literal["report", "bookings", "payments"] = "report",
) -> Response:
    studio = selection.current
    period = PeriodForm.from_query(page.request, studio).build_period(studio) if studio else None
    if period is None:
        # The report page shows what is wrong with the query.
        return page.redirect(f"/admin/reports?{page.request.url.query}")
    await EXPORTERS[content](page.session, period, output_file)
    output_file.flush()
    days = f"{period.first_day} to {period.last_day}"
    return FileResponse(
        output_file.name,
        media_type=XLSX_MEDIA_TYPE,
        filename=f"Lentur {period.studio.name} {content} {days}.xlsx",
        headers={"Cache-Control": "no-store"},
    )
