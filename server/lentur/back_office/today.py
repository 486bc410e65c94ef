"""The Today page."""

from fastapi import APIRouter, Response

from lentur.back_office.pages import AdminPage
from lentur.back_office.studio_selection import DEFAULT_ZONE
from lentur.bookings.desk import list_overpaid_bookings
from lentur.cards.lookup import count_cards_awaiting_payment
from lentur.clock import get_current_date
from lentur.delivery import failures
from lentur.privacy.deletion_requests import list_open_deletion_requests
from lentur.reports.setup_progress import get_setup_progress
from lentur.reports.today import summarize_today
from lentur.studios.service import list_active_studios
from lentur.timetable.suspension import list_classes_without_trainer

MAX_LISTED_DELIVERY_COUNT = 5

router = APIRouter()


@router.get("/")
async def show_today(page: AdminPage) -> Response:
    session = page.session
    studios = await list_active_studios(session)
    zone = studios[0].zone if studios else DEFAULT_ZONE
    return await page.render(
        "today/today.html",
        zone=zone,
        today=get_current_date(zone),
        setup=await get_setup_progress(session),
        studio_days=[await summarize_today(session, studio) for studio in studios],
        failed_deliveries=await failures.list_failed_deliveries(session, MAX_LISTED_DELIVERY_COUNT),
        failed_delivery_count=await failures.count_failed_deliveries(session),
        overdue_delivery_count=await failures.count_overdue_deliveries(session),
        unpaid_card_count=await count_cards_awaiting_payment(session),
        deletion_requests=await list_open_deletion_requests(session),
        classes_without_trainer=await list_classes_without_trainer(session),
        overpaid_bookings=await list_overpaid_bookings(session, [studio.id for studio in studios]),
    )


@router.post("/deliveries/retry")
async def retry_deliveries(page: AdminPage) -> Response:
    await failures.retry_failed_deliveries(page.session)
    return page.redirect("/admin/", "The messages are being sent again.")


@router.post("/deliveries/dismiss")
async def dismiss_deliveries(page: AdminPage) -> Response:
    await failures.dismiss_failed_deliveries(page.session)
    return page.redirect("/admin/", "The failed messages were dismissed.")
