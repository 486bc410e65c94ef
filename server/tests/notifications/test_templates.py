import json

import pytest

from lentur.notifications.rendering import render_email, render_push
from lentur.notifications.templating import environment
from lentur.schemas import Language

CONTEXT = {
    "session_id": "s1",
    "class_title": "Sunrise Mobility",
    "starts_at": "2027-01-10T23:00:00+00:00",
    "previous_starts_at": "2027-01-11T03:00:00+00:00",
    "offer_expires_at": "2027-01-10T22:30:00+00:00",
    "duration_min": 60,
    "trainer_name": "Made Wirawan",
    "timezone": "Asia/Makassar",
    "studio_name": "Canggu",
    "studio_address": "Jl. Pantai Batu Bolong No. 58",
    "studio_phone": "+623618445120",
    "booking_id": "b1",
    "code": "V1StGXR8_Z5jdHi6B-myT",
    "name": "Ana Putri",
    "party_size": 2,
    "services": [{"name": "Mat", "qty": 2}],
    "credits_used": 0,
    "amount_due": 340_000,
}
EMAIL_KINDS = [
    "booking_confirmed",
    "booking_changed",
    "booking_cancelled",
    "class_moved",
    "class_changed",
    "class_cancelled",
    "waitlist_offer",
    "waitlist_class_cancelled",
]
PUSH_KINDS = [
    *EMAIL_KINDS,
    "class_reminder",
    "trainer_new_booking",
    "trainer_booking_changed",
    "trainer_booking_cancelled",
]


def render_english_email(kind, **values):
    return render_email(kind, Language.ENGLISH, CONTEXT | values, "ana@example.com")


def test_every_template_exists_in_both_languages():
    english_names, indonesian_names = (
        {name[3:] for name in environment.list_templates() if name.startswith(f"{language}/")}
        for language in Language
    )

    assert english_names == indonesian_names


@pytest.mark.parametrize(("language", "time"), [("en", "07:00"), ("id", "07.00")])
@pytest.mark.parametrize("kind", PUSH_KINDS)
def test_push_gives_the_start_in_studio_time(kind, language, time):
    assert f"{time} WITA" in " ".join(render_push(kind, Language(language), CONTEXT))


@pytest.mark.parametrize(
    ("language", "start"), [("en", "Mon 11 Jan, 07:00"), ("id", "Sen 11 Jan, 07.00")]
)
@pytest.mark.parametrize("kind", EMAIL_KINDS)
def test_email_gives_the_start_in_studio_time(kind, language, start):
    message = render_email(kind, Language(language), CONTEXT, "ana@example.com")

    for part in (message.subject, message.text, message.html):
        assert f"{start} WITA" in part


@pytest.mark.parametrize("kind", EMAIL_KINDS)
def test_only_emails_about_a_valid_ticket_attach_it(kind):
    filenames = {attachment.filename for attachment in render_english_email(kind).attachments}

    has_valid_ticket = "cancelled" not in kind and "waitlist" not in kind
    assert (filenames >= {"ticket.png", "lentur-class.ics"}) is has_valid_ticket


def test_markup_in_a_name_stays_text():
    message = render_english_email("booking_confirmed", name="<b>Ana</b> & {{ code }}")

    assert "Hi &lt;b&gt;Ana&lt;/b&gt; &amp; {{ code }}," in message.html
    assert "Hi <b>Ana</b> & {{ code }}," in message.text


def test_line_break_in_a_title_cannot_add_a_header():
    message = render_english_email("booking_confirmed", class_title="Yin\r\nBcc: x@example.com")

    assert "Yin Bcc: x@example.com" in message.subject


def test_cancellation_says_what_is_returned():
    message = render_english_email("class_cancelled", credits_used=2, amount_due=-40_000)

    assert "2 credits are back on your card. Ask at the front desk" in message.text
    assert "Rp 40.000" in message.text


def test_long_push_fits_the_payload_limit():
    texts = render_push("class_reminder", Language.ENGLISH, CONTEXT | {"class_title": "🧘" * 5000})

    assert len(json.dumps(texts, ensure_ascii=False).encode()) < 3000
