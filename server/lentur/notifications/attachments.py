"""The images and the calendar event that emails carry."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from importlib.resources import files
from io import BytesIO
from typing import Any

import segno
from icalendar import Calendar, Event

from lentur.adapters import MailAttachment
from lentur.clock import get_current_time

QR_MODULE_PIXELS = 12

# Mail clients do not show SVG.
LOGO = MailAttachment(
    "lentur.png",
    "image/png",
    files("lentur.notifications").joinpath("templates/logo.png").read_bytes(),
    content_id="logo",
)


def create_qr_attachment(ticket_code: str) -> MailAttachment:
    image = BytesIO()
    segno.make_qr(ticket_code, error="m").save(image, kind="png", scale=QR_MODULE_PIXELS)
    return MailAttachment("ticket.png", "image/png", image.getvalue(), content_id="ticket")


def create_calendar_attachment(context: Mapping[str, Any]) -> MailAttachment:
    """Return the booking's event. Calendars replace one with the same UID and a lower SEQUENCE."""
    now = get_current_time()
    starts_at = datetime.fromisoformat(context["starts_at"]).astimezone(UTC)
    event = Event()
    event.add("uid", f"{context['booking_id']}@lentur")
    event.add("dtstamp", now)
    event.add("sequence", int(now.timestamp()))
    event.add("dtstart", starts_at)
    event.add("dtend", starts_at + timedelta(minutes=context["duration_min"]))
    event.add("summary", f"{context['class_title']} · Lentur {context['studio_name']}")
    event.add("location", context["studio_address"])

    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Lentur//Bookings//EN")
    calendar.add("method", "PUBLISH")
    calendar.add_component(event)
    return MailAttachment("lentur-class.ics", "text/calendar", calendar.to_ical())
